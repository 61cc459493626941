import { z } from 'zod';
import { withLegs, withoutSourceKeys } from '../trades/regroup';
import type { Execution, Leg, Trade } from '../trades/schema';
import { findFaults } from '../trades/validate';
import { withRemark } from './fills/sourceKey';
import type { ImportPlan, KnownTrade } from './plan';

/** What an import brought in. It names executions, so that it still holds after an edit, a merge or a split. */
export const importTraceSchema = z.object({
  executionIds: z.array(z.string()),
  flaggedTradeIds: z.array(z.string()),
});

export type ImportTrace = z.output<typeof importTraceSchema>;

const ANY_TIME = new Date('9999-01-01');

/** `journal` is as it was before the import was saved. */
export function traceOf({ added, extended }: ImportPlan, journal: readonly KnownTrade[]): ImportTrace {
  const earlier = executionsOf(journal.filter(({ deleted }) => !deleted).map(({ trade }) => trade));
  const known = new Set(earlier.flatMap(({ id, sourceKey }) => [id, sourceKey ?? id]));
  return {
    executionIds: executionsOf([...added, ...extended.map(({ after }) => after)])
      .filter(({ id, sourceKey }) => !known.has(id) && !known.has(sourceKey ?? id))
      .map(({ id }) => id),
    flaggedTradeIds: extended
      .filter(({ before, after }) => after.needsAttention && !before.needsAttention)
      .map(({ after }) => after.id),
  };
}

/** Takes an import's executions out of whichever trades hold them now, after which its file imports afresh. */
export function undoImport(
  trace: ImportTrace,
  journal: readonly KnownTrade[],
): { save: Trade[]; remove: Trade[] } {
  const imported = new Set(trace.executionIds);
  const flagged = new Set(trace.flaggedTradeIds);
  const changes = { save: [] as Trade[], remove: [] as Trade[] };

  for (const { trade: current, deleted } of journal) {
    if (!flagged.has(current.id) && !executionsOf([current]).some(({ id }) => imported.has(id))) continue;
    const trade = flagged.has(current.id) ? unflagged(current) : current;
    const legs = trade.legs.flatMap((leg) => without(leg, imported));
    if (legs.length === 0) changes.remove.push({ ...withoutSourceKeys(trade), origin: 'import' });
    else (deleted ? changes.remove : changes.save).push(withLegs(trade, legs));
  }
  return changes;
}

/** A close that was added by hand goes too where it has nothing left to close. */
function without(leg: Leg, imported: ReadonlySet<string>): Leg[] {
  const rest = { ...leg, executions: leg.executions.filter(({ id }) => !imported.has(id)) };
  for (;;) {
    const [fault] = findFaults({ strategy: 'other', legs: [rest] }, ANY_TIME);
    if (!fault) return [rest];
    const [, , , index] = fault.path;
    if (typeof index !== 'number') return [];
    rest.executions.splice(index, 1);
  }
}

function unflagged({ needsAttention: _needsAttention, ...trade }: Trade): Trade {
  const forget = (execution: Execution) => ({
    ...execution,
    sourceKey: withRemark(execution.sourceKey, 'action', null),
  });
  return { ...trade, legs: trade.legs.map((leg) => ({ ...leg, executions: leg.executions.map(forget) })) };
}

function executionsOf(trades: readonly Trade[]): Execution[] {
  return trades.flatMap(({ legs }) => legs.flatMap(({ executions }) => executions));
}
