import { divide, max, min, sum, toUnits, type Amount, type Units } from '../money/decimal';
import { cashFlow, runLeg } from '../trades/leg';
import { firstLegs, netPosition } from '../trades/netPrice';
import type { Leg } from '../trades/schema';

/** What is held and the cash taken in so far, before fees. */
export interface Position {
  cash: Amount;
  /** `shares` is contracts × multiplier, negative when short. */
  holdings: { leg: Leg; shares: Units }[];
}

export interface Payoff {
  strikes: Units[];
  /** The highest and lowest results at expiry. Null is unlimited. */
  maxProfit: Amount | null;
  maxLoss: Amount | null;
  breakevens: Units[];
}

/** What is open now, with everything already realized. */
export function currentPosition(legs: readonly Leg[]): Position {
  return {
    cash: sum(legs.flatMap((leg) => leg.executions.map((execution) => cashFlow(leg, execution)))),
    holdings: legs.map((leg) => holding(leg, runLeg(leg).held)).filter(({ shares }) => shares !== 0n),
  };
}

/** The first legs at their peak size, as the trade was put on. */
export function openingPosition(legs: Leg[]): Position {
  return {
    cash: -netPosition({ legs }).entryCash,
    holdings: firstLegs(legs).map((leg) => holding(leg, runLeg(leg).peak)),
  };
}

/** With several expiries, the result at the first depends on what the later options are then worth. */
export function hasSeveralExpiries({ holdings }: Position): boolean {
  return new Set(holdings.flatMap(({ leg }) => leg.expiry ?? [])).size > 1;
}

/** What one share's worth of a leg is worth at expiry. */
export function intrinsicValue({ kind, strike }: Pick<Leg, 'kind' | 'strike'>, price: Units): Units {
  const above = price - toUnits(strike ?? '0');
  return max(kind === 'put' ? -above : above, 0n);
}

/** The result before fees, were everything settled at this price. */
export function valueAtExpiry({ cash, holdings }: Position, price: Units): Amount {
  return holdings.reduce((total, { leg, shares }) => total + shares * intrinsicValue(leg, price), cash);
}

/** How many shares the position moves like, below its lowest strike and above its highest. */
export function outerSlopes({ holdings }: Position): { below: Units; above: Units } {
  const net = { stock: 0n, call: 0n, put: 0n };
  for (const { leg, shares } of holdings) net[leg.kind] += shares;
  return { below: net.stock - net.put, above: net.stock + net.call };
}

export function payoffOf(position: Position): Payoff {
  const strikeTexts = new Set(position.holdings.flatMap(({ leg }) => leg.strike ?? []));
  const strikes = [...strikeTexts].map(toUnits).sort((a, b) => Number(a - b));
  const corners = [0n, ...strikes].map((price) => ({ price, value: valueAtExpiry(position, price) }));
  const values = corners.map(({ value }) => value);
  const { above } = outerSlopes(position);

  const breakevens = corners.flatMap(({ price, value }, index) => {
    const next = corners[index + 1];
    const heading = next ? next.value : above;
    // Along a stretch that is flat at zero, only the ends that lead somewhere else are worth naming.
    if (value === 0n) return price > 0n && (heading !== 0n || values[index - 1] !== 0n) ? [price] : [];
    if (heading === 0n || heading < 0n === value < 0n) return [];
    return [price - (next ? divide(value * (next.price - price), next.value - value) : divide(value, above))];
  });

  return {
    strikes,
    maxProfit: above > 0n ? null : values.reduce(max),
    maxLoss: above < 0n ? null : values.reduce(min),
    breakevens,
  };
}

/** The share price at which the shares held give back what went in, after premiums and before fees. */
export function breakEvenPerShare({ cash, holdings }: Position): Units | null {
  const shares = sum(holdings.filter(({ leg }) => leg.kind === 'stock').map((held) => held.shares));
  return shares === 0n ? null : divide(-cash, shares);
}

function holding(leg: Leg, quantity: Units): Position['holdings'][number] {
  return { leg, shares: (leg.side === 'buy' ? quantity : -quantity) * BigInt(leg.multiplier) };
}
