import { HOUR_MS, marketClose, type Day, type Zone } from '../../time/zone';
import type { Clock } from './dates';

/** When a row happened. */
export interface When {
  /** Since 1970. With only a date, that day's market close. */
  ms: number;
  /** Set when only the date is known. */
  tradeDate: Day | undefined;
  /** Names the moment whichever zone is chosen for the file, so that a fill keeps its identity. */
  stamp: number;
  /** It had a time but named no zone. */
  isLocal: boolean;
}

// Daylight saving transitions occur at night, so the UTC offset at noon applies from 04:00 to 22:00.
const STABLE_OFFSET_START_MS = 4 * HOUR_MS;
const STABLE_OFFSET_END_MS = 22 * HOUR_MS;

/** Converts a time of day on one calendar day to a `When`. A null clock means that only the date is known. */
export type ClockResolver = (clock: Clock | null) => When;

/** Queries `zone` once for the day instead of once per row. */
export function createClockResolver(day: Day, zone: Zone): ClockResolver {
  const utcMidnight = Date.parse(day);
  let dateOnly: When | undefined;
  let localMidnight: number | undefined;

  return (clock) => {
    // Spreadsheets write a date without a time as midnight.
    if (!clock || (clock.ms === 0 && clock.offsetMs === null)) {
      dateOnly ??= { ms: Date.parse(marketClose(day)), tradeDate: day, stamp: utcMidnight, isLocal: false };
      return dateOnly;
    }
    const stamp = utcMidnight + clock.ms - (clock.offsetMs ?? 0);
    if (clock.offsetMs !== null) return { ms: stamp, tradeDate: undefined, stamp, isLocal: false };

    localMidnight ??= toEpochMs(zone, day, '12:00:00') - 12 * HOUR_MS;
    const ms =
      clock.ms >= STABLE_OFFSET_START_MS && clock.ms < STABLE_OFFSET_END_MS
        ? localMidnight + clock.ms
        : toEpochMs(zone, day, new Date(clock.ms).toISOString().slice(11, -1));
    return { ms, tradeDate: undefined, stamp, isLocal: true };
  };
}

function toEpochMs(zone: Zone, day: Day, time: string): number {
  return Date.parse(zone.instantAt(day, time));
}
