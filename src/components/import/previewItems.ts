import type { TFunction } from 'i18next';
import { groupBy } from '@domain/groupBy';
import type { ImportPlan } from '@domain/import/plan';
import { isMalformed, type SkippedRow } from '@domain/import/problems';
import type { Trade } from '@domain/trades/schema';
import { dotted } from '@/lib/lists';
import { formatFixed } from '@/lib/numbers';

/** `group` is the title of the card that the item is listed in. */
export type PreviewItem = { key: string; group: string } & (
  | { kind: 'trade'; trade: Trade }
  | { kind: 'explanation'; row: SkippedRow }
  | { kind: 'line'; row: SkippedRow }
);

/** Lists the extended, new and already present trades, each group newest first. */
export function getTradeItems(t: TFunction, { added, extended, present }: ImportPlan): PreviewItem[] {
  const groups = [
    ['extended', extended.map(({ after }) => after)],
    ['added', added],
    ['present', present],
  ] as const;
  return groups.flatMap(([name, trades]) => {
    const group = dotted(t(`transfer.import.preview.${name}`), formatFixed(trades.length));
    return trades.map((trade): PreviewItem => ({ kind: 'trade', key: trade.id, group, trade })).reverse();
  });
}

/** Lists every skipped row under its reason. A reason whose text names no column is explained once. */
export function getSkippedItems(t: TFunction, { skipped }: ImportPlan): PreviewItem[] {
  const groups = [...groupBy(skipped, ({ reason }) => reason).values()];
  groups.sort((a, b) => getSortRank(a[0]) - getSortRank(b[0]));

  return groups.flatMap((rows) => {
    const { line, reason, column } = rows[0];
    const group = dotted(t(`transfer.import.skipTitle.${reason}`), formatFixed(rows.length));
    const items = rows.map((row): PreviewItem => ({
      kind: 'line',
      key: `${reason} ${row.line}`,
      group,
      row,
    }));
    if (column === undefined)
      items.unshift({ kind: 'explanation', key: reason, group, row: { line, reason } });
    return items;
  });
}

/** Errors come first, and rows that need no attention last. */
function getSortRank(row: SkippedRow): number {
  if (isMalformed(row)) return 0;
  return row.reason === 'notATrade' || row.reason === 'repeat' ? 2 : 1;
}
