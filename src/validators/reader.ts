import type { TFunction } from 'i18next';
import type { z } from 'zod';
import { readTypedNumber } from '@domain/money/typed';
import type { Instant } from '@domain/time/zone';
import { decimalSchema, positiveDecimalSchema, tradeSchema, type Trade } from '@domain/trades/schema';
import { findFaults } from '@domain/trades/validate';
import { DECIMAL_MARK } from '@/lib/numbers';

/** Where a fault goes that belongs to no field on screen. */
export const WHOLE_FORM = 'wholeForm';

interface Issue {
  field: string;
  message: string;
}

export interface Surroundings {
  t: TFunction;
  now: Instant;
  currencySymbol: string;
}

export type Reader = ReturnType<typeof createReader>;

/** Turns what a form holds into a trade, as far as it can, and tells the reader what is wrong with the rest. */
export type ReadForm<Values> = (values: Values, reader: Reader) => Trade;

export interface Reading {
  trade: Trade;
  issues: Issue[];
}

/** Reads `values`, applies the server's rules and schema to the trade, and reports each fault at its field. */
export function readForm<Values>(
  read: ReadForm<Values>,
  values: Values,
  surroundings: Surroundings,
): Reading {
  const reader = createReader(surroundings);
  const trade = read(values, reader);
  const isComplete = reader.issues.length === 0;

  for (const { code, path } of findFaults(trade, new Date(surroundings.now))) {
    const field = findField(trade, path, reader);
    // An unreadable fill is omitted from the trade, which would cause false faults in the other executions.
    const isLegTerm = field !== WHOLE_FORM && !path.includes('executions');
    if (isComplete || isLegTerm) reader.flag(field, surroundings.t(`faults.${code}`));
  }
  if (reader.issues.length === 0) {
    // Picked dates and derived numbers, such as 100 shares per contract, have not been through the schema yet.
    for (const { path, message } of tradeSchema.safeParse(trade).error?.issues ?? []) {
      reader.flag(findField(trade, path, reader), message);
    }
  }
  return { trade, issues: reader.issues };
}

/** Maps a `path` in `trade`, such as `['legs', 0, 'executions', 1, 'quantity']`, to the field that supplied it. */
function findField(trade: Trade, path: readonly PropertyKey[], reader: Reader): string {
  const [, legIndex, , executionIndex] = path;
  const leg = trade.legs[Number(legIndex)];
  const row = executionIndex === undefined ? leg : leg?.executions[Number(executionIndex)];
  return reader.fieldOf.get(`${row?.id}.${String(path.at(-1))}`) ?? WHOLE_FORM;
}

function createReader({ t, now, currencySymbol }: Surroundings) {
  const issues: Issue[] = [];

  function flag(field: string, message: string): null {
    if (!issues.some((issue) => issue.field === field)) issues.push({ field, message });
    return null;
  }

  function parse<T>(field: string, schema: z.ZodType<T>, value: unknown): T | null {
    const parsed = schema.safeParse(value);
    return parsed.success
      ? parsed.data
      : flag(field, parsed.error.issues[0]?.message ?? parsed.error.message);
  }

  /** Null when blank or wrong. A blank is wrong only when `ifBlank` says so. */
  const number = (schema: z.ZodType<string>) => (field: string, text: string, ifBlank?: string) => {
    if (text.trim() === '') return ifBlank ? flag(field, ifBlank) : null;
    const bare = /^[^\d.,-]\D*$/.test(currencySymbol) ? text.replace(currencySymbol, '$') : text;
    const typed = readTypedNumber(bare, DECIMAL_MARK);
    return typed.value === null
      ? flag(field, t(`faults.${typed.fault}`, { mark: DECIMAL_MARK }))
      : parse(field, schema, typed.value);
  };

  return {
    t,
    now,
    issues,
    /** The field behind each `<leg or execution id>.<property>`. */
    fieldOf: new Map<string, string>(),
    flag,
    parse,
    decimal: number(decimalSchema),
    positive: number(positiveDecimalSchema),
  };
}
