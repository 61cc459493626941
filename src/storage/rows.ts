import type { XpEvent } from '@domain/progress/xp';
import type { Settings } from '@domain/settings';
import type { Analysis, Change, Review } from '@domain/sync/contract';
import type { Instant } from '@domain/time/zone';
import type { Trade } from '@domain/trades/schema';
import type { JournalSnapshot, TradeVersion } from './types';

// Everything here is stored as it stands, so a change of shape needs a new DEVICE_FORMAT.

export interface NamedVersion extends TradeVersion {
  revision: string;
  /** This device wrote it. */
  isOwn: boolean;
}

export interface TradeChange {
  entity: 'trade';
  op: 'upsert' | 'delete';
  payload: Trade;
  /** Beside the payload rather than in it, so that screens and the outbox share one object. */
  baseRevision: string | null;
}

export type LocalChange = (TradeChange | Exclude<Change, { entity: 'trade' }>) & { entityId: string };

export type QueuedItem = LocalChange & {
  id: string;
  sequence: number;
  /** Shared by the items of one thing that the user did, such as a save with its XP and its day. */
  action: number;
  /** Items of a group always follow one another. */
  group?: string;
};

export type QueuedTrade = QueuedItem & TradeChange;

/** Apart from its item, so that a failed attempt doesn't write the payload again. */
export interface Delivery {
  attempts: number;
  rejection: string | null;
}

export interface Rows {
  /** As the server last had them. A pending item lies over its trade's row. */
  trades: NamedVersion;
  outbox: QueuedItem;
  deliveries: Delivery;
  /** The version that lost, by its revision. */
  conflicts: TradeVersion & { createdAt: Instant };
  analyses: Analysis;
  reviews: Review;
  xpEvents: XpEvent;
  journalDays: true;
  profile: { settings: Settings; credits: JournalSnapshot['credits'] };
  /** It holds only while the same segments are set aside; otherwise everything is pulled again. */
  cursor: { since: Instant; setAside: readonly number[] };
}

export type Table = keyof Rows;

/** Sets a row, or with null removes it. */
export type Edit = { [T in Table]: readonly [table: T, key: string, row: Rows[T] | null] }[Table];

/** The key in the tables that have one row. */
export const ONLY = '';
