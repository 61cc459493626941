import { randomUUID } from 'expo-crypto';
import { abs, min, sum, toUnits, unitsText } from '@domain/money/decimal';
import { allocateFees, allocateNetPrice } from '@domain/options/allocation';
import { storyOf, type StoryFill } from '@domain/options/story';
import type { Day } from '@domain/time/zone';
import { cashFlow } from '@domain/trades/leg';
import { firstLegs } from '@domain/trades/netPrice';
import { MULTIPLIERS, type Leg, type Trade } from '@domain/trades/schema';
import { asTyped } from '@/lib/numbers';
import { blankValues } from './layout';
import { newRound, type Fill, type Round } from './round';
import type { TradeValues } from './tradeValues';

/** A saved trade as the form shows it. Read back untouched, it gives the same trade. */
export function valuesToEdit(trade: Trade): TradeValues {
  const { legs, plannedStop, plannedTarget, ...kept } = trade;
  return {
    ...kept,
    ...legValues(legs),
    rounds: storyOf(legs).flatMap(({ fills }) => oncePerLeg(fills).map(toRound)),
    plannedStop: asTyped(plannedStop),
    plannedTarget: asTyped(plannedTarget),
    newTag: '',
  };
}

/** A new trade on the same idea: its ticker, first legs, size and tags, without prices or a past expiry. */
export function valuesToRepeat(
  { instrument, ticker, strategy, direction, tags, legs }: Trade,
  today: Day,
): TradeValues {
  const first = firstLegs(legs).map((leg) => ({ ...leg, id: randomUUID() }));
  const terms = legValues(first);
  const coming = <T extends string | null>(expiry: T) => (expiry && expiry < today ? '' : expiry);
  const lead = first.find(({ kind }) => kind !== 'stock') ?? first[0];
  const entry = newRound('open', first, asTyped(lead?.executions[0]?.quantity ?? null));
  return {
    ...blankValues(instrument),
    ...{ ticker, strategy, direction, tags },
    expiry: coming(terms.expiry),
    legs: terms.legs.map((leg) => ({ ...leg, expiry: coming(leg.expiry) })),
    rounds: instrument === 'stock' ? [entry, newRound('close', first)] : [entry],
  };
}

function legValues(legs: readonly Leg[]): Pick<TradeValues, 'expiry' | 'legs'> {
  const shared = legs.find(({ expiry }) => expiry)?.expiry ?? '';
  return {
    expiry: shared,
    legs: legs.map(({ id, kind, side, strike, expiry }) => ({
      id,
      kind,
      side,
      strike: asTyped(strike),
      expiry: expiry === shared ? null : expiry,
    })),
  };
}

type Batch = [StoryFill, ...StoryFill[]];

/** Splits a step into batches that hold one action, and each leg at most once. */
function oncePerLeg(fills: readonly StoryFill[]): Batch[] {
  const batches: Batch[] = [];
  for (const fill of fills) {
    const fits = ({ leg, execution }: StoryFill) =>
      leg !== fill.leg &&
      execution.action === fill.execution.action &&
      execution.tradeDate === fill.execution.tradeDate;
    const batch = batches.find((others) => others.every(fits));
    if (batch) batch.push(fill);
    else batches.push([fill]);
  }
  return batches;
}

/** Shows a value once for the round wherever that gives the same executions back. */
function toRound(batch: Batch): Round {
  const lead = batch.find(({ leg }) => leg.kind !== 'stock') ?? batch[0];
  const { id: key, action, event, quantity, executedAt, tradeDate } = lead.execution;
  const parts = batch.map(({ leg, execution }) => ({
    isBought: (leg.side === 'buy') === (action === 'open'),
    shares: toUnits(execution.quantity) * BigInt(leg.multiplier),
  }));
  const matches = (amounts: bigint[] | null, field: 'fees' | 'price') =>
    batch.every(({ execution }, index) => toUnits(execution[field]) === amounts?.[index]);

  const fees = sum(batch.map(({ execution }) => toUnits(execution.fees)));
  const sharesFees = matches(allocateFees(fees, parts), 'fees');
  const paid =
    -sum(batch.map(({ leg, execution }) => cashFlow(leg, execution))) /
    parts.map(({ shares }) => shares).reduce(min);
  const isNet =
    batch.length > 1 &&
    batch.every(({ leg, execution }) => execution.priceAllocated && leg.kind !== 'stock') &&
    matches(allocateNetPrice(paid, parts), 'price');

  const fills = batch.map(({ leg, execution }): [string, Fill] => {
    const lot = leg.kind === 'stock' && lead.leg.kind !== 'stock' ? MULTIPLIERS.call : 1;
    const { id, price, sourceKey, priceAllocated } = execution;
    return [
      leg.id,
      {
        id,
        price: isNet ? '' : asTyped(price),
        quantity:
          toUnits(execution.quantity) === toUnits(quantity) * BigInt(lot) ? '' : asTyped(execution.quantity),
        fees: sharesFees ? '' : asTyped(execution.fees),
        moment: null,
        stored: {
          position: leg.executions.indexOf(execution),
          sourceKey,
          allocatedPrice: priceAllocated && price,
        },
      },
    ];
  });

  return {
    ...{ key, action, event },
    moment: { executedAt, tradeDate },
    quantity: asTyped(quantity),
    fees: sharesFees && fees > 0n ? asTyped(unitsText(fees)) : '',
    net: isNet ? { price: asTyped(unitsText(abs(paid))), side: paid < 0n ? 'credit' : 'debit' } : null,
    fills: Object.fromEntries(fills),
  };
}
