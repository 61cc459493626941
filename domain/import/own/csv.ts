import { splitTags, unguardText } from '../../export/cells';
import { EXECUTION_COLUMNS, TRADE_COLUMNS, type ExecutionColumn } from '../../export/columns';
import { sideAcross } from '../../export/rows';
import { groupBy } from '../../groupBy';
import { unitsText } from '../../money/decimal';
import type { Pace } from '../../pace';
import { MULTIPLIERS } from '../../trades/schema';
import { refuse, skippedBy, type Answers } from '../problems';
import { createCells, type Cells } from '../read/cells';
import { TITLE_ROWS } from '../read/sections';
import { createSpelling } from '../read/spelling';
import type { Table, TableRow } from '../read/table';
import { wordOf } from '../read/words';
import type { OwnFile } from './restore';

/** Reads the app's own CSV of executions back into whole trades. Null for any other table. */
export async function readOwnCsv(
  table: Table,
  answers: Answers,
  now: Date,
  pace: Pace,
): Promise<OwnFile | null> {
  const headings = table.rows.slice(0, TITLE_ROWS).map(({ cells }) => cells.map(wordOf));
  const headerWith = (...names: string[]) =>
    headings.findIndex((words) => names.every((name) => words.includes(wordOf(name))));
  if (headerWith(TRADE_COLUMNS.tradeId, TRADE_COLUMNS.legs, TRADE_COLUMNS.rMultiple) >= 0)
    refuse({ code: 'summaryOnly' });
  const at = headerWith(EXECUTION_COLUMNS.tradeId, EXECUTION_COLUMNS.legId, EXECUTION_COLUMNS.sourceKey);
  const heading = table.rows[at]?.cells;
  if (!heading) return null;

  const rows = table.rows.slice(at + 1);
  const columns = Object.fromEntries(
    Object.entries(EXECUTION_COLUMNS).map(([field, name]) => [
      field,
      heading.map(wordOf).indexOf(wordOf(name)),
    ]),
  ) as Record<ExecutionColumn, number>;
  const cells = createCells({ heading, columns, rows }, createSpelling(table, rows, answers));
  const written = (row: TableRow, field: ExecutionColumn) => unguardText(row.cells[columns[field]] ?? '');
  const file: OwnFile = { trades: [], skipped: [] };

  await pace.each([...groupBy(rows, (row) => written(row, 'tradeId').trim())], ([id, ofTrade]) => {
    const lines = ofTrade.map(({ line }) => line);
    const firstWritten = (field: ExecutionColumn) =>
      ofTrade.map((row) => written(row, field)).find(Boolean) ?? '';
    try {
      const value = {
        ...readTrade(cells, ofTrade[0]),
        id,
        notes: firstWritten('notes'),
        tags: splitTags(firstWritten('tags')),
        updatedAt: now.toISOString(),
        legs: [...groupBy(ofTrade, (row) => written(row, 'legId').trim()).values()].map((ofLeg) => ({
          ...readLeg(cells, ofLeg[0]),
          executions: ofLeg.map((row) => readExecution(cells, row)),
        })),
      };
      file.trades.push({ value, lines });
    } catch (thrown) {
      // Part of a trade would show a false result, so one bad row leaves all of its rows out.
      for (const line of lines) file.skipped.push(skippedBy(thrown, line));
    }
  });
  return file;
}

type OwnCells = Cells<ExecutionColumn>;

function readTrade(cells: OwnCells, row: TableRow) {
  cells.moveTo(row);
  if (!cells.text('tradeId')) cells.reject('tradeId');
  return {
    ticker: cells.text('ticker'),
    instrument: cells.word('instrument'),
    strategy: cells.text('strategy').toLowerCase(),
    direction: cells.word('direction'),
    plannedStop: decimalIn(cells, 'plannedStop'),
    plannedTarget: decimalIn(cells, 'plannedTarget'),
    origin: cells.word('origin') || null,
    needsAttention: cells.word('needsAttention') === 'yes',
  };
}

function readLeg(cells: OwnCells, row: TableRow) {
  cells.moveTo(row);
  const kind = oneOf(cells, 'kind', ['stock', 'call', 'put']);
  return {
    id: cells.text('legId'),
    kind,
    side: sideAcross(oneOf(cells, 'side', ['buy', 'sell']), oneOf(cells, 'action', ['open', 'close'])),
    strike: decimalIn(cells, 'strike'),
    expiry: dayIn(cells, 'expiry'),
    multiplier: MULTIPLIERS[kind],
  };
}

function readExecution(cells: OwnCells, row: TableRow) {
  cells.moveTo(row);
  return {
    id: cells.text('executionId'),
    action: cells.word('action'),
    quantity: unitsText(cells.requiredNumber('quantity')),
    price: unitsText(cells.requiredNumber('price')),
    fees: decimalIn(cells, 'fees') ?? '0',
    executedAt: normalizeInstant(cells.text('executedAt')),
    event: cells.word('event') || null,
    tradeDate: dayIn(cells, 'tradeDate'),
    sourceKey: unguardText(cells.text('sourceKey')) || null,
    priceAllocated: cells.word('priceAllocated') === 'yes',
  };
}

/** Accepts a space in place of the `T`, and an offset without its colon. */
function normalizeInstant(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function oneOf<const T extends string>(cells: OwnCells, field: ExecutionColumn, choices: readonly T[]): T {
  return choices.find((choice) => choice === cells.word(field)) ?? cells.reject(field);
}

function decimalIn(cells: OwnCells, field: ExecutionColumn): string | null {
  const value = cells.number(field);
  return value === null ? null : unitsText(value);
}

function dayIn(cells: OwnCells, field: ExecutionColumn): string | null {
  return cells.text(field) ? cells.day(field, cells.text(field)) : null;
}
