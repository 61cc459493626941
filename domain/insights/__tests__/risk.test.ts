import { close, createCondorLegs, createJournal, leg, open, trade } from '../../../test/support/trades';
import { amountText } from '../../money/decimal';
import { exposureOf, returnOnRisk, shareOfMaxProfit } from '../risk';

const createEntry = (legs) => createJournal([trade(legs)])[0];

describe('two 5-wide condors sold for 1.50 and closed at 0.75', () => {
  const legs = createCondorLegs([0.2, 0.6, 0.5, 0.15]);

  test('return 150 on a risk of 700', () => {
    expect(returnOnRisk(createEntry(legs))).toBeCloseTo(150 / 700, 12);
  });

  test('capture half of the max profit', () => {
    expect(shareOfMaxProfit(createEntry(legs))).toBe(0.5);
  });

  test.each([
    ['700', null],
    ['300', '3'],
  ])('risk %s with a stop of %s', (expected, plannedStop) => {
    expect(amountText(exposureOf(trade(legs, { plannedStop })).risk)).toBe(expected);
  });
});

test('an unlimited loss has no return on risk', () => {
  expect(returnOnRisk(createEntry([leg('sell call 100', open(1, 2), close(1, 1))]))).toBeNull();
});

test('an unlimited profit has no share captured', () => {
  expect(shareOfMaxProfit(createEntry([leg('buy call 100', open(1, 1), close(1, 2))]))).toBeNull();
});

test('a long calendar risks its debit', () => {
  const legs = [leg('sell call 100', open(1, 2)), leg('buy call 100 2026-04-17', open(1, 3.5))];
  expect(amountText(exposureOf(trade(legs)).risk)).toBe('150');
});
