import fc from 'fast-check';
import { createTradeArbitrary, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { close, leg, open, trade } from '../../../test/support/trades';
import { FAULTS } from '../faults';
import { checkTrade } from '../validate';

const NOW = new Date('2026-06-01T12:00:00Z');
const SAME_TIME = { executedAt: '2026-03-02T15:00:00Z' };
const STOCK_LEG = leg('buy stock', open(100, 50));
const CALL_LEG = leg('buy call 100', open(1, 3));

const checkFields = (fields) => checkTrade({ ...trade([STOCK_LEG]), ...fields }, NOW);
const withStockFills = (...fills) => ({ legs: [leg('buy stock', ...fills)] });
const createList = (length, createItem) => Array.from({ length }, createItem);

describe('a trade is accepted with', () => {
  test.each([
    ['a price of 0', withStockFills(open(1, 0))],
    ['fractional shares', withStockFills(open('0.00000001', 1))],
    ['a close at the instant of its open', withStockFills(open(1, 1, SAME_TIME), close(1, 2, SAME_TIME))],
    ['a fill at the current instant', withStockFills(open(1, 1, { executedAt: NOW.toISOString() }))],
    ['a close after expiry', { legs: [leg('buy call 100 2026-01-16', open(1, 3), close(1, 0))] }],
    ['stock and option legs', { legs: [STOCK_LEG, CALL_LEG] }],
    ['the ticker BRK.B', { ticker: 'BRK.B' }],
    ['4,000 characters of notes', { notes: 'x'.repeat(4000) }],
    [
      'a covered call without its shares',
      { strategy: 'covered_call', legs: [leg('sell call 55', open(1, 1))] },
    ],
  ])('%s', (_, fields) => {
    expect(checkFields(fields)).toMatchObject({ trade: fields });
  });

  test('any mix of scaling, tied times and events', () => {
    fc.assert(
      fc.property(createTradeArbitrary(), (validTrade) => {
        expect(checkTrade(JSON.parse(JSON.stringify(validTrade)), NOW)).toEqual({ trade: validTrade });
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a trade is rejected for', () => {
  const createLargeLeg = () => leg('buy stock', ...createList(501, () => open(1, 1)));

  test.each([
    ['a blank ticker', 'tickerMissing', { ticker: ' ' }],
    ['an 11-character ticker', 'tickerInvalid', { ticker: 'ABCDEFGHIJK' }],
    ['4,001 characters of notes', 'notesTooLong', { notes: 'x'.repeat(4001) }],
    ['a blank tag', 'tagInvalid', { tags: [' '] }],
    ['21 tags', 'tooManyTags', { tags: createList(21, (_, index) => `tag ${index}`) }],
    ['a quantity of 0', 'notPositive', withStockFills(open('0.0', 1))],
    ['a negative price', 'negative', withStockFills(open(1, -1))],
    ['negative fees', 'negative', withStockFills(open(1, 1, { fees: '-0.01' }))],
    ['an exponent', 'notANumber', withStockFills(open('1e3', 1))],
    ['9 decimals', 'tooPrecise', withStockFills(open(1, '0.123456789'))],
    ['13 integer digits', 'tooLarge', withStockFills(open('1000000000000', 1))],
    ['no legs', 'noLegs', { legs: [] }],
    ['101 legs', 'tooManyLegs', { legs: createList(101, () => leg('buy stock', open(1, 1))) }],
    ['1,002 executions', 'tooManyExecutions', { legs: createList(2, createLargeLeg) }],
    ['an option without a strike', 'strikeMissing', { legs: [{ ...CALL_LEG, strike: null }] }],
    ['a strike of 0', 'strikeMissing', { legs: [{ ...CALL_LEG, strike: '0.00' }] }],
    ['an option without an expiry', 'expiryMissing', { legs: [{ ...CALL_LEG, expiry: null }] }],
    ['shares with a strike', 'stockHasOptionTerms', { legs: [{ ...STOCK_LEG, strike: '5' }] }],
    ['an option multiplier of 10', 'wrongMultiplier', { legs: [{ ...CALL_LEG, multiplier: 10 }] }],
    ['half a contract', 'contractsNotWhole', { legs: [leg('buy call 100', open(0.5, 3))] }],
    ['a leg without an open', 'noOpen', withStockFills(close(1, 1))],
    [
      'a fill in the future',
      'inFuture',
      withStockFills(open(1, 1, { executedAt: '2026-06-01T12:00:00.001Z' })),
    ],
    ['a close before the first open', 'closeBeforeOpen', withStockFills(close(1, 1), open(1, 1))],
    [
      'an over-close that a later open would cover',
      'overClose',
      withStockFills(open(100, 1), close(150, 1), open(50, 1)),
    ],
    ['a repeated id', 'repeatedId', { legs: [STOCK_LEG, STOCK_LEG] }],
  ])('%s', (_, faultCode, fields) => {
    expect(checkFields(fields)).toMatchObject({ trade: null, message: FAULTS[faultCode] });
  });

  test.each(['vertical_spread', 'iron_condor', 'straddle', 'strangle', 'calendar'])(
    'one leg in a %s',
    (strategy) => {
      expect(checkFields({ strategy, legs: [CALL_LEG] }).message).toBe('A spread needs at least 2 legs');
    },
  );

  test('a close of 150 against 100, at that quantity', () => {
    expect(checkFields(withStockFills(open(100, 50), close(150, 55)))).toEqual({
      trade: null,
      message: 'Close exceeds open quantity',
      path: ['legs', 0, 'executions', 1, 'quantity'],
    });
  });

  test.each(['2026-02-30', '2026-3-2', '2200-01-01'])('the expiry %s', (expiry) => {
    expect(checkFields({ legs: [{ ...CALL_LEG, expiry }] }).path).toEqual(['legs', 0, 'expiry']);
  });
});

describe('a stored trade has', () => {
  test.each([
    ['an upper-case ticker', { ticker: ' brk.b ' }, { ticker: 'BRK.B' }],
    ['decimals in their shortest form', { plannedStop: '048.500' }, { plannedStop: '48.5' }],
    [
      'instants in UTC',
      { updatedAt: '2026-03-02T10:00:00-05:00' },
      { updatedAt: '2026-03-02T15:00:00.000Z' },
    ],
    ['no NUL or unpaired surrogate', { notes: 'a\0b\ud83d 📈' }, { notes: 'a\ufffdb\ufffd 📈' }],
  ])('%s', (_, fields, expected) => {
    expect(checkFields(fields).trade).toMatchObject(expected);
  });
});
