import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfQuarter } from 'date-fns/endOfQuarter';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { firstIndexWhere } from '../search';
import { dateToDay, dayToDate, shiftDay } from './days';
import type { Day } from './zone';

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

const BOUNDS = {
  week: [startOfISOWeek, endOfISOWeek],
  month: [startOfMonth, endOfMonth],
  quarter: [startOfQuarter, endOfQuarter],
  year: [startOfYear, endOfYear],
} as const;

export type Period = keyof typeof BOUNDS;

export const REVIEW_PERIODS = ['week', 'month'] as const;

export const ALL_TIME: DayRange = { from: '0000-01-01', to: '9999-12-31' };

/** The week (Monday to Sunday), month, quarter or year that holds a day. */
export function periodAround(period: Period, day: Day): DayRange {
  const [startOf, endOf] = BOUNDS[period];
  const date = dayToDate(day);
  return { from: dateToDay(startOf(date)), to: dateToDay(endOf(date)) };
}

export function periodBefore(period: Period, range: DayRange): DayRange {
  return periodAround(period, shiftDay(range.from, -1));
}

export function periodAfter(period: Period, range: DayRange): DayRange {
  return periodAround(period, shiftDay(range.to, 1));
}

/** From today's period back to the first trade's, empty ones included, and never fewer than two. */
export function periodsBackTo(period: Period, firstDay: Day | undefined, today: Day): DayRange[] {
  let range = periodAround(period, today);
  const ranges = [range];
  do {
    range = periodBefore(period, range);
    ranges.push(range);
  } while (firstDay && range.from > firstDay);
  return ranges;
}

/** The rows that fall in a range, out of rows sorted with the latest day first. */
export function withinDays<T extends { day: Day }>(newestFirst: readonly T[], { from, to }: DayRange): T[] {
  return newestFirst.slice(
    firstIndexWhere(newestFirst, ({ day }) => day <= to),
    firstIndexWhere(newestFirst, ({ day }) => day < from),
  );
}
