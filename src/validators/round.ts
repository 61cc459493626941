import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { MULTIPLIERS, tradeSchema, type Leg } from '@domain/trades/schema';

const execution = tradeSchema.shape.legs.element.shape.executions.element;

/** Null stands for now on a round, and for the round's time on a fill. */
const momentSchema = execution.pick({ executedAt: true, tradeDate: true }).nullable();

/** One leg's part in a round. A blank quantity or fee comes from the round. */
const fillSchema = z.object({
  id: z.string(),
  price: z.string(),
  quantity: z.string(),
  fees: z.string(),
  moment: momentSchema,
  /** What a saved execution holds beyond the form's fields. */
  stored: z
    .object({ position: z.number(), sourceKey: z.string().optional(), allocatedPrice: z.string().optional() })
    .optional(),
});

/** An entry or an exit as it is typed: once for all the legs that took part. */
export const roundSchema = z.object({
  key: z.string(),
  action: execution.shape.action,
  event: execution.shape.event,
  moment: momentSchema,
  /** On an exit, blank is all that is open. */
  quantity: z.string(),
  fees: z.string(),
  /** Set when the round is priced as a whole. Until the user says which, the legs suggest credit or debit. */
  net: z.object({ price: z.string(), side: z.enum(['credit', 'debit']).nullable() }).nullable(),
  /** By leg id. */
  fills: z.record(z.string(), fillSchema),
});

export type Round = z.output<typeof roundSchema>;
export type Fill = z.output<typeof fillSchema>;

export function newRound(action: Round['action'], legs: readonly Pick<Leg, 'id'>[], quantity = ''): Round {
  const fills = Object.fromEntries(legs.map(({ id }) => [id, newFill()]));
  return { key: randomUUID(), action, moment: null, quantity, fees: '', net: null, fills };
}

export function newFill(): Fill {
  return { id: randomUUID(), price: '', quantity: '', fees: '', moment: null };
}

/** The round with a leg taken in or left out. */
export function withLeg(round: Round, legId: string, takesPart: boolean): Round {
  const { [legId]: fill = newFill(), ...others } = round.fills;
  return { ...round, fills: takesPart ? { ...others, [legId]: fill } : others };
}

export function isBlank({ quantity, fees, net, moment, fills }: Round): boolean {
  const typed = [
    quantity,
    fees,
    net?.price,
    ...Object.values(fills).flatMap((fill) => [fill.price, fill.quantity, fill.fees]),
  ];
  return moment === null && typed.every((text) => !text?.trim());
}

export function isStored({ fills }: Round): boolean {
  return Object.values(fills).some((fill) => fill.stored);
}

/** A net price needs several legs, all of them options. */
export function allowsNetPrice(round: Round, legs: readonly Pick<Leg, 'id' | 'kind'>[]): boolean {
  const parts = legs.filter(({ id }) => id in round.fills);
  return parts.length > 1 && parts.every(({ kind }) => kind !== 'stock');
}

/** With options among its legs, a round is counted in contracts and its shares follow at 100 each. */
export function countsContracts(round: Round, legs: readonly Pick<Leg, 'id' | 'kind'>[]): boolean {
  return legs.some(({ id, kind }) => id in round.fills && kind !== 'stock');
}

/** The quantity of `leg` per unit of its round's quantity: 100 for shares in a round that counts contracts. */
export function getLotSize(leg: Pick<Leg, 'kind'>, isInContracts: boolean): bigint {
  return BigInt(leg.kind === 'stock' && isInContracts ? MULTIPLIERS.call : 1);
}
