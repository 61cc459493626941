import { abs, divide, max, min, ratio, sum, toUnits, type Amount, type Units } from '../money/decimal';
import type { Instant } from '../time/zone';
import { inRunOrder, runLeg, type LegResult } from './leg';
import type { Leg, Trade } from './schema';

/** The position as it was first put on, priced as one thing. Positive is a debit and negative a credit. */
export interface NetPosition {
  /** Shares, or the smallest leg's contracts × multiplier. */
  size: Units;
  entryCash: Amount;
  entry: Units;
  /** In the entry's sign, so a positive exit was sold for a credit. Null until each first leg has a close. */
  exit: Units | null;
}

/** What the planned stop put at risk, or why it says nothing. */
export type PlannedRisk =
  | { risk: Amount; reason?: undefined }
  | { risk: null; reason: 'noStop' | 'stopAtEntry' | 'stopOnProfitSide' };

type Run = LegResult & { leg: Leg };

/** The legs opened no later than the first close, without those that a roll or an assignment added then. */
export function firstLegs(legs: readonly Leg[]): readonly Leg[] {
  if (legs.length === 1) return legs;
  const closedAt = findFirstCloseTime(legs);
  if (!closedAt) return legs;

  const first = legs.filter((leg) => {
    const [opening] = inRunOrder(leg.executions);
    return opening && (opening.event ? opening.executedAt < closedAt : opening.executedAt <= closedAt);
  });
  return first.length > 0 ? first : legs;
}

export function netPosition({ legs }: Pick<Trade, 'legs'>): NetPosition {
  const runs = firstLegs(legs).map((leg): Run => ({ ...runLeg(leg), leg }));
  const size = getPositionSize(runs);
  const atPeak = (run: Run, cash: Amount, quantity: Units) =>
    divide((run.leg.side === 'buy' ? cash : -cash) * run.peak, quantity);

  const entryCash = sum(runs.map((run) => atPeak(run, run.openedCash, run.opened)));
  const exit = runs.every((run) => run.held < run.opened)
    ? divide(sum(runs.map((run) => atPeak(run, run.closedCash, run.opened - run.held))), size)
    : null;
  return { size, entryCash, entry: divide(entryCash, size), exit };
}

/** The gain (positive) or loss before fees, were the first position closed at an unsigned net price. */
export function resultAtNetPrice({ entryCash, size }: NetPosition, price: string): Amount {
  const rise = toUnits(price) * size - abs(entryCash);
  return entryCash > 0n ? rise : -rise;
}

export function plannedRisk(trade: Pick<Trade, 'legs' | 'plannedStop'>): PlannedRisk {
  if (trade.plannedStop === null) return { risk: null, reason: 'noStop' };
  const atStop = resultAtNetPrice(netPosition(trade), trade.plannedStop);
  if (atStop < 0n) return { risk: -atStop };
  return { risk: null, reason: atStop === 0n ? 'stopAtEntry' : 'stopOnProfitSide' };
}

/** Realized P&L in units of the planned risk. `plannedRisk` tells why there is none. */
export function rMultiple(trade: Pick<Trade, 'legs' | 'plannedStop'>, pnl: Amount): number | null {
  const { risk } = plannedRisk(trade);
  return risk === null ? null : ratio(pnl, risk);
}

function getPositionSize(runs: readonly Run[]): Units {
  const sharesBySide = { buy: 0n, sell: 0n };
  for (const { leg, peak } of runs) {
    if (leg.kind === 'stock') sharesBySide[leg.side] += peak;
  }
  const shares = max(sharesBySide.buy, sharesBySide.sell);
  return shares > 0n ? shares : runs.map(({ peak, leg }) => peak * BigInt(leg.multiplier)).reduce(min);
}

function findFirstCloseTime(legs: readonly Leg[]): Instant | null {
  let firstCloseTime: Instant | null = null;
  for (const leg of legs) {
    for (const { action, executedAt } of leg.executions) {
      if (action === 'close' && (!firstCloseTime || executedAt < firstCloseTime)) firstCloseTime = executedAt;
    }
  }
  return firstCloseTime;
}
