import { close, createCondorLegs, leg, open, trade } from '../../../test/support/trades';
import { amountText, unitsText } from '../../money/decimal';
import { netPosition, plannedRisk, rMultiple } from '../netPrice';
import { evaluateTrade } from '../result';

const FIRST_CLOSE_TIME = '2026-03-02T16:00:00Z';

function getNetPrices(...legs) {
  const { size, entry, exit } = netPosition({ legs });
  return { size: unitsText(size), entry: unitsText(entry), exit: exit === null ? null : unitsText(exit) };
}

function getRMultiple(legs, plannedStop) {
  return rMultiple({ legs, plannedStop }, evaluateTrade({ legs }).pnl);
}

describe('net price', () => {
  test('50 at 10 and 50 at 12 have an average entry of 11', () => {
    const stock = leg('buy stock', open(50, 10), open(50, 12), close(100, 13));
    expect(getNetPrices(stock)).toEqual({ size: '100', entry: '11', exit: '13' });
  });

  test('the size is the peak quantity held', () => {
    const stock = leg('buy stock', open(100, 10), close(50, 12), open(50, 13));
    expect(getNetPrices(stock)).toEqual({ size: '100', entry: '11', exit: '12' });
  });

  test('a credit is negative', () => {
    expect(getNetPrices(...createCondorLegs())).toEqual({ size: '200', entry: '-1.5', exit: null });
  });

  test('200 shares at 50 with one call sold at 1 enter at 49.50', () => {
    const prices = getNetPrices(leg('buy stock', open(200, 50)), leg('sell call 55', open(1, 1)));
    expect(prices).toMatchObject({ size: '200', entry: '49.5' });
  });

  test('shares held in two legs add up', () => {
    const prices = getNetPrices(leg('buy stock', open(100, 50)), leg('buy stock', open(100, 52)));
    expect(prices).toMatchObject({ size: '200', entry: '51' });
  });

  test('a ratio spread is priced per contract of its smallest leg', () => {
    const prices = getNetPrices(leg('buy call 100', open(1, 5)), leg('sell call 105', open(2, 2)));
    expect(prices).toMatchObject({ size: '100', entry: '1' });
  });

  test('a leg opened at the first close counts', () => {
    const shortCall = leg('sell call 105', open(1, 1, { executedAt: FIRST_CLOSE_TIME }));
    expect(getNetPrices(leg('buy call 100', open(1, 3), close(1, 4)), shortCall).entry).toBe('2');
  });

  test('a leg that a roll adds at the first close does not count', () => {
    const rolledOut = leg('sell put 50', open(1, 2), close(1, 3, { event: 'roll' }));
    const rolledIn = leg(
      'sell put 50 2026-04-17',
      open(1, 3.5, { event: 'roll', executedAt: FIRST_CLOSE_TIME }),
    );
    expect(getNetPrices(rolledOut, rolledIn).entry).toBe('-2');
  });
});

describe('R-multiple', () => {
  const shortStock = [leg('sell stock', open(100, 50), close(100, 46))];

  test('498 on 100 shares bought at 50 with a stop of 48 is 2.49R', () => {
    expect(getRMultiple([leg('buy stock', open(100, 50), close(100, 55, { fees: '2' }))], '48')).toBe(2.49);
  });

  test('a credit of 1.50 with a stop of 3.00, closed at 0.75, is 0.5R', () => {
    expect(getRMultiple(createCondorLegs([0.2, 0.6, 0.5, 0.15]), '3')).toBe(0.5);
  });

  test('a short sale from 50 to 46 with a stop of 52 is 2R', () => {
    expect(getRMultiple(shortStock, '52')).toBe(2);
  });

  test('a covered call entered at 49.50 with a stop of 47 risks 500', () => {
    const legs = [leg('buy stock', open(200, 50)), leg('sell call 55', open(1, 1))];
    expect(amountText(plannedRisk({ legs, plannedStop: '47' }).risk)).toBe('500');
  });

  test.each([
    [null, 'noStop'],
    ['50', 'stopAtEntry'],
    ['48', 'stopOnProfitSide'],
  ])('a short sale at 50 with a stop of %s has none, for the reason %s', (plannedStop, reason) => {
    expect(getRMultiple(shortStock, plannedStop)).toBeNull();
    expect(plannedRisk(trade(shortStock, { plannedStop }))).toEqual({ risk: null, reason });
  });
});
