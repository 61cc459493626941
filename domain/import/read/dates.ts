import { DAY_MS, type Day } from '../../time/zone';
import type { Answers } from '../problems';
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../seconds';

export type DateOrder = NonNullable<Answers['dateOrder']>;

export interface Clock {
  /** Since midnight. */
  seconds: number;
  /** Ahead of UTC; null when the time names no zone. */
  offsetSeconds: number | null;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const ZONE_HOURS = new Map(
  Object.entries({
    z: 0,
    utc: 0,
    gmt: 0,
    edt: -4,
    est: -5,
    cdt: -5,
    cst: -6,
    mdt: -6,
    mst: -7,
    pdt: -7,
    pst: -8,
  }),
);

/** The serial number that spreadsheets give 1 January 1970. */
const SERIAL_EPOCH = 25_569;

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const DATE_PART =
  /^(?:\d{8}|\d{5}(?!\d)|\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4}|\d{1,2}[-. ]*[a-z]{3,9}[-., ]*\d{2,4}|[a-z]{3,9}[-. ]+\d{1,2}[-, ]+\d{2,4})/i;
const PLAIN_DAY = /^20\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])$/;
const YEAR_FIRST = /^\d{4}[-/.]?(\d\d?)[-/.]?(\d\d?)$/;
const YEAR_LAST = /^(\d{1,2})[-/.](\d{1,2})[-/.](?:\d{4}|\d\d)(?!\d)/;
const PLAIN_CLOCK = /^[01]\d:[0-5]\d:[0-5]\d$/;
const DAY_FRACTION = /^0?[.,]\d+$/;
const CLOCK =
  /^(?:(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|(\d\d?)(\d\d)(\d\d))\s*(?:([ap])\.?m\.?)?\s*([a-z]*)\s*(?:([+-])(\d\d?):?(\d\d)?)?$/i;

/** A fast path: whether `text` is already a `Day`. Days 29 to 31 are left to `readDay`, which checks the month. */
export function isPlainDay(text: string): boolean {
  return PLAIN_DAY.test(text);
}

/** Splits `cell` into its date and the time that follows. Null when it does not start with a date. */
export function splitDate(cell: string): { date: string; time: string } | null {
  const text = cell.replace(WEEKDAY_PREFIX, '');
  const date = DATE_PART.exec(text)?.[0];
  if (!date) return null;
  const rest = text.slice(date.length);
  return { date, time: isSerial(date) ? rest : rest.replace(/^[T;,\s]+/i, '') };
}

/** Reads a date in any usual spelling. `order` is consulted only when both orders give a date. */
export function readDay(text: string, order: () => DateOrder): Day | null {
  if (isSerial(text))
    return text >= '30000' ? new Date((+text - SERIAL_EPOCH) * DAY_MS).toISOString().slice(0, 10) : null;
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return toDay(text.slice(0, 4), Number(yearFirst[1]), Number(yearFirst[2]));

  const [first = '', second = '', third = '', extra] = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  const monthOf = (name: string) => MONTHS.indexOf(name.slice(0, 3)) + 1;
  if (extra) return null;
  if (monthOf(first)) return toDay(third, monthOf(first), +second);
  if (monthOf(second)) return toDay(third, monthOf(second), +first);

  const monthFirst = toDay(third, +first, +second);
  const dayFirst = toDay(third, +second, +first);
  if (!monthFirst || !dayFirst || monthFirst === dayFirst) return monthFirst ?? dayFirst;
  return order() === 'monthFirst' ? monthFirst : dayFirst;
}

/** The order that a cell such as `31/01/2026` proves. */
export function dateOrderShownBy(text: string): DateOrder | null {
  const [, first = '', second = ''] = YEAR_LAST.exec(text) ?? [];
  if (+first > 12 === +second > 12) return null;
  return +first > 12 ? 'dayFirst' : 'monthFirst';
}

/** Reads `9:31 AM`, `093127`, `09:31:27.5-0500` or a spreadsheet's fraction of a day, in whole seconds. */
export function readClock(text: string): Clock | null {
  if (PLAIN_CLOCK.test(text)) {
    const seconds = +text.slice(0, 2) * HOUR_SECONDS + +text.slice(3, 5) * MINUTE_SECONDS + +text.slice(6);
    return { seconds, offsetSeconds: null };
  }
  if (DAY_FRACTION.test(text)) {
    return { seconds: Math.round(Number(text.replace(',', '.')) * DAY_SECONDS), offsetSeconds: null };
  }
  const match = CLOCK.exec(text);
  if (!match) return null;
  const hour = Number(match[1] ?? match[4]);
  const minute = Number(match[2] ?? match[5]);
  const second = Number(match[3] ?? match[6] ?? 0);
  const meridiem = match[7]?.toLowerCase();
  if (hour > (meridiem ? 12 : 23) || minute > 59 || second > 59) return null;

  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  const seconds = hourOfDay * HOUR_SECONDS + minute * MINUTE_SECONDS + second;
  const [zoneName, offsetSign, offsetHours, offsetMinutes = 0] = match.slice(8);
  if (offsetSign) {
    const offset = Number(offsetHours) * HOUR_SECONDS + Number(offsetMinutes) * MINUTE_SECONDS;
    return offset > 14 * HOUR_SECONDS
      ? null
      : { seconds, offsetSeconds: offsetSign === '-' ? -offset : offset };
  }
  if (!zoneName || zoneName.toUpperCase() === 'ET') return { seconds, offsetSeconds: null };
  const zoneHours = ZONE_HOURS.get(zoneName.toLowerCase());
  return zoneHours === undefined ? null : { seconds, offsetSeconds: zoneHours * HOUR_SECONDS };
}

function isSerial(text: string): boolean {
  return text.length === 5 && /^\d+$/.test(text);
}

function toDay(yearText: string, month: number, day: number): Day | null {
  const year = yearText.length === 2 ? +yearText + (+yearText > 70 ? 1900 : 2000) : +yearText;
  const exists =
    month >= 1 && month <= 12 && day >= 1 && Date.UTC(year, month - 1, day) < Date.UTC(year, month);
  if (!exists || year <= 1970 || year >= 2200) return null;
  return [year, month < 10 ? `0${month}` : month, day < 10 ? `0${day}` : day].join('-');
}
