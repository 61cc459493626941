import { groupBy } from '../../groupBy';
import { sum, type Units } from '../../money/decimal';
import { DAY_MS } from '../../time/zone';
import type { Broker } from '../brokers/types';
import { sharesIn } from '../fills/cash';
import type { Fill } from '../fills/fill';

export type Fills = [Fill, ...Fill[]];

/** Each ticker's fills in time order, cut into those of one moment or order. With only dates, of one day. */
export function inBatches(fills: readonly Fill[], broker: Broker): Fills[] {
  const oldestFirst = isNewestFirst(fills, broker) ? [...fills].reverse() : fills;
  const batches: Fills[] = [];
  for (const sameTicker of groupBy(oldestFirst, (fill) => fill.contract.ticker).values()) {
    let batch: Fills | undefined;
    let last = sameTicker[0];
    for (const fill of sameTicker.sort((a, b) => a.ms - b.ms)) {
      const isSameOrder =
        fill.order !== undefined && fill.order === last.order && fill.ms - last.ms < DAY_MS / 2;
      if (batch && (fill.ms === last.ms || isSameOrder)) batch.push(fill);
      else batches.push((batch = [fill]));
      last = fill;
    }
  }
  return batches;
}

/** No order both buys and sells one contract, so a batch is cut wherever a contract changes sides. */
export function inOrders(batch: readonly Fill[]): Fill[][] {
  const orders: Fill[][] = [];
  const sides = new Map<string, Fill['side']>();
  for (const fill of batch) {
    if (orders.length === 0 || (sides.get(fill.contract.name) ?? fill.side) !== fill.side) {
      orders.push([]);
      sides.clear();
    }
    orders[orders.length - 1]?.push(fill);
    sides.set(fill.contract.name, fill.side);
  }
  return orders;
}

/** Whether nothing but their date links a batch's fills. */
export function isLooselyLinked({ tradeDate, order }: Fill): boolean {
  return tradeDate !== undefined && order === undefined;
}

/** Groups an order's opening fills into ideas. Those that share only a date must look like a spread. */
export function inSpreads(opens: Fills): Fills[] {
  if (opens.length === 1 || opens[0].tradeDate === undefined) return [opens];
  if (!isLooselyLinked(opens[0])) return [...groupBy(opens, ({ order }) => order).values()];

  const spreads: Fills[] = [];
  const singles: Fills[] = [];
  for (const sameExpiry of groupBy(opens, ({ contract }) => contract.expiry).values()) {
    const [{ side, contract }] = sameExpiry;
    if (sameExpiry.some((fill) => fill.side !== side || fill.contract.kind !== contract.kind))
      spreads.push(sameExpiry);
    else singles.push(...byContract(sameExpiry));
  }
  const [a, b, third] = singles;
  const arePair = a && b && !third && (isCalendar(a, b) || isBuyWrite(a, b) || isBuyWrite(b, a));
  return spreads.concat(arePair ? [[...a, ...b]] : singles);
}

export function byContract(fills: readonly Fill[]): Fills[] {
  return [...groupBy(fills, ({ contract }) => contract.name).values()];
}

export function quantityLeft(fills: readonly Fill[]): Units {
  return sum(fills.map(({ left }) => left));
}

function isCalendar(a: Fills, b: Fills): boolean {
  return (
    a[0].contract.kind === b[0].contract.kind &&
    a[0].side !== b[0].side &&
    quantityLeft(a) === quantityLeft(b)
  );
}

function isBuyWrite(shares: Fills, calls: Fills): boolean {
  const termsOf = ([{ side, contract }]: Fills) => `${side} ${contract.kind}`;
  return (
    termsOf(shares) === 'buy stock' &&
    termsOf(calls) === 'sell call' &&
    quantityLeft(shares) === sharesIn(quantityLeft(calls), calls[0].contract)
  );
}

/** Only the file's order tells which of a day's fills came first. */
function isNewestFirst(fills: readonly Fill[], { listsNewestFirst, hasSections }: Broker): boolean {
  let rises = 0;
  let falls = 0;
  let previous = fills[0]?.when.ms ?? 0;
  for (const { when } of fills) {
    if (when.ms > previous) rises++;
    else if (when.ms < previous) falls++;
    previous = when.ms;
  }
  return listsNewestFirst ? falls >= rises : falls > 0 && rises === 0 && !hasSections;
}
