import {
  BROKER_FIXTURES,
  buildCsv,
  buildSheet,
  createJournal,
  readFixture,
  summarizeTrades,
} from '../../../test/support/importJournal';
import { close } from '../../../test/support/trades';
import { withExecution } from '../../trades/leg';
import { traceOf, undoImport } from '../undo';

const BUY = '2026-03-02,09:31:27,F,Buy,100,10,';
const SELL = '2026-03-03,10:00:00,F,Sell,100,11,';

/** Imports `text` into `journal` and returns a function that undoes that import. */
async function importWithUndo(journal, text) {
  const versionsBefore = journal.getVersions();
  const trace = traceOf(await journal.importText(text), versionsBefore);
  return () => journal.applyChanges(undoImport(trace, journal.getVersions()));
}

test('undo removes the trades that the import added', async () => {
  const journal = createJournal();
  const undo = await importWithUndo(journal, readFixture('tastytrade.csv'));
  undo();
  expect(journal.getTrades()).toEqual([]);
});

test.each(BROKER_FIXTURES)('after undo, %s imports as it did the first time', async (name) => {
  const journal = createJournal();
  const undo = await importWithUndo(journal, readFixture(name));
  const expectedTrades = journal.getTrades();
  undo();
  await journal.importText(readFixture(name));
  expect(journal.getTrades()).toEqual(expectedTrades);
});

test('undo reopens an extended trade and keeps the notes written since', async () => {
  const journal = createJournal();
  await journal.importText(buildSheet(BUY));
  const [original] = journal.getTrades();
  const undo = await importWithUndo(journal, buildSheet(BUY, SELL));
  journal.applyChanges({ save: [{ ...journal.getTrades()[0], notes: 'Sold early' }] });
  undo();
  expect(journal.getTrades()).toEqual([{ ...original, notes: 'Sold early' }]);
});

test('undo removes a hand-logged close of an imported purchase', async () => {
  const journal = createJournal();
  const undo = await importWithUndo(journal, buildSheet(BUY));
  const [imported] = journal.getTrades();
  const sale = close(100, 11, { executedAt: '2026-03-04T15:00:00.000Z' });
  journal.applyChanges({
    save: [{ ...imported, legs: withExecution(imported.legs, imported.legs[0].id, sale) }],
  });
  undo();
  expect(journal.getTrades()).toEqual([]);
});

test('a trade deleted before the undo imports again after it', async () => {
  const journal = createJournal();
  const undo = await importWithUndo(journal, buildSheet(BUY, SELL));
  journal.applyChanges({ remove: journal.getTrades() });
  undo();
  await journal.importText(buildSheet(BUY, SELL));
  expect(summarizeTrades(journal.getTrades())).toEqual(['F long_stock closed 100']);
});

test('undo clears the flag that the import set', async () => {
  const journal = createJournal();
  await journal.importText(buildCsv('schwab.csv', '03/02/2026,Buy,F,,100,$10.00,,-$1000.00'));
  const expectedTrades = journal.getTrades();
  const undo = await importWithUndo(journal, buildCsv('schwab.csv', '03/16/2026,Stock Split,F,,100,,,'));
  expect(journal.getTrades()[0].needsAttention).toBe(true);
  undo();
  expect(journal.getTrades()).toEqual(expectedTrades);
});
