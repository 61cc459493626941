import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { CrashReporter } from '@/lib/ports';
import type { Api } from '@/services/api';
import { ApiError, hasCode } from '@/services/apiError';
import type { Replica } from '@/storage/replica';
import { StorageError } from '@/storage/storageError';
import { createTurns } from '@/storage/turns';
import type { Instant } from '@domain/time/zone';
import { backoffMs, MAX_BACKOFF_MS } from './backoff';
import type { Clock } from './clock';
import { pullAll, pushAll, type Transfer } from './transfer';
import type { Connectivity, SyncEngine, SyncStatus } from './types';

export interface SyncOptions {
  api: Api;
  replica: Replica;
  connectivity: Connectivity;
  crashes: CrashReporter;
  clock: Clock;
  lastSyncedAt: Instant | null;
}

export interface RunningSync extends SyncEngine {
  /** Like `syncNow`, but resolves to why it didn't get through, or to null when it did. */
  attempt(): Promise<Error | null>;
}

const SYNC_INTERVAL_MS = 15_000;

/** Syncs after each save, on foreground, on reconnection and at intervals, one round at a time. */
export function startSync(options: SyncOptions): RunningSync {
  const { api, replica, connectivity, crashes, clock, lastSyncedAt } = options;
  let isOnline = connectivity.isOnline();
  const phase = isOnline ? 'idle' : 'offline';
  const status = createStore<SyncStatus>(() => ({ phase, lastSyncedAt, progress: null }));
  const inTurn = createTurns();

  let waitingRound: Promise<Error | null> | null = null;
  let requests = new AbortController();
  let cancelTimer = clock.after(0, requestRound);
  let failures = 0;
  let rejectedRetriedAt = -Infinity;
  let isActive = true;
  let isStopped = false;

  const subscriptions = [replica.onQueued(requestRound), connectivity.subscribe(onConnectivityChange)];

  /** A round under way may have missed what the caller has just saved, so callers share the next one. */
  function requestRound(): Promise<Error | null> {
    return (waitingRound ??= inTurn(async () => {
      waitingRound = null;
      cancelTimer();
      const error = await runRound();
      schedule();
      return error;
    }));
  }

  async function runRound(): Promise<Error | null> {
    if (isStopped || !isOnline) return new ApiError('unreachable');
    requests = new AbortController();
    const { signal } = requests;
    const transfer: Transfer = { api, replica, signal, onProgress: (progress) => showRound({ progress }) };
    const showRound = (changed: Partial<SyncStatus>) => signal.aborted || show(changed);

    showRound({ phase: 'syncing' });
    try {
      await replica.load();
      await pushAll(transfer, takeRejectedRetry());
      await pullAll(transfer);
    } catch (thrown) {
      const error = withoutUserData(thrown);
      if (signal.aborted) return error;
      failures++;
      showRound({ phase: 'failed', progress: null });
      if (!hasCode(error, 'unauthorized')) crashes.report(error, 'sync');
      return error;
    }
    failures = 0;
    showRound({ phase: 'idle', progress: null, lastSyncedAt: clock.now().toISOString() });
    return null;
  }

  /** What was refused can become valid, as a fill in the future does. */
  function takeRejectedRetry(): boolean {
    const now = clock.now().getTime();
    const isDue = Math.abs(now - rejectedRetriedAt) >= MAX_BACKOFF_MS;
    if (isDue) rejectedRetriedAt = now;
    return isDue;
  }

  function schedule(): void {
    cancelTimer();
    if (isStopped || !isOnline || !isActive) return;
    cancelTimer = clock.after(failures > 0 ? backoffMs(failures) : SYNC_INTERVAL_MS, requestRound);
  }

  function onConnectivityChange(): void {
    if (connectivity.isOnline() === isOnline) return;
    isOnline = !isOnline;
    failures = 0;
    if (isOnline) return void requestRound();
    // A request left to time out would hold up the first round after reconnecting.
    requests.abort();
    cancelTimer();
    show({ phase: 'offline', progress: null });
  }

  function show(changed: Partial<SyncStatus>): void {
    if (!shallow(status.getState(), { ...status.getState(), ...changed })) status.setState(changed);
  }

  function attempt(): Promise<Error | null> {
    rejectedRetriedAt = -Infinity;
    return requestRound();
  }

  return {
    status: status.getState,
    subscribe: (listener) => status.subscribe(() => listener()),
    attempt,
    syncNow: async () => (await attempt()) === null,
    setActive(isNowActive) {
      if (isNowActive === isActive) return;
      isActive = isNowActive;
      if (isActive) void requestRound();
      else cancelTimer();
    },
    async stop() {
      isStopped = true;
      for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
      cancelTimer();
      requests.abort();
      await inTurn(async () => undefined);
    },
  };
}

/** Any other error may quote the value that caused it, so only its kind and its place are kept. */
function withoutUserData(thrown: unknown): Error {
  if (thrown instanceof ApiError || thrown instanceof StorageError) return thrown;
  const { name, message, stack } = thrown instanceof Error ? thrown : new Error();
  const error = new Error('Sync failed unexpectedly');
  return Object.assign(error, { name, stack: stack?.replace(message, error.message) });
}
