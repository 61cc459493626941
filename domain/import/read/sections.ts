import { BROKERS } from '../brokers';
import type { Broker, Field, Layout } from '../brokers/types';
import { REQUIRED_FIELDS } from '../problems';
import { splitDate } from './dates';
import type { TableRow } from './table';
import { findColumns, wordOf } from './words';

/** One table of a file. */
export interface Section {
  heading: readonly string[];
  /** Null for a table that is not about trades. */
  layout: Layout | null;
  columns: Partial<Record<Field, number>>;
  rows: TableRow[];
}

export interface Recognized {
  broker: Broker;
  sections: Section[];
}

/** How many rows of titles and account details may come before a file's only header. */
export const TITLE_ROWS = 30;

const MOST_HEADINGS_TRIED = 300;
const MAX_INSPECTED_LENGTH = 40;

/** Finds the broker by the file's headers and cuts the file into its tables. Titles are dropped. */
export function recognizeBroker(rows: readonly TableRow[]): Recognized | null {
  const candidates = rows
    .filter((row, index) => index < TITLE_ROWS || row.isHeading)
    .slice(0, MOST_HEADINGS_TRIED)
    .map((row) => ({ row, words: row.cells.map(wordOf) }));

  for (const broker of BROKERS) {
    // Every layout needs a date, which rules out most rows cheaply.
    const dateNames = broker.layouts.flatMap(({ columns }) => columns.date ?? []).map(wordOf);
    const found = candidates.find(
      ({ row, words }) => dateNames.some((name) => words.includes(name)) && sectionUnder(row, broker).layout,
    );
    if (found) return { broker, sections: splitIntoSections(rows, broker, found.row) };
  }
  return null;
}

/** Whether the row has a date, some text and two numbers, which every fill has. */
export function couldBeAFill({ cells }: TableRow): boolean {
  const texts = cells.map((cell) => cell.trim().slice(0, MAX_INSPECTED_LENGTH));
  return (
    texts.length >= REQUIRED_FIELDS.length &&
    texts.some((text) => splitDate(text)) &&
    texts.some((text) => /[a-z]/i.test(text)) &&
    texts.filter((text) => /^[^\da-z]*\d[\d.,\s]*[^\d:]{0,4}$/i.test(text)).length >= 2
  );
}

function splitIntoSections(rows: readonly TableRow[], broker: Broker, firstHeader: TableRow): Section[] {
  // Data above the first header is reported as skipped. Titles there are dropped.
  const preamble: Section = { heading: [], layout: null, columns: {}, rows: [] };
  const sections = [preamble];
  let current = preamble;
  for (const row of rows) {
    const next = (row === firstHeader || row.isHeading) && sectionUnder(row, broker);
    if (next && (next.layout || (broker.hasSections && !isSubheading(row, current)))) {
      sections.push(next);
      current = next;
    } else if (current !== preamble || couldBeAFill(row)) {
      current.rows.push(row);
    }
  }
  return sections;
}

/** A row of units or remarks right below a header, which leaves the first column empty. */
function isSubheading({ cells }: TableRow, current: Section | undefined): boolean {
  return current?.rows.length === 0 && !cells[0]?.trim();
}

function sectionUnder({ cells }: TableRow, { layouts }: Broker): Section {
  const words = cells.map(wordOf);
  for (const layout of layouts) {
    const columns = findColumns(words, layout.columns);
    if (layout.required.every((field) => field in columns))
      return { heading: cells, layout, columns, rows: [] };
  }
  return { heading: cells, layout: null, columns: {}, rows: [] };
}
