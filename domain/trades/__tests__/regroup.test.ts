import { randomUUID } from 'node:crypto';
import { getExecutions, IMPORT_TIME, summarizeTrades } from '../../../test/support/importJournal';
import { close, leg, open, trade } from '../../../test/support/trades';
import { LIMITS } from '../../limits';
import { mergeTrades, revertRegrouping, splitTrade } from '../regroup';
import { findFaults } from '../validate';

const createShortPut = () => leg('sell put 100', open(1, 3), close(1, 1));
const createLongPut = () => leg('buy put 95', open(1, 1), close(1, 0.5));
const createStockTrade = (overrides = {}) => trade([leg('buy stock', open(50, 10))], overrides);

describe('mergeTrades', () => {
  test('two single options become a spread with the sum of their P&L', () => {
    const { save } = mergeTrades(trade([createShortPut()]), [trade([createLongPut()])], randomUUID);
    expect(summarizeTrades(save)).toEqual(['AAPL vertical_spread closed 150']);
  });

  test('the target keeps its id and updatedAt, and the others are removed', () => {
    const [target, other] = [createStockTrade(), createStockTrade()];
    expect(mergeTrades(target, [other], randomUUID)).toMatchObject({
      save: [{ id: target.id, updatedAt: target.updatedAt }],
      remove: [{ id: other.id }],
    });
  });

  test('legs on the same contract and side become one', () => {
    const { save } = mergeTrades(createStockTrade(), [createStockTrade()], randomUUID);
    expect(save[0].legs).toMatchObject([{ executions: [{ quantity: '50' }, { quantity: '50' }] }]);
  });

  test('notes and tags are combined without duplicates', () => {
    const target = createStockTrade({ notes: 'First', tags: ['gap'] });
    const other = createStockTrade({ notes: 'Second', tags: ['gap', 'news'] });
    expect(mergeTrades(target, [other], randomUUID).save).toMatchObject([
      { notes: 'First\n\nSecond', tags: ['gap', 'news'] },
    ]);
  });

  test('a stop is kept when the contracts stay the same', () => {
    const { save } = mergeTrades(createStockTrade(), [createStockTrade({ plannedStop: '9' })], randomUUID);
    expect(save[0].plannedStop).toBe('9');
  });

  test('a stop is cleared when the contracts change', () => {
    const target = trade([createShortPut()], { plannedStop: '6' });
    expect(mergeTrades(target, [trade([createLongPut()])], randomUUID).save[0].plannedStop).toBeNull();
  });

  test('the attention flag of any merged trade is kept', () => {
    const { save } = mergeTrades(
      createStockTrade(),
      [createStockTrade({ needsAttention: true })],
      randomUUID,
    );
    expect(save[0].needsAttention).toBe(true);
  });

  test('an execution id that two trades share is replaced', () => {
    const target = createStockTrade();
    const { save } = mergeTrades(target, [{ ...target, id: randomUUID() }], randomUUID);
    expect(findFaults(save[0], IMPORT_TIME)).toEqual([]);
  });

  test('source keys move from the removed trade to the merged one', () => {
    const other = trade([leg('buy stock', open(50, 10, { sourceKey: 'key' }))]);
    const { save, remove } = mergeTrades(createStockTrade(), [other], randomUUID);
    expect(getExecutions(save[0]).map(({ sourceKey }) => sourceKey)).toContain('key');
    expect(getExecutions(remove[0])[0].sourceKey).toBeUndefined();
  });

  test('notes over the limit give a fault instead of being truncated', () => {
    const target = createStockTrade({ notes: 'a'.repeat(LIMITS.notesLength) });
    expect(mergeTrades(target, [createStockTrade({ notes: 'b' })], randomUUID)).toEqual({
      fault: 'notesTooLong',
    });
  });

  test('trades on different tickers are rejected', () => {
    const other = createStockTrade({ ticker: 'MSFT' });
    expect(() => mergeTrades(createStockTrade(), [other], randomUUID)).toThrow(RangeError);
  });
});

describe('splitTrade', () => {
  const spread = trade([createShortPut(), createLongPut()], {
    strategy: 'vertical_spread',
    plannedStop: '4',
    notes: 'Earnings',
    tags: ['income'],
  });
  const legIds = spread.legs.map(({ id }) => id);
  const splitOffLongPut = () => splitTrade(spread, [legIds[1]], randomUUID).save;

  test('each part gets its own strategy and P&L', () => {
    expect(summarizeTrades(splitOffLongPut())).toEqual([
      'AAPL cash_secured_put closed 200',
      'AAPL long_put closed -50',
    ]);
  });

  test('the notes stay with the original, and both parts have the tags', () => {
    expect(splitOffLongPut()).toMatchObject([
      { id: spread.id, notes: 'Earnings', tags: ['income'] },
      { notes: '', tags: ['income'] },
    ]);
  });

  test('the stop of the whole spread is cleared on both parts', () => {
    expect(splitOffLongPut().map(({ plannedStop }) => plannedStop)).toEqual([null, null]);
  });

  test('reverting restores the original and removes the new trade', () => {
    const changes = splitTrade(spread, [legIds[1]], randomUUID);
    expect(revertRegrouping([spread], changes)).toEqual({ save: [spread], remove: [changes.save[1]] });
  });

  test.each([
    ['no leg', []],
    ['every leg', legIds],
  ])('splitting off %s gives a fault', (_description, selectedIds) => {
    expect(splitTrade(spread, selectedIds, randomUUID)).toEqual({ fault: 'noLegs' });
  });
});
