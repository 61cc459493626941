import type { Day, Zone } from '../time/zone';
import { dayOfMoment, evaluateTrade, type TradeResult } from './result';
import type { Trade } from './schema';

/** A trade with what lists, metrics and habits need of it, worked out once. */
export interface Entry {
  trade: Trade;
  result: TradeResult;
  /** The local day of its close, or of its opening while it is open. */
  day: Day;
  /** From its latest successful analysis. */
  score: number | null;
}

export function toEntry(trade: Trade, zone: Zone, score: number | null = null): Entry {
  const result = evaluateTrade(trade);
  return { trade, result, day: dayOfMoment(result.closed ?? result.opened, zone), score };
}

/** The journal's order. The day comes first, so that any run of days is one unbroken slice. */
export function newestFirst(a: Entry, b: Entry): number {
  if (a.day !== b.day) return a.day < b.day ? 1 : -1;
  const timeA = (a.result.closed ?? a.result.opened).executedAt;
  const timeB = (b.result.closed ?? b.result.opened).executedAt;
  if (timeA !== timeB) return timeA < timeB ? 1 : -1;
  return a.trade.id < b.trade.id ? 1 : a.trade.id > b.trade.id ? -1 : 0;
}
