import { buildSheet, getOutcome } from '../../../test/support/importJournal';

const TEXT = buildSheet(...Array(500).fill('2026-03-02,,F,Buy,1,10,'));

beforeEach(() => {
  // Each clock reading advances by 20 ms, so every time slice ends regardless of the machine's speed.
  let nowMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 20));
});
afterEach(() => jest.restoreAllMocks());

test('a long import reports progress that only rises, from 0 to 1', async () => {
  const fractions = [];
  await getOutcome(TEXT, { onProgress: (fraction) => fractions.push(fraction) });
  expect(fractions.length).toBeGreaterThan(3);
  expect([0, ...fractions, 1]).toEqual([0, ...fractions, 1].sort((a, b) => a - b));
});

test('a long import lets timers run before it finishes', async () => {
  const onTimer = jest.fn();
  await getOutcome(TEXT, { onProgress: () => setTimeout(onTimer, 0) });
  expect(onTimer).toHaveBeenCalled();
});

test('an error thrown by onProgress cancels the import', async () => {
  function cancelImport() {
    throw new Error('Cancelled');
  }
  await expect(getOutcome(TEXT, { onProgress: cancelImport })).rejects.toThrow('Cancelled');
});
