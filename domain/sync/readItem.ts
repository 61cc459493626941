import { z } from 'zod';
import { idSchema } from '../ids';
import { LIMITS } from '../limits';
import { xpEventFor, type XpEvent } from '../progress/xp';
import { settingsSchema, type Settings } from '../settings';
import { daySchema, instantSchema } from '../time/schema';
import type { Day, Instant } from '../time/zone';
import { FAULTS } from '../trades/faults';
import type { Trade } from '../trades/schema';
import { checkTrade, type TradeCheck } from '../trades/validate';
import type { ReceivedItem } from './contract';
import { firstIssue } from './errors';

export interface TradeWrite {
  kind: 'trade';
  tradeId: string;
  /** Null for a delete that leaves the server's content as it is. */
  trade: Trade | null;
  deleted: boolean;
  updatedAt: Instant;
  revision: string;
  /** The revision that it started from: null for a new trade, undefined for a delete that names none. */
  base: string | null | undefined;
}

type Intent =
  | TradeWrite
  | { kind: 'settle'; conflictId: string }
  | { kind: 'settings'; values: Partial<Settings>; updatedAt: Instant }
  | { kind: 'journalDay'; day: Day }
  | { kind: 'xpEvent'; event: XpEvent }
  | { kind: 'invalid'; message: string };

export interface CheckedItem extends ReceivedItem {
  intent: Intent;
}

/**
 * A delete may hold future executions. Otherwise deleting a rejected trade would store no tombstone,
 * and a delayed copy of its upsert could recreate it.
 */
const TOMBSTONE_MAX_EXECUTED_AT = new Date('9999-12-31T00:00:00Z');

const versionSchema = z.object({ updatedAt: instantSchema.nullish(), baseRevision: idSchema.nullish() });

const settingsChangeSchema = settingsSchema.partial().extend({ updatedAt: instantSchema });

const xpClaim = <R extends string>(reason: R, cause: z.ZodType<string>) =>
  z.object({ reason: z.literal(reason), cause, createdAt: instantSchema });

const xpClaimSchema = z.discriminatedUnion(
  'reason',
  [
    xpClaim('log_trade', idSchema),
    xpClaim('close_trade', idSchema),
    xpClaim('review_read', z.string().regex(/^(week|month):\d{4}-\d\d-\d\d$/)),
    xpClaim('streak_bonus', daySchema),
  ],
  "A device can't claim XP for that reason",
);

/** Works out what an untrusted item asks for. A time in the future is brought back to `now`. */
export function readItem(item: ReceivedItem, now: Instant): CheckedItem {
  return { ...item, intent: intentOf(item, now) };
}

function intentOf(item: ReceivedItem, now: Instant): Intent {
  switch (`${item.entity} ${item.op}`) {
    case 'trade upsert':
    case 'trade delete':
      return readTradeWrite(item, now);
    case 'conflict delete':
      return read(idSchema, item.entityId, (conflictId) => ({ kind: 'settle', conflictId }));
    case 'profile upsert':
      return read(settingsChangeSchema, item.payload, ({ updatedAt, ...values }) => ({
        kind: 'settings',
        values,
        updatedAt: earlier(updatedAt, now),
      }));
    case 'journalDay upsert':
      return read(daySchema, item.entityId, (day) => ({ kind: 'journalDay', day }));
    case 'xpEvent upsert':
      return read(xpClaimSchema, item.payload, ({ reason, cause, createdAt }) => ({
        kind: 'xpEvent',
        event: xpEventFor(reason, cause, earlier(createdAt, now)),
      }));
    default:
      return invalid("A device can't make that kind of change");
  }
}

function readTradeWrite({ id, entityId, op, payload }: ReceivedItem, now: Instant): Intent {
  const deleted = op === 'delete';
  const maxExecutedAt = deleted ? TOMBSTONE_MAX_EXECUTED_AT : new Date(Date.parse(now) + LIMITS.clockSkewMs);
  const checked = checkSize(payload) ?? checkTrade(payload, maxExecutedAt);
  if (!checked.trade && !deleted) return invalid(checked.message);

  const { trade } = checked;
  if (!idSchema.safeParse(entityId).success || (trade && trade.id !== entityId)) {
    return invalid("The item's entityId must be its payload's id");
  }
  return read(versionSchema, payload ?? {}, ({ updatedAt, baseRevision }) => ({
    kind: 'trade',
    tradeId: entityId,
    trade,
    deleted,
    updatedAt: earlier(updatedAt ?? now, now),
    revision: id,
    base: deleted ? baseRevision : (baseRevision ?? null),
  }));
}

/** The schema reads every element before it counts them, which would take seconds for a huge list. */
function checkSize(payload: unknown): TradeCheck | null {
  const refusal = (message: string) => ({ trade: null, message, path: [] });
  const legs = listAt(payload, 'legs');
  if (listAt(payload, 'tags').length > LIMITS.tags) return refusal(FAULTS.tooManyTags);
  if (legs.length > LIMITS.legs) return refusal(FAULTS.tooManyLegs);
  const executions = legs.reduce((count: number, leg) => count + listAt(leg, 'executions').length, 0);
  return executions > LIMITS.executions ? refusal(FAULTS.tooManyExecutions) : null;
}

function listAt(value: unknown, key: string): unknown[] {
  const list = (value as Record<string, unknown> | null | undefined)?.[key];
  return Array.isArray(list) ? list : [];
}

function read<T>(schema: z.ZodType<T>, value: unknown, toIntent: (data: T) => Intent): Intent {
  const parsed = schema.safeParse(value);
  return parsed.success ? toIntent(parsed.data) : invalid(firstIssue(parsed.error));
}

function invalid(message: string): Intent {
  return { kind: 'invalid', message };
}

function earlier(a: Instant, b: Instant): Instant {
  return a < b ? a : b;
}
