import { remembered } from '../../remembered';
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

export type Timeline = (day: Day, clock: Clock | null) => When;

/** Places one file's dates and times. The zone is consulted once a day rather than once a row. */
export function createTimeline(zone: Zone): Timeline {
  const wholeDay = remembered((day: Day): When => ({
    ms: Date.parse(marketClose(day)),
    tradeDate: day,
    stamp: Date.parse(day),
    isLocal: false,
  }));
  const inZone = (day: Day, ms: number) =>
    Date.parse(zone.instantAt(day, new Date(ms).toISOString().slice(11, -1)));
  const midnights = remembered((day: Day) => {
    const local = inZone(day, 0);
    return { utc: Date.parse(day), local, clocksChange: inZone(day, 23 * HOUR_MS) - local !== 23 * HOUR_MS };
  });

  return (day, clock) => {
    // Spreadsheets write a bare date as midnight.
    if (!clock || (clock.ms === 0 && clock.offsetMs === null)) return wholeDay(day);
    const { utc, local, clocksChange } = midnights(day);
    const stamp = utc + clock.ms - (clock.offsetMs ?? 0);
    if (clock.offsetMs !== null) return { ms: stamp, tradeDate: undefined, stamp, isLocal: false };
    return {
      ms: clocksChange ? inZone(day, clock.ms) : local + clock.ms,
      tradeDate: undefined,
      stamp,
      isLocal: true,
    };
  };
}
