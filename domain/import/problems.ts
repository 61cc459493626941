/** A larger file is refused before it is parsed. */
export const IMPORT_LIMITS = { megabytes: 50, rows: 200_000 } as const;

export const MAX_FILE_BYTES = IMPORT_LIMITS.megabytes * 1_000_000;

export type SkipReason =
  | 'notATrade'
  | 'futures'
  | 'otherAsset'
  | 'otherCurrency'
  | 'transfer'
  | 'corporateAction'
  | 'afterCorporateAction'
  | 'openedEarlier'
  | 'afterMalformedRow'
  | 'repeat'
  | 'cancelled'
  | 'deleted'
  | 'future'
  | 'unreadable'
  | 'missing'
  | 'misaligned'
  | 'cashMismatch'
  | 'invalid';

const MALFORMED_ROW_REASONS: readonly SkipReason[] = [
  'unreadable',
  'missing',
  'misaligned',
  'cashMismatch',
  'future',
  'invalid',
];

/** Whether the row was skipped for an error that the user can correct in the file. */
export function isMalformed({ reason }: Pick<SkippedRow, 'reason'>): boolean {
  return MALFORMED_ROW_REASONS.includes(reason);
}

export interface SkippedRow {
  /** Where the row starts in the file, from 1. */
  line: number;
  reason: SkipReason;
  /** The column at fault, as the file names it, and what it held. For `invalid`, the field and its fault. */
  column?: string;
  value?: string;
  /** Set when only this much of the row's quantity was left out. */
  quantity?: string;
}

export type Refusal =
  | { code: 'tooLarge' | 'tooManyRows' | 'empty' | 'notText' | 'notAHistory' | 'noRows' | 'summaryOnly' }
  | { code: 'damagedBackup' | 'newerBackup' | 'readFailed' }
  | { code: 'openQuote'; line: number };

export const MATCHABLE_FIELDS = [
  'date',
  'symbol',
  'side',
  'time',
  'quantity',
  'price',
  'fees',
  'commission',
  'expiry',
  'strike',
  'optionType',
] as const;

export const REQUIRED_FIELDS: readonly MatchableField[] = ['date', 'symbol', 'quantity', 'price'];

export type MatchableField = (typeof MATCHABLE_FIELDS)[number];

/** Which column, counted from 0, holds each field. */
export type ColumnMatch = Partial<Record<MatchableField, number>>;

/** What the user has said about a file that doesn't say it by itself. */
export interface Answers {
  dateOrder?: 'monthFirst' | 'dayFirst';
  decimalMark?: '.' | ',';
  negativeFees?: 'costs' | 'rebates';
  columns?: ColumnMatch;
}

export interface ValueQuestion {
  about: 'dateOrder' | 'decimalMark' | 'negativeFees';
  line: number;
  value: string;
}

export interface ColumnsQuestion {
  about: 'columns';
  /** A name is empty where the file has no header. */
  columns: { name: string; sample: string }[];
  suggested: ColumnMatch;
}

export type Question = ValueQuestion | ColumnsQuestion;

export type Halt = { kind: 'refusal'; refusal: Refusal } | { kind: 'question'; question: Question };

/** Ends an import from any depth. `planImport` turns it into its outcome. */
export class ImportHalted extends Error {
  halt: Halt;
  constructor(halt: Halt) {
    super(halt.kind);
    this.halt = halt;
  }
}

/** Ends the reading of one row. It is no Error, as a stack trace for each of thousands of rows is slow. */
export class RowSkipped {
  why: Omit<SkippedRow, 'line'>;
  constructor(why: Omit<SkippedRow, 'line'>) {
    this.why = why;
  }
}

export function refuse(refusal: Refusal): never {
  throw new ImportHalted({ kind: 'refusal', refusal });
}

export function ask(question: Question): never {
  throw new ImportHalted({ kind: 'question', question });
}

export function skipRow(why: RowSkipped['why']): never {
  throw new RowSkipped(why);
}

/** The row that a caught `skipRow` left out. Anything else is thrown on. */
export function skippedBy(thrown: unknown, line: number): SkippedRow {
  if (thrown instanceof RowSkipped) return { line, ...thrown.why };
  throw thrown;
}
