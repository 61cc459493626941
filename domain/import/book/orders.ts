import { groupBy } from '../../groupBy';
import { sum, type Units } from '../../money/decimal';
import type { Broker } from '../brokers/types';
import { sharesIn } from '../fills/cash';
import { compareByTime, type Fill } from '../fills/fill';
import { DAY_SECONDS } from '../seconds';

export type Fills = [Fill, ...Fill[]];

/** Fills with the same `seconds`, such as one day of a date-only file, are ordered by the direction of the file. */
export function sortOldestFirst(fills: Fill[], { listsNewestFirst, hasSections }: Broker): Fill[] {
  let ascendingCount = 0;
  let descendingCount = 0;
  let previousSeconds = fills[0]?.seconds ?? 0;
  for (const { seconds } of fills) {
    if (seconds > previousSeconds) ascendingCount++;
    else if (seconds < previousSeconds) descendingCount++;
    previousSeconds = seconds;
  }
  const isNewestFirst = listsNewestFirst
    ? descendingCount >= ascendingCount
    : !hasSections && ascendingCount === 0 && descendingCount > 0;
  if (isNewestFirst) return [...fills].reverse().sort(compareByTime);
  return descendingCount > 0 ? [...fills].sort(compareByTime) : fills;
}

/** Groups time-ordered fills by ticker and by instant or order id. For date-only fills the instant is the day. */
export function splitIntoBatches(fills: readonly Fill[]): Fills[] {
  const batches: Fills[] = [];
  const latestBatchByTicker = new Map<string, Fills>();
  for (const fill of fills) {
    const latestBatch = latestBatchByTicker.get(fill.contract.ticker);
    if (latestBatch && continuesBatch(fill, latestBatch)) {
      latestBatch.push(fill);
    } else {
      const batch: Fills = [fill];
      batches.push(batch);
      latestBatchByTicker.set(fill.contract.ticker, batch);
    }
  }
  return batches;
}

function continuesBatch({ seconds, order }: Fill, batch: Fills): boolean {
  const previous = batch[batch.length - 1] ?? batch[0];
  const gapSeconds = seconds - previous.seconds;
  return (
    gapSeconds === 0 || (order !== undefined && order === previous.order && gapSeconds < DAY_SECONDS / 2)
  );
}

/** No order both buys and sells one contract, so `batch` is split wherever a contract changes sides. */
export function splitIntoOrders(batch: readonly Fill[]): (readonly Fill[])[] {
  const orders: Fill[][] = [];
  const sideByContract = new Map<string, Fill['side']>();
  let startIndex = 0;
  batch.forEach(({ contract, side }, index) => {
    if ((sideByContract.get(contract.name) ?? side) !== side) {
      orders.push(batch.slice(startIndex, index));
      startIndex = index;
      sideByContract.clear();
    }
    sideByContract.set(contract.name, side);
  });
  return startIndex === 0 ? [batch] : [...orders, batch.slice(startIndex)];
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
  const getMatchKey = ([{ side, contract }]: Fills) => `${side} ${contract.kind}`;
  return (
    getMatchKey(shares) === 'buy stock' &&
    getMatchKey(calls) === 'sell call' &&
    quantityLeft(shares) === sharesIn(quantityLeft(calls), calls[0].contract)
  );
}
