import { randomUUID } from 'node:crypto';
import { clearLastImport, readLastImport, readLastImportTrace, writeLastImport } from '../lastImport';

const SUMMARY = { fileName: 'history.csv', importedAt: '2026-10-01T12:00:00.000Z', tradeCount: 3 };
const LARGE_TRACE = { executionIds: Array.from({ length: 40_000 }, () => randomUUID()), flaggedTradeIds: [] };
const SMALL_TRACE = { executionIds: [randomUUID()], flaggedTradeIds: [randomUUID()] };

async function createStoreWithLargeTrace() {
  const values = new Map();
  const store = {
    values,
    readLocal: async (name) => JSON.parse(values.get(name) ?? 'null'),
    writeLocal: async (name, value) =>
      value === null ? values.delete(name) : values.set(name, JSON.stringify(value)),
  };
  await writeLastImport(store, SUMMARY, LARGE_TRACE);
  return store;
}

test('the summary and the trace are read back', async () => {
  const store = await createStoreWithLargeTrace();
  expect(await readLastImport(store)).toEqual(SUMMARY);
  expect(await readLastImportTrace(store)).toEqual(LARGE_TRACE);
});

test('no stored value exceeds 1 MB', async () => {
  const { values } = await createStoreWithLargeTrace();
  expect(Math.max(...[...values.values()].map((value) => value.length))).toBeLessThan(1_000_000);
});

test('a smaller trace replaces every chunk of a larger one', async () => {
  const store = await createStoreWithLargeTrace();
  await writeLastImport(store, SUMMARY, SMALL_TRACE);
  expect(await readLastImportTrace(store)).toEqual(SMALL_TRACE);
});

test('clearing removes every value', async () => {
  const store = await createStoreWithLargeTrace();
  await clearLastImport(store);
  expect(store.values.size).toBe(0);
});
