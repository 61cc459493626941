import type { XpEvent } from '../progress/xp';
import type { Settings } from '../settings';
import type { Day, Instant } from '../time/zone';
import type { Trade } from '../trades/schema';
import type { Conflict } from './contract';

/** The server's current version of a trade. */
export interface StoredTrade {
  trade: Trade;
  deleted: boolean;
  revision: string;
  /** Earlier revisions that said the same. An edit may start from any of them. */
  aliases: string[];
  lastDeletedAt: Instant | null;
}

export interface StoredSettings {
  values: Settings;
  changedAt: Partial<Record<keyof Settings, Instant>>;
}

/** What became of an item the first time that it was accepted. */
export type Receipt = 'applied' | 'conflict';

/** Some of one user's rows, by id: those that a push may touch, or those that it did. */
export interface SyncRows {
  trades: Map<string, StoredTrade>;
  conflicts: Map<string, Conflict>;
  receipts: Map<string, Receipt>;
  xpEvents: Map<string, XpEvent>;
  journalDays: Set<Day>;
  settings: StoredSettings;
}

export function emptyRows(settings: StoredSettings): SyncRows {
  return {
    trades: new Map(),
    conflicts: new Map(),
    receipts: new Map(),
    xpEvents: new Map(),
    journalDays: new Set(),
    settings,
  };
}
