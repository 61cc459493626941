import fc from 'fast-check';
import { createTradeArbitrary, PROPERTY_OPTIONS, TIME_ZONES } from '../../../test/support/arbitraries';
import { close, createJournal, leg, open, trade } from '../../../test/support/trades';
import { amountText, sum } from '../../money/decimal';
import { periodAround, periodsBackTo, REVIEW_PERIODS, withinDays } from '../../time/periods';
import { namedZone } from '../../time/zone';
import { evaluateTrade } from '../../trades/result';
import { breakdownBy, DIMENSIONS } from '../breakdowns';
import { dailyTotals, equityCurve, overviewOf } from '../overview';

const TODAY = '2026-06-01';

function getTotalOfEachView(trades, timeZone) {
  const journal = createJournal(trades, timeZone);
  const zone = namedZone(timeZone);
  const sumBreakdown = (dimension) =>
    sum(breakdownBy(dimension, journal, zone).map(({ overview }) => overview.netPnl));
  const sumReviews = (period) =>
    sum(
      periodsBackTo(period, journal.at(-1)?.day, TODAY).map(
        (range) => overviewOf(withinDays(journal, range)).netPnl,
      ),
    );
  return [
    sum([...dailyTotals(journal).values()]),
    equityCurve(journal).values.at(-1),
    ...DIMENSIONS.filter((dimension) => dimension !== 'tag').map(sumBreakdown),
    ...REVIEW_PERIODS.map(sumReviews),
  ];
}

test.each(TIME_ZONES)(
  'calendar days, breakdowns, reviews and the equity curve sum to the same net P&L in %s',
  (timeZone) => {
    fc.assert(
      fc.property(fc.array(createTradeArbitrary(), { maxLength: 25, size: 'max' }), (trades) => {
        const closedResults = trades.map(evaluateTrade).filter(({ status }) => status === 'closed');
        const expected = amountText(sum(closedResults.map(({ pnl }) => pnl)));
        expect(new Set(getTotalOfEachView(trades, timeZone).map(amountText))).toEqual(new Set([expected]));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 15 },
    );
  },
);

test.each([
  ['Europe/Paris', '2026-06-22'],
  ['America/New_York', '2026-06-15'],
])('a trade closed at 22:00 UTC on Sunday 21 June counts in %s in the week of %s', (timeZone, weekStart) => {
  const stock = leg('buy stock', open(1, 10), close(1, 11, { executedAt: '2026-06-21T22:00:00Z' }));
  const [{ day }] = createJournal([trade([stock])], timeZone);
  expect(periodAround('week', day).from).toBe(weekStart);
});
