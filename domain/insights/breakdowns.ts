import { oncePer } from '../memo';
import { timeBetween } from '../options/story';
import { daysBetween, weekdayOf } from '../time/days';
import { DAY_MS, HOUR_MS, NEW_YORK, type Zone } from '../time/zone';
import type { Entry } from '../trades/entry';
import { firstLegs } from '../trades/netPrice';
import { dayOfMoment } from '../trades/result';
import { overviewOf, type Overview } from './overview';

export interface Group<E extends Entry = Entry> {
  key: string;
  entries: E[];
  overview: Overview<E>;
}

/** The group of trades to which a dimension doesn't apply: no tag, no time of day, no option. */
export const NO_GROUP = '';

/** Each band holds what is below its limit and not in an earlier band. */
const HOLDING_BANDS = {
  underHour: HOUR_MS,
  underDay: DAY_MS,
  underWeek: 7 * DAY_MS,
  underMonth: 30 * DAY_MS,
  longer: Infinity,
};
const EXPIRY_BANDS = { sameDay: 1, week: 8, month: 31, twoMonths: 61, longer: Infinity };

export type HoldingBand = keyof typeof HOLDING_BANDS;
export type ExpiryBand = keyof typeof EXPIRY_BANDS;

const holdingBand = oncePer(({ result }: Entry) => {
  const { ms, isExact } = timeBetween(result.opened, result.closed ?? result.opened);
  return bandOf(HOLDING_BANDS, isExact ? ms : Math.max(ms, HOUR_MS));
});

const expiryBand = oncePer((entry: Entry) => {
  const days = daysToExpiryAtEntry(entry);
  return days === null ? NO_GROUP : bandOf(EXPIRY_BANDS, days);
});

const numbersBelow = (count: number) => Array.from({ length: count }, (_, index) => String(index));

interface Rule {
  keysOf(entry: Entry, zone: Zone): string | readonly string[];
  /** Without one, groups are ranked by net P&L. */
  order?: string[];
}

const RULES = {
  strategy: { keysOf: ({ trade }) => trade.strategy },
  ticker: { keysOf: ({ trade }) => trade.ticker },
  tag: { keysOf: ({ trade }) => (trade.tags.length > 0 ? [...new Set(trade.tags)] : NO_GROUP) },
  weekday: {
    keysOf: ({ result }, zone) => String(weekdayOf(dayOfMoment(result.opened, zone))),
    order: numbersBelow(7),
  },
  hour: {
    keysOf: ({ result: { opened } }, zone) =>
      opened.tradeDate ? NO_GROUP : String(zone.hourOf(opened.executedAt)),
    order: numbersBelow(24),
  },
  holding: { keysOf: holdingBand, order: Object.keys(HOLDING_BANDS) },
  expiry: { keysOf: expiryBand, order: Object.keys(EXPIRY_BANDS) },
} satisfies Record<string, Rule>;

export type Dimension = keyof typeof RULES;

export const DIMENSIONS = Object.keys(RULES) as Dimension[];

/** Closed trades in groups. Each trade is in exactly one, except by tag. Weekday and hour are the entry's. */
export function breakdownBy<E extends Entry>(
  dimension: Dimension,
  entries: readonly E[],
  zone: Zone,
): Group<E>[] {
  const { keysOf, order }: Rule = RULES[dimension];
  const members = new Map<string, E[]>();
  const add = (key: string, entry: E) => members.get(key)?.push(entry) ?? members.set(key, [entry]);

  for (const entry of entries) {
    if (!entry.result.closed) continue;
    const keys = keysOf(entry, zone);
    if (typeof keys === 'string') add(keys, entry);
    else for (const key of keys) add(key, entry);
  }

  return [...members]
    .map(([key, grouped]) => ({ key, entries: grouped, overview: overviewOf(grouped) }))
    .sort(
      (a, b) =>
        Number(a.key === NO_GROUP) - Number(b.key === NO_GROUP) ||
        (order ? order.indexOf(a.key) - order.indexOf(b.key) : Number(b.overview.netPnl - a.overview.netPnl)),
    );
}

/** Calendar days from the market date of the opening to the first legs' nearest expiry. */
export function daysToExpiryAtEntry({ trade, result }: Entry): number | null {
  const [expiry] = firstLegs(trade.legs)
    .flatMap((leg) => leg.expiry ?? [])
    .sort();
  return expiry ? Math.max(daysBetween(dayOfMoment(result.opened, NEW_YORK), expiry), 0) : null;
}

function bandOf(bands: Record<string, number>, value: number): string {
  return Object.entries(bands).find(([, limit]) => value < limit)?.[0] ?? NO_GROUP;
}
