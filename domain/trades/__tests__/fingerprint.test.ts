import { close, leg, open, trade } from '../../../test/support/trades';
import { executionsHash, haveSameContent } from '../fingerprint';

const createTrade = (exitPrice) => trade([leg('buy stock', open(100, 50), close(100, exitPrice))]);
const original = createTrade(55);

describe('an analysis', () => {
  test('stays current when only notes and tags change', () => {
    expect(executionsHash({ ...original, notes: 'Edited', tags: ['trend'] })).toBe(executionsHash(original));
  });

  test('is out of date when a price changes', () => {
    expect(executionsHash(createTrade(56))).not.toBe(executionsHash(original));
  });
});

describe('two versions of a trade', () => {
  test('are the same whatever their save time and key order', () => {
    const reordered = Object.fromEntries(Object.entries(original).reverse());
    expect(haveSameContent(original, { ...reordered, updatedAt: '2026-05-01T00:00:00.000Z' })).toBe(true);
  });

  test('differ when an optional field of an execution differs', () => {
    const edited = structuredClone(original);
    edited.legs[0].executions[0].tradeDate = '2026-03-02';
    expect(haveSameContent(original, edited)).toBe(false);
  });
});
