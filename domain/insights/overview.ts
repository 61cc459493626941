import { oncePer } from '../memo';
import { divide, ratio, type Amount } from '../money/decimal';
import type { Day } from '../time/zone';
import type { Entry } from '../trades/entry';
import { rMultiple } from '../trades/netPrice';

/** Figures over closed trades; open ones are in none of them. Null is undefined, and shows as a dash. */
export interface Overview<E extends Entry = Entry> {
  count: number;
  wins: number;
  losses: number;
  /** Wins over wins and losses, from 0 to 1. */
  winRate: number | null;
  netPnl: Amount;
  fees: Amount;
  averageScore: number | null;
  averageWin: Amount | null;
  averageLoss: Amount | null;
  /** What the wins made over what the losses cost. */
  profitFactor: number | null;
  /** Net P&L per trade. */
  expectancy: Amount | null;
  best: E | null;
  worst: E | null;
}

export interface EquityCurve {
  /** Cumulative P&L: zero, then one value after each close, oldest first. */
  values: Amount[];
  /** The deepest fall from an earlier high, as a positive amount. */
  maxDrawdown: Amount;
}

export function overviewOf<E extends Entry>(entries: readonly E[]): Overview<E> {
  let [count, wins, losses, scored, scores] = [0, 0, 0, 0, 0];
  let [won, lost, even, fees] = [0n, 0n, 0n, 0n];
  let best: E | null = null;
  let worst: E | null = null;

  for (const entry of entries) {
    const { outcome, pnl } = entry.result;
    if (outcome === null) continue;
    count += 1;
    fees += entry.result.fees;
    if (outcome === 'win') {
      wins += 1;
      won += pnl;
    } else if (outcome === 'loss') {
      losses += 1;
      lost += pnl;
    } else even += pnl;
    if (entry.score !== null) {
      scored += 1;
      scores += entry.score;
    }
    if (!best || pnl > best.result.pnl) best = entry;
    if (!worst || pnl < worst.result.pnl) worst = entry;
  }

  const netPnl = won + lost + even;
  return {
    count,
    wins,
    losses,
    winRate: wins + losses > 0 ? wins / (wins + losses) : null,
    netPnl,
    fees,
    averageScore: scored > 0 ? scores / scored : null,
    averageWin: averageAmount(won, wins),
    averageLoss: averageAmount(lost, losses),
    profitFactor: ratio(won, -lost),
    expectancy: averageAmount(netPnl, count),
    best,
    worst,
  };
}

/** Over the closed trades that have an R-multiple. */
export function averageR(entries: readonly Entry[]): number | null {
  const multiples = entries.flatMap((entry) => (entry.result.closed ? (multipleOf(entry) ?? []) : []));
  return multiples.length > 0 ? multiples.reduce((total, r) => total + r) / multiples.length : null;
}

/** Net P&L for each day on which a trade closed. */
export function dailyTotals(entries: readonly Entry[]): Map<Day, Amount> {
  const totals = new Map<Day, Amount>();
  for (const { day, result } of entries) {
    if (result.closed) totals.set(day, (totals.get(day) ?? 0n) + result.pnl);
  }
  return totals;
}

/** Takes entries in the journal's order. */
export function equityCurve(newestFirst: readonly Entry[]): EquityCurve {
  const values = [0n];
  let [equity, high, maxDrawdown] = [0n, 0n, 0n];
  for (let index = newestFirst.length - 1; index >= 0; index -= 1) {
    const result = newestFirst[index]?.result;
    if (!result?.closed) continue;
    equity += result.pnl;
    values.push(equity);
    if (equity > high) high = equity;
    else if (high - equity > maxDrawdown) maxDrawdown = high - equity;
  }
  return { values, maxDrawdown };
}

export function averageAmount(total: Amount, count: number): Amount | null {
  return count > 0 ? divide(total, BigInt(count)) : null;
}

const multipleOf = oncePer(({ trade, result }: Entry) => rMultiple(trade, result.pnl));
