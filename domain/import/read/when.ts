import { DAY_MS, marketClose, type Day, type Zone } from '../../time/zone';
import { parseSeconds, toInstant, toSeconds } from '../seconds';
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

/** Converts a time of day on one calendar day to a `When`. A null clock means that only the date is known. */
export type ClockResolver = (clock: Clock | null) => When;

/** Queries `zone` once for the day instead of once per row, except near a daylight saving change. */
export function createClockResolver(day: Day, zone: Zone): ClockResolver {
  const utcMidnight = parseSeconds(day);
  const zoneOffsetSeconds = getConstantOffset(zone, utcMidnight * 1000);
  let dateOnly: When | undefined;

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

    const seconds =
      zoneOffsetSeconds === null
        ? parseSeconds(zone.instantAt(day, toInstant(clock.seconds).slice(11, 19)))
        : stamp - zoneOffsetSeconds;
    return { seconds, tradeDate: undefined, stamp, isLocal: true };
  };
}

/** Returns the UTC offset of `zone` in seconds, or null if it changes on the given day or an adjacent one. */
function getConstantOffset(zone: Zone, utcMidnightMs: number): number | null {
  const offsetMs = zone.getOffset(utcMidnightMs - DAY_MS);
  return offsetMs === zone.getOffset(utcMidnightMs + 2 * DAY_MS) ? toSeconds(offsetMs) : null;
}
