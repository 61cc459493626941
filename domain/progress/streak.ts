import { daysBetween } from '../time/days';
import type { Day } from '../time/zone';

export interface Streaks {
  current: number;
  longest: number;
}

export const STREAK_BONUS_DAYS = 7;

/** From the local dates on which something was saved. A streak lives until a whole day is missed. */
export function streaksOf(journalDays: Iterable<Day>, today: Day): Streaks {
  const streaks = { current: 0, longest: 0 };
  let run = 0;
  let previous: Day | undefined;
  for (const day of [...new Set(journalDays)].sort()) {
    run = previous && daysBetween(previous, day) === 1 ? run + 1 : 1;
    previous = day;
    streaks.longest = Math.max(streaks.longest, run);
    // Tomorrow counts as well: it is already stamped for someone who has just flown west.
    if (Math.abs(daysBetween(day, today)) <= 1) streaks.current = run;
  }
  return streaks;
}

/** Whether `day` is the 7th, 14th, … day of a streak. */
export function earnsStreakBonus(journalDays: readonly Day[], day: Day): boolean {
  const upToDay = journalDays.filter((other) => other <= day);
  return upToDay.includes(day) && streaksOf(upToDay, day).current % STREAK_BONUS_DAYS === 0;
}
