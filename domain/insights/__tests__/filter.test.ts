import { amountText } from '../../money/decimal';
import { applyFilter, isFiltering, NO_FILTER } from '../filter';
import { SAMPLE_JOURNAL } from './sampleJournal';

const getMatches = (fields) =>
  applyFilter(SAMPLE_JOURNAL, { ...NO_FILTER, ...fields }).map(
    ({ trade, result }) => `${trade.ticker} ${amountText(result.pnl)}`,
  );

describe('the journal', () => {
  test('lists trades newest first, by closing time or by opening time while open', () => {
    expect(getMatches({})).toEqual([
      'NVDA 250',
      'AMD -50',
      'KO 199',
      'A 5',
      'SPY -300',
      'AAPL -202',
      'AAPL 498',
    ]);
  });

  test.each([
    ['ticker "aapl" and outcome loss', { ticker: 'aapl', outcomes: ['loss'] }, ['AAPL -202']],
    ['a whole ticker, without longer ones', { ticker: 'a' }, ['A 5']],
    ['the start of a ticker', { ticker: ' am ' }, ['AMD -50']],
    ['a ticker that it does not hold', { ticker: 'TSLA' }, []],
    ['a date range, both ends included', { from: '2026-02-06', to: '2026-02-20' }, ['KO 199', 'A 5']],
    ['the opening date of an open trade', { from: '2026-03-03', to: '2026-03-03' }, ['NVDA 250']],
    ['an end date alone', { to: '2026-02-02' }, ['AAPL 498']],
    ['any of several strategies', { strategies: ['long_call', 'short_stock'] }, ['AMD -50', 'SPY -300']],
    ['any of several outcomes', { outcomes: ['open', 'breakeven'] }, ['NVDA 250', 'A 5']],
    ['any of several tags', { tags: ['trend', 'swing'] }, ['NVDA 250', 'AAPL 498']],
    ['text in the notes, in any case', { notes: 'reTEST' }, ['AAPL 498']],
  ])('filters by %s', (_, fields, expected) => {
    expect(getMatches(fields)).toEqual(expected);
  });

  test('is not filtered by whitespace', () => {
    expect(isFiltering({ ...NO_FILTER, ticker: ' ', notes: ' ' })).toBe(false);
  });
});
