import { close, leg, open, trade } from '../../../test/support/trades';
import { createAddedLegValues, readAddedLeg } from '../addedLeg';
import { readForm } from '../reader';
import { fillRound, SURROUNDINGS } from './formHelpers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const longStock = trade([leg('buy stock', open(100, 50))]);

function submitShortCall(saved, fields = { strike: '52', expiry: '2026-06-19' }) {
  const initial = createAddedLegValues();
  const values = { ...initial, ...fields, entry: fillRound(initial.entry, ['1']) };
  return readForm((typed, reader) => readAddedLeg(saved, typed, reader), values, SURROUNDINGS);
}

describe('selling a call in an open trade', () => {
  test('adds one contract and leaves the other legs unchanged', () => {
    expect(submitShortCall(longStock).trade.legs).toMatchObject([
      longStock.legs[0],
      { side: 'sell', kind: 'call', strike: '52', executions: [{ quantity: '1', price: '1' }] },
    ]);
  });

  test('turns long stock into a covered call', () => {
    expect(submitShortCall(longStock).trade).toMatchObject({
      instrument: 'option',
      strategy: 'covered_call',
    });
  });

  test('does not rename an assigned put', () => {
    const assignment = { event: 'assignment', executedAt: '2026-03-20T20:00:00Z' };
    const legs = [
      leg('sell put 50', open(1, 2), close(1, 0, assignment)),
      leg('buy stock', open(100, 50, assignment)),
    ];
    expect(submitShortCall(trade(legs, { strategy: 'cash_secured_put' })).trade.strategy).toBe(
      'cash_secured_put',
    );
  });

  test('needs a strike and an expiry', () => {
    expect(submitShortCall(longStock, {}).issues.map(({ field }) => field)).toEqual(['strike', 'expiry']);
  });
});
