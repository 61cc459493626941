import Papa from 'papaparse';
import type { Pace } from '../../pace';
import { IMPORT_LIMITS, refuse } from '../problems';

export interface TableRow {
  line: number;
  /** As written, spaces included. */
  cells: string[];
  /** A stray quotation mark may have joined or cut its cells. */
  isDamaged: boolean;
}

export interface Table {
  /** Without the empty ones. */
  rows: TableRow[];
  delimiter: string;
}

const DELIMITERS = [', ', ',', '; ', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_000;
const CHUNK_LENGTH = 100_000;
const FIGURE = /\d\d|^\W*\d/;

export async function readTable(text: string, pace: Pace): Promise<Table> {
  const { delimiter, newline } = dialectOf(text.slice(0, SAMPLE_LENGTH));
  if (text.split(newline, IMPORT_LIMITS.rows + 3).length > IMPORT_LIMITS.rows + 2)
    refuse({ code: 'tooManyRows' });

  const rows: TableRow[] = [];
  const mayBreakLines = text.includes('"');
  let line = 1;
  let openQuoteLine = 0;

  function takeChunk({ data, errors }: Papa.ParseResult<string[]>): void {
    const damaged = new Set(errors.map(({ row }) => row));
    data.forEach((cells, index) => {
      const breaks = mayBreakLines ? cells.join('').split(newline).length - 1 : 0;
      const isDamaged = damaged.has(index);
      if (isDamaged && breaks > 0) openQuoteLine ||= line;
      if (cells.some(isFilled)) rows.push({ line, cells, isDamaged });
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
        takeChunk(results);
        parser.pause();
        void pace.rest(results.meta.cursor / text.length).then(() => parser.resume());
      },
    } as Papa.ParseConfig<string[]>);
  });
  // The rows after such a mark were read as part of one cell, and would vanish.
  if (openQuoteLine) refuse({ code: 'openQuote', line: openQuoteLine });
  return { rows, delimiter: delimiter.charAt(0) };
}

/** Whether a row could be column names: several cells, none of them a number or a date. */
export function looksLikeHeading(cells: readonly string[]): boolean {
  return !cells.some(isFigure) && cells.filter(isFilled).length >= 3;
}

export function isFilled(cell: string): boolean {
  return cell.trim() !== '';
}

function isFigure(cell: string): boolean {
  return FIGURE.test(cell);
}

/** Papa's own guess is misled by titles and decimal commas; the right delimiter gives the widest heading. */
function dialectOf(sample: string): { delimiter: string; newline: '\r' | '\n' } {
  const tried = DELIMITERS.map((delimiter) => {
    const { data, meta } = Papa.parse<string[]>(sample, { delimiter, preview: 30 });
    const widthOf = (rows: string[][]) => Math.max(0, ...rows.map((cells) => cells.length));
    const headingWidth = widthOf(data.filter(looksLikeHeading));
    return { delimiter, meta, headingWidth, width: headingWidth ? 0 : widthOf(data) };
  });
  const { delimiter, meta } = tried.reduce((best, next) =>
    (next.headingWidth - best.headingWidth || next.width - best.width) > 0 ? next : best,
  );
  // Splitting at LF also serves CRLF and a mix of both, since cells are trimmed when read.
  return { delimiter, newline: meta.linebreak === '\r' ? '\r' : '\n' };
}
