import { startOfISOWeek } from 'date-fns';
import type { Instant } from '@domain/time/zone';
import type { Trade } from '@domain/trades/schema';
import { seededRandom, type Random } from '../random';
import { createMarketCalendar, SESSION_MINUTES, type MarketCalendar } from './marketCalendar';
import { OPTION_SCENARIOS } from './optionScenarios';
import type { Scenario } from './scenario';
import { REENTRY_SCENARIO, STOCK_SCENARIOS } from './stockScenarios';
import { createTradeFactory, type CreateTrade } from './tradeFactory';

interface JournalContext {
  now: Date;
  calendar: MarketCalendar;
  random: Random;
  createTrade: CreateTrade;
}

const SEED = 7;

/** An upper bound on the market time from a step to the expiry that follows it. */
const MAX_EXPIRY_DELAY_MINUTES = 21 * SESSION_MINUTES;

const CURRENT_WEEK_SCENARIOS = [
  STOCK_SCENARIOS.breakoutWin,
  STOCK_SCENARIOS.stoppedOut,
  OPTION_SCENARIOS.spreadWin,
  OPTION_SCENARIOS.callLoss,
  STOCK_SCENARIOS.pullbackWin,
  OPTION_SCENARIOS.condorWin,
];

const OPEN_POSITIONS = [
  {
    scenario: OPTION_SCENARIOS.spreadExpiry,
    ageSessions: 9.4,
    note: 'Weekly under the lows. Plan is to let it expire.',
  },
  { scenario: OPTION_SCENARIOS.putExpiry, ageSessions: 5.7, note: 'Would gladly take the shares here.' },
  {
    scenario: OPTION_SCENARIOS.condorWin,
    ageSessions: 3.8,
    note: 'Out at half the credit, or if it doubles. No heroics.',
  },
  {
    scenario: STOCK_SCENARIOS.breakoutWin,
    ageSessions: 1.6,
    note: 'New high on volume. Stop is under the base.',
  },
];

/** Six months of sample trades that end at `now`. The same `now` and time zone give the same journal. */
export function createDemoJournal(now: Date): Trade[] {
  const calendar = createMarketCalendar(now);
  const random = seededRandom(SEED);
  const context = { now, calendar, random, createTrade: createTradeFactory(calendar, random) };
  const scenarios = [...Object.values(STOCK_SCENARIOS), ...Object.values(OPTION_SCENARIOS)];
  return [
    ...scenarios.flatMap((scenario) => createPastTrades(scenario, context)),
    ...createReentryTrades(context),
    ...createCurrentWeekTrades(context),
    ...createOpenTrades(context),
  ];
}

/** Spreads a scenario's trades over the history, each closing before the current week. */
function createPastTrades(
  scenario: Scenario,
  { now, calendar, random, createTrade }: JournalContext,
): Trade[] {
  const lastMinute = calendar.getMinuteBefore(startOfISOWeek(now));
  return Array.from({ length: scenario.tradeCount }, (_, index) => {
    const variant = randomizeDelays(scenario, random);
    const fraction = (index + random.next()) / scenario.tradeCount;
    return createTrade(variant, Math.floor(fraction * (lastMinute - getMaxDurationMinutes(variant))));
  });
}

/** Pairs of a morning loss and a trade opened minutes after it. */
function createReentryTrades({ random, createTrade }: JournalContext): Trade[] {
  const { stoppedOut } = STOCK_SCENARIOS;
  return Array.from({ length: REENTRY_SCENARIO.tradeCount }, (_, index) => {
    const sessionIndex = index * 22 + random.between(0, 21);
    const startMinute = sessionIndex * SESSION_MINUTES + random.between(5, 60);
    const reentryMinute = startMinute + getMaxDurationMinutes(stoppedOut) + random.between(3, 20);
    return [createTrade(stoppedOut, startMinute), createTrade(REENTRY_SCENARIO, reentryMinute)];
  }).flat();
}

/** Before the week's first session, the stock trades close outside market hours so that the week has results. */
function createCurrentWeekTrades({ now, calendar, random, createTrade }: JournalContext): Trade[] {
  const weekStart = startOfISOWeek(now);
  const firstMinute = calendar.getMinuteBefore(weekStart) + 1;
  const lastMinute = calendar.getMinuteBefore(now);

  return CURRENT_WEEK_SCENARIOS.map((scenario, index) => {
    const variant = randomizeDelays(scenario, random);
    const fraction = (index + random.next()) / CURRENT_WEEK_SCENARIOS.length;
    const closeMinute = firstMinute + Math.floor(fraction * (lastMinute - firstMinute));
    const trade = createTrade(variant, closeMinute - getMaxDurationMinutes(variant));
    if (firstMinute <= lastMinute || trade.instrument === 'option') return trade;
    const closeMs = weekStart.getTime() + fraction * (now.getTime() - weekStart.getTime());
    return moveLastExecution(trade, new Date(closeMs).toISOString());
  });
}

function createOpenTrades({ now, calendar, createTrade }: JournalContext): Trade[] {
  return OPEN_POSITIONS.map(({ scenario, ageSessions, note }) => {
    const startMinute = calendar.getMinuteBefore(now) - Math.round(ageSessions * SESSION_MINUTES);
    return createTrade({ ...scenario, steps: [], notes: [note] }, startMinute);
  });
}

function randomizeDelays(scenario: Scenario, random: Random): Scenario {
  const steps = scenario.steps.map((step) =>
    step.delayMinutes === undefined
      ? step
      : { ...step, delayMinutes: Math.round(step.delayMinutes * (0.7 + 0.4 * random.next())) },
  );
  return { ...scenario, steps };
}

/** Exact for a scenario in which no step waits for an expiry. */
function getMaxDurationMinutes({ steps }: Scenario): number {
  return steps.reduce((total, step) => total + (step.delayMinutes ?? MAX_EXPIRY_DELAY_MINUTES), 0);
}

/** A generated trade's `updatedAt` is the time of its last execution. */
function moveLastExecution(trade: Trade, executedAt: Instant): Trade {
  const legs = trade.legs.map((leg) => ({
    ...leg,
    executions: leg.executions.map((execution) =>
      execution.executedAt === trade.updatedAt ? { ...execution, executedAt } : execution,
    ),
  }));
  return { ...trade, legs, updatedAt: executedAt };
}
