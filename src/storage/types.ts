import type { XpEvent } from '@domain/progress/xp';
import type { Settings } from '@domain/settings';
import type { Analysis, Review } from '@domain/sync/contract';
import type { Day, Instant, Zone } from '@domain/time/zone';
import type { Entry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';

export interface JournalEntry extends Entry {
  syncState: 'synced' | 'pending' | 'conflict';
  /** Why the server refused its pending change. */
  rejection: string | null;
}

export interface TradeVersion {
  trade: Trade;
  deleted: boolean;
}

export interface OpenConflict {
  id: string;
  current: TradeVersion;
  other: TradeVersion;
}

/** What screens draw. A part keeps its identity until it changes, so each can be selected and memoized. */
export interface JournalSnapshot {
  /** While `loading`, `entries` holds only what the Dashboard needs, and `xpEvents` may be incomplete. */
  status: 'loading' | 'ready' | 'failed';
  /** Every trade that isn't deleted, in `newestFirst` order. */
  entries: readonly JournalEntry[];
  conflicts: readonly OpenConflict[];
  reviews: readonly Review[];
  settings: Settings;
  /** Null until the first pull. */
  credits: { balance: number; refreshedAt: Instant } | null;
  xp: number;
  journalDays: readonly Day[];
  /** Changes that the user made and the server hasn't confirmed; a save and its XP count as one. */
  pendingCount: number;
  zone: Zone;
}

/** Changes that belong together. They reach the server together or not at all. */
export interface TradeChanges {
  save?: readonly Trade[];
  /** Each is kept as given, marked deleted. */
  remove?: readonly Trade[];
}

/** One user's local copy. A write resolves once it is stored, and rejects with nothing changed if it can't be. */
export interface Journal {
  snapshot(): JournalSnapshot;
  subscribe(listener: () => void): () => void;
  /** Resolves once everything is in memory. After a failure, it tries again. */
  load(): Promise<void>;
  /** Regroups trades into days after the device's time zone has changed. */
  setZone(zone: Zone): void;

  entry(tradeId: string): JournalEntry | undefined;
  /** Newest first, like `xpEvents`. Both keep their identity until they change. */
  analyses(tradeId: string): readonly Analysis[];
  xpEvents(): readonly XpEvent[];
  /** Deleted trades too. */
  versions(): TradeVersion[];

  /** A user's own edit: sets `updatedAt`, stamps today for the streak, and resolves to the XP that it earned. */
  commit(changes: TradeChanges): Promise<XpEvent[]>;
  /** An import, a restore or the undoing of one: any number of independent trades, with no XP. */
  commitMany(changes: TradeChanges, onProgress?: (done: number, total: number) => void): Promise<void>;
  settleConflict(conflictId: string, keep: 'current' | 'other' | 'both'): Promise<void>;
  changeSettings(changed: Partial<Settings>): Promise<void>;
  markReviewRead(period: Review['period'], start: Day): Promise<XpEvent[]>;

  /** A value that stays on this device, such as the form's draft. Null removes it. */
  readLocal(name: string): Promise<unknown>;
  writeLocal(name: string, value: unknown): Promise<void>;
}
