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
  const msAt = (day: Day, time: string) => Date.parse(zone.instantAt(day, time));
  const midnights = remembered((day: Day) => ({
    utc: Date.parse(day),
    local: msAt(day, '12:00:00') - 12 * HOUR_MS,
  }));

  return (day, clock) => {
    // Spreadsheets write a bare date as midnight.
    if (!clock || (clock.ms === 0 && clock.offsetMs === null)) return wholeDay(day);
    const { utc, local } = midnights(day);
    const stamp = utc + clock.ms - (clock.offsetMs ?? 0);
    if (clock.offsetMs !== null) return { ms: stamp, tradeDate: undefined, stamp, isLocal: false };

    // Clocks only ever change at night, so noon's offset holds for the rest of the day.
    const isNight = clock.ms < 4 * HOUR_MS || clock.ms >= 22 * HOUR_MS;
    const ms = isNight ? msAt(day, new Date(clock.ms).toISOString().slice(11, -1)) : local + clock.ms;
    return { ms, tradeDate: undefined, stamp, isLocal: true };
  };
}
