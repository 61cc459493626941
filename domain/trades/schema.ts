import { z } from 'zod';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { toUnits, unitsText } from '../money/decimal';
import { storableText } from '../text';
import { daySchema, instantSchema } from '../time/schema';
import { FAULTS } from './faults';

export const STRATEGIES = [
  'long_stock',
  'short_stock',
  'long_call',
  'long_put',
  'covered_call',
  'cash_secured_put',
  'vertical_spread',
  'iron_condor',
  'straddle',
  'strangle',
  'calendar',
  'other',
] as const;

export const DIRECTIONS = ['long', 'short', 'neutral'] as const;

export const MULTIPLIERS = { stock: 1, call: 100, put: 100 } as const;

const stop = (error: string) => ({ error, abort: true });

/** An optional field: absent and null both read as undefined, which JSON leaves out. */
const omittable = <T extends z.ZodType>(schema: T) =>
  schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();

/** A decimal of 0 or more, respelled in its shortest form. */
export const decimalSchema = z
  .string(FAULTS.notANumber)
  .regex(/^-?\d+(\.\d+)?$/, stop(FAULTS.notANumber))
  .regex(/^\d/, stop(FAULTS.negative))
  .regex(new RegExp(`^\\d{1,${LIMITS.integerDigits}}(\\.|$)`), stop(FAULTS.tooLarge))
  .regex(new RegExp(`^\\d+(\\.\\d{1,${LIMITS.decimals}})?$`), stop(FAULTS.tooPrecise))
  .transform((text) => unitsText(toUnits(text)));

export const positiveDecimalSchema = decimalSchema.refine((text) => text !== '0', FAULTS.notPositive);

export const tickerSchema = z
  .string(FAULTS.tickerMissing)
  .trim()
  .toUpperCase()
  .min(1, stop(FAULTS.tickerMissing))
  .max(LIMITS.tickerLength, stop(FAULTS.tickerInvalid))
  .regex(/^[$^./]?[A-Z0-9][A-Z0-9 ./&_:=-]*$/, FAULTS.tickerInvalid);

export const notesSchema = z.string().max(LIMITS.notesLength, FAULTS.notesTooLong).transform(storableText);

export const tagsSchema = z
  .array(
    z
      .string()
      .trim()
      .min(1, FAULTS.tagInvalid)
      .max(LIMITS.tagLength, FAULTS.tagInvalid)
      .transform(storableText),
  )
  .max(LIMITS.tags, FAULTS.tooManyTags);

const executionSchema = z.object({
  id: idSchema,
  action: z.enum(['open', 'close']),
  quantity: positiveDecimalSchema,
  price: decimalSchema,
  fees: decimalSchema,
  executedAt: instantSchema,
  /** What caused it, when it was no plain fill. Both sides of a roll or an assignment carry it. */
  event: omittable(z.enum(['roll', 'expiry', 'assignment', 'exercise', 'settlement'])),
  /** The date that it counts on in every time zone. With one, `executedAt` only orders it and isn't shown. */
  tradeDate: omittable(daySchema),
  /** An imported fill's identity. */
  sourceKey: omittable(z.string().max(LIMITS.sourceKeyLength).transform(storableText)),
  /** Its price was derived from a net price, so it is never presented as a real fill. */
  priceAllocated: omittable(z.boolean().transform((isAllocated) => isAllocated || undefined)),
});

const legSchema = z.object({
  id: idSchema,
  kind: z.enum(['stock', 'call', 'put']),
  side: z.enum(['buy', 'sell']),
  strike: decimalSchema.nullable().default(null),
  expiry: daySchema.nullable().default(null),
  multiplier: z.int(FAULTS.wrongMultiplier),
  executions: z.array(executionSchema).max(LIMITS.executions, FAULTS.tooManyExecutions),
});

/** A trade's shape and spelling. `findFaults` holds the rules that span fields. */
export const tradeSchema = z.object({
  id: idSchema,
  instrument: z.enum(['stock', 'option']),
  ticker: tickerSchema,
  strategy: z.enum(STRATEGIES),
  direction: z.enum(DIRECTIONS),
  plannedStop: decimalSchema.nullable().default(null),
  plannedTarget: decimalSchema.nullable().default(null),
  notes: notesSchema.nullish().transform((notes) => notes ?? ''),
  tags: tagsSchema.nullish().transform((tags) => tags ?? []),
  updatedAt: instantSchema,
  origin: z
    .enum(['manual', 'import'])
    .nullish()
    .transform((origin) => origin ?? 'manual'),
  /** A corporate action touched it, so its legs may no longer match the broker's. */
  needsAttention: omittable(z.boolean().transform((isFlagged) => isFlagged || undefined)),
  legs: z.array(legSchema).min(1, FAULTS.noLegs).max(LIMITS.legs, FAULTS.tooManyLegs),
});

/** What a trader records. Values are in the schema's spelling and are never changed in place. */
export type Trade = z.output<typeof tradeSchema>;
export type Leg = Trade['legs'][number];
export type Execution = Leg['executions'][number];
export type ExecutionEvent = NonNullable<Execution['event']>;
export type Strategy = Trade['strategy'];
export type Direction = Trade['direction'];
