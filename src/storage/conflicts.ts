import { derivedId } from '@domain/ids';
import type { Trade } from '@domain/trades/schema';
import { allVersions, currentVersion, type Contents } from './contents';
import type { Draft } from './draft';
import type { LocalChange } from './rows';
import { changeTo } from './tradeChanges';

/** Does nothing for a conflict that has been settled in the meantime. */
export function queueSettlement(draft: Draft, conflictId: string, keep: 'current' | 'other' | 'both'): void {
  const { contents } = draft;
  const other = contents.tables.conflicts.get(conflictId);
  const current = other && currentVersion(contents, other.trade.id);
  if (!other || !current || contents.pendingByEntity.has(conflictId)) return;

  const settle: LocalChange = { entity: 'conflict', entityId: conflictId, op: 'delete', payload: null };
  // When one side is a delete there is only one trade to keep, and "both" keeps it.
  if (keep === 'current' || (keep === 'both' && other.deleted)) {
    draft.queue(settle);
  } else if (keep === 'other' || current.deleted) {
    draft.queue(changeTo(draft, other, current.revision), settle);
  } else {
    const copy = copyOf(other.trade, conflictId, sourceKeysInUse(contents));
    draft.queue(changeTo(draft, { trade: copy, deleted: false }, null), settle);
  }
}

/** Its ids come from the conflict's, so two devices that both keep both make one copy. */
function copyOf(trade: Trade, conflictId: string, usedKeys: Set<string | undefined>): Trade {
  const copiedId = (id: string) => derivedId('kept', conflictId, id);
  const legs = trade.legs.map((leg) => ({
    ...leg,
    id: copiedId(leg.id),
    executions: leg.executions.map(({ sourceKey, ...execution }) => ({
      ...execution,
      id: copiedId(execution.id),
      ...(sourceKey !== undefined && !usedKeys.has(sourceKey) && { sourceKey }),
    })),
  }));
  return { ...trade, id: copiedId(trade.id), legs };
}

function sourceKeysInUse(contents: Contents): Set<string | undefined> {
  const legs = allVersions(contents).flatMap(({ trade }) => trade.legs);
  return new Set(legs.flatMap(({ executions }) => executions.map(({ sourceKey }) => sourceKey)));
}
