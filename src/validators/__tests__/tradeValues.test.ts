import fc from 'fast-check';
import { STRATEGIES } from '@domain/trades/schema';
import { derivedFields } from '@domain/trades/result';
import { checkTrade } from '@domain/trades/validate';
import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { blankValues, withNewRound } from '../layout';
import { readForm } from '../reader';
import { newRound } from '../round';
import { readTrade, tradeValuesSchema } from '../tradeValues';
import {
  createOptionValues,
  createStockValues,
  fillRound,
  NOW,
  submitForm,
  SURROUNDINGS,
} from './formHelpers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const CONDOR_STRIKES = ['570', '575', '600', '605'];

const createNetPrice = (price, side = null) => ({ net: { price, side } });

function addExit(values, prices, fields) {
  return { ...values, rounds: [...values.rounds, fillRound(newRound('close', values.legs), prices, fields)] };
}

function saveForm(values) {
  const { trade, issues } = submitForm(values);
  expect(issues).toEqual([]);
  return { ...trade, ...derivedFields(trade) };
}

describe('the trade form saves', () => {
  test('a closed stock trade from a ticker, a quantity and two prices', () => {
    const saved = saveForm(createStockValues('100', '50', '55', { fees: '2' }));
    expect(saved).toMatchObject({ ticker: 'AAPL', status: 'closed', outcome: 'win', realizedPnl: '498' });
  });

  test('an open trade when the exit is blank', () => {
    expect(saveForm(createStockValues('100', '50', ''))).toMatchObject({ status: 'open', openedAt: NOW });
  });

  test('a second entry before an exit that closes everything', () => {
    const initial = createStockValues('50', '10', '13');
    const values = withNewRound(initial, 'open', initial.legs);
    values.rounds[1] = fillRound(values.rounds[1], ['12'], { quantity: '50' });
    expect(saveForm(values)).toMatchObject({ status: 'closed', realizedPnl: '200' });
  });

  test('a vertical spread from its leg prices', () => {
    const entered = createOptionValues('vertical_spread', ['100', '105'], ['3.00', '1.00']);
    expect(saveForm(addExit(entered, ['4.00', '1.50'])).realizedPnl).toBe('50');
  });

  test('a condor from net prices, read as a credit and then a debit', () => {
    const entered = createOptionValues('iron_condor', CONDOR_STRIKES, [], {
      quantity: '2',
      fees: '5.21',
      ...createNetPrice('1.55'),
    });
    expect(saveForm(addExit(entered, [], createNetPrice('0.75'))).realizedPnl).toBe('154.79');
  });

  test('leg prices from a net price as allocated', () => {
    const { legs } = saveForm(createOptionValues('vertical_spread', ['100', '105'], [], createNetPrice('2')));
    expect(legs.flatMap((leg) => leg.executions)).toMatchObject([
      { price: '2', priceAllocated: true },
      { price: '0', priceAllocated: true },
    ]);
  });

  test('100 shares for each contract of a covered call', () => {
    const { legs } = saveForm(createOptionValues('covered_call', ['', '55'], ['50', '1'], { quantity: '2' }));
    expect(legs.map((leg) => leg.executions[0].quantity)).toEqual(['200', '2']);
  });

  test("a straddle's one strike on both legs", () => {
    const { legs } = saveForm(createOptionValues('straddle', ['100'], ['2', '3']));
    expect(legs.map(({ strike }) => strike)).toEqual(['100', '100']);
  });

  test('the direction that the strikes imply', () => {
    expect(saveForm(createOptionValues('vertical_spread', ['105', '100'], ['1', '3'])).direction).toBe(
      'short',
    );
  });

  test.each([
    [' swing ', ['Trend', 'swing']],
    ['trend', ['Trend']],
  ])('the unconfirmed tag "%s" once', (newTag, expected) => {
    expect(saveForm({ ...createStockValues('1', '1', ''), tags: ['Trend'], newTag }).tags).toEqual(expected);
  });

  test("a price typed with the user's own currency symbol", () => {
    const { trade } = readForm(readTrade, createStockValues('1', 'CHF 1,250.50', ''), {
      ...SURROUNDINGS,
      currencySymbol: 'CHF',
    });
    expect(trade.legs[0].executions[0].price).toBe('1250.5');
  });

  test('the same trade from a stored draft', () => {
    const values = createOptionValues('iron_condor', CONDOR_STRIKES, [], createNetPrice('1.5'));
    expect(saveForm(tradeValuesSchema.parse(JSON.parse(JSON.stringify(values))))).toEqual(saveForm(values));
  });
});

