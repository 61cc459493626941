import { toUnits, type Units } from '../money/decimal';
import { runLeg } from '../trades/leg';
import { firstLegs } from '../trades/netPrice';
import type { Direction, Leg, Strategy } from '../trades/schema';

export interface Recognition {
  strategy: Strategy;
  direction: Direction;
}

export type LegShape = Pick<Leg, 'side' | 'kind'>;

interface Held extends LegShape {
  strike: Units;
  expiry: string | null;
  shares: Units;
}

const buy = (kind: Leg['kind']): LegShape => ({ side: 'buy', kind });
const sell = (kind: Leg['kind']): LegShape => ({ side: 'sell', kind });

/** The legs that each strategy starts from, lowest strike first. */
export const STRATEGY_LAYOUTS: Record<Strategy, { direction: Direction; legs: LegShape[] }> = {
  long_stock: { direction: 'long', legs: [buy('stock')] },
  short_stock: { direction: 'short', legs: [sell('stock')] },
  long_call: { direction: 'long', legs: [buy('call')] },
  long_put: { direction: 'short', legs: [buy('put')] },
  covered_call: { direction: 'long', legs: [buy('stock'), sell('call')] },
  cash_secured_put: { direction: 'long', legs: [sell('put')] },
  vertical_spread: { direction: 'long', legs: [buy('call'), sell('call')] },
  iron_condor: { direction: 'neutral', legs: [buy('put'), sell('put'), sell('call'), buy('call')] },
  straddle: { direction: 'neutral', legs: [buy('put'), buy('call')] },
  strangle: { direction: 'neutral', legs: [sell('put'), sell('call')] },
  calendar: { direction: 'neutral', legs: [sell('call'), buy('call')] },
  other: { direction: 'neutral', legs: [buy('call')] },
};

const SINGLE_LEGS = {
  buy: { stock: 'long_stock', call: 'long_call', put: 'long_put' },
  sell: { stock: 'short_stock', call: 'covered_call', put: 'cash_secured_put' },
} as const;

/** Names a position from its first legs, so a roll or an assignment doesn't rename it. */
export function recognizeStrategy(legs: readonly Leg[]): Recognition {
  const first = firstLegs(legs);
  if (first.length === 1 && first[0]) return usual(SINGLE_LEGS[first[0].side][first[0].kind]);

  const held = first.map(toHeld).sort((a, b) => Number(a.strike - b.strike) || (a.kind === 'put' ? -1 : 1));
  const [low, high] = held;
  if (low && high && held.length === 2) return recognizePair(low, high);
  return usual(isIronCondor(held) ? 'iron_condor' : 'other');
}

function recognizePair(low: Held, high: Held): Recognition {
  if (low.kind === 'stock') {
    const isCovered =
      low.side === 'buy' && high.side === 'sell' && high.kind === 'call' && low.shares >= high.shares;
    return usual(isCovered ? 'covered_call' : 'other');
  }
  if (low.shares !== high.shares) return usual('other');

  const isSameStrike = low.strike === high.strike;
  const isSameExpiry = low.expiry === high.expiry;
  if (low.kind !== high.kind) {
    if (low.side !== high.side || !isSameExpiry) return usual('other');
    return usual(isSameStrike ? 'straddle' : 'strangle');
  }
  if (low.side === high.side || isSameStrike === isSameExpiry) return usual('other');
  if (isSameStrike) return usual('calendar');
  return { strategy: 'vertical_spread', direction: low.side === 'buy' ? 'long' : 'short' };
}

function isIronCondor(held: readonly Held[]): boolean {
  const shape = held.map(({ side, kind }) => `${side} ${kind}`).join();
  return (
    ['buy put,sell put,sell call,buy call', 'sell put,buy put,buy call,sell call'].includes(shape) &&
    held.every(({ expiry, shares }) => expiry === held[0]?.expiry && shares === held[0].shares)
  );
}

function usual(strategy: Strategy): Recognition {
  return { strategy, direction: STRATEGY_LAYOUTS[strategy].direction };
}

function toHeld(leg: Leg): Held {
  const { side, kind, strike, expiry, multiplier } = leg;
  return {
    side,
    kind,
    expiry,
    strike: toUnits(strike ?? '0'),
    shares: getPeakQuantity(leg) * BigInt(multiplier),
  };
}

/** Most legs have one open, whose quantity is the peak. That avoids `runLeg` for each leg of an import. */
function getPeakQuantity(leg: Leg): Units {
  const opens = leg.executions.filter(({ action }) => action === 'open');
  return opens.length === 1 && opens[0] ? toUnits(opens[0].quantity) : runLeg(leg).peak;
}
