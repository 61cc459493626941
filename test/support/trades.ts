import { randomUUID } from 'node:crypto';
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
