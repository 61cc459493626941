import { groupBy } from '../../groupBy';
import { sum, type Units } from '../../money/decimal';
import { DAY_MS } from '../../time/zone';
import type { Broker } from '../brokers/types';
import { sharesIn } from '../fills/cash';
import type { Fill } from '../fills/fill';

export type Fills = [Fill, ...Fill[]];

/** Within a day, a file that has only dates tells the order of its fills by nothing but their lines. */
export function oldestFirst(fills: readonly Fill[], broker: Broker): Fill[] {
  return (isNewestFirst(fills, broker) ? [...fills].reverse() : [...fills]).sort(byMs);
}

/** Cuts fills into those of one ticker and one moment or order. With only dates, a moment is a day. */
export function inBatches(fills: readonly Fill[]): Fills[] {
  const batches: Fills[] = [];
  const latest = new Map<string, Fills>();
  [...fills].sort(byMs).forEach((fill) => {
    let batch = latest.get(fill.contract.ticker);
    const last = batch?.[batch.length - 1];
    const gap = last ? fill.ms - last.ms : Infinity;
    if (gap === 0 || (fill.order && fill.order === last?.order && gap < DAY_MS / 2)) return batch?.push(fill);
    batches.push((batch = [fill]));
    return latest.set(fill.contract.ticker, batch);
  });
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

function isNewestFirst(fills: readonly Fill[], { listsNewestFirst, hasSections }: Broker): boolean {
  const rises = (fill: Fill, index: number) => fill.ms < (fills[index + 1] ?? fill).ms;
  const falls = (fill: Fill, index: number) => fill.ms > (fills[index + 1] ?? fill).ms;
  if (listsNewestFirst) return fills.filter(falls).length >= fills.filter(rises).length;
  return !hasSections && !fills.some(rises) && fills.some(falls);
}

function byMs(a: Fill, b: Fill): number {
  return a.ms < b.ms ? -1 : a.ms > b.ms ? 1 : 0;
}
