import fc from 'fast-check';
import {
  BROKER_FIXTURES,
  buildSheet,
  getOutcome,
  getPlan,
  IMPORT_TIME,
  readFixture,
} from '../../../test/support/importJournal';
import { checkTrade } from '../../trades/validate';
import { planImport } from '../planImport';
import { IMPORT_LIMITS, MAX_FILE_BYTES } from '../problems';

describe('refusals', () => {
  test('a file over the size limit is refused without being read', async () => {
    const file = { size: MAX_FILE_BYTES + 1, text: jest.fn() };
    const outcome = await planImport(file, { journal: [], now: IMPORT_TIME });
    expect(outcome.refusal).toEqual({ code: 'tooLarge' });
    expect(file.text).not.toHaveBeenCalled();
  });

  test.each([
    ['too many rows', 'a,b\n'.repeat(IMPORT_LIMITS.rows + 2), 'tooManyRows'],
    ['only white space', ' \n\n', 'empty'],
    ['only a header', buildSheet(), 'noRows'],
    ['a zip signature', 'PK\x03\x04\x14\x00', 'notText'],
    ['a PDF signature', '%PDF-1.7', 'notText'],
    ['UTF-16 text', 'D\0a\0t\0e\0,\0', 'notText'],
    ['a contact list', 'Name,Email,City\nAda,ada@example.com,London', 'notAHistory'],
    ['unrelated JSON', '{"name":"package"}', 'notAHistory'],
    ['a truncated backup', '{"format":"tickquill-backup","version":1,"trades":[{"id', 'damagedBackup'],
    ['a backup of a later version', '{"format":"tickquill-backup","version":2,"trades":[]}', 'newerBackup'],
  ])('a file with %s is refused', async (_description, text, expectedCode) => {
    expect((await getOutcome(text)).refusal).toEqual({ code: expectedCode });
  });

  test('an unclosed quote that would hide later rows is refused with its line', async () => {
    const outcome = await getOutcome(buildSheet('2026-03-02,,"F,Buy,1,10,', '2026-03-03,,F,Sell,1,11,'));
    expect(outcome.refusal).toEqual({ code: 'openQuote', line: 2 });
  });
});

test.each([
  ['2026-02-30,,F,Buy,1,10,', { reason: 'unreadable', column: 'Date', value: '2026-02-30' }],
  ['2026-03-02,25:00,F,Buy,1,10,', { reason: 'unreadable', column: 'Time', value: '25:00' }],
  ['2026-03-02,,Ford Motor,Buy,1,10,', { reason: 'unreadable', column: 'Symbol', value: 'Ford Motor' }],
  ['2026-03-02,,F,Hold,1,10,', { reason: 'unreadable', column: 'Side', value: 'Hold' }],
  ['2026-03-02,,F,Buy,0,10,', { reason: 'unreadable', column: 'Quantity', value: '0' }],
  ['2026-03-02,,F260320P00012000,Buy,1.5,1,', { reason: 'unreadable', column: 'Quantity', value: '1.5' }],
  ['2026-03-02,,F,Buy,1,#REF!,', { reason: 'unreadable', column: 'Price', value: '#REF!' }],
  ['2026-03-02,,F,Buy,1,,', { reason: 'missing', column: 'Price' }],
  ['2026-03-02,,F,Buy,1,000,10,1', { reason: 'misaligned' }],
])('the row %s is skipped with its cause', async (row, expected) => {
  expect((await getPlan(buildSheet(row))).skipped).toEqual([{ line: 2, ...expected }]);
});

test('the excerpt of a skipped row shows its filled cells on one line', async () => {
  const plan = await getPlan(buildSheet('2026-03-02,,F,"Cash\ndividend",,"1,200.00",'));
  expect(plan.getExcerpt(2)).toBe('2026-03-02 · F · Cash dividend · 1,200.00');
});

test('a data row above the header is listed as skipped', async () => {
  const plan = await getPlan(`2026-03-02,,F,Buy,1,10,\n${buildSheet('2026-03-03,,GE,Buy,1,10,')}`);
  expect(plan.skipped).toEqual([{ line: 1, reason: 'notATrade' }]);
});

test('a damaged file gives valid trades, a question or a refusal, and never throws', async () => {
  const tokens = [
    ',',
    '"',
    '\n',
    ';',
    '-',
    '.',
    '0',
    '9999999999999',
    '1e99',
    '\0',
    '\ud83d',
    'Expired',
    'Sell',
  ];
  const editArbitrary = fc.record({
    offset: fc.noBias(fc.nat(3000)),
    deletedLength: fc.constantFrom(0, 1, 1, 2, 5, 60),
    insertedText: fc.oneof(fc.constantFrom(...tokens), fc.string({ maxLength: 2 })),
  });
  const property = fc.asyncProperty(
    fc.constantFrom(...BROKER_FIXTURES),
    fc.array(editArbitrary, { minLength: 1, maxLength: 6 }),
    async (name, edits) => {
      let text = readFixture(name);
      for (const { offset, deletedLength, insertedText } of edits) {
        const index = offset % text.length;
        text = text.slice(0, index) + insertedText + text.slice(index + deletedLength);
      }
      const outcome = await getOutcome(text);
      const trades = outcome.kind === 'plan' ? outcome.plan.added : [];
      expect(trades.filter((trade) => !checkTrade(trade, IMPORT_TIME).trade)).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 600 });
});
