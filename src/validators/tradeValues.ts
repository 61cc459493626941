import { z } from 'zod';
import { recognizeStrategy, STRATEGY_LAYOUTS } from '@domain/options/strategy';
import {
  MULTIPLIERS,
  notesSchema,
  tagsSchema,
  tickerSchema,
  tradeSchema,
  type Leg,
  type Strategy,
  type Trade,
} from '@domain/trades/schema';
import type { Reader } from './reader';
import { readRound } from './readRound';
import { isBlank, isStored, roundSchema, type Round } from './round';

/** What the trade form holds. A draft is stored in this shape. */
export const tradeValuesSchema = tradeSchema
  .pick({ id: true, instrument: true, strategy: true, updatedAt: true, origin: true, needsAttention: true })
  .extend({
    ticker: z.string(),
    /** Null follows the legs. */
    direction: tradeSchema.shape.direction.nullable(),
    expiry: z.string(),
    legs: z.array(
      tradeSchema.shape.legs.element.pick({ id: true, kind: true, side: true }).extend({
        strike: z.string(),
        /** Null follows the trade's; blank is still to be chosen. */
        expiry: z.string().nullable(),
      }),
    ),
    rounds: z.array(roundSchema).min(1),
    plannedStop: z.string(),
    plannedTarget: z.string(),
    tags: z.array(z.string()),
    /** A tag that is still being typed. It is saved like the others. */
    newTag: z.string(),
    notes: z.string(),
  });

export type TradeValues = z.output<typeof tradeValuesSchema>;
export type LegValues = TradeValues['legs'][number];

const ONE_STRIKE: readonly Strategy[] = ['straddle', 'calendar'];

export function readTrade(values: TradeValues, reader: Reader): Trade {
  const { id, instrument, strategy, updatedAt, origin, needsAttention } = values;
  const ticker = reader.parse('ticker', tickerSchema, values.ticker) ?? '';
  const legs = values.rounds.reduce(
    (current, round, index) =>
      index > 0 && isBlank(round) && !isStored(round)
        ? current
        : readRound(current, round, `rounds.${index}`, reader),
    values.legs.map((leg, index) => readLeg(leg, `legs.${index}`, values, reader)),
  );
  const recognized = isLaidOut(legs) ? recognizeStrategy(legs) : null;

  return {
    id,
    instrument,
    ticker,
    strategy,
    direction:
      values.direction ??
      (recognized?.strategy === strategy ? recognized : STRATEGY_LAYOUTS[strategy]).direction,
    plannedStop: reader.decimal('plannedStop', values.plannedStop),
    plannedTarget: reader.decimal('plannedTarget', values.plannedTarget),
    notes: reader.parse('notes', notesSchema, values.notes) ?? '',
    tags: reader.parse('newTag', tagsSchema, withTag(values.tags, values.newTag)) ?? [],
    updatedAt,
    origin,
    needsAttention,
    legs: inStoredOrder(legs, values.rounds),
  };
}

/** Whether every leg has its strike and a fill, which is enough to name and draw the position. */
export function isLaidOut(legs: readonly Leg[]): boolean {
  return legs.every(
    ({ kind, strike, executions }) =>
      (kind === 'stock' || strike) && executions.some(({ action }) => action === 'open'),
  );
}

/** The strike that a leg takes while its own is blank. */
export function sharedStrike({ strategy, legs }: TradeValues): string {
  return ONE_STRIKE.includes(strategy) ? (legs[0]?.strike ?? '') : '';
}

export function withTag(tags: readonly string[], typed: string): string[] {
  const tag = typed.trim();
  const isKnown = tag === '' || tags.some((other) => other.toLowerCase() === tag.toLowerCase());
  return isKnown ? [...tags] : [...tags, tag];
}

function readLeg(
  { id, kind, side, strike, expiry }: LegValues,
  name: string,
  values: TradeValues,
  reader: Reader,
): Leg {
  const leg = { id, kind, side, strike: null, expiry: null, multiplier: MULTIPLIERS[kind], executions: [] };
  if (kind === 'stock') return leg;
  reader.fieldOf.set(`${id}.strike`, `${name}.strike`);
  reader.fieldOf.set(`${id}.expiry`, expiry === null ? 'expiry' : `${name}.expiry`);
  return {
    ...leg,
    strike: reader.decimal(`${name}.strike`, strike || sharedStrike(values)),
    expiry: (expiry ?? values.expiry) || null,
  };
}

/** Fills at the same instant run in their stored order, which grouping them into rounds must not change. */
function inStoredOrder(legs: Leg[], rounds: readonly Round[]): Leg[] {
  const positions = new Map(
    rounds.flatMap(({ fills }) => Object.values(fills).map(({ id, stored }) => [id, stored?.position])),
  );
  const positionOf = ({ id }: { id: string }) => positions.get(id) ?? Number.MAX_SAFE_INTEGER;
  return legs.map((leg) => ({
    ...leg,
    executions: [...leg.executions].sort((a, b) => positionOf(a) - positionOf(b)),
  }));
}
