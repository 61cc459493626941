import type { NewId } from '../ids';
import { LIMITS } from '../limits';
import { recognizeStrategy } from '../options/strategy';
import type { FaultCode } from './faults';
import { byTime } from './leg';
import { firstLegs } from './netPrice';
import { evaluateTrade } from './result';
import type { Leg, Trade } from './schema';

export interface RegroupChanges {
  /** The first is the trade that the user started from. */
  save: [Trade, ...Trade[]];
  remove: Trade[];
}

export type Regrouping = (RegroupChanges & { fault?: undefined }) | { fault: FaultCode };

/** Makes one trade of several on the same ticker. Legs on the same contract and side become one. */
export function mergeTrades(target: Trade, others: readonly Trade[], newId: NewId): Regrouping {
  const all = [target, ...others];
  if (others.some(({ id, ticker }) => ticker !== target.ticker || id === target.id))
    throw new RangeError('Only different trades on one ticker can be merged');

  const oldestFirst = [...all].sort((a, b) => byTime(evaluateTrade(a).opened, evaluateTrade(b).opened));
  const legs = combine(
    oldestFirst.flatMap((trade) => trade.legs),
    newId,
  );
  const notes = [...new Set(all.map((trade) => trade.notes))].filter(Boolean).join('\n\n');
  const tags = [...new Set(all.flatMap((trade) => trade.tags))];

  if (legs.length > LIMITS.legs) return { fault: 'tooManyLegs' };
  if (legs.flatMap((leg) => leg.executions).length > LIMITS.executions) return { fault: 'tooManyExecutions' };
  if (notes.length > LIMITS.notesLength) return { fault: 'notesTooLong' };
  if (tags.length > LIMITS.tags) return { fault: 'tooManyTags' };

  const merged = { ...withLegs(target, legs), notes, tags };
  const planned = all.filter((trade) => shapeOf(trade.legs) === shapeOf(legs));
  merged.plannedStop = planned.find(({ plannedStop }) => plannedStop !== null)?.plannedStop ?? null;
  merged.plannedTarget = planned.find(({ plannedTarget }) => plannedTarget !== null)?.plannedTarget ?? null;
  if (all.some((trade) => trade.needsAttention)) merged.needsAttention = true;
  return { save: [merged], remove: others.map(withoutSourceKeys) };
}

/** Moves some legs to a trade of their own, which takes the tags but not the notes. */
export function splitTrade(trade: Trade, legIds: readonly string[], newId: NewId): Regrouping {
  const moved = trade.legs.filter(({ id }) => legIds.includes(id));
  const kept = trade.legs.filter(({ id }) => !legIds.includes(id));
  if (moved.length === 0 || kept.length === 0) return { fault: 'noLegs' };
  return { save: [withLegs(trade, kept), { ...withLegs(trade, moved), id: newId(), notes: '' }], remove: [] };
}

/** Returns the changes that restore `originals` and delete any trade that `changes` created. */
export function revertRegrouping(originals: readonly Trade[], changes: RegroupChanges) {
  const createdTrades = changes.save.filter((trade) => !originals.some(({ id }) => id === trade.id));
  return { save: originals, remove: createdTrades.map(withoutSourceKeys) };
}

/** Strategy, stop and target describe the first legs, so they stay only while those are the same contracts. */
export function withLegs(trade: Trade, legs: Leg[]): Trade {
  const changed = { ...trade, legs, instrument: instrumentOf(legs) };
  if (shapeOf(legs) !== shapeOf(trade.legs))
    return { ...changed, ...recognizeStrategy(legs), plannedStop: null, plannedTarget: null };
  const isNoLongerASpread = legs.length === 1 && trade.legs.length > 1;
  return isNoLongerASpread ? { ...changed, ...recognizeStrategy(legs) } : changed;
}

export function instrumentOf(legs: readonly Leg[]): Trade['instrument'] {
  return legs.every(({ kind }) => kind === 'stock') ? 'stock' : 'option';
}

/** For a tombstone that should not keep its fills from being imported again, or from living in another trade. */
export function withoutSourceKeys(trade: Trade): Trade {
  const legs = trade.legs.map((leg) => ({
    ...leg,
    executions: leg.executions.map(({ sourceKey: _sourceKey, ...execution }) => execution),
  }));
  return { ...trade, legs };
}

function combine(legs: readonly Leg[], newId: NewId): Leg[] {
  const [ownLegId, ownExecutionId] = [distinctIds(newId), distinctIds(newId)];
  const combined = new Map<string, Leg>();
  for (const leg of legs) {
    const same = combined.get(termsOf(leg)) ?? { ...ownLegId(leg), executions: [] };
    const executions = [...same.executions, ...leg.executions.map(ownExecutionId)].sort(byTime);
    combined.set(termsOf(leg), { ...same, executions });
  }
  return [...combined.values()];
}

/** Ids are unique only within a trade, so one that two trades share is replaced. */
function distinctIds(newId: NewId) {
  const seen = new Set<string>();
  return <T extends { id: string }>(row: T): T => {
    if (seen.has(row.id)) return { ...row, id: newId() };
    seen.add(row.id);
    return row;
  };
}

function shapeOf(legs: readonly Leg[]): string {
  return firstLegs(legs).map(termsOf).sort().join();
}

function termsOf({ side, kind, strike, expiry }: Leg): string {
  return `${side} ${kind} ${strike} ${expiry}`;
}
