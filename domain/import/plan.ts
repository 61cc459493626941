import { sum, type Amount } from '../money/decimal';
import { evaluateTrade } from '../trades/result';
import type { Trade } from '../trades/schema';
import type { BrokerName } from './brokers/types';
import type { SkippedRow } from './problems';

/** A trade of the journal that a file is imported into. */
export interface KnownTrade {
  trade: Trade;
  deleted: boolean;
}

/** What importing a file would do. Nothing is saved until the user confirms it. */
export interface ImportPlan {
  source: BrokerName | 'executions' | 'backup';
  /** Oldest first. */
  added: Trade[];
  extended: { before: Trade; after: Trade }[];
  /** Trades that already hold everything the file says about them. */
  present: Trade[];
  /** In line order. */
  skipped: SkippedRow[];
  /** Returns the start of the CSV row at `line`. Absent for a backup. */
  getExcerpt?(line: number): string;
  /** The rows that were read as fills. Any other row is in `skipped`. */
  fills: readonly { line: number; sourceKey?: string }[];
  /** Whether some time named no zone, so that the import's `zone` decided it. */
  usedZone: boolean;
}

/** A trade that takes a tombstone's place names that version, so that the save is no conflict. */
export function tradesToSave({ added, extended }: ImportPlan, journal: readonly KnownTrade[]): Trade[] {
  const versions = new Map(journal.map(({ trade }) => [trade.id, trade.updatedAt]));
  return added
    .map((trade) => ({ ...trade, updatedAt: versions.get(trade.id) ?? trade.updatedAt }))
    .concat(extended.map(({ after }) => after));
}

/** A row that was imported in part is both a fill and a skipped row, and counts once. */
export function countRows({ fills, skipped }: ImportPlan): number {
  return new Set([...fills, ...skipped].map(({ line }) => line)).size;
}

/** How much the import adds to the journal's realized P&L. */
export function netPnlOf({ added, extended }: ImportPlan): Amount {
  const pnlOf = (trade: Trade) => evaluateTrade(trade).pnl;
  return sum(added.map(pnlOf)) + sum(extended.map(({ before, after }) => pnlOf(after) - pnlOf(before)));
}

/** The part of `netPnlOf` from trades that stay open, which period metrics leave out. */
export function getOpenTradesPnl(plan: ImportPlan): Amount {
  const isOpen = (trade: Trade) => evaluateTrade(trade).status === 'open';
  return netPnlOf({
    ...plan,
    added: plan.added.filter(isOpen),
    extended: plan.extended.filter(({ after }) => isOpen(after)),
  });
}
