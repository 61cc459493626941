import fc from 'fast-check';
import { createTradeArbitrary, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { close, createCondorLegs, leg, open } from '../../../test/support/trades';
import { amountText, toAmount } from '../../money/decimal';
import { derivedFields, evaluateTrade } from '../result';

const SAME_TIME = { executedAt: '2026-03-02T15:00:00Z' };

const getFields = (...legs) => derivedFields({ legs });
const getCostBasis = (...legs) => amountText(evaluateTrade({ legs }).costBasis);

describe('realized P&L', () => {
  test('100 shares from 50 to 55 with fees of 2 are a closed win of 498', () => {
    expect(getFields(leg('buy stock', open(100, 50), close(100, 55, { fees: '2' })))).toEqual({
      status: 'closed',
      outcome: 'win',
      realizedPnl: '498',
      openedAt: '2026-03-02T15:00:00.000Z',
      closedAt: '2026-03-02T16:00:00.000Z',
    });
  });

  test('a vertical spread opened at 3.00/1.00 and closed at 4.00/1.50 makes 50', () => {
    const legs = [
      leg('buy call 100', open(1, 3), close(1, 4)),
      leg('sell call 105', open(1, 1), close(1, 1.5)),
    ];
    expect(getFields(...legs).realizedPnl).toBe('50');
  });

  test('50 at 10 and 50 at 12, sold at 13, make 200', () => {
    expect(getFields(leg('buy stock', open(50, 10), open(50, 12), close(100, 13))).realizedPnl).toBe('200');
  });

  test('a short sale gains when the price falls', () => {
    expect(getFields(leg('sell stock', open(100, 50), close(100, 46))).realizedPnl).toBe('400');
  });

  test('a later purchase does not change a realized gain', () => {
    const fills = [open(100, 10), close(50, 12), open(50, 14)];
    expect(getFields(leg('buy stock', ...fills)).realizedPnl).toBe('100');
    expect(getFields(leg('buy stock', ...fills, close(100, 13))).realizedPnl).toBe('200');
  });

  test('0.1 and 0.2 shares are closed by a sale of 0.3', () => {
    const fields = getFields(leg('buy stock', open(0.1, 100), open(0.2, 100), close(0.3, 110)));
    expect(fields).toMatchObject({ status: 'closed', realizedPnl: '3' });
  });

  test('the last close takes the remainder of an average that does not divide', () => {
    const fills = [open(1, 10), open(2, 10.01), close(1, 11), close(1, 11), close(1, 11)];
    expect(getFields(leg('buy stock', ...fills)).realizedPnl).toBe('2.98');
  });

  test('an open trade has realized its fees, and has no outcome or closing time', () => {
    const fields = getFields(leg('buy stock', open(100, 50, { fees: '1.25' })));
    expect(fields).toMatchObject({ status: 'open', outcome: null, realizedPnl: '-1.25', closedAt: null });
  });

  test("a closed trade's P&L equals its net cash", () => {
    fc.assert(
      fc.property(createTradeArbitrary(fc.constant(true)), (trade) => {
        let netCash = 0n;
        for (const { side, multiplier, executions } of trade.legs) {
          for (const { action, quantity, price, fees } of executions) {
            const cash = (toAmount(quantity) * toAmount(price) * BigInt(multiplier)) / toAmount('1');
            const isSale = `${side} ${action}` === 'sell open' || `${side} ${action}` === 'buy close';
            netCash += (isSale ? cash : -cash) - toAmount(fees);
          }
        }
        expect(derivedFields(trade)).toMatchObject({ status: 'closed', realizedPnl: amountText(netCash) });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('execution order', () => {
  test('executions run in time order, whatever their stored order', () => {
    const backdated = open(100, 10, { executedAt: '2026-03-01T15:00:00Z' });
    expect(getFields(leg('buy stock', open(100, 14), close(100, 13), backdated)).realizedPnl).toBe('100');
  });

  test('executions at the same instant keep their stored order', () => {
    const fills = [open(100, 10, SAME_TIME), close(50, 12, SAME_TIME), open(50, 14, SAME_TIME)];
    expect(getFields(leg('buy stock', ...fills)).realizedPnl).toBe('100');
  });

  test('an open at the same instant moves ahead of a close that needs it', () => {
    const fields = getFields(leg('buy stock', close(50, 12, SAME_TIME), open(100, 10, SAME_TIME)));
    expect(fields).toMatchObject({ status: 'open', realizedPnl: '100' });
  });
});

describe('outcome', () => {
  test.each([
    ['10.05', 'breakeven'],
    ['10.05000001', 'win'],
    ['9.95', 'breakeven'],
    ['9.94999999', 'loss'],
  ])('100 shares from 10 to %s are a %s', (price, outcome) => {
    expect(getFields(leg('buy stock', open(100, 10), close(100, price))).outcome).toBe(outcome);
  });

  test('a spread whose legs make +684.37 and −477.62 is one win of 206.75', () => {
    const shortPut = leg('sell put 100', open(1, 9), close(1, 2.15, { fees: '0.63' }));
    const longPut = leg('buy put 95', open(1, 6), close(1, 1.23, { fees: '0.62' }));
    expect(getFields(shortPut, longPut)).toMatchObject({ outcome: 'win', realizedPnl: '206.75' });
  });
});

describe('cost basis', () => {
  test('is the net credit of a condor', () => {
    expect(getCostBasis(...createCondorLegs())).toBe('300');
  });

  test('is the net debit of a vertical spread, before fees', () => {
    expect(
      getCostBasis(leg('buy call 100', open(1, 3, { fees: '1' })), leg('sell call 105', open(1, 1))),
    ).toBe('200');
  });

  test('is the gross cash when the opening executions net to zero', () => {
    expect(getCostBasis(leg('buy call 105', open(1, 2)), leg('sell put 95', open(1, 2)))).toBe('400');
  });
});
