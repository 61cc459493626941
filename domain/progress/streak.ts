import { daysBetween, shiftDay } from '../time/days';
import type { Day } from '../time/zone';

export interface Streaks {
  current: number;
  longest: number;
}

export const STREAK_BONUS_DAYS = 7;

/** Computes streaks from the local dates of saves. The current streak ends once a whole day is missed. */
export function streaksOf(journalDays: Iterable<Day>, today: Day): Streaks {
  const yesterday = shiftDay(today, -1);
  // After a move to a time zone further west, the latest save can be dated tomorrow.
  const tomorrow = shiftDay(today, 1);
  const streaks = { current: 0, longest: 0 };
  let runLength = 0;
  let previousDay: Day | undefined;
  for (const day of [...new Set(journalDays)].sort()) {
    runLength = previousDay && daysBetween(previousDay, day) === 1 ? runLength + 1 : 1;
    previousDay = day;
    streaks.longest = Math.max(streaks.longest, runLength);
    if (day >= yesterday && day <= tomorrow) streaks.current = runLength;
  }
  return streaks;
}

/** Whether `day` is the 7th, 14th, … day of a streak. */
export function earnsStreakBonus(journalDays: readonly Day[], day: Day): boolean {
  const upToDay = journalDays.filter((other) => other <= day);
  return upToDay.includes(day) && streaksOf(upToDay, day).current % STREAK_BONUS_DAYS === 0;
}
