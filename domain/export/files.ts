import Papa from 'papaparse';
import { IMPORT_LIMITS, MAX_FILE_BYTES } from '../import/problems';
import { createPace } from '../pace';
import type { Zone } from '../time/zone';
import type { Entry } from '../trades/entry';
import { BACKUP_FORMAT, EXECUTION_COLUMNS, TRADE_COLUMNS } from './columns';
import { executionRows, tradeRow, type Cell } from './rows';

export const EXPORT_KINDS = ['executions', 'trades', 'backup'] as const;

export type ExportKind = (typeof EXPORT_KINDS)[number];

export interface ExportFile {
  name: string;
  mimeType: string;
  text: string;
}

interface ExportOptions {
  zone: Zone;
  now: Date;
  onProgress?: (done: number) => void;
}

interface Writer {
  extension: string;
  mimeType: string;
  write(entry: Entry): string;
  wrap(written: string[]): string;
}

/** Excel reads a CSV as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\ufeff';
const ROOM_FOR_HEADER = 1000;

/** Writes trades oldest first. A journal too large to be imported as one file comes in several. */
export async function exportFiles(
  kind: ExportKind,
  newestFirst: readonly Entry[],
  options: ExportOptions,
): Promise<ExportFile[]> {
  const { extension, mimeType, write, wrap } = writerOf(kind, options);
  const newPart = () => ({ written: [] as string[], bytes: ROOM_FOR_HEADER, lines: 0 });
  let part = newPart();
  const parts = [part];

  await createPace(options.onProgress).each([...newestFirst].reverse(), (entry) => {
    const text = write(entry);
    const bytes = new TextEncoder().encode(text).length + 2;
    const lines = text.split('\n').length;
    if (part.bytes + bytes > MAX_FILE_BYTES || part.lines + lines > IMPORT_LIMITS.rows)
      parts.push((part = newPart()));
    part.written.push(text);
    part.bytes += bytes;
    part.lines += lines;
  });

  const stem = `tickquill-${kind}-${options.zone.dayOf(options.now.toISOString())}`;
  return parts.map(({ written }, index) => ({
    name: `${stem}${parts.length > 1 ? `-part-${index + 1}` : ''}.${extension}`,
    mimeType,
    text: wrap(written),
  }));
}

function writerOf(kind: ExportKind, { zone, now }: ExportOptions): Writer {
  if (kind === 'executions') return csvWriter(EXECUTION_COLUMNS, ({ trade }) => executionRows(trade));
  if (kind === 'trades') return csvWriter(TRADE_COLUMNS, (entry) => [tradeRow(entry, zone)]);
  const { format, version } = BACKUP_FORMAT;
  return {
    extension: 'json',
    mimeType: 'application/json',
    write: ({ trade }) => JSON.stringify(trade),
    wrap: (trades) =>
      `{"format":"${format}","version":${version},"createdAt":"${now.toISOString()}","trades":[\n${trades.join(',\n')}\n]}\n`,
  };
}

function csvWriter<C extends string>(
  columns: Record<C, string>,
  rowsOf: (entry: Entry) => Record<C, Cell>[],
): Writer {
  // Where a spreadsheet splits at semicolons or tabs, unquoted text could start a new cell with a formula.
  const config = {
    columns: Object.keys(columns),
    header: false,
    quotes: (cell: Cell) => /[;\t]/.test(String(cell)),
  };
  return {
    extension: 'csv',
    mimeType: 'text/csv',
    write: (entry) => Papa.unparse(rowsOf(entry), config),
    wrap: (rows) => `${BYTE_ORDER_MARK}${[Papa.unparse([Object.values(columns)]), ...rows].join('\r\n')}\r\n`,
  };
}
