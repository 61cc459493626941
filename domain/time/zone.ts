import { remembered } from '../remembered';

/** A moment as `toISOString` spells it. Two of them order correctly as text. */
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type Day = string;

export interface Zone {
  /** The date on this zone's clocks at an instant. */
  dayOf(instant: Instant): Day;
  /** The hour, 0 to 23, on this zone's clocks at an instant. */
  hourOf(instant: Instant): number;
  /** The zone's UTC offset at `epochMs`, in milliseconds. Positive east of Greenwich. */
  getOffset(epochMs: number): number;
  /**
   * The instant of `day` and `time` (`HH:mm:ss`) in this zone. A repeated time resolves to its first occurrence,
   * and a skipped time moves forward by the gap.
   */
  instantAt(day: Day, time: string): Instant;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const SPAN_MS = 14 * DAY_MS;

/** The zone that this device is set to now. Make a new one after the setting may have changed. */
export function deviceZone(): Zone {
  return createZone((ms) => -new Date(ms).getTimezoneOffset() * MINUTE_MS);
}

/** An IANA zone such as `Europe/Paris`. Throws a RangeError for an unknown name. */
export function namedZone(timeZone: string): Zone {
  // Hermes has no `longOffset` zone names, which zone libraries rely on, but it does format wall clocks.
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return createZone((ms) => {
    const [month = 1, day, year = 0, hour = 0, minute] = wallClock.format(ms).split(/\D+/).map(Number);
    return Date.UTC(year, month - 1, day, hour % 24, minute) - Math.floor(ms / MINUTE_MS) * MINUTE_MS;
  });
}

/** Where US stocks and options trade. */
export const NEW_YORK = namedZone('America/New_York');

/** 16:00 in New York. */
export function marketClose(day: Day): Instant {
  return NEW_YORK.instantAt(day, '16:00:00');
}

function createZone(lookUpOffset: (epochMs: number) => number): Zone {
  // Look-ups are slow and offsets change rarely, so only a span whose two ends differ is queried per quarter hour.
  const getSpanOffset = remembered((spanIndex: number) => lookUpOffset(spanIndex * SPAN_MS));
  const getQuarterHourOffset = remembered((index: number) => lookUpOffset(index * QUARTER_HOUR_MS));
  const formatEpochDay = remembered((epochDay: number) =>
    new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
  );

  function getOffset(epochMs: number): number {
    const spanIndex = Math.floor(epochMs / SPAN_MS);
    const offset = getSpanOffset(spanIndex);
    if (offset === getSpanOffset(spanIndex + 1)) return offset;
    return getQuarterHourOffset(Math.floor(epochMs / QUARTER_HOUR_MS));
  }

  function getWallClockMs(instant: Instant): number {
    const epochMs = Date.parse(instant);
    return epochMs + getOffset(epochMs);
  }

  return {
    getOffset,
    dayOf: (instant) => formatEpochDay(Math.floor(getWallClockMs(instant) / DAY_MS)),
    hourOf: (instant) => new Date(getWallClockMs(instant)).getUTCHours(),
    instantAt(day, time) {
      const wallClockMs = Date.parse(`${day}T${time}Z`);
      const earlierOffset = getOffset(wallClockMs - DAY_MS);
      const offset = getOffset(wallClockMs - earlierOffset);
      const isSkipped = offset !== earlierOffset && getOffset(wallClockMs - offset) !== offset;
      return new Date(wallClockMs - (isSkipped ? earlierOffset : offset)).toISOString();
    },
  };
}
