import { close, createJournal, leg, open, trade } from '../../../test/support/trades';
import { amountText } from '../../money/decimal';
import { namedZone, NEW_YORK } from '../../time/zone';
import { breakdownBy } from '../breakdowns';
import { SAMPLE_JOURNAL } from './sampleJournal';

const describeGroups = (dimension, zone = NEW_YORK) =>
  breakdownBy(dimension, SAMPLE_JOURNAL, zone).map(
    ({ key, overview }) => `${key || 'none'}: ${amountText(overview.netPnl)}`,
  );

describe('net P&L of the closed trades', () => {
  test.each([
    ['strategy', ['long_stock: 301', 'cash_secured_put: 199', 'short_stock: -50', 'long_call: -300']],
    ['ticker', ['AAPL: 296', 'KO: 199', 'A: 5', 'AMD: -50', 'SPY: -300']],
    ['tag', ['trend: 498', 'breakout: 296', 'none: -146']],
    ['weekday', ['0: 647', '1: -502', '2: 5']],
    ['hour', ['9: 296', '11: -350', '14: 199', 'none: 5']],
    ['holding', ['underHour: 498', 'underDay: -502', 'underWeek: 5', 'underMonth: 199', 'longer: -50']],
    ['expiry', ['sameDay: -300', 'month: 199', 'none: 251']],
  ])('by %s', (dimension, expected) => {
    expect(describeGroups(dimension)).toEqual(expected);
  });

  test("by weekday follows the device's zone, except for fills that have only a date", () => {
    expect(describeGroups('weekday', namedZone('Asia/Tokyo'))).toEqual(['0: 498', '1: -53', '2: -295']);
  });
});

describe('an option opened on 2 March', () => {
  test.each([
    ['2026-03-02', 'sameDay'],
    ['2026-03-03', 'week'],
    ['2026-03-09', 'week'],
    ['2026-03-10', 'month'],
    ['2026-04-01', 'month'],
    ['2026-04-02', 'twoMonths'],
    ['2026-05-01', 'twoMonths'],
    ['2026-05-02', 'longer'],
  ])('that expires on %s is in the band "%s"', (expiry, band) => {
    const journal = createJournal([trade([leg(`buy call 100 ${expiry}`, open(1, 1), close(1, 2))])]);
    expect(breakdownBy('expiry', journal, NEW_YORK)[0].key).toBe(band);
  });
});
