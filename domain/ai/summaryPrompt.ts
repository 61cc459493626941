import { breakdownBy } from '../insights/breakdowns';
import { calculateHabitCosts, MIN_SAMPLE } from '../insights/habits';
import { averageR, equityCurve, overviewOf } from '../insights/overview';
import type { Review } from '../sync/contract';
import type { DayRange } from '../time/periods';
import type { Zone } from '../time/zone';
import type { Entry } from '../trades/entry';
import type { Prompt } from './prompt';
import { GROUND_RULES, HABIT_WORDING, money, quote, recordOf, rounded } from './wording';

export interface PeriodUnderReview {
  period: Review['period'];
  range: DayRange;
  zone: Zone;
  /** The period's trades, in the journal's order. */
  entries: readonly Entry[];
  /** Those of the period before; null when they are too many to read. */
  previous: readonly Entry[] | null;
  /** The period's trades and those closed before them, as far back as habits look. */
  journal: readonly Entry[];
  /** From the latest analysis of each of the period's trades, newest first. */
  weaknesses: readonly string[];
}

export type PeriodFacts = ReturnType<typeof periodFacts>;

const WEAKNESSES_LISTED = 12;
const WEAKNESS_LENGTH = 200;

const INSTRUCTIONS = `You are a trading coach. Review one week or month of a trader's journal of stock and options trades.

In 100 to 180 words and two or three short paragraphs, say how the period went against the one before, what drove the result, and what the habits and any weakness that recurs in the critiques have cost. Judge the process, not the luck. Finish with one sentence that starts "One thing to work on:" and names a single change of process.

${GROUND_RULES}
- Cite the period's numbers. Leave out whatever would be true of any period.
- Draw no conclusion about a strategy or a habit from fewer than ${MIN_SAMPLE} trades.

Answer with only this JSON object:
{"summary": string}`;

export function summaryPrompt(review: PeriodUnderReview): Prompt {
  return { instructions: INSTRUCTIONS, facts: JSON.stringify(periodFacts(review)) };
}

function periodFacts({ period, range, zone, entries, previous, journal, weaknesses }: PeriodUnderReview) {
  const { best, worst } = overviewOf(entries);
  return {
    period,
    ...range,
    figures: figuresOf(entries),
    previousPeriod: previous && figuresOf(previous),
    bestTrade: best && headlineOf(best),
    worstTrade: worst && headlineOf(worst),
    byStrategy: breakdownBy('strategy', entries, zone).map((group) => ({
      strategy: group.key,
      ...recordOf(group.entries),
    })),
    habits: calculateHabitCosts(entries, journal)
      .filter((cost) => cost.entries.length > 0)
      .sort((a, b) => Number(a.netPnl - b.netPnl))
      .map(({ habit, entries: { length }, netPnl, comparison }) => ({
        habit: HABIT_WORDING[habit],
        trades: length,
        netPnl: money(netPnl),
        averagePnl: money(comparison?.average ?? null),
        otherTradesAveragePnl: money(comparison?.othersAverage ?? null),
      })),
    quoted: { weaknessesInCritiques: mostFrequent(weaknesses) },
  };
}

function figuresOf(entries: readonly Entry[]) {
  const { wins, losses, fees, averageWin, averageLoss, profitFactor, averageScore } = overviewOf(entries);
  return {
    ...recordOf(entries),
    wins,
    losses,
    fees: money(fees),
    averageWin: money(averageWin),
    averageLoss: money(averageLoss),
    profitFactor: rounded(profitFactor),
    averageR: rounded(averageR(entries)),
    maxDrawdown: money(equityCurve(entries).maxDrawdown),
    averageScore: rounded(averageScore, 0),
  };
}

function headlineOf({ trade, result }: Entry) {
  return { ticker: trade.ticker, strategy: trade.strategy, netPnl: money(result.pnl) };
}

/** Points that differ only in their numbers count as one. The model is left to see looser likenesses. */
function mostFrequent(points: readonly string[]): { text: string; times: number }[] {
  const groups = new Map<string, { text: string; times: number }>();
  for (const point of points) {
    const key = point.toLowerCase().replace(/[\d\s.,%+-]+/g, ' ');
    const group = groups.get(key) ?? { text: quote(point, WEAKNESS_LENGTH), times: 0 };
    group.times += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.times - a.times).slice(0, WEAKNESSES_LISTED);
}
