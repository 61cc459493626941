import { firstIndexWhere } from '@domain/search';
import { shiftDay, weekdayOf } from '@domain/time/days';
import { MINUTE_MS, NEW_YORK, type Day, type Instant } from '@domain/time/zone';

export type MarketCalendar = ReturnType<typeof createMarketCalendar>;

export const SESSION_MINUTES = 390;

const HISTORY_DAYS = 182;
const FUTURE_DAYS = 120;
const FRIDAY = 4;
const FIXED_HOLIDAYS = ['01-01', '06-19', '07-04', '12-25'];

/** Each holiday falls on `weekday` within the range `from` to `to`. Good Friday is not modelled. */
const FLOATING_HOLIDAYS = [
  { weekday: 0, from: '01-15', to: '01-21' },
  { weekday: 0, from: '02-15', to: '02-21' },
  { weekday: 0, from: '05-25', to: '05-31' },
  { weekday: 0, from: '09-01', to: '09-07' },
  { weekday: 3, from: '11-22', to: '11-28' },
];

/** Maps market minutes to real time. Minute 0 opens the first session, six months before `now`. */
export function createMarketCalendar(now: Date) {
  const today = NEW_YORK.dayOf(now.toISOString());
  const sessions = Array.from({ length: HISTORY_DAYS + FUTURE_DAYS }, (_, index) =>
    shiftDay(today, index - HISTORY_DAYS),
  ).filter(isSessionDay);

  function getDay(minute: number): Day {
    const day = sessions[Math.floor(minute / SESSION_MINUTES)];
    if (!day) throw new RangeError(`minute ${minute} is outside the calendar`);
    return day;
  }

  return {
    getInstant(minute: number, second: number): Instant {
      const offsetMs = (minute % SESSION_MINUTES) * MINUTE_MS + second * 1000;
      return new Date(getOpeningMs(getDay(minute)) + offsetMs).toISOString();
    },

    /** The last market minute that ended at or before `time`. */
    getMinuteBefore(time: Date): number {
      const sessionIndex = firstIndexWhere(sessions, (day) => getOpeningMs(day) > time.getTime()) - 1;
      const openingMinute = sessionIndex * SESSION_MINUTES;
      const elapsedMinutes = Math.floor((time.getTime() - getOpeningMs(getDay(openingMinute))) / MINUTE_MS);
      return openingMinute + Math.min(elapsedMinutes, SESSION_MINUTES) - 1;
    },

    /** The first Friday at least `dayCount` days after `minute`, or the day before if it is a holiday. */
    getExpiry(minute: number, dayCount: number): Day {
      const earliest = shiftDay(getDay(minute), dayCount);
      const friday = shiftDay(earliest, (FRIDAY - weekdayOf(earliest) + 7) % 7);
      return isSessionDay(friday) ? friday : shiftDay(friday, -1);
    },
  };
}

function getOpeningMs(day: Day): number {
  return Date.parse(NEW_YORK.instantAt(day, '09:30:00'));
}

function isSessionDay(day: Day): boolean {
  const monthDay = day.slice(5);
  const isHoliday =
    FIXED_HOLIDAYS.includes(monthDay) ||
    FLOATING_HOLIDAYS.some(
      ({ weekday, from, to }) => weekday === weekdayOf(day) && monthDay >= from && monthDay <= to,
    );
  return weekdayOf(day) <= FRIDAY && !isHoliday;
}
