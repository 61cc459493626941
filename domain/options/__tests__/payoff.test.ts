import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  createTradeArbitrary,
  positiveUnitsArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/support/arbitraries';
import { close, createCondorLegs, leg, open } from '../../../test/support/trades';
import { amountText, unitsText } from '../../money/decimal';
import { openLegs, runLeg, withExecution } from '../../trades/leg';
import { evaluateTrade } from '../../trades/result';
import { endOptions } from '../endings';
import { breakEvenPerShare, currentPosition, hasSeveralExpiries, payoffOf, valueAtExpiry } from '../payoff';

const NOW = '2026-06-01T12:00:00.000Z';

function describePayoff(legs) {
  const { maxProfit, maxLoss, breakevens } = payoffOf(currentPosition(legs));
  const formatLimit = (amount) => (amount === null ? 'unlimited' : amountText(amount));
  return [formatLimit(maxProfit), formatLimit(maxLoss), breakevens.map(unitsText)];
}

function settleEverything(legs, price) {
  const holdings = openLegs(legs).map((openLeg) => ({ leg: openLeg, contracts: runLeg(openLeg).held }));
  const options = holdings.filter((holding) => holding.leg.kind !== 'stock');
  let settledLegs = endOptions(
    legs,
    options,
    { kind: 'settlement', price },
    { fees: 0n, now: NOW, newId: randomUUID },
  );
  for (const stock of openLegs(settledLegs)) {
    const sale = close(unitsText(runLeg(stock).held), unitsText(price), { executedAt: NOW });
    settledLegs = withExecution(settledLegs, stock.id, sale);
  }
  return settledLegs;
}

describe('max profit, max loss and breakevens before fees', () => {
  test.each([
    ['two 570/575/600/605 condors sold for 1.50', createCondorLegs(), ['300', '-700', ['573.5', '601.5']]],
    ['a long call', [leg('buy call 100', open(1, 3, { fees: '0.65' }))], ['unlimited', '-300', ['103']]],
    ['a short call', [leg('sell call 100', open(1, 3))], ['300', 'unlimited', ['103']]],
    ['a short put', [leg('sell put 50', open(1, 2))], ['200', '-4800', ['48']]],
    ['short shares', [leg('sell stock', open(10, 50))], ['500', 'unlimited', ['50']]],
    [
      'a covered call',
      [leg('buy stock', open(100, 50)), leg('sell call 52', open(1, 1))],
      ['300', '-4900', ['49']],
    ],
    [
      'a straddle',
      [leg('buy put 100', open(1, 2)), leg('buy call 100', open(1, 3))],
      ['unlimited', '-500', ['95', '105']],
    ],
    [
      'a ratio spread',
      [leg('buy call 100', open(1, 5)), leg('sell call 105', open(2, 2))],
      ['400', 'unlimited', ['101', '109']],
    ],
    [
      'a zero-cost risk reversal',
      [leg('sell put 95', open(1, 2)), leg('buy call 105', open(1, 2))],
      ['unlimited', '-9500', ['95', '105']],
    ],
    [
      'a call whose cost is already recovered',
      [leg('buy call 100', open(2, 1), close(1, 3))],
      ['unlimited', '100', []],
    ],
  ])('%s', (_, legs, expected) => {
    expect(describePayoff(legs)).toEqual(expected);
  });
});

describe('the payoff', () => {
  test('at any price equals the P&L of settling there, before fees', () => {
    fc.assert(
      fc.property(createTradeArbitrary(), positiveUnitsArbitrary, ({ legs }, price) => {
        const { pnl, fees } = evaluateTrade({ legs: settleEverything(legs, price) });
        expect(amountText(valueAtExpiry(currentPosition(legs), price))).toBe(amountText(pnl + fees));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is unknown while options of two expiries are open', () => {
    const legs = [leg('sell call 100', open(1, 2)), leg('buy call 100 2026-04-17', open(1, 4))];
    expect(hasSeveralExpiries(currentPosition(legs))).toBe(true);
  });

  test('is known again once the near option is closed', () => {
    const legs = [leg('sell call 100', open(1, 2), close(1, 1)), leg('buy call 100 2026-04-17', open(1, 4))];
    expect(hasSeveralExpiries(currentPosition(legs))).toBe(false);
  });

  test('has no break-even per share without shares', () => {
    expect(breakEvenPerShare(currentPosition(createCondorLegs()))).toBeNull();
  });
});
