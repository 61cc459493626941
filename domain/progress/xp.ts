import { derivedId } from '../ids';
import type { Instant } from '../time/zone';

export const XP_AMOUNTS = {
  log_trade: 10,
  close_trade: 10,
  analysis: 15,
  review_read: 5,
  streak_bonus: 25,
} as const;

export type XpReason = keyof typeof XP_AMOUNTS;

export interface XpEvent {
  id: string;
  reason: XpReason;
  /** What earned it: a trade's id, an analysis's id, a review as `week:2027-01-04`, or a streak's day. */
  cause: string;
  amount: number;
  createdAt: Instant;
}

export interface LevelProgress {
  level: number;
  /** XP earned within this level, and what the next one takes. */
  earned: number;
  needed: number;
}

/** The id comes from the cause, so a retry or a second device never earns it twice. */
export function xpEventFor(reason: XpReason, cause: string, createdAt: Instant): XpEvent {
  return { id: derivedId('xp', reason, cause), reason, cause, amount: XP_AMOUNTS[reason], createdAt };
}

/** Everyone starts at level 1, and level n takes 100 × n more XP. */
export function levelOf(xp: number): LevelProgress {
  let level = 1;
  let earned = xp;
  while (earned >= 100 * (level + 1)) earned -= 100 * ++level;
  return { level, earned, needed: 100 * (level + 1) };
}
