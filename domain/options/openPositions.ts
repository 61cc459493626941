import { marketClose, type Day, type Instant } from '../time/zone';
import type { Entry } from '../trades/entry';
import type { Trade } from '../trades/schema';
import { nearestExpiry } from './story';

export interface Expiring {
  expiry: Day | null;
  /** The market has closed on that day, so the user should say how it ended. */
  isPastExpiry: boolean;
}

/** A trade that a corporate action touched is never prompted: its contracts may have lived on as others. */
export function expiringOf({ legs, needsAttention }: Trade, now: Instant): Expiring {
  const expiry = nearestExpiry(legs);
  return { expiry, isPastExpiry: expiry !== null && !needsAttention && marketClose(expiry) <= now };
}

/** Open trades by nearest expiry, then those that hold only shares. */
export function openPositions<E extends Entry>(
  entries: readonly E[],
  now: Instant,
): (Expiring & { entry: E })[] {
  const rank = ({ expiry }: Expiring) => (expiry ? Date.parse(expiry) : Number.MAX_SAFE_INTEGER);
  return entries
    .filter(({ result }) => !result.closed)
    .map((entry) => ({ entry, ...expiringOf(entry.trade, now) }))
    .sort((a, b) => rank(a) - rank(b));
}
