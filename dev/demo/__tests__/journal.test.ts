import fc from 'fast-check';
import { calculateHabitCosts } from '@domain/insights/habits';
import { overviewOf } from '@domain/insights/overview';
import { openPositions } from '@domain/options/openPositions';
import { dateToDay, weekdayOf } from '@domain/time/days';
import { periodAround, withinDays } from '@domain/time/periods';
import { deviceZone, marketClose, NEW_YORK } from '@domain/time/zone';
import { newestFirst, toEntry } from '@domain/trades/entry';
import { STRATEGIES } from '@domain/trades/schema';
import { checkTrade } from '@domain/trades/validate';
import { createDemoJournal } from '../journal';

const MIDWEEK = new Date('2026-10-14T18:00:00Z');
const LOCAL_WEEK_START = new Date(2027, 0, 4);
const HOLIDAY_MONDAY = new Date('2026-09-07T18:00:00Z');
const randomDates = fc.sample(
  fc.date({ min: new Date('2024-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
  { seed: 1, numRuns: 25, unbiased: true },
);

const getExecutions = (trades) => trades.flatMap(({ legs }) => legs.flatMap((leg) => leg.executions));

describe.each([MIDWEEK, LOCAL_WEEK_START, HOLIDAY_MONDAY, ...randomDates])(
  'the demo journal at %j',
  (now) => {
    const trades = createDemoJournal(now);
    const zone = deviceZone();
    const entries = trades.map((trade) => toEntry(trade, zone)).sort(newestFirst);

    test('holds only valid trades, with nothing in the future', () => {
      expect(trades.map((trade) => checkTrade(trade, now)).filter(({ trade }) => !trade)).toEqual([]);
      expect(trades.filter(({ updatedAt }) => updatedAt > now.toISOString())).toEqual([]);
    });

    test('is mildly profitable', () => {
      const { profitFactor } = overviewOf(entries);
      expect(profitFactor).toBeGreaterThan(1.1);
      expect(profitFactor).toBeLessThan(1.8);
    });

    test('has at least three trades closed in the current week', () => {
      const week = withinDays(entries, periodAround('week', dateToDay(now)));
      expect(overviewOf(week).count).toBeGreaterThanOrEqual(3);
    });

    test('has four open positions, one of them past expiry', () => {
      const positions = openPositions(entries, now.toISOString());
      expect(positions.map(({ isPastExpiry }) => isPastExpiry)).toEqual([true, false, false, false]);
    });

    test('shows each habit in at least five trades', () => {
      const rareHabits = calculateHabitCosts(entries, entries).filter((cost) => cost.entries.length < 5);
      expect(rareHabits.map(({ habit }) => habit)).toEqual([]);
    });
  },
);

describe('the demo journal', () => {
  const trades = createDemoJournal(MIDWEEK);

  test('holds 100 to 140 trades', () => {
    expect(trades.length).toBeGreaterThanOrEqual(100);
    expect(trades.length).toBeLessThanOrEqual(140);
  });

  test('covers every strategy', () => {
    expect(new Set(trades.map(({ strategy }) => strategy))).toEqual(new Set(STRATEGIES));
  });

  test('includes rolls, expiries, assignments and a cash settlement', () => {
    const events = new Set(getExecutions(trades).flatMap(({ event }) => event ?? []));
    expect(events).toEqual(new Set(['roll', 'expiry', 'assignment', 'settlement']));
  });

  test('trades on weekdays during market hours', () => {
    const outsideHours = getExecutions(trades).filter(({ executedAt }) => {
      const day = NEW_YORK.dayOf(executedAt);
      return (
        weekdayOf(day) > 4 ||
        executedAt < NEW_YORK.instantAt(day, '09:30:00') ||
        executedAt > marketClose(day)
      );
    });
    expect(outsideHours).toEqual([]);
  });

  test('is the same for the same time', () => {
    expect(createDemoJournal(MIDWEEK)).toEqual(trades);
  });

  test('keeps its trade ids on another date', () => {
    expect(createDemoJournal(HOLIDAY_MONDAY).map(({ id }) => id)).toEqual(trades.map(({ id }) => id));
  });
});
