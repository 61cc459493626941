import Papa from 'papaparse';
import type { Pace } from '../../pace';
import { IMPORT_LIMITS, refuse } from '../problems';

export interface TableRow {
  line: number;
  /** As written, spaces included. */
  cells: string[];
  /** A stray quotation mark may have joined or cut its cells. */
  isDamaged: boolean;
  /** The result of `looksLikeHeading` for its cells. */
  isHeading: boolean;
}

export interface Table {
  /** Without the empty ones. */
  rows: TableRow[];
  delimiter: string;
  /** Whether NFKC changes the text, as it does for full-width digits and letters. */
  needsNormalization: boolean;
  getExcerpt(line: number): string;
}

/** A delimiter, with or without a trailing space. */
const SEPARATORS = [', ', ',', '; ', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_000;
const CHUNK_LENGTH = 100_000;
const EXCERPT_LENGTH = 120;
const EXCERPT_LINE_COUNT = 5;
const FIGURE = /\d\d|^\W*\d/;

export async function readTable(fileText: string, pace: Pace): Promise<Table> {
  const { separator, newline } = detectDialect(fileText.slice(0, SAMPLE_LENGTH));
  const delimiter = separator.charAt(0);
  // Papa recognizes an opening quote only directly after the delimiter.
  const text = separator === delimiter ? fileText : fileText.split(`${separator}"`).join(`${delimiter}"`);
  if (text.split(newline, IMPORT_LIMITS.rows + 3).length > IMPORT_LIMITS.rows + 2)
    refuse({ code: 'tooManyRows' });

  const rows: TableRow[] = [];
  const mayBreakLines = text.includes('"');
  let line = 1;
  let openQuoteLine = 0;

  function appendChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    const damaged = new Set(errors.map(({ row }) => row));
    data.forEach((parsedCells, index) => {
      const cells = separator === delimiter ? parsedCells : parsedCells.map((cell) => cell.replace(/^ /, ''));
      const breaks = mayBreakLines ? cells.join('').split(newline).length - 1 : 0;
      const isDamaged = damaged.has(index);
      if (isDamaged && breaks > 0) openQuoteLine ||= line;
      if (cells.some(isFilled)) rows.push({ line, cells, isDamaged, isHeading: looksLikeHeading(cells) });
      line += breaks + 1;
    });
  }

  await new Promise((complete) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline,
      complete,
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        appendChunk(results);
        parser.pause();
        void pace.rest(results.meta.cursor / text.length).then(() => parser.resume());
      },
    } as Papa.ParseConfig<string[]>);
  });
  // The rows after such a mark were read as part of one cell, and would vanish.
  if (openQuoteLine) refuse({ code: 'openQuote', line: openQuoteLine });
  return {
    rows,
    delimiter,
    needsNormalization: text.normalize('NFKC') !== text,
    getExcerpt: createExcerptReader(text, delimiter, newline),
  };
}

/** Returns a function that gives the start of the row at a line number. It retains `text`, not the parsed rows. */
function createExcerptReader(text: string, delimiter: string, newline: '\r' | '\n'): Table['getExcerpt'] {
  let lines: string[] | undefined;
  return (line) => {
    lines ??= text.split(newline);
    const rowText = lines.slice(line - 1, line - 1 + EXCERPT_LINE_COUNT).join(newline);
    const [cells = []] = Papa.parse<string[]>(rowText, { delimiter, newline, preview: 1 }).data;
    return cells.filter(isFilled).join(' · ').slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  };
}

/** Whether a row could be column names: several cells, none of them a number or a date. */
function looksLikeHeading(cells: readonly string[]): boolean {
  return !cells.some(isFigure) && cells.filter(isFilled).length >= 3;
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

function isFigure(cell: string): boolean {
  return FIGURE.test(cell);
}

/** Picks the separator that gives the widest header. Papa's own guess fails on title rows and decimal commas. */
function detectDialect(sample: string): { separator: string; newline: '\r' | '\n' } {
  const separators = SEPARATORS.filter((separator) => separator === ',' || sample.includes(separator));
  const candidates = separators.map((separator) => {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter: separator, preview: 30 });
    const headers = data.filter(looksLikeHeading).map((cells) => cells.filter((cell) => /[^\s"]/.test(cell)));
    const headerWidth = getMaxWidth(headers);
    return { separator, meta, headerWidth, rowWidth: headerWidth ? 0 : getMaxWidth(data) };
  });
  const { separator, meta } = candidates.reduce((best, next) =>
    (next.headerWidth - best.headerWidth || next.rowWidth - best.rowWidth) > 0 ? next : best,
  );
  // Splitting at LF also handles CRLF and mixed line endings, because cells are trimmed when read.
  return { separator, newline: meta.linebreak === '\r' ? '\r' : '\n' };
}

function getMaxWidth(rows: string[][]): number {
  return Math.max(0, ...rows.map((cells) => cells.length));
}
