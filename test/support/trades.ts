import { randomUUID } from 'node:crypto';
import { namedZone } from '@domain/time/zone';
import { newestFirst, toEntry, type Entry } from '@domain/trades/entry';
import { MULTIPLIERS, tradeSchema, type Execution, type Leg, type Trade } from '@domain/trades/schema';

type Fill = Omit<Execution, 'executedAt'> & { executedAt?: string };
type Num = number | string;

const FIRST_FILL = Date.parse('2026-03-02T15:00:00Z');

const fill =
  (action: Execution['action']) =>
  (quantity: Num, price: Num, more: Partial<Execution> = {}): Fill => ({
    id: randomUUID(),
    action,
    quantity: String(quantity),
    price: String(price),
    fees: '0',
    ...more,
  });

export const open = fill('open');
export const close = fill('close');

/** `leg('buy stock', …)` or `leg('sell put 575 2026-03-20', …)`. Undated fills follow an hour apart. */
export function leg(terms: string, ...fills: Fill[]): Leg {
  const [side, kind, strike, expiry = '2026-03-20'] = terms.split(' ') as [
    Leg['side'],
    Leg['kind'],
    ...string[],
  ];
  return {
    id: randomUUID(),
    kind,
    side,
    strike: strike ?? null,
    expiry: kind === 'stock' ? null : expiry,
    multiplier: MULTIPLIERS[kind],
    executions: fills.map((each, index) => ({
      ...each,
      executedAt: new Date(each.executedAt ?? FIRST_FILL + index * 3_600_000).toISOString(),
    })),
  };
}

export function trade(legs: Leg[], more: Partial<Trade> = {}): Trade {
  const isStock = legs.every(({ kind }) => kind === 'stock');
  return tradeSchema.parse({
    id: randomUUID(),
    instrument: isStock ? 'stock' : 'option',
    ticker: 'AAPL',
    strategy: isStock ? 'long_stock' : 'other',
    direction: 'long',
    updatedAt: '2026-04-01T00:00:00Z',
    legs,
    ...more,
  });
}

/** Two 570/575/600/605 iron condors sold for 1.50. With `exitPrices`, all four legs are closed at them. */
export function createCondorLegs(exitPrices?: number[]): Leg[] {
  const entries = { 'buy put 570': 1.1, 'sell put 575': 1.9, 'sell call 600': 1.6, 'buy call 605': 0.9 };
  return Object.entries(entries).map(([terms, price], index) =>
    leg(terms, open(2, price), ...(exitPrices ? [close(2, exitPrices[index] ?? 0)] : [])),
  );
}

/** Entries in the journal's order, as a device in `timeZone` builds them. */
export function createJournal(trades: Trade[], timeZone = 'UTC'): Entry[] {
  const zone = namedZone(timeZone);
  return trades.map((each) => toEntry(each, zone)).sort(newestFirst);
}
