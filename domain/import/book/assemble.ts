import { groupBy } from '../../groupBy';
import { min } from '../../money/decimal';
import { recognizeStrategy } from '../../options/strategy';
import type { Pace } from '../../pace';
import { remembered } from '../../remembered';
import type { Instant } from '../../time/zone';
import { instrumentOf, withLegs } from '../../trades/regroup';
import type { Leg, Trade } from '../../trades/schema';
import type { Broker, CorporateAction } from '../brokers/types';
import { compareByTime, type Fill } from '../fills/fill';
import { linkRows } from '../fills/link';
import { createSourceKeyAssigner } from '../fills/sourceKey';
import type { ImportPlan, KnownTrade } from '../plan';
import type { Statement } from '../read/statement';
import { bookBatch } from './batch';
import { effectiveMs, flagTouched } from './corporateActions';
import type { Book, Draft, Run } from './draft';
import { loadTrade, type KnownFill } from './journal';
import { sortOldestFirst, splitIntoBatches } from './orders';
import { withinLimits } from './oversize';

type Assembled = Pick<ImportPlan, 'added' | 'extended' | 'present'>;

/** Turns a statement's new fills into trades, adding to its skipped rows those that can't be booked. */
export async function assembleTrades(
  statement: Statement,
  broker: Broker,
  { journal, now }: { journal: readonly KnownTrade[]; now: Date },
  pace: Pace,
): Promise<Assembled> {
  // A fill is named as its own row states it, before other rows can change it.
  statement.fills = sortOldestFirst(statement.fills, broker);
  await pace.part(0, 0.15).each(statement.fills, createSourceKeyAssigner(broker.name));
  linkRows(statement);

  const { skipped, unreadPurchases } = statement;
  const run: Run = { nowMs: now.getTime(), takenStems: new Set(), changed: [], skipped, unreadPurchases };
  const bookOf = remembered((_ticker: string): Book => ({ positions: new Map(), run }));
  const known = new Map<string, KnownFill>();
  await pace
    .part(0.15, 0.3)
    .each(journal, (each) => loadTrade(each, broker.name, known, bookOf(each.trade.ticker)));

  const present = new Set<Trade>();
  const fresh = statement.fills.filter((fill) => {
    const earlier = known.size > 0 && known.get(fill.sourceKey);
    if (!earlier) return true;
    const live = earlier.holders.filter(({ deleted }) => !deleted);
    for (const { trade } of live) present.add(trade);
    fill.isResumed = true;
    fill.left = min(earlier.left ?? 0n, fill.quantity);
    if (live.length === 0 && fill.left === 0n) statement.skipped.push({ line: fill.line, reason: 'deleted' });
    return fill.left > 0n;
  });
  await bookAll(fresh, statement.corporateActions, bookOf, pace.part(0.3, 0.8));

  const added: Trade[] = [];
  const extended: Assembled['extended'] = [];
  const updatedAt = now.toISOString();
  const drafts = run.changed.sort(compareByTime);
  await pace.part(0.8, 1).each(drafts, (draft) => {
    withinLimits(draft.legs).forEach((legs, index) => {
      const before = index === 0 ? draft.before : null;
      const trade = before ? withLegs(before, legs) : newTrade(draft, legs, updatedAt);
      if (draft.needsAttention || draft.isIncomplete) trade.needsAttention = true;
      else if (before) delete trade.needsAttention;

      if (before) extended.push({ before, after: trade });
      else added.push(trade);
    });
  });
  for (const { before } of extended) present.delete(before);
  return { added, extended, present: [...present] };
}

async function bookAll(
  fills: Fill[],
  actions: CorporateAction[],
  bookOf: (ticker: string) => Book,
  pace: Pace,
) {
  const waiting = actions.map((action) => ({ action, ms: effectiveMs(action) })).sort((a, b) => b.ms - a.ms);
  function applyActionsUntil(ms: number): void {
    for (let next; (next = waiting[waiting.length - 1]) && next.ms <= ms; waiting.pop())
      flagTouched(next.action, bookOf(next.action.ticker));
  }

  await pace.each(splitIntoBatches(fills), (batch) => {
    if (waiting.length > 0) applyActionsUntil(batch[0].ms);
    bookBatch(batch, bookOf(batch[0].contract.ticker));
  });
  applyActionsUntil(Infinity);
}

function newTrade({ ticker }: Draft, legs: Leg[], updatedAt: Instant): Trade {
  const { strategy, direction } = recognizeStrategy(legs);
  return {
    id: legs[0]?.id ?? '',
    instrument: instrumentOf(legs),
    ticker,
    strategy,
    direction,
    plannedStop: null,
    plannedTarget: null,
    notes: '',
    tags: [],
    updatedAt,
    origin: 'import',
    legs,
  };
}
