import { LIMITS } from '../../limits';
import type { Pace } from '../../pace';
import type { Trade } from '../../trades/schema';
import { checkTrade } from '../../trades/validate';
import { fillKeyOf } from '../fills/sourceKey';
import type { ImportPlan, KnownTrade } from '../plan';
import { refuse, type SkippedRow } from '../problems';

/** The whole trades in one of the app's own files, not yet checked. */
export interface OwnFile {
  trades: { value: unknown; lines: number[] }[];
  skipped: SkippedRow[];
}

/**
 * Adds the trades that the journal lacks, and never overwrites one. A backup also brings deleted trades back,
 * since that is what it is kept for; a CSV leaves them deleted, like any other import.
 */
export async function planRestore(
  source: 'backup' | 'executions',
  { trades, skipped }: OwnFile,
  { journal, now }: { journal: readonly KnownTrade[]; now: Date },
  pace: Pace,
): Promise<ImportPlan> {
  if (trades.length + skipped.length === 0) refuse({ code: 'noRows' });
  const live = new Map<string, Trade>();
  const deleted = new Set<string>();
  await pace.part(0, 0.2).each(journal, (known) => {
    if (!known.deleted) for (const mark of marksOf(known.trade)) live.set(mark, known.trade);
    else if (source !== 'backup' && !wasUndone(known.trade))
      for (const mark of marksOf(known.trade)) deleted.add(mark);
  });

  const added = new Map<string, Trade>();
  const present = new Set<Trade>();
  const fills: { line: number }[] = [];
  const latest = new Date(now.getTime() + LIMITS.clockSkewMs);

  await pace.part(0.2, 1).each(trades, ({ value, lines }) => {
    const skip = (why: Omit<SkippedRow, 'line'>) => lines.forEach((line) => skipped.push({ line, ...why }));
    const checked = checkTrade(value, latest);
    if (!checked.trade)
      return skip({ reason: 'invalid', column: checked.path.join('.'), value: checked.message });
    if (added.has(checked.trade.id)) return skip({ reason: 'repeat' });

    const marks = journal.length > 0 ? marksOf(checked.trade) : [];
    const holder = marks.map((mark) => live.get(mark)).find(Boolean);
    if (!holder && marks.some((mark) => deleted.has(mark))) return skip({ reason: 'deleted' });
    if (holder) present.add(holder);
    else added.set(checked.trade.id, checked.trade);
    for (const line of lines) fills.push({ line });
  });
  return {
    source,
    added: [...added.values()],
    extended: [],
    present: [...present],
    skipped,
    fills,
    usedZone: false,
  };
}

/** A trade is known by its id, or by an execution that a merge or a split has moved to another trade. */
function marksOf({ id, ticker, legs }: Trade): string[] {
  const executions = legs.flatMap((leg) => leg.executions);
  return [
    id,
    ...executions.map((each) => fillKeyOf(each.sourceKey) || `${ticker} ${each.id} ${each.executedAt}`),
  ];
}

/** Undoing an import leaves tombstones that say `import` and hold no source key. */
function wasUndone({ origin, legs }: Trade): boolean {
  return (
    origin === 'import' && legs.every(({ executions }) => executions.every(({ sourceKey }) => !sourceKey))
  );
}