describe('the trade form reports', () => {
  const createTimeFields = (executedAt) => ({ moment: { executedAt } });
  const createCallValues = (fields) => createOptionValues('long_call', ['100'], ['1'], fields);

  test('every required field of a blank form', () => {
    const values = blankValues('option');
    const fields = submitForm(values).issues.map(({ field }) => field);
    expect(fields.sort()).toEqual([
      'expiry',
      'legs.0.strike',
      `rounds.0.fills.${values.legs[0].id}.price`,
      'ticker',
    ]);
  });

  test.each([
    ['overClose', 'rounds.1.quantity', createStockValues('100', '50', '55', { quantity: '150' })],
    [
      'closeBeforeOpen',
      'rounds.1.moment',
      createStockValues('1', '1', '1', createTimeFields('2026-05-01T12:00:00.000Z')),
    ],
    [
      'inFuture',
      'rounds.1.moment',
      createStockValues('1', '1', '1', createTimeFields('2026-06-02T12:00:00.000Z')),
    ],
    ['ambiguous', 'rounds.0.quantity', createStockValues('1,5', '50', '55')],
    ['notANumber', 'plannedStop', { ...createCallValues(), plannedStop: 'tight' }],
    ['contractsNotWhole', 'rounds.0.quantity', createCallValues({ quantity: '1.5' })],
    ['expiryMissing', 'legs.1.expiry', createOptionValues('calendar', ['100'], ['1', '2'])],
    [
      'netCannotBe.credit',
      'rounds.0.net.price',
      createOptionValues('straddle', ['100'], [], createNetPrice('1', 'credit')),
    ],
  ])('%s at %s', (faultCode, field, values) => {
    expect(submitForm(values).issues).toEqual([{ field, message: `faults.${faultCode}` }]);
  });

  test.each([
    ['expiry', { ...createCallValues(), expiry: '2206-06-19' }],
    ['rounds.0.moment', createCallValues(createTimeFields('1926-06-01T12:00:00.000Z'))],
  ])('a date that the server would refuse, at %s', (field, values) => {
    expect(submitForm(values).issues).toEqual([{ field, message: 'Use a date from 1970 to 2199' }]);
  });

  test("a leg's own fees above the total", () => {
    const values = createOptionValues('straddle', ['100'], ['2', '3'], { fees: '1' });
    values.rounds[0].fills[values.legs[0].id].fees = '1.01';
    expect(submitForm(values).issues).toEqual([{ field: 'rounds.0.fees', message: 'faults.feesDisagree' }]);
  });
});

test('whatever the form accepts, the server accepts unchanged', () => {
  const numberArbitrary = fc.oneof(
    { weight: 12, arbitrary: fc.constantFrom('1', '2', ' $3 ', '1,000', '999999999999') },
    { weight: 1, arbitrary: fc.constantFrom('', '0', '.5', '0.00000001', '-1', '1,5', 'x') },
  );
  const numbersArbitrary = fc.array(numberArbitrary, { minLength: 4, maxLength: 4 });
  const roundArbitrary = fc.record({
    quantity: numberArbitrary,
    fees: numberArbitrary,
    moment: fc.constantFrom(
      null,
      { executedAt: '2026-05-01T12:00:00.000Z' },
      { executedAt: '1969-12-31T12:00:00.000Z' },
    ),
    net: fc.option(fc.record({ price: numberArbitrary, side: fc.constantFrom(null, 'credit', 'debit') })),
  });
  const valuesArbitrary = fc
    .tuple(
      fc.constantFrom(...STRATEGIES),
      numbersArbitrary,
      numbersArbitrary,
      roundArbitrary,
      fc.option(roundArbitrary, { freq: 2 }),
    )
    .map(([strategy, strikes, prices, entry, exit]) => {
      const values = createOptionValues(strategy, strikes, prices, entry);
      return exit ? addExit(values, prices, exit) : values;
    });

  const readings = fc.sample(valuesArbitrary, { ...PROPERTY_OPTIONS, numRuns: 1000 }).map(submitForm);
  const accepted = readings.filter(({ issues }) => issues.length === 0);
  expect(accepted.length).toBeGreaterThan(100);
  for (const { trade } of accepted) expect(checkTrade(trade, new Date(NOW))).toEqual({ trade });
});
