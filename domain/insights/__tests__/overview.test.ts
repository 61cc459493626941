import { close, createJournal, leg, open, trade } from '../../../test/support/trades';
import { amountText } from '../../money/decimal';
import { averageR, dailyTotals, equityCurve, overviewOf } from '../overview';
import { SAMPLE_JOURNAL } from './sampleJournal';

const createStockJournal = (...exitPrices) =>
  createJournal(exitPrices.map((price) => trade([leg('buy stock', open(100, 50), close(100, price))])));

describe('a journal of +498, −202, −300, +5, +199, −50 and an open trade', () => {
  const overview = overviewOf(SAMPLE_JOURNAL);

  test.each([
    ['count', 6],
    ['wins', 2],
    ['losses', 3],
    ['winRate', 2 / 5],
    ['profitFactor', 697 / 552],
  ])('has %s %d', (statistic, expected) => {
    expect(overview[statistic]).toBeCloseTo(expected, 12);
  });

  test.each([
    ['netPnl', '150'],
    ['fees', '5'],
    ['averageWin', '348.5'],
    ['averageLoss', '-184'],
    ['expectancy', '25'],
  ])('has %s %s', (statistic, expected) => {
    expect(amountText(overview[statistic])).toBe(expected);
  });

  test('has +498 as its best trade and −300 as its worst', () => {
    expect([overview.best, overview.worst].map(({ result }) => amountText(result.pnl))).toEqual([
      '498',
      '-300',
    ]);
  });

  test('averages R over the closed trades with a stop: 2.49 and −1.01', () => {
    expect(averageR(SAMPLE_JOURNAL)).toBeCloseTo(0.74, 12);
  });

  test('averages scores over the analyzed trades, a score of 0 included', () => {
    const scoresByTicker = { KO: 90, SPY: 0 };
    const entries = SAMPLE_JOURNAL.map((entry) => ({
      ...entry,
      score: scoresByTicker[entry.trade.ticker] ?? null,
    }));
    expect(overviewOf(entries).averageScore).toBe(45);
  });

  test('totals each day on which a trade closed', () => {
    const totals = [...dailyTotals(SAMPLE_JOURNAL)].map(([day, total]) => [day, amountText(total)]);
    expect(Object.fromEntries(totals)).toEqual({
      '2026-02-02': '498',
      '2026-02-03': '-502',
      '2026-02-06': '5',
      '2026-02-20': '199',
      '2026-03-02': '-50',
    });
  });

  test('has an equity curve from zero, in closing order', () => {
    expect(equityCurve(SAMPLE_JOURNAL).values.map(amountText)).toEqual([
      '0',
      '498',
      '296',
      '-4',
      '1',
      '200',
      '150',
    ]);
  });

  test('has a max drawdown of 502', () => {
    expect(amountText(equityCurve(SAMPLE_JOURNAL).maxDrawdown)).toBe('502');
  });
});

describe('statistics', () => {
  test('+100, −100 and +5 on a basis of 5,000 give a win rate of 50%', () => {
    expect(overviewOf(createStockJournal(51, 49, 50.05)).winRate).toBe(0.5);
  });

  test('a single win gives a win rate of 100%', () => {
    expect(overviewOf(createStockJournal(51)).winRate).toBe(1);
  });

  test('breakevens alone give no win rate', () => {
    expect(overviewOf(createStockJournal(50)).winRate).toBeNull();
  });

  test('there is no profit factor without a loss', () => {
    expect(overviewOf(createStockJournal(51)).profitFactor).toBeNull();
  });

  test('there is no average R without a stop', () => {
    expect(averageR(createStockJournal(51))).toBeNull();
  });

  test('a journal of only losses draws down from zero', () => {
    expect(amountText(equityCurve(createStockJournal(49, 48)).maxDrawdown)).toBe('300');
  });

  test.each([
    'winRate',
    'averageScore',
    'averageWin',
    'averageLoss',
    'profitFactor',
    'expectancy',
    'best',
    'worst',
  ])('an empty journal has no %s', (statistic) => {
    expect(overviewOf([])[statistic]).toBeNull();
  });
});
