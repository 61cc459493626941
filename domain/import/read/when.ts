import { marketClose, type Day, type Zone } from '../../time/zone';
import { HOUR_SECONDS, parseSeconds, toInstant } from '../seconds';
import type { Clock } from './dates';

/** When a row happened. */
export interface When {
  /** Since 1970. With only a date, that day's market close. */
  seconds: number;
  /** Set when only the date is known. */
  tradeDate: Day | undefined;
  /** Names the moment whichever zone is chosen for the file, so that a fill keeps its identity. */
  stamp: number;
  /** It had a time but named no zone. */
  isLocal: boolean;
}

// Daylight saving transitions occur at night, so the UTC offset at noon applies from 04:00 to 22:00.
const STABLE_OFFSET_START_SECONDS = 4 * HOUR_SECONDS;
const STABLE_OFFSET_END_SECONDS = 22 * HOUR_SECONDS;

/** Converts a time of day on one calendar day to a `When`. A null clock means that only the date is known. */
export type ClockResolver = (clock: Clock | null) => When;

/** Queries `zone` once for the day instead of once per row. */
export function createClockResolver(day: Day, zone: Zone): ClockResolver {
  const utcMidnight = parseSeconds(day);
  let dateOnly: When | undefined;
  let localMidnight: number | undefined;

  return (clock) => {
    // Spreadsheets write a date without a time as midnight.
    if (!clock || (clock.seconds === 0 && clock.offsetSeconds === null)) {
      dateOnly ??= {
        seconds: parseSeconds(marketClose(day)),
        tradeDate: day,
        stamp: utcMidnight,
        isLocal: false,
      };
      return dateOnly;
    }
    const stamp = utcMidnight + clock.seconds - (clock.offsetSeconds ?? 0);
    if (clock.offsetSeconds !== null) return { seconds: stamp, tradeDate: undefined, stamp, isLocal: false };

    localMidnight ??= parseSeconds(zone.instantAt(day, '12:00:00')) - 12 * HOUR_SECONDS;
    const seconds =
      clock.seconds >= STABLE_OFFSET_START_SECONDS && clock.seconds < STABLE_OFFSET_END_SECONDS
        ? localMidnight + clock.seconds
        : parseSeconds(zone.instantAt(day, toInstant(clock.seconds).slice(11, 19)));
    return { seconds, tradeDate: undefined, stamp, isLocal: true };
  };
}
