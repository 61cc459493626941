import fc from 'fast-check';
import { derivedFields } from '@domain/trades/result';
import { createTradeArbitrary, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { close, leg, open, trade } from '../../../test/support/trades';
import { valuesToEdit, valuesToRepeat } from '../fromTrade';
import { createOptionValues, fillRound, submitForm } from './formHelpers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
// With a decimal comma, stored numbers are converted both into and out of the form.
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: ',' }] }));

describe('editing a trade', () => {
  test('and saving at once changes nothing', () => {
    fc.assert(
      fc.property(createTradeArbitrary(), (saved) => {
        expect(submitForm(valuesToEdit(saved))).toEqual({ trade: saved, issues: [] });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("changes only the stop when that is edited, keeping each fill's seconds", () => {
    const saved = trade([leg('buy stock', open(100, 50.125, { executedAt: '2026-03-02T09:31:27-05:00' }))]);
    const reading = submitForm({ ...valuesToEdit(saved), plannedStop: '48,5' });
    expect(reading).toEqual({ trade: { ...saved, plannedStop: '48.5' }, issues: [] });
  });

  test("changes only one fill's price when that is edited", () => {
    fc.assert(
      fc.property(createTradeArbitrary(), fc.nat(), (saved, roundSeed) => {
        const values = valuesToEdit(saved);
        const round = values.rounds[roundSeed % values.rounds.length];
        fc.pre(round.net === null);
        const [fill] = Object.values(round.fills);
        fill.price = '1234,5';

        const expected = structuredClone(saved);
        const edited = expected.legs.flatMap(({ executions }) => executions).find(({ id }) => id === fill.id);
        Object.assign(edited, { price: '1234.5', priceAllocated: undefined });
        expect(submitForm(values)).toEqual({ trade: expected, issues: [] });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps the 48.78 of an expired option when a tag is added', () => {
    const expiry = { event: 'expiry', executedAt: '2026-03-20T20:00:00Z', tradeDate: '2026-03-20' };
    const saved = trade([leg('sell put 50', open(1, 0.5, { fees: '1.22' }), close(1, 0, expiry))]);
    const edited = submitForm({ ...valuesToEdit(saved), newTag: 'wheel' }).trade;
    expect([edited.tags, derivedFields(edited).realizedPnl]).toEqual([['wheel'], '48.78']);
  });

  test('shows a net price and a fee total as they were typed', () => {
    const typed = { quantity: '2', fees: '5,21', net: { price: '1,55', side: 'credit' } };
    const saved = submitForm(
      createOptionValues('iron_condor', ['570', '575', '600', '605'], [], typed),
    ).trade;
    expect(valuesToEdit(saved).rounds).toMatchObject([typed]);
  });
});

describe('logging a trade again', () => {
  const saved = trade([leg('sell put 50', open(3, 2), close(3, 1))], {
    tags: ['wheel'],
    notes: 'Filled at mid',
    plannedStop: '4',
  });

  test('keeps the ticker, legs and tags, without the plan or notes', () => {
    expect(valuesToRepeat(saved, '2026-03-20')).toMatchObject({
      ticker: 'AAPL',
      tags: ['wheel'],
      expiry: '2026-03-20',
      legs: [{ side: 'sell', kind: 'put', strike: '50' }],
      notes: '',
      plannedStop: '',
    });
  });

  test('creates a separate trade', () => {
    expect(valuesToRepeat(saved, '2026-03-20').id).not.toBe(saved.id);
  });

  test('clears an expiry that has passed', () => {
    expect(valuesToRepeat(saved, '2026-03-21').expiry).toBe('');
  });

  test.each([
    ['a butterfly', { 'buy call 95': '1', 'sell call 100': '2', 'buy call 105': '1' }],
    ['a partly covered position', { 'buy stock': '250.5', 'sell call 55': '2' }],
  ])('keeps the size of each leg of %s', (_, quantityByTerms) => {
    const legs = Object.entries(quantityByTerms).map(([terms, quantity]) => leg(terms, open(quantity, 1)));
    const values = valuesToRepeat(trade(legs), '2026-03-02');
    const repeated = submitForm({ ...values, rounds: [fillRound(values.rounds[0], ['1', '1', '1'])] }).trade;
    expect(repeated.legs.map(({ executions }) => executions[0].quantity)).toEqual(
      Object.values(quantityByTerms),
    );
  });
});
