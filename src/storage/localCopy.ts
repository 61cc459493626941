import type { CrashReporter, KeyValueStore } from '@/lib/ports';
import type { NewId } from '@domain/ids';
import type { XpEvent } from '@domain/progress/xp';
import { settingsSchema } from '@domain/settings';
import type { Analysis } from '@domain/sync/contract';
import type { Zone } from '@domain/time/zone';
import { queueSettlement } from './conflicts';
import { allVersions, PROFILE_ID } from './contents';
import { openDatabase } from './database';
import { createDraft, type Draft } from './draft';
import { InvalidChangeError } from './invalidChangeError';
import { createLineage } from './lineage';
import { createLocalValues } from './localValues';
import { createReplica, type Replica } from './replica';
import { award } from './rewards';
import { queueEdit, queueMany, tradesIn } from './tradeChanges';
import type { Journal } from './types';
import { userSpace } from './userSpace';

export interface LocalCopyOptions {
  storage: KeyValueStore;
  userId: string;
  crashes: CrashReporter;
  zone: Zone;
  newId: NewId;
  now(): Date;
}

/** One user's data on this device: the screens' side of it, and the sync engine's. */
export interface LocalCopy {
  journal: Journal;
  replica: Replica;
  /** Finishes the writes asked for so far and refuses later ones. */
  close(): Promise<void>;
  /** Refuses later saves if the outbox is empty, in one step, so that none can slip in between. */
  sealIfSynced(): Promise<boolean>;
}

const NO_ANALYSES: readonly Analysis[] = [];

/** Resolves as soon as the first screen can be drawn. `journal.load()` brings in the rest. */
export async function openLocalCopy(options: LocalCopyOptions): Promise<LocalCopy> {
  const { storage, userId, crashes, zone, newId, now } = options;
  const space = userSpace(storage, userId);
  const database = await openDatabase({ space, crashes, zone, now });
  const { snapshot } = database;
  const localValues = createLocalValues(space, crashes);
  const lineage = createLineage();
  const queueListeners = new Set<() => void>();

  async function act(fill: (draft: Draft) => void | Promise<void>): Promise<XpEvent[]> {
    let draft: Draft | undefined;
    await database.write(async (contents) => {
      draft = createDraft(contents, now().toISOString(), newId);
      await fill(draft);
      return draft.edits;
    });
    if (draft?.edits.length) queueListeners.forEach((listener) => listener());
    return draft?.earned ?? [];
  }

  const journal: Journal = {
    snapshot,
    subscribe: database.subscribe,
    load: database.load,
    setZone: database.setZone,
    readLocal: localValues.readLocal,
    writeLocal: localValues.writeLocal,

    entry: (tradeId) =>
      snapshot().status === 'ready'
        ? database.view().entry(tradeId)
        : snapshot().entries.find(({ trade }) => trade.id === tradeId),
    analyses: (tradeId) =>
      (database.view().entry(tradeId) && database.contents().analysesByTrade.get(tradeId)) ?? NO_ANALYSES,
    xpEvents: () => database.view().xpEvents(),
    versions: () => allVersions(database.contents()).map(({ trade, deleted }) => ({ trade, deleted })),

    async commit(changes) {
      const earned = await act((draft) =>
        queueEdit(draft, lineage, changes, snapshot().zone.dayOf(draft.now)),
      );
      tradesIn(changes).forEach(lineage.settle);
      return earned;
    },

    async commitMany(changes, onProgress) {
      await act((draft) => queueMany(draft, lineage, changes, onProgress));
      const trades = tradesIn(changes);
      trades.forEach(lineage.settle);
      onProgress?.(trades.length, trades.length);
    },

    async settleConflict(conflictId, keep) {
      await act((draft) => queueSettlement(draft, conflictId, keep));
    },

    async changeSettings(changed) {
      const given = Object.entries(changed).filter(([, value]) => value !== undefined);
      const { data, error } = settingsSchema.partial().safeParse(Object.fromEntries(given));
      if (error) throw new InvalidChangeError(error.issues[0]?.message);
      if (given.length === 0) return;
      await act(({ queue, now: updatedAt }) =>
        queue({ entity: 'profile', entityId: PROFILE_ID, op: 'upsert', payload: { ...data, updatedAt } }),
      );
    },

    markReviewRead: (period, start) => act((draft) => award(draft, 'review_read', `${period}:${start}`)),
  };

  return {
    journal,
    replica: createReplica(database, lineage, queueListeners),
    async close() {
      await Promise.all([database.closeIf(() => true), localValues.close()]);
    },
    sealIfSynced: () =>
      database.closeIf(({ tables }) => snapshot().status === 'ready' && tables.outbox.size === 0),
  };
}
