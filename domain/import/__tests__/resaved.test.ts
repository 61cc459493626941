import Papa from 'papaparse';
import {
  BROKER_FIXTURES,
  buildSheet,
  getExecutions,
  getPlan,
  readFixture,
} from '../../../test/support/importJournal';

function parseRows(text) {
  return Papa.parse(text, { delimiter: ',', skipEmptyLines: true }).data;
}

function rewriteCells(text, rewriteCell, config = {}) {
  return Papa.unparse(
    parseRows(text).map((cells) => cells.map(rewriteCell)),
    config,
  );
}

function swapDecimalMarks(cell) {
  const isNumber = /^[-($]*\d[\d,.]*\)?$/.test(cell);
  return isNumber ? cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.')) : cell;
}

const VARIANTS = {
  'semicolons and decimal commas': (text) => rewriteCells(text, swapDecimalMarks, { delimiter: ';' }),
  tabs: (text) => Papa.unparse(parseRows(text), { delimiter: '\t' }),
  'every cell quoted': (text) => Papa.unparse(parseRows(text), { quotes: true }),
  'a space after each comma': (text) => Papa.unparse(parseRows(text), { delimiter: ', ', quotes: true }),
  'a space before unquoted cells only': (text) =>
    parseRows(text)
      .map((cells) => cells.map((cell) => (/[,\n]/.test(cell) ? `"${cell}"` : ` ${cell}`)).join())
      .join('\n'),
  'a byte order mark': (text) => `\ufeff${text}`,
  'CRLF line endings': (text) => text.replaceAll('\n', '\r\n'),
  'CR line endings': (text) => text.replaceAll('\n', '\r'),
  'upper case': (text) => text.toUpperCase(),
  'lower case': (text) => text.toLowerCase(),
  'a title row': (text) => `My trades, March 2026\n\n${text}`,
  'empty rows': (text) => Papa.unparse(parseRows(text).flatMap((cells) => [cells, [], ['', '', '']])),
};

describe.each(BROKER_FIXTURES)('%s', (name) => {
  test.each(Object.keys(VARIANTS))('gives the same trades with %s', async (variant) => {
    const expected = await getPlan(readFixture(name));
    const actual = await getPlan(VARIANTS[variant](readFixture(name)));
    expect(actual.added).toEqual(expected.added);
  });
});

test.each([
  '2026/3/16',
  '20260316',
  '3/16/2026',
  '03/16/26',
  '16/03/2026',
  '16.03.2026',
  '16-Mar-26',
  '"March 16, 2026"',
  '"Monday, March 16, 2026"',
  '2026-03-16 00:00:00',
  '46097',
])('the date %s is 16 March 2026', async (date) => {
  const plan = await getPlan(buildSheet(`${date},,F,Buy,1,10,`));
  expect(getExecutions(plan.added[0])[0].tradeDate).toBe('2026-03-16');
});

test.each([
  '13:30',
  '1:30 PM',
  '1:30:00 p.m.',
  '133000',
  '13:30:00.987',
  '13:30:00 ET',
  '17:30:00Z',
  '10:30 PDT',
  '0.5625',
])('the time %s is 13:30 in New York', async (time) => {
  const plan = await getPlan(buildSheet(`2026-03-16,${time},F,Buy,1,10,`));
  expect(getExecutions(plan.added[0])[0].executedAt).toBe('2026-03-16T17:30:00.000Z');
});

test.each([
  '"$1,234.50"',
  '"1.234,50"',
  '1 234.5',
  '1234.50 USD',
  '1.2345E+03',
  '１２３４．５',
  '(1234.5)',
  '1234.5-',
])('the price %s is 1234.5', async (price) => {
  const plan = await getPlan(buildSheet(`2026-03-16,,F,Buy,1,${price},`));
  expect(getExecutions(plan.added[0])[0].price).toBe('1234.5');
});

test.each(['brk.b', 'BRK B', 'BRK/B', 'BRK-B', 'ＢＲＫ．Ｂ'])('the symbol %s is BRK.B', async (symbol) => {
  const plan = await getPlan(buildSheet(`2026-03-16,,${symbol},Buy,1,10,`));
  expect(plan.added[0].ticker).toBe('BRK.B');
});

test('cells with line breaks keep their line numbers in a file of several parser chunks', async () => {
  const rowCount = 3000;
  const row = `2026-03-16,F,Dividend,1,1,"${'first line '.repeat(5)}\nsecond line"`;
  const plan = await getPlan(
    ['Date,Symbol,Side,Quantity,Price,Note', ...Array(rowCount).fill(row)].join('\n'),
  );
  expect(plan.skipped.map(({ line }) => line)).toEqual(
    Array.from({ length: rowCount }, (_, index) => 2 + index * 2),
  );
});
