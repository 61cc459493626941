import { openLegs } from '@domain/trades/leg';
import { derivedFields } from '@domain/trades/result';
import { close, createCondorLegs, leg, open, trade } from '../../../test/support/trades';
import { readEnding, readRoll, startEnding, startRoll } from '../actions';
import { readForm, WHOLE_FORM } from '../reader';
import { readRound } from '../readRound';
import { newRound } from '../round';
import { fillRound, SURROUNDINGS } from './formHelpers';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator: '.' }] }));

const shortPuts = trade([leg('sell put 50', open(2, 2))]);

function submitExit(saved, prices, fields) {
  const read = (round, reader) => ({ ...saved, legs: readRound(saved.legs, round, 'round', reader) });
  return readForm(read, fillRound(newRound('close', openLegs(saved.legs)), prices, fields), SURROUNDINGS);
}

function submitRoll(saved, exitPrice, entryPrice, { expiry = '2026-07-17', ...exitFields } = {}) {
  const initial = startRoll(saved);
  const exit = fillRound(initial.exit, [exitPrice], exitFields);
  const entry = fillRound(initial.entry, [entryPrice]);
  return readForm(
    (values, reader) => readRoll(saved, values, reader),
    { ...initial, exit, entry, expiry },
    SURROUNDINGS,
  );
}

function submitEnding(saved, kind, fields = {}) {
  const read = (values, reader) => readEnding(saved, kind, values, reader);
  return readForm(read, { ...startEnding(saved, kind), ...fields }, SURROUNDINGS);
}

function getResult(reading) {
  expect(reading.issues).toEqual([]);
  const { status, realizedPnl } = derivedFields(reading.trade);
  return [status, realizedPnl];
}

describe('closing', () => {
  const trimmedStock = trade([leg('buy stock', open(100, 10), close(40, 12))]);

  test('with a blank quantity closes all that is open', () => {
    expect(getResult(submitExit(trimmedStock, ['13']))).toEqual(['closed', '260']);
  });

  test('more than is open is reported at the quantity', () => {
    expect(submitExit(trimmedStock, ['13'], { quantity: '61' }).issues).toEqual([
      { field: 'round.quantity', message: 'faults.overClose' },
    ]);
  });

  test('at a picked 09:31 follows an open at 09:31:27', () => {
    const saved = trade([leg('buy stock', open(100, 10, { executedAt: '2026-03-02T09:31:27Z' }))]);
    const moment = { executedAt: '2026-03-02T09:31:00.000Z' };
    expect(getResult(submitExit(saved, ['11'], { moment }))).toEqual(['closed', '100']);
  });

  test('a condor by net price pays a debit', () => {
    const reading = submitExit(trade(createCondorLegs()), [], { net: { price: '0.75', side: null } });
    expect(getResult(reading)).toEqual(['closed', '150']);
  });
});

describe('rolling', () => {
  test('a put sold at 2, rolled at 3 into one at 3.50 and closed at 0.50 is one trade of 200', () => {
    const rolled = submitRoll(trade([leg('sell put 50', open(1, 2))]), '3', '3.50');
    expect(getResult(rolled)).toEqual(['open', '-100']);
    expect(getResult(submitExit(rolled.trade, ['0.50']))).toEqual(['closed', '200']);
  });

  test('opens as many contracts as it closes, at the same time', () => {
    const moment = { executedAt: '2026-03-10T15:00:00.000Z' };
    expect(submitRoll(shortPuts, '3', '3.5', { quantity: '1', moment }).trade.legs[1]).toMatchObject({
      side: 'sell',
      strike: '50',
      expiry: '2026-07-17',
      executions: [{ action: 'open', quantity: '1', event: 'roll', ...moment }],
    });
  });

  test('needs the new expiry', () => {
    expect(submitRoll(shortPuts, '3', '3.5', { expiry: '' }).issues).toEqual([
      { field: 'expiry', message: 'faults.expiryMissing' },
    ]);
  });
});

describe('ending options', () => {
  test('expires a whole condor without further input', () => {
    expect(getResult(submitEnding(trade(createCondorLegs()), 'expiry'))).toEqual(['closed', '300']);
  });

  test("expires only a calendar's near leg", () => {
    const calendar = trade([leg('sell call 100', open(1, 2)), leg('buy call 100 2026-04-17', open(1, 4))]);
    expect(getResult(submitEnding(calendar, 'expiry'))).toEqual(['open', '200']);
  });

  test('settles at the typed price', () => {
    const indexPut = trade([leg('sell put 5000', open(1, 10))]);
    expect(getResult(submitEnding(indexPut, 'settlement', { price: '4,985' }))).toEqual(['closed', '-500']);
  });

  test('assigns a part of the contracts', () => {
    const { legs } = submitEnding(shortPuts, 'delivery', { contracts: '1' }).trade;
    expect(openLegs(legs)).toMatchObject([
      { kind: 'put' },
      { kind: 'stock', executions: [{ quantity: '100' }] },
    ]);
  });

  test('leaves out the shares of a covered call that was logged without them', () => {
    const coveredCall = trade([leg('sell call 55', open(1, 1))], { strategy: 'covered_call' });
    expect(getResult(submitEnding(coveredCall, 'delivery'))).toEqual(['closed', '100']);
  });

  test.each([
    ['noLegChosen', WHOLE_FORM, 'expiry', { legIds: [] }],
    ['priceMissing', 'price', 'settlement', {}],
    ['overClose', 'contracts', 'delivery', { contracts: '3' }],
    ['contractsNotWhole', 'contracts', 'delivery', { contracts: '1.5' }],
    ['closeBeforeOpen', 'moment', 'delivery', { moment: { executedAt: '2026-01-01T15:00:00.000Z' } }],
  ])('reports %s at %s', (faultCode, field, kind, fields) => {
    expect(submitEnding(shortPuts, kind, fields).issues).toEqual([{ field, message: `faults.${faultCode}` }]);
  });
});
