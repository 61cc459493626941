import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { DAY_MS, type Day } from './zone';

/** Noon of a day on this machine's clock, for date-fns and date pickers. No clock change skips noon. */
export function dayToDate(day: Day): Date {
  return new Date(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10), 12);
}

/** The date on this machine's clock. */
export function dateToDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

/** Negative when `to` is the earlier one. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 0 and Sunday is 6. */
export function weekdayOf(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}
