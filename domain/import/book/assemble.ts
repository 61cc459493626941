import { groupBy } from '../../groupBy';
import { min } from '../../money/decimal';
import { recognizeStrategy } from '../../options/strategy';
import type { Pace } from '../../pace';
import type { Instant } from '../../time/zone';
import { instrumentOf, withLegs } from '../../trades/regroup';
import type { Leg, Trade } from '../../trades/schema';
import type { Broker } from '../brokers/types';
import type { Fill } from '../fills/fill';
import { followingId } from '../fills/identity';
import { withRemark } from '../fills/sourceKey';
import type { ImportPlan, KnownTrade } from '../plan';
import type { Statement } from '../read/statement';
import { bookBatch } from './batch';
import { effectiveMs, flagTouched } from './corporateActions';
import type { Draft } from './draft';
import { loadTrade, sourceKeysOf, type KnownFill } from './journal';
import { createLedger, type Ledger } from './ledger';
import { inBatches } from './orders';
import { withinLimits } from './oversize';

type Assembled = Pick<ImportPlan, 'added' | 'extended' | 'present'>;

/** Turns a statement's new fills into trades, adding to its skipped rows those that can't be booked. */
export async function assembleTrades(
  statement: Statement,
  broker: Broker,
  { journal, now }: { journal: readonly KnownTrade[]; now: Date },
  pace: Pace,
): Promise<Assembled> {
  const ledger = createLedger(now);
  const known = new Map<string, KnownFill>();
  await pace
    .part(0, 0.2)
    .each(journal, (each) => loadTrade(each, broker.name, known, ledger.bookOf(each.trade.ticker)));

  const present = new Set<Trade>();
  const fresh = statement.fills.filter((fill) => {
    const earlier = known.size > 0 ? known.get(fill.sourceKey) : undefined;
    if (!earlier) return true;
    const live = earlier.holders.filter(({ deleted }) => !deleted);
    for (const { trade } of live) present.add(trade);
    fill.left = min(earlier.left ?? 0n, fill.quantity);
    if (live.length === 0 && fill.left === 0n) statement.skipped.push({ line: fill.line, reason: 'deleted' });
    return fill.left > 0n;
  });
  await bookAll(fresh, statement, broker, ledger, pace.part(0.2, 0.8));

  const added: Trade[] = [];
  const extended: Assembled['extended'] = [];
  const freeId = idsFreeIn(journal);
  const updatedAt = now.toISOString();
  const oldestFirst = ledger.changed.sort((a, b) => a.ms - b.ms);
  await pace.part(0.8, 1).each(oldestFirst, (draft) => {
    withinLimits(draft.legs).forEach((legs, index) => {
      const before = index === 0 ? draft.before : null;
      const trade = before ? withLegs(before, legs) : newTrade(freeId(legs), draft, legs, updatedAt);
      if (draft.needsAttention || draft.isIncomplete) trade.needsAttention = true;
      else if (before) delete trade.needsAttention;

      if (before) extended.push({ before, after: trade });
      else added.push(trade);
    });
  });
  for (const { before } of extended) present.delete(before);
  return { added, extended, present: [...present] };
}

async function bookAll(fills: Fill[], statement: Statement, broker: Broker, ledger: Ledger, pace: Pace) {
  const latestFirst = [...statement.corporateActions].sort((a, b) => effectiveMs(b) - effectiveMs(a));
  const actions = groupBy(latestFirst, ({ ticker }) => ticker);
  function applyActions(ticker: string, untilMs: number): void {
    const waiting = actions.get(ticker);
    for (let next; (next = waiting?.[waiting.length - 1]) && effectiveMs(next) <= untilMs; waiting.pop())
      flagTouched(next, ledger);
  }

  const resumed = new Set(fills.filter(({ left, quantity }) => left !== quantity));
  await pace.each(inBatches(fills, broker), (batch) => {
    applyActions(batch[0].contract.ticker, batch[0].ms);
    bookBatch(batch, ledger, statement.skipped);
    for (const fill of batch) {
      const { lastExecution, left } = fill;
      if (lastExecution && (left > 0n || resumed.has(fill)))
        lastExecution.sourceKey = withRemark(lastExecution.sourceKey, 'left', left);
    }
  });
  for (const ticker of actions.keys()) applyActions(ticker, Infinity);
}

/** A trade takes its first fill's id. The tombstone of an undone import holds no keys, and gives its id up. */
function idsFreeIn(journal: readonly KnownTrade[]): (legs: readonly Leg[]) => string {
  const holders = journal.filter(({ trade, deleted }) => !deleted || sourceKeysOf(trade).length > 0);
  const taken = new Set(holders.map(({ trade }) => trade.id));
  return (legs) => {
    let id = legs[0]?.id ?? '';
    while (taken.has(id)) id = followingId(id, 0n);
    return id;
  };
}

function newTrade(id: string, { ticker }: Draft, legs: Leg[], updatedAt: Instant): Trade {
  const { strategy, direction } = recognizeStrategy(legs);
  return {
    id,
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
