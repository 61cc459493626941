import { remembered } from '../remembered';
import type { Instant } from '../time/zone';

// The importer counts time in whole seconds since 1970. A spreadsheet drops fractions of a second when it saves a
// file, and a fill must keep its identity.

export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Parses an ISO 8601 instant, or a date as its UTC midnight. */
export function parseSeconds(isoText: string): number {
  return toSeconds(Date.parse(isoText));
}

export function toSeconds(epochMs: number): number {
  return Math.floor(epochMs / 1000);
}

/** Returns a faster `toInstant` for many instants: it formats each distinct day, minute and second once. */
export function createInstantFormatter(): (seconds: number) => Instant {
  const formatDay = remembered((midnight: number) => toInstant(midnight).slice(0, 11));
  const formatMinute = remembered((minuteStart: number) => toInstant(minuteStart).slice(11, 17));
  const formatSecond = remembered((second: number) => toInstant(second).slice(17));
  return (seconds) => {
    const timeOfDay = seconds % DAY_SECONDS;
    const second = seconds % MINUTE_SECONDS;
    return formatDay(seconds - timeOfDay) + formatMinute(timeOfDay - second) + formatSecond(second);
  };
}

export function toInstant(seconds: number): Instant {
  return new Date(seconds * 1000).toISOString();
}
