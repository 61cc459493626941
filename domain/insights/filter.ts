import { ALL_TIME, withinDays } from '../time/periods';
import type { Day } from '../time/zone';
import type { Entry } from '../trades/entry';
import type { Strategy } from '../trades/schema';

export const FILTER_OUTCOMES = ['win', 'loss', 'breakeven', 'open'] as const;

/** Each part narrows the journal; within a list, any one match is enough. */
export interface JournalFilter {
  from: Day | null;
  to: Day | null;
  ticker: string;
  strategies: Strategy[];
  outcomes: (typeof FILTER_OUTCOMES)[number][];
  tags: string[];
  notes: string;
}

export const NO_FILTER: JournalFilter = {
  from: null,
  to: null,
  ticker: '',
  strategies: [],
  outcomes: [],
  tags: [],
  notes: '',
};

export function isFiltering({ from, to, ticker, strategies, outcomes, tags, notes }: JournalFilter): boolean {
  return [from, to, ticker.trim(), strategies, outcomes, tags, notes.trim()].some((part) => part?.length);
}

/** A ticker that the journal holds matches only itself, so `A` leaves out AAPL; other text matches a start. */
export function applyFilter<E extends Entry>(newestFirst: readonly E[], filter: JournalFilter): readonly E[] {
  if (!isFiltering(filter)) return newestFirst;
  const { strategies, outcomes, tags } = filter;
  const ticker = filter.ticker.trim().toUpperCase();
  const notes = filter.notes.trim().toLowerCase();
  const isWholeTicker = ticker !== '' && newestFirst.some(({ trade }) => trade.ticker === ticker);

  return withinDays(newestFirst, { from: filter.from ?? ALL_TIME.from, to: filter.to ?? ALL_TIME.to }).filter(
    ({ trade, result }) =>
      (isWholeTicker ? trade.ticker === ticker : trade.ticker.startsWith(ticker)) &&
      (strategies.length === 0 || strategies.includes(trade.strategy)) &&
      (outcomes.length === 0 || outcomes.includes(result.outcome ?? 'open')) &&
      (tags.length === 0 || tags.some((tag) => trade.tags.includes(tag))) &&
      (notes === '' || trade.notes.toLowerCase().includes(notes)),
  );
}
