import type { DecimalMark } from '../../money/typed';
import { remembered } from '../../remembered';
import type { Answers } from '../problems';
import { dateOrderShownBy, type DateOrder } from './dates';
import { decimalMarkShownBy } from './numbers';
import type { Table, TableRow } from './table';

/**
 * How a column writes the values that one cell leaves ambiguous: the user's answer, else what the rest of the
 * column proves, else what the rest of the file does. Null when nothing tells.
 */
export interface Spelling extends Pick<Table, 'needsNormalization'> {
  dateOrder(column: number, value: string): DateOrder | null;
  decimalMark(column: number): DecimalMark | null;
  negativeFees(column: number): Answers['negativeFees'] | null;
}

/** So many cells that agree settle it, however long the file is. */
const ENOUGH_PROOFS = 200;
const LONGEST_PROOF = 64;

export function createSpelling(
  table: Table,
  rows: readonly TableRow[],
  answers: Answers,
  writesMonthFirst = false,
): Spelling {
  function proven<T>(column: number, shownBy: (text: string) => T | null): T | null {
    const inColumn = proofsIn(rows, (cells) => cells.slice(column, column + 1), shownBy);
    const [only, other] = inColumn.size > 0 ? inColumn : proofsIn(table.rows, (cells) => cells, shownBy);
    return other ? null : (only ?? null);
  }
  const orderIn = remembered((column: number) => answers.dateOrder ?? proven(column, dateOrderShownBy));

  return {
    needsNormalization: table.needsNormalization,
    dateOrder: (column, value) =>
      orderIn(column) ?? (writesMonthFirst && value.includes('/') ? 'monthFirst' : null),
    decimalMark: remembered(
      (column) =>
        answers.decimalMark ?? proven(column, decimalMarkShownBy) ?? (table.delimiter === ',' ? '.' : null),
    ),
    negativeFees: remembered((column) => {
      const fees = rows.map(({ cells }) => cells[column] ?? '').filter((cell) => /[1-9]/.test(cell));
      const areAllNegative = fees.length > 1 && fees.every((cell) => /^\D*[-−(]/.test(cell));
      return areAllNegative ? (answers.negativeFees ?? null) : 'rebates';
    }),
  };
}

function proofsIn<T>(
  rows: readonly TableRow[],
  pick: (cells: string[]) => string[],
  shownBy: (text: string) => T | null,
): Set<T> {
  const proofs: T[] = [];
  for (const { cells } of rows) {
    if (proofs.length >= ENOUGH_PROOFS) break;
    for (const cell of pick(cells)) {
      const proof = cell.length > LONGEST_PROOF ? null : shownBy(cell.trim());
      if (proof) proofs.push(proof);
    }
  }
  return new Set(proofs);
}
