import { PLAIN_LAYOUT, spreadsheet } from '../brokers/spreadsheet';
import { ask, MATCHABLE_FIELDS, refuse, type ColumnMatch } from '../problems';
import { couldBeAFill, TITLE_ROWS, type Recognized } from './sections';
import { isFilled, type TableRow } from './table';
import { findColumns, wordOf } from './words';

const MOST_COLUMNS = 200;
const SAMPLED_ROWS = 100;
const SAMPLE_LENGTH = 40;

/** Reads a file of no known layout by the columns that the user matched, and asks for them first. */
export function applyColumnMatch(rows: readonly TableRow[], match: ColumnMatch | undefined): Recognized {
  const firstData = rows.slice(0, TITLE_ROWS + SAMPLED_ROWS).findIndex(couldBeAFill);
  if (firstData < 0) refuse({ code: 'notAHistory' });

  const header = rows
    .slice(0, firstData)
    .filter((row) => row.isHeading)
    .reduce<TableRow | null>((best, row) => (best && filledIn(best) >= filledIn(row) ? best : row), null);
  const data = rows.slice(header ? rows.indexOf(header) + 1 : 0);
  const heading = header?.cells ?? rows[firstData]?.cells.map(() => '') ?? [];
  const columns = findColumns(heading.map(wordOf), PLAIN_LAYOUT.columns);

  if (!match) {
    const sampled = data.slice(0, SAMPLED_ROWS).filter(couldBeAFill);
    const shorten = (text = '') => text.trim().slice(0, SAMPLE_LENGTH);
    ask({
      about: 'columns',
      columns: heading.slice(0, MOST_COLUMNS).map((name, index) => ({
        name: shorten(name),
        sample: shorten(sampled.map(({ cells }) => cells[index] ?? '').find(isFilled)),
      })),
      suggested: Object.fromEntries(MATCHABLE_FIELDS.map((field) => [field, columns[field]])),
    });
  }
  for (const field of MATCHABLE_FIELDS) columns[field] = match[field];
  return { broker: spreadsheet, sections: [{ heading, layout: PLAIN_LAYOUT, columns, rows: data }] };
}

function filledIn({ cells }: TableRow): number {
  return cells.filter(isFilled).length;
}
