import { randomUUID } from 'expo-crypto';
import { abs, min, sum, toUnits, unitsText, type Units } from '@domain/money/decimal';
import { allocateFees, allocateNetPrice } from '@domain/options/allocation';
import { storyOf, type StoryFill } from '@domain/options/story';
import type { Day } from '@domain/time/zone';
import { cashFlow, runLeg } from '@domain/trades/leg';
import { firstLegs } from '@domain/trades/netPrice';
import type { Leg, Trade } from '@domain/trades/schema';
import { asTyped } from '@/lib/numbers';
import { blankValues } from './layout';
import { getLotSize, newFill, newRound, type Fill, type Round } from './round';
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

/** Values for a new trade with the same ticker, first legs, peak sizes and tags, without prices or past expiries. */
export function valuesToRepeat(
  { instrument, ticker, strategy, direction, tags, legs }: Trade,
  today: Day,
): TradeValues {
  const newLegs = firstLegs(legs).map((leg) => ({ ...leg, id: randomUUID() }));
  const terms = legValues(newLegs);
  const clearPastExpiry = <T extends string | null>(expiry: T) => (expiry && expiry < today ? '' : expiry);
  const entry = createEntryAtPeakSize(newLegs);
  return {
    ...blankValues(instrument),
    ticker,
    strategy,
    direction,
    tags,
    expiry: clearPastExpiry(terms.expiry),
    legs: terms.legs.map((leg) => ({ ...leg, expiry: clearPastExpiry(leg.expiry) })),
    rounds: instrument === 'stock' ? [entry, newRound('close', newLegs)] : [entry],
  };
}

function createEntryAtPeakSize(legs: readonly Leg[]): Round {
  const leadLeg = legs.find(({ kind }) => kind !== 'stock') ?? legs[0];
  if (!leadLeg) throw new RangeError('legs must not be empty');
  const leadQuantity = runLeg(leadLeg).peak;
  const fills = legs.map((leg): [string, Fill] => [
    leg.id,
    { ...newFill(), quantity: formatOwnQuantity(leg, runLeg(leg).peak, leadLeg, leadQuantity) },
  ]);
  return { ...newRound('open', [], asTyped(unitsText(leadQuantity))), fills: Object.fromEntries(fills) };
}

/** Blank when `quantity` follows from the round's quantity, which is the `leadQuantity` of `leadLeg`. */
function formatOwnQuantity(leg: Leg, quantity: Units, leadLeg: Leg, leadQuantity: Units): string {
  const isImplied = quantity === leadQuantity * getLotSize(leg, leadLeg.kind !== 'stock');
  return isImplied ? '' : asTyped(unitsText(quantity));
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

/** Quantity, fees and net price are set on the round wherever reading them back reproduces `batch` exactly. */
function toRound(batch: Batch): Round {
  const lead = batch.find(({ leg }) => leg.kind !== 'stock') ?? batch[0];
  const { id: key, action, event, quantity, executedAt, tradeDate } = lead.execution;
  const parts = batch.map(({ leg, execution }) => ({
    isBought: (leg.side === 'buy') === (action === 'open'),
    shares: toUnits(execution.quantity) * BigInt(leg.multiplier),
  }));
  const matchesField = (amounts: bigint[] | null, field: 'fees' | 'price') =>
    batch.every(({ execution }, index) => toUnits(execution[field]) === amounts?.[index]);

  const fees = sum(batch.map(({ execution }) => toUnits(execution.fees)));
  const isFeeTotal = matchesField(allocateFees(fees, parts), 'fees');
  const netPrice =
    -sum(batch.map(({ leg, execution }) => cashFlow(leg, execution))) /
    parts.map(({ shares }) => shares).reduce(min);
  const isNet =
    batch.length > 1 &&
    batch.every(({ leg, execution }) => execution.priceAllocated && leg.kind !== 'stock') &&
    matchesField(allocateNetPrice(netPrice, parts), 'price');

  const fills = batch.map(({ leg, execution }): [string, Fill] => {
    const { id, price, sourceKey, priceAllocated } = execution;
    return [
      leg.id,
      {
        id,
        price: isNet ? '' : asTyped(price),
        quantity: formatOwnQuantity(leg, toUnits(execution.quantity), lead.leg, toUnits(quantity)),
        fees: isFeeTotal ? '' : asTyped(execution.fees),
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
    key,
    action,
    event,
    moment: { executedAt, tradeDate },
    quantity: asTyped(quantity),
    fees: isFeeTotal && fees > 0n ? asTyped(unitsText(fees)) : '',
    net: isNet
      ? { price: asTyped(unitsText(abs(netPrice))), side: netPrice < 0n ? 'credit' : 'debit' }
      : null,
    fills: Object.fromEntries(fills),
  };
}
