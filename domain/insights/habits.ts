import { groupBy } from '../groupBy';
import { oncePer } from '../memo';
import { sum, toUnits, type Amount } from '../money/decimal';
import { storyOf, type StoryFill } from '../options/story';
import { createPace } from '../pace';
import { firstIndexWhere } from '../search';
import { MINUTE_MS, type Instant } from '../time/zone';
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

interface Order {
  startedAt: Instant;
  fills: StoryFill[];
}

type Rule = (entry: Entry, journal: readonly Entry[]) => boolean;

const RULES = {
  pastStop: lostMoreThanTheStop,
  addedToLoser: oncePer(hasAddedToLoser),
  quickReentry: isQuickReentry,
  oversized: riskedOverTwiceTheUsual,
  earlyProfit: oncePer(tookUnderHalfTheTarget),
  noRiskLimit: hadNoRiskLimit,
} satisfies Record<string, Rule>;

export type Habit = keyof typeof RULES;

const HABITS = Object.keys(RULES) as Habit[];

const getHabitMatcher = oncePer((journal: readonly Entry[]) =>
  oncePer((entry: Entry) => HABITS.filter((habit) => RULES[habit](entry, journal))),
);

/** One trade's habits. `journal` holds the trades around it, in any order. */
export function getHabits(entry: Entry, journal: readonly Entry[]): readonly Habit[] {
  return getHabitMatcher(journal)(entry);
}

/** Each habit's trades and net P&L, over the closed trades in `entries`. */
export function calculateHabitCosts<E extends Entry>(
  entries: readonly E[],
  journal: readonly Entry[],
): HabitCost<E>[] {
  const closed = entries.filter(({ result }) => result.closed);
  const total = sum(closed.map(({ result }) => result.pnl));
  const matchHabits = getHabitMatcher(journal);
  return HABITS.map((habit) => {
    const matching = closed.filter((entry) => matchHabits(entry).includes(habit));
    const otherCount = closed.length - matching.length;
    const netPnl = sum(matching.map(({ result }) => result.pnl));
    const average = averageAmount(netPnl, matching.length) ?? 0n;
    const othersAverage = averageAmount(total - netPnl, otherCount) ?? 0n;
    const hasMinSample = Math.min(matching.length, otherCount) >= MIN_SAMPLE;
    return { habit, entries: matching, netPnl, comparison: hasMinSample ? { average, othersAverage } : null };
  });
}

/** Evaluates the rules in time slices first, so that thousands of `entries` don't block the UI. */
export async function calculateHabitCostsAsync(
  entries: readonly Entry[],
  journal: readonly Entry[],
): Promise<HabitCost[]> {
  await createPace().each(entries, getHabitMatcher(journal));
  return calculateHabitCosts(entries, journal);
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

/** The prices of each opening order give the unrealized P&L of what its legs held before it. */
function hasAddedToLoser({ trade }: Entry): boolean {
  const isScaledIn = (leg: Leg) => leg.executions.filter(({ action }) => action === 'open').length > 1;
  if (!trade.legs.some(isScaledIn)) return false;
  return getOpeningOrders(trade.legs).some(
    ({ startedAt, fills }) => sum(fills.map((fill) => getUnrealizedPnl(fill, startedAt))) < 0n,
  );
}

/** Opening fills less than a minute apart are one order. An order lists the first fill of each leg. */
function getOpeningOrders(legs: readonly Leg[]): Order[] {
  const orders: Order[] = [];
  let previousMs = 0;
  for (const { kind, moment, fills } of storyOf(legs)) {
    if (kind !== 'opened' && kind !== 'added') continue;
    const stepMs = Date.parse(moment.executedAt);
    const lastOrder = orders.at(-1);
    if (lastOrder && stepMs - previousMs < MINUTE_MS) lastOrder.fills.push(...fills);
    else orders.push({ startedAt: moment.executedAt, fills: [...fills] });
    previousMs = stepMs;
  }
  return orders.map(({ startedAt, fills }) => ({
    startedAt,
    fills: [...groupBy(fills, ({ leg }) => leg).values()].map(([firstFill]) => firstFill),
  }));
}

/** The P&L of what `leg` held before `instant`, valued at the price of `execution`. */
function getUnrealizedPnl({ leg, execution }: StoryFill, instant: Instant): Amount {
  const executions = leg.executions.filter(({ executedAt }) => executedAt < instant);
  const { held, heldCash } = runLeg({ ...leg, executions });
  const valueChange = held * toUnits(execution.price) * BigInt(leg.multiplier) - heldCash;
  return leg.side === 'buy' ? valueChange : -valueChange;
}

/**
 * A loss in any ticker counts. The entry time is unknown for a fill that has only a date, and for a trade that
 * opens and closes at one instant, as it does when both times are left at the form's default.
 */
function isQuickReentry({ result }: Entry, journal: readonly Entry[]): boolean {
  const { opened, closed } = result;
  if (opened.tradeDate || opened.executedAt === closed?.executedAt) return false;
  const { timedLosses } = historyOf(journal);
  const openedMs = Date.parse(opened.executedAt);
  const lastLoss = timedLosses[firstIndexWhere(timedLosses, ({ closedMs }) => closedMs > openedMs) - 1];
  return lastLoss !== undefined && openedMs - lastLoss.closedMs <= REENTRY_MS;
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
