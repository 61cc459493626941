/** A moment as `toISOString` spells it. Two of them order correctly as text. */
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`, in no time zone. */
export type Day = string;

export interface Zone {
  /** The date on this zone's clocks at an instant. */
  dayOf(instant: Instant): Day;
  /** The hour, 0 to 23, on this zone's clocks at an instant. */
  hourOf(instant: Instant): number;
  /** The instant at which this zone's clocks show a date and `HH:mm:ss`. */
  instantAt(day: Day, time: string): Instant;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const SPAN_MS = 14 * DAY_MS;

/** The zone that this device is set to now. Make a new one after the setting may have changed. */
export function deviceZone(): Zone {
  return zoneFrom((ms) => -new Date(ms).getTimezoneOffset() * MINUTE_MS);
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
  return zoneFrom((ms) => {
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

function zoneFrom(lookUpOffset: (ms: number) => number): Zone {
  // Look-ups are slow and offsets change rarely, so only a span whose two ends differ is asked in detail.
  const offsetAtSpan = remembered((span) => lookUpOffset(span * SPAN_MS));
  const offsetAtQuarter = remembered((quarter) => lookUpOffset(quarter * 15 * MINUTE_MS));
  const dayText = remembered((days) => new Date(days * DAY_MS).toISOString().slice(0, 10));

  function offsetAt(ms: number): number {
    const span = Math.floor(ms / SPAN_MS);
    const offset = offsetAtSpan(span);
    return offset === offsetAtSpan(span + 1) ? offset : offsetAtQuarter(Math.floor(ms / (15 * MINUTE_MS)));
  }

  function wallMs(instant: Instant): number {
    const ms = Date.parse(instant);
    return ms + offsetAt(ms);
  }

  return {
    dayOf: (instant) => dayText(Math.floor(wallMs(instant) / DAY_MS)),
    hourOf: (instant) => new Date(wallMs(instant)).getUTCHours(),
    instantAt(day, time) {
      const wall = Date.parse(`${day}T${time}Z`);
      return new Date(wall - offsetAt(wall - offsetAt(wall))).toISOString();
    },
  };
}

function remembered<T>(compute: (key: number) => T): (key: number) => T {
  const known = new Map<number, T>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = compute(key)));
    return value;
  };
}
