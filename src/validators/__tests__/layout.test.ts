import { recognizeStrategy } from '@domain/options/strategy';
import { close, createCondorLegs, leg, open, trade } from '../../../test/support/trades';
import { valuesToEdit } from '../fromTrade';
import { withInstrument, withNewLeg, withoutLeg, withStrategy } from '../layout';
import { createOptionValues, createStockValues, fillRound, submitForm } from './formHelpers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

describe('choosing a strategy', () => {
  test.each([
    ['short_stock', []],
    ['long_put', ['100']],
    ['cash_secured_put', ['100']],
    ['covered_call', ['', '100']],
    ['vertical_spread', ['100', '105']],
    ['straddle', ['100']],
    ['strangle', ['95', '105']],
    ['iron_condor', ['90', '95', '105', '110']],
  ])('lays out the legs of a %s', (strategy, strikes) => {
    const { legs } = submitForm(
      createOptionValues(strategy, strikes, ['1', '1', '1', '1'], { quantity: '1' }),
    ).trade;
    expect(recognizeStrategy(legs).strategy).toBe(strategy);
  });

  test('keeps the strike and price already typed', () => {
    const values = withStrategy(createOptionValues('long_call', ['100'], ['2.5']), 'cash_secured_put');
    expect(submitForm(values).trade.legs).toMatchObject([
      { side: 'sell', kind: 'put', strike: '100', executions: [{ price: '2.5' }] },
    ]);
  });

  test("leaves a saved trade's legs unchanged", () => {
    const saved = trade(createCondorLegs());
    expect(submitForm(withStrategy(valuesToEdit(saved), 'strangle')).trade).toEqual({
      ...saved,
      strategy: 'strangle',
    });
  });

  test('turns a saved long stock trade into a short one with the same fills', () => {
    const stock = leg('buy stock', open(100, 50), close(100, 46));
    const values = withStrategy(valuesToEdit(trade([stock])), 'short_stock');
    expect(submitForm(values).trade).toMatchObject({
      direction: 'short',
      legs: [{ ...stock, side: 'sell' }],
    });
  });
});

test('switching to options keeps the ticker and does not reuse the share count', () => {
  expect(withInstrument(createStockValues('100', '50', ''), 'option')).toMatchObject({
    ticker: 'aapl',
    rounds: [{ quantity: '1' }],
  });
});

describe('the shares of a saved trade are unchanged', () => {
  const stock = leg('buy stock', open(200, 50), close(200, 52));

  test('when its call is removed', () => {
    const call = leg('sell call 55', open(2, 1), close(2, 0.5));
    expect(submitForm(withoutLeg(valuesToEdit(trade([stock, call])), call.id)).trade.legs).toEqual([stock]);
  });

  test('when an option leg is added', () => {
    const values = withNewLeg(valuesToEdit(trade([stock])));
    values.rounds[0] = fillRound(values.rounds[0], ['50', '1']);
    expect(submitForm(values).trade.legs[0]).toEqual(stock);
  });
});

test('the last remaining leg shows its own quantity and fees on the entry', () => {
  const legs = [
    leg('buy call 100', open(1, 5, { fees: '1' })),
    leg('sell call 105', open(2, 2, { fees: '0.5' })),
  ];
  const values = withoutLeg(valuesToEdit(trade(legs)), legs[0].id);
  expect(values.rounds).toMatchObject([
    { quantity: '2', fees: '0.5', fills: { [legs[1].id]: { quantity: '', fees: '' } } },
  ]);
});
