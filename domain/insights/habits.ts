import { oncePer } from '../memo';
import { sum, toUnits, type Amount } from '../money/decimal';
import { storyOf } from '../options/story';
import { firstIndexWhere } from '../search';
import { MINUTE_MS } from '../time/zone';
import type { Entry } from '../trades/entry';
import { runLeg } from '../trades/leg';
import { netPosition, resultAtNetPrice } from '../trades/netPrice';
import type { Leg } from '../trades/schema';
import { averageAmount } from './overview';
import { exposureOf } from './risk';

/** No conclusion is drawn from fewer trades than this. */
export const MIN_SAMPLE = 5;

/** The usual risk is the median over this many trades, the last closed before the one in question opened. */
export const USUAL_RISK_WINDOW = 30;

const REENTRY_MS = 30 * MINUTE_MS;

export interface HabitCost<E extends Entry = Entry> {
  habit: Habit;
  entries: E[];
  netPnl: Amount;
  /** Null unless both sides hold `MIN_SAMPLE` trades. */
  comparison: { average: Amount; othersAverage: Amount } | null;
}

type Rule = (entry: Entry, journal: readonly Entry[]) => boolean;

const RULES = {
  pastStop: lostMoreThanTheStop,
  addedToLoser: oncePer(addedToALoser),
  quickReentry: followedALoss,
  oversized: riskedOverTwiceTheUsual,
  earlyProfit: oncePer(tookUnderHalfTheTarget),
  noRiskLimit: hadNoRiskLimit,
} satisfies Record<string, Rule>;

export type Habit = keyof typeof RULES;

const HABITS = Object.keys(RULES) as Habit[];

/** One trade's habits. `journal` holds the trades around it, in any order. */
export function habitsOf(entry: Entry, journal: readonly Entry[]): Habit[] {
  return HABITS.filter((habit) => RULES[habit](entry, journal));
}

/** What each habit came to over the closed trades among `entries`. */
export function habitCosts<E extends Entry>(
  entries: readonly E[],
  journal: readonly Entry[],
): HabitCost<E>[] {
  const closed = entries.filter(({ result }) => result.closed);
  const total = sum(closed.map(({ result }) => result.pnl));
  return HABITS.map((habit) => {
    const matching = closed.filter((entry) => RULES[habit](entry, journal));
    const others = closed.length - matching.length;
    const netPnl = sum(matching.map(({ result }) => result.pnl));
    const average = averageAmount(netPnl, matching.length) ?? 0n;
    const othersAverage = averageAmount(total - netPnl, others) ?? 0n;
    const isEnough = Math.min(matching.length, others) >= MIN_SAMPLE;
    return { habit, entries: matching, netPnl, comparison: isEnough ? { average, othersAverage } : null };
  });
}

/** The median risk of the trades before this one. Null when too few of them have a known risk. */
export function usualRisk(entry: Entry, journal: readonly Entry[]): Amount | null {
  const risks = earlierRisks(entry, journal).sort((a, b) => (a < b ? -1 : 1));
  if (risks.length < MIN_SAMPLE) return null;
  const middle = risks.slice((risks.length - 1) >> 1, (risks.length >> 1) + 1);
  return averageAmount(sum(middle), middle.length);
}

/** Judged before fees, so that a stop taken exactly doesn't count. */
function lostMoreThanTheStop({ trade, result }: Entry): boolean {
  if (result.pnl >= 0n) return false;
  const { stopRisk } = exposureOf(trade);
  return stopRisk !== null && result.pnl + result.fees < -stopRisk;
}

/** The prices of an addition show what the legs already held were worth. Fills within a minute are one order. */
function addedToALoser({ trade }: Entry): boolean {
  const isScaledIn = (leg: Leg) => leg.executions.filter(({ action }) => action === 'open').length > 1;
  if (!trade.legs.some(isScaledIn)) return false;

  return storyOf(trade.legs).some(({ kind, moment, fills }, index, steps) => {
    const sincePrevious =
      Date.parse(moment.executedAt) - Date.parse(steps[index - 1]?.moment.executedAt ?? '');
    if (kind !== 'added' || sincePrevious < MINUTE_MS) return false;
    const gains = fills.map(({ leg, execution }) => {
      const earlier = leg.executions.filter(({ executedAt }) => executedAt < moment.executedAt);
      const { held, heldCash } = runLeg({ ...leg, executions: earlier });
      const rise = held * toUnits(execution.price) * BigInt(leg.multiplier) - heldCash;
      return leg.side === 'buy' ? rise : -rise;
    });
    return sum(gains) < 0n;
  });
}

/** A loss in any ticker counts. A fill that has only a date says nothing about minutes. */
function followedALoss(entry: Entry, journal: readonly Entry[]): boolean {
  if (entry.result.opened.tradeDate) return false;
  const { timedLosses } = historyOf(journal);
  const openedMs = Date.parse(entry.result.opened.executedAt);
  const start = firstIndexWhere(timedLosses, ({ closedMs }) => closedMs >= openedMs - REENTRY_MS);
  return timedLosses
    .slice(start, start + 2)
    .some((loss) => loss.closedMs <= openedMs && loss.entry.trade.id !== entry.trade.id);
}

function riskedOverTwiceTheUsual(entry: Entry, journal: readonly Entry[]): boolean {
  const { risk } = exposureOf(entry.trade);
  const usual = risk === null ? null : usualRisk(entry, journal);
  return risk !== null && usual !== null && risk > 2n * usual;
}

function tookUnderHalfTheTarget({ trade, result }: Entry): boolean {
  if (result.outcome !== 'win' || trade.plannedTarget === null) return false;
  return 2n * (result.pnl + result.fees) < resultAtNetPrice(netPosition(trade), trade.plannedTarget);
}

function hadNoRiskLimit({ trade }: Entry): boolean {
  return trade.plannedStop === null && !exposureOf(trade).isDefinedRisk;
}

function earlierRisks(entry: Entry, journal: readonly Entry[]): Amount[] {
  const { closes } = historyOf(journal);
  const openedMs = Date.parse(entry.result.opened.executedAt);
  const end = firstIndexWhere(closes, ({ closedMs }) => closedMs >= openedMs);
  const risks = closes
    .slice(Math.max(end - USUAL_RISK_WINDOW, 0), end)
    .map((each) => exposureOf(each.entry.trade).risk);
  return risks.filter((risk) => risk !== null);
}

const closeOf = oncePer((entry: Entry) => ({
  entry,
  closedMs: Date.parse(entry.result.closed?.executedAt ?? ''),
}));

/** A journal's closed trades, oldest close first. */
const historyOf = oncePer((journal: readonly Entry[]) => {
  const closed = journal.filter(({ result }) => result.closed);
  const closes = closed
    .reverse()
    .map(closeOf)
    .sort((a, b) => a.closedMs - b.closedMs);
  const timedLosses = closes.filter(
    ({ entry: { result } }) => result.outcome === 'loss' && !result.closed?.tradeDate,
  );
  return { closes, timedLosses };
});
