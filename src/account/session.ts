import { analyzeTrade, summarizePeriod } from '@/services/ai';
import type { Api } from '@/services/api';
import { ApiError, hasCode } from '@/services/apiError';
import type { Credentials } from '@/services/auth';
import { openLocalCopy } from '@/storage/localCopy';
import { systemClock } from '@/sync/clock';
import { startSync } from '@/sync/engine';
import { readLastSync, rememberLastSync } from '@/sync/lastSync';
import { deviceZone } from '@domain/time/zone';
import type { AccountOptions, Session } from './types';

/** A session, with the controls that only the account uses. */
export interface OpenSession {
  session: Session;
  /** Sends the session's token. */
  api: Api;
  sealIfSynced(): Promise<boolean>;
  close(): Promise<void>;
}

export async function openSession(
  { storage, crashes, connectivity, newId, clock = systemClock }: AccountOptions,
  anonymousApi: Api,
  { userId, token }: Credentials,
  onRefused: () => void,
): Promise<OpenSession> {
  const api: Api = (request, replySchema) =>
    anonymousApi({ ...request, token }, replySchema).catch((error: unknown) => {
      if (hasCode(error, 'unauthorized')) onRefused();
      throw error;
    });

  const now = () => clock.now();
  const copy = await openLocalCopy({ storage, userId, crashes, newId, now, zone: deviceZone() });
  const { journal, replica } = copy;
  const lastSyncedAt = await readLastSync(journal);
  const sync = startSync({ api, replica, connectivity, crashes, clock, lastSyncedAt });
  rememberLastSync(journal, sync);

  const load = () => journal.load().catch((error: unknown) => crashes.report(error, 'storage'));
  // The first screen is drawn from the summary before this starts.
  const cancelLoad = clock.after(0, load);

  /** The model reads the server's copy, and the result, its XP and the balance come back by pull. */
  async function betweenSyncs<Reply>(ask: () => Promise<Reply>): Promise<Reply> {
    const error = await sync.attempt();
    if (error) throw error;
    try {
      return await ask();
    } finally {
      await sync.syncNow();
    }
  }

  return {
    api,
    session: {
      userId,
      journal,
      sync,
      analyze: (tradeId, options) =>
        betweenSyncs(async () => {
          // The credit would buy a critique of a version that the user no longer sees.
          if (journal.entry(tradeId)?.rejection) throw new ApiError('invalid_request');
          return analyzeTrade(api, tradeId, options);
        }),
      summarize: (period, start, options) => betweenSyncs(() => summarizePeriod(api, period, start, options)),
    },
    sealIfSynced: () => load().then(copy.sealIfSynced),
    async close() {
      cancelLoad();
      await sync.stop();
      await copy.close();
    },
  };
}
