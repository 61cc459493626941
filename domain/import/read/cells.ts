import type { Units } from '../../money/decimal';
import { remembered } from '../../remembered';
import type { Day } from '../../time/zone';
import { ask, skipRow, type ValueQuestion } from '../problems';
import { readDay } from './dates';
import { readNumber } from './numbers';
import type { Spelling } from './spelling';
import type { TableRow } from './table';
import { wordOf } from './words';

/** A row's cells by field. One that can't be read skips the row, naming its column and value. */
export interface Cells<F extends string> {
  moveTo(row: TableRow): void;
  has(field: F): boolean;
  /** Trimmed. Empty when the file has no such column. */
  text(field: F): string;
  word(field: F): string;
  /** Every word that the column holds in this table. */
  wordsIn(field: F): ReadonlySet<string>;
  /** Null for an empty cell. `text` stands in for the cell where part of it has to be cut away. */
  number(field: F, text?: string): Units | null;
  requiredNumber(field: F): Units;
  day(field: F, text: string): Day;
  negativesAreCosts(field: F): boolean;
  reject(field: F): never;
  /** Caches `compute` by the text of the current row's `field`, so `compute` must read no other cell. */
  memoizeByCell<T>(field: F, compute: () => T): () => T;
}

interface NamedTable<F extends string> {
  heading: readonly string[];
  columns: Partial<Record<F, number>>;
  rows: readonly TableRow[];
}

/** No value is longer, and patterns stay quick on what is cut to this. */
const LONGEST_VALUE = 300;
const SHOWN_LENGTH = 40;

/** One object serves every row of a table, and works each distinct value out once. */
export function createCells<F extends string>(table: NamedTable<F>, spelling: Spelling): Cells<F> {
  const { columns } = table;
  const columnOf = (field: F) => columns[field] ?? -1;
  const wordFor = remembered(wordOf);
  let current: TableRow;

  function text(field: F): string {
    const columnIndex = columns[field];
    const cell = columnIndex === undefined ? undefined : current.cells[columnIndex];
    if (!cell) return '';
    const trimmed = cell.length > LONGEST_VALUE ? cell.trim().slice(0, LONGEST_VALUE) : cell.trim();
    return spelling.needsNormalization ? trimmed.normalize('NFKC') : trimmed;
  }

  function reject(field: F): never {
    const column = table.heading[columnOf(field)]?.trim().slice(0, SHOWN_LENGTH) || field;
    const value = text(field).slice(0, SHOWN_LENGTH);
    return skipRow(value ? { reason: 'unreadable', column, value } : { reason: 'missing', column });
  }

  function perColumn<T>(read: (value: string, column: number) => T) {
    const fields = Object.keys(columns) as F[];
    const readers = fields.map((field) => [
      field,
      remembered((value: string) => read(value, columnOf(field))),
    ]);
    return Object.fromEntries(readers) as Partial<Record<F, (value: string) => T>>;
  }

  const askAbout = (about: ValueQuestion['about'], value: string) =>
    ask({ about, line: current.line, value });
  const numbers = perColumn((value, column) =>
    readNumber(value, () => spelling.decimalMark(column) ?? askAbout('decimalMark', value)),
  );
  const days = perColumn((value, column) =>
    readDay(value, () => spelling.dateOrder(column, value) ?? askAbout('dateOrder', value)),
  );

  function number(field: F, value = text(field)): Units | null {
    return value === '' || value === '--' || value === '-'
      ? null
      : (numbers[field]?.(value) ?? reject(field));
  }

  function memoizeByCell<T>(field: F, compute: () => T): () => T {
    const columnIndex = columns[field];
    if (columnIndex === undefined) {
      let constantValue: T | undefined;
      return () => (constantValue ??= compute());
    }
    const getValue = remembered<string | undefined, T>(compute);
    return () => getValue(current.cells[columnIndex]);
  }

  return {
    memoizeByCell,
    moveTo: (row) => void (current = row),
    has: (field) => columns[field] !== undefined,
    text,
    word: (field) => wordFor(text(field)),
    wordsIn: remembered(
      (field: F) =>
        new Set(table.rows.map(({ cells }) => wordFor(cells[columnOf(field)] ?? '')).filter(Boolean)),
    ),
    number,
    requiredNumber: (field) => number(field) ?? reject(field),
    day: (field, value) => days[field]?.(value) ?? reject(field),
    negativesAreCosts: (field) =>
      (spelling.negativeFees(columnOf(field)) ?? askAbout('negativeFees', text(field))) === 'costs',
    reject,
  };
}
