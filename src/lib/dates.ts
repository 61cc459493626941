import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { setISODay } from 'date-fns/setISODay';
import { dayToDate } from '@domain/time/days';
import type { DayRange, Period } from '@domain/time/periods';
import type { Day, Instant } from '@domain/time/zone';
import type { Moment } from '@domain/trades/result';

const PERIOD_PATTERNS = { month: 'MMMM yyyy', quarter: 'QQQ yyyy', year: 'yyyy' };

/** `Jan 15`, with the year when it isn't this one. */
export function formatDay(day: Day): string {
  return formatDate(dayToDate(day));
}

export function formatDayAs(day: Day, pattern: string): string {
  return format(dayToDate(day), pattern);
}

export function formatLongDay(day: Day): string {
  return `${formatDayAs(day, 'EEEE')}, ${formatDay(day)}`;
}

/** Takes Monday as 0. */
export function formatWeekday(weekday: number, pattern = 'EEEE'): string {
  return format(setISODay(new Date(), weekday + 1), pattern);
}

export function formatInstant(instant: Instant): string {
  const date = new Date(instant);
  return `${formatDate(date)}, ${format(date, 'HH:mm')}`;
}

/** A fill that has only a date shows no time. */
export function formatMoment({ executedAt, tradeDate }: Moment): string {
  return tradeDate ? formatDay(tradeDate) : formatInstant(executedAt);
}

export function formatPeriod(period: Period, range: DayRange): string {
  if (period !== 'week') return formatDayAs(range.from, PERIOD_PATTERNS[period]);
  return formatPeriodWithoutYear(period, range) + formatYearSuffix(dayToDate(range.to));
}

/** `Dec 21 – 27`, `Dec 28 – Jan 3` or `December`. */
export function formatPeriodWithoutYear(period: 'week' | 'month', { from, to }: DayRange): string {
  if (period === 'month') return formatDayAs(from, 'MMMM');
  const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
  return `${formatDayAs(from, 'MMM d')} – ${formatDayAs(to, isSameMonth ? 'd' : 'MMM d')}`;
}

function formatDate(date: Date): string {
  return format(date, 'MMM d') + formatYearSuffix(date);
}

function formatYearSuffix(date: Date): string {
  return isThisYear(date) ? '' : format(date, ', yyyy');
}
