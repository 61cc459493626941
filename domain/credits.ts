import { DAY_MS, type Instant } from './time/zone';

export const CREDIT_COSTS = { analysis: 1, review_summary: 2 } as const;

/** Given at sign-up, and again each Monday at 00:00 UTC. */
export const WEEKLY_GRANT = 10;
const MAX_BALANCE = 30;

export type CreditUse = keyof typeof CREDIT_COSTS;

export interface Credits {
  balance: number;
  /** Every grant up to this instant is already in the balance. */
  refreshedAt: Instant;
}

const WEEK_MS = 7 * DAY_MS;
const A_MONDAY = Date.UTC(1970, 0, 5);

/** The balance once every Monday since the last refresh has been granted. */
export function balanceAt({ balance, refreshedAt }: Credits, now: Date): number {
  const mondays = Math.max(0, weekNumber(now) - weekNumber(new Date(refreshedAt)));
  return addCredits(balance, mondays * WEEKLY_GRANT);
}

/** The first Monday 00:00 UTC after `now`. */
export function nextGrantAt(now: Date): Date {
  return new Date(A_MONDAY + (weekNumber(now) + 1) * WEEK_MS);
}

/** Grants and refunds alike stop at the maximum. */
export function addCredits(balance: number, credits: number): number {
  return Math.min(MAX_BALANCE, balance + credits);
}

function weekNumber(date: Date): number {
  return Math.floor((date.getTime() - A_MONDAY) / WEEK_MS);
}
