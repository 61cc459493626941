import type { Trade } from '@domain/trades/schema';
import type { Sql } from '../db/database';

const EXECUTIONS_JSON = `(
  SELECT json_strip_nulls(json_agg(json_build_object(
    'id', e.id, 'action', e.action, 'quantity', e.quantity::text, 'price', e.price::text, 'fees', e.fees::text,
    'executedAt', iso(e.executed_at), 'event', e.event, 'tradeDate', e.trade_date, 'sourceKey', e.source_key,
    'priceAllocated', nullif(e.price_allocated, false)
  ) ORDER BY e.position))
  FROM executions e WHERE e.user_id = l.user_id AND e.trade_id = l.trade_id AND e.leg_id = l.id)`;

const LEGS_JSON = `(
  SELECT json_agg(json_build_object(
    'id', l.id, 'kind', l.kind, 'side', l.side, 'strike', l.strike::text, 'expiry', l.expiry,
    'multiplier', l.multiplier, 'executions', ${EXECUTIONS_JSON}
  ) ORDER BY l.position)
  FROM legs l WHERE l.user_id = t.user_id AND l.trade_id = t.id)`;

/** The arguments of `json_build_object` that make a `Trade` from `trades t`. Pass the result to `asTrade`. */
export const TRADE_FIELDS = `
  'id', t.id, 'instrument', t.instrument, 'ticker', t.ticker, 'strategy', t.strategy, 'direction', t.direction,
  'plannedStop', t.planned_stop::text, 'plannedTarget', t.planned_target::text, 'notes', t.notes, 'tags', t.tags,
  'updatedAt', iso(t.updated_at), 'origin', t.origin, 'needsAttention', t.needs_attention, 'legs', ${LEGS_JSON}`;

/** Respells a stored trade as the schema does, where a flag that is off is left out. */
export function asTrade<T extends Trade>(stored: T): T {
  if (!stored.needsAttention) delete stored.needsAttention;
  return stored;
}

/** A trade that isn't deleted. */
export async function findTrade(sql: Sql, userId: string, id: string): Promise<Trade | undefined> {
  const [row] = await sql.query<{ trade: Trade }>(
    `SELECT json_build_object(${TRADE_FIELDS}) AS trade FROM trades t
     WHERE user_id = $1 AND id = $2 AND NOT deleted`,
    [userId, id],
  );
  return row && asTrade(row.trade);
}
