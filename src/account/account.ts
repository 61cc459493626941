import { createStore } from 'zustand/vanilla';
import { deleteAccount } from '@/services/account';
import { createApi } from '@/services/api';
import { ApiError } from '@/services/apiError';
import { createSession, requestCode, revokeSession, type Credentials } from '@/services/auth';
import { StorageError } from '@/storage/storageError';
import { createTurns } from '@/storage/turns';
import { openSession, type OpenSession } from './session';
import { clearCredentials, finishRemoval, readCredentials, removeUser, writeCredentials } from './storedUser';
import type { Account, AccountOptions, AccountState, SignOutNotice } from './types';

export function createAccount(options: AccountOptions): Account {
  const api = createApi(options.apiUrl, options.adapter);
  const state = createStore<AccountState>(() => ({ phase: 'starting' }));
  const show = (next: AccountState) => state.setState(next, true);
  const report = (error: unknown) => options.crashes.report(error, 'storage');
  // One change of user at a time, so that two sessions never share the vault or a journal.
  const inTurn = createTurns();
  let current: OpenSession | null = null;

  async function open(credentials: Credentials): Promise<void> {
    const opened: OpenSession = await openSession(options, api, credentials, () => {
      void inTurn(() => endRefused(opened));
    });
    current = opened;
    show({ phase: 'signedIn', session: opened.session });
  }

  function fail(error: unknown): void {
    const isNewer = error instanceof StorageError && error.problem === 'newerFormat';
    report(error);
    show({ phase: 'failed', reason: isNewer ? 'newerFormat' : 'storage' });
  }

  /** The data and the outbox stay, for when the same user signs in again. */
  async function endRefused(refused: OpenSession): Promise<void> {
    if (refused !== current) return;
    await closeCurrent();
    await clearCredentials(options).catch(report);
    show({ phase: 'signedOut', notice: 'sessionEnded' });
  }

  async function leave({ session }: OpenSession, notice: SignOutNotice): Promise<void> {
    await closeCurrent();
    await removeUser(options, session.userId).catch(report);
    show({ phase: 'signedOut', notice });
  }

  async function closeCurrent(): Promise<void> {
    await current?.close();
    current = null;
  }

  async function restore(): Promise<void> {
    const { phase } = state.getState();
    if (phase !== 'starting' && phase !== 'failed') return;
    await finishRemoval(options);
    const credentials = await readCredentials(options);
    if (credentials) await open(credentials);
    else show({ phase: 'signedOut', notice: null });
  }

  return {
    state: state.getState,
    subscribe: (listener) => state.subscribe(() => listener()),
    restore: () => inTurn(() => restore().catch(fail)),
    requestCode: (email) => requestCode(api, email),

    signIn: (email, code) =>
      inTurn(async () => {
        await finishRemoval(options);
        const credentials = await createSession(api, email, code);
        await writeCredentials(options, credentials);
        await closeCurrent();
        await open(credentials).catch(fail);
      }),

    signOut: ({ discard = false } = {}) =>
      inTurn(async () => {
        const leaving = current;
        if (!leaving) return 'signedOut';
        if (!discard && !(await leaving.sealIfSynced())) {
          await leaving.session.sync.syncNow();
          if (!(await leaving.sealIfSynced())) return 'unsynced';
        }
        await leave(leaving, null);
        // No copy of the token is left, so nothing waits on the server hearing of it.
        if (options.connectivity.isOnline()) revokeSession(leaving.api).catch(() => undefined);
        return 'signedOut';
      }),

    deleteAccount: () =>
      inTurn(async () => {
        const leaving = current;
        if (!leaving) throw new ApiError('unauthorized');
        await deleteAccount(leaving.api);
        await leave(leaving, 'accountDeleted');
      }),
  };
}
