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
import { createInstantFormatter, toSeconds } from '../seconds';
import { bookBatch } from './batch';
import { getEffectiveSeconds, flagTouched } from './corporateActions';
import type { Book, Draft, Run } from './draft';
import { loadTrade, type KnownFill } from './journal';
import { sortOldestFirst, splitIntoBatches } from './orders';
import { withinLimits } from './oversize';

type Assembled = Pick<ImportPlan, 'added' | 'extended' | 'present'>;

/** Turns the new fills of `statement` into trades, and adds those that cannot be booked to its skipped rows. */
export async function assembleTrades(
  statement: Statement,
  broker: Broker,
  { journal, now }: { journal: readonly KnownTrade[]; now: Date },
  pace: Pace,
): Promise<Assembled> {
  // Source keys are assigned before linking, so that a key depends only on its own row.
  statement.fills = sortOldestFirst(statement.fills, broker);
  await pace.part(0, 0.15).each(statement.fills, createSourceKeyAssigner(broker.name));
  linkRows(statement);

  const { skipped, unreadPurchases } = statement;
  const nowSeconds = toSeconds(now.getTime());
  const run: Run = {
    nowSeconds,
    formatInstant: createInstantFormatter(),
    takenStems: new Set(),
    changed: [],
    skipped,
    unreadPurchases,
  };
  const getBook = remembered((_ticker: string): Book => ({ positions: new Map(), run }));
  const knownFills = new Map<string, KnownFill>();
  await pace
    .part(0.15, 0.3)
    .each(journal, (version) => loadTrade(version, broker.name, knownFills, getBook(version.trade.ticker)));

  const { newFills, present } = excludeKnownFills(statement, knownFills);
  await bookAll(newFills, statement.corporateActions, getBook, pace.part(0.3, 0.8));

  const added: Trade[] = [];
  const extended: Assembled['extended'] = [];
  const updatedAt = now.toISOString();
  await pace.part(0.8, 1).each(run.changed.sort(compareByTime), (draft) => {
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

/** Returns the fills with a quantity left to book, and the trades that already hold the others. */
function excludeKnownFills({ fills, skipped }: Statement, knownFills: Map<string, KnownFill>) {
  const present = new Set<Trade>();
  if (knownFills.size === 0) return { newFills: fills, present };

  const newFills = fills.filter((fill) => {
    const knownFill = knownFills.get(fill.sourceKey);
    if (!knownFill) return true;
    const liveHolders = knownFill.holders.filter(({ deleted }) => !deleted);
    for (const { trade } of liveHolders) present.add(trade);
    fill.isResumed = true;
    fill.left = min(knownFill.left ?? 0n, fill.quantity);
    if (liveHolders.length === 0 && fill.left === 0n) skipped.push({ line: fill.line, reason: 'deleted' });
    return fill.left > 0n;
  });
  return { newFills, present };
}

async function bookAll(
  fills: Fill[],
  actions: CorporateAction[],
  bookOf: (ticker: string) => Book,
  pace: Pace,
) {
  const waiting = actions
    .map((action) => ({ action, seconds: getEffectiveSeconds(action) }))
    .sort((a, b) => b.seconds - a.seconds);
  function applyActionsUntil(seconds: number): void {
    for (let next; (next = waiting[waiting.length - 1]) && next.seconds <= seconds; waiting.pop())
      flagTouched(next.action, bookOf(next.action.ticker));
  }

  await pace.each(splitIntoBatches(fills), (batch) => {
    if (waiting.length > 0) applyActionsUntil(batch[0].seconds);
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
