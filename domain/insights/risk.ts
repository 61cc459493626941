import { oncePer } from '../memo';
import { ratio, type Amount } from '../money/decimal';
import { hasSeveralExpiries, openingPosition, outerSlopes, payoffOf, type Position } from '../options/payoff';
import type { Entry } from '../trades/entry';
import { plannedRisk } from '../trades/netPrice';
import type { Trade } from '../trades/schema';

/** What a trade stood to lose and win as it was put on, before fees. Each is positive, or null if unknown. */
export interface Exposure {
  stopRisk: Amount | null;
  worstLoss: Amount | null;
  bestGain: Amount | null;
  /** Options cap the loss both ways. Shares or a short put that merely stop at zero don't count. */
  isDefinedRisk: boolean;
  /** The stop's risk, else the defined one. */
  risk: Amount | null;
}

export const exposureOf = oncePer((trade: Trade): Exposure => {
  const position = openingPosition(trade.legs);
  const { maxLoss, maxProfit } = payoffOf(position);
  const { below, above } = outerSlopes(position);
  const isBounded = !outlivesItsCover(position);

  const stopRisk = plannedRisk(trade).risk;
  const worstLoss = isBounded && maxLoss !== null && maxLoss < 0n ? -maxLoss : null;
  const bestGain = maxProfit !== null && maxProfit > 0n && !hasSeveralExpiries(position) ? maxProfit : null;
  const isDefinedRisk = isBounded && below <= 0n && above >= 0n;
  return {
    stopRisk,
    worstLoss,
    bestGain,
    isDefinedRisk,
    risk: stopRisk ?? (isDefinedRisk ? worstLoss : null),
  };
});

/** Realized P&L over the most that the opening position could lose. */
export function returnOnRisk({ trade, result }: Entry): number | null {
  return ratio(result.pnl, exposureOf(trade).worstLoss ?? 0n);
}

/** A gain before fees over the most that the opening position could make. */
export function shareOfMaxProfit({ trade, result }: Entry): number | null {
  const gain = result.pnl + result.fees;
  return gain > 0n ? ratio(gain, exposureOf(trade).bestGain ?? 0n) : null;
}

/** A short option that expires after a long one is left uncovered, so no payoff bounds its loss. */
function outlivesItsCover({ holdings }: Position): boolean {
  const expiries = (isLong: boolean) =>
    holdings.flatMap(({ leg, shares }) => (shares > 0n === isLong && leg.expiry) || []).sort();
  const [firstLong] = expiries(true);
  return firstLong !== undefined && expiries(false).some((expiry) => expiry > firstLong);
}
