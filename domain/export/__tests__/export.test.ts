import fc from 'fast-check';
import Papa from 'papaparse';
import {
  BROKER_FIXTURES,
  createJournal,
  getOutcome,
  getPlan,
  IMPORT_TIME,
  readFixture,
  summarizeSkipped,
} from '../../../test/support/importJournal';
import { tradeArbitrary } from '../../../test/support/importTrades';
import { close, leg, open, trade } from '../../../test/support/trades';
import { IMPORT_LIMITS } from '../../import/problems';
import { LIMITS } from '../../limits';
import { NEW_YORK } from '../../time/zone';
import { toEntry } from '../../trades/entry';
import { exportFiles } from '../files';

function getExportFiles(kind, oldestFirst) {
  const entries = oldestFirst.map((each) => toEntry(each, NEW_YORK, 82)).reverse();
  return exportFiles(kind, entries, { zone: NEW_YORK, now: IMPORT_TIME });
}

async function exportText(kind, trades) {
  return (await getExportFiles(kind, trades))[0].text;
}

function parseRecords(text) {
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function createClosedTrade(overrides = {}) {
  return trade([leg('buy stock', open(100, 50), close(100, 55, { fees: '2' }))], overrides);
}

describe.each(['executions', 'backup'])('the %s export', (kind) => {
  test('imports into an empty journal as the same trades', async () => {
    const tradesArbitrary = fc.uniqueArray(tradeArbitrary, {
      minLength: 1,
      maxLength: 4,
      selector: ({ id }) => id,
    });
    const omitUpdatedAt = (trades) => trades.map((each) => ({ ...each, updatedAt: undefined }));
    const property = fc.asyncProperty(tradesArbitrary, async (trades) => {
      const plan = await getPlan(await exportText(kind, trades));
      expect(omitUpdatedAt(plan.added)).toEqual(omitUpdatedAt(trades));
    });
    await fc.assert(property, { seed: 7, numRuns: 150 });
  });

  test('never overwrites a trade that was edited after the export', async () => {
    const original = createClosedTrade();
    const edited = { ...original, notes: 'Written later' };
    const plan = await createJournal(edited).importText(await exportText(kind, [original]));
    expect(plan).toMatchObject({ added: [], extended: [], present: [edited] });
  });

  test.each(BROKER_FIXTURES)('keeps the source keys of %s, so that file adds nothing', async (name) => {
    const { added } = await getPlan(readFixture(name));
    const journal = createJournal();
    await journal.importText(await exportText(kind, added));
    expect(await journal.importText(readFixture(name))).toMatchObject({ added: [], extended: [] });
  });
});

test('a backup restores a deleted trade', async () => {
  const deletedTrade = createClosedTrade();
  const journal = createJournal();
  journal.applyChanges({ remove: [deletedTrade] });
  await journal.importText(await exportText('backup', [deletedTrade]));
  expect(journal.getTrades()).toEqual([deletedTrade]);
});

test('a CSV of executions leaves a deleted trade deleted', async () => {
  const deletedTrade = createClosedTrade();
  const journal = createJournal();
  journal.applyChanges({ remove: [deletedTrade] });
  const plan = await journal.importText(await exportText('executions', [deletedTrade]));
  expect(summarizeSkipped(plan)).toEqual(['2 deleted', '3 deleted']);
});

test('an invalid trade in a backup is skipped, and the others are restored', async () => {
  const validTrade = createClosedTrade();
  const text = await exportText('backup', [createClosedTrade(), validTrade]);
  const plan = await getPlan(text.replace('"quantity":"100"', '"quantity":"10"'));
  expect(plan.added).toEqual([validTrade]);
  expect(plan.skipped).toMatchObject([{ line: 2, reason: 'invalid', value: 'Close exceeds open quantity' }]);
});

test('one unreadable row in a CSV of executions skips its whole trade', async () => {
  const text = await exportText('executions', [createClosedTrade()]);
  const plan = await getPlan(text.replace(',100,55,', ',100,n/a,'));
  expect(summarizeSkipped(plan)).toEqual(['2 unreadable', '3 unreadable']);
});

test.each([
  ['offsets without a colon', (text) => text.replaceAll('.000Z', '+0000')],
  ['a space after each comma', (text) => text.replaceAll(',', ', ')],
  ['semicolons', (text) => text.replaceAll(',', ';')],
])('a CSV of executions re-saved with %s gives the same trade', async (_description, rewrite) => {
  const original = createClosedTrade({ updatedAt: IMPORT_TIME.toISOString() });
  const plan = await getPlan(rewrite(await exportText('executions', [original])));
  expect(plan.added).toEqual([original]);
});

test('the CSV of trades has the result of each trade', async () => {
  const text = await exportText('trades', [createClosedTrade({ plannedStop: '48' })]);
  expect(parseRecords(text)).toMatchObject([
    { Closed: '2026-03-02', Outcome: 'win', 'Net P&L': '498', Fees: '2', 'R-multiple': '2.49', Score: '82' },
  ]);
});

test('importing the CSV of trades is refused', async () => {
  const outcome = await getOutcome(await exportText('trades', [createClosedTrade()]));
  expect(outcome.refusal).toEqual({ code: 'summaryOnly' });
});

describe.each(['executions', 'trades'])('formula safety of the CSV of %s', (kind) => {
  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '＝1+1'])(
    'the note and tag %s get an apostrophe',
    async (text) => {
      const [record] = parseRecords(
        await exportText(kind, [createClosedTrade({ notes: text, tags: [text] })]),
      );
      expect(record).toMatchObject({ Notes: `'${text}`, Tags: `'${text}` });
    },
  );

  test.each([' =1+1', '\t=1+1', '\n=1+1'])('the note %j gets an apostrophe', async (notes) => {
    const [record] = parseRecords(await exportText(kind, [createClosedTrade({ notes })]));
    expect(record.Notes).toBe(`'${notes}`);
  });

  test('a note with a semicolon is quoted', async () => {
    expect(await exportText(kind, [createClosedTrade({ notes: 'a;=1+1' })])).toContain(',"a;=1+1",');
  });
});

test('an export over the import limit is divided into files that each import', async () => {
  const notes = `a${'\n'.repeat(LIMITS.notesLength - 1)}`;
  const tradeCount = IMPORT_LIMITS.rows / LIMITS.notesLength + 5;
  const trades = Array.from({ length: tradeCount }, () => createClosedTrade({ notes }));
  const files = await getExportFiles('executions', trades);
  const journal = createJournal();
  for (const { text } of files) await journal.importText(text);

  expect(files.map(({ name }) => name)).toEqual([
    'tickquill-executions-2026-10-01-part-1.csv',
    'tickquill-executions-2026-10-01-part-2.csv',
  ]);
  expect(journal.getTrades()).toHaveLength(tradeCount);
});
