import type { StoredTrade } from '@domain/sync/rows';
import type { Instant } from '@domain/time/zone';
import { amountText } from '@domain/money/decimal';
import { evaluateTrade } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import type { AccountChange } from '../account/change';
import { insertRows, upsertRows } from '../db/bulk';

export interface TradeSave {
  row: StoredTrade;
  /** What it replaces. */
  before: Trade | undefined;
  bytes: number;
  stamp: Instant;
}

/** Writes any number of trades with their legs and executions, in at most four statements. */
export async function saveTrades(
  { sql, account }: AccountChange,
  saves: readonly TradeSave[],
): Promise<void> {
  const userId = account.id;
  await upsertRows(
    sql,
    'trades',
    saves.map((save) => tradeRow(userId, save)),
  );

  const rebuilt = saves.filter(
    ({ row, before }) => !before || JSON.stringify(before.legs) !== JSON.stringify(row.trade.legs),
  );
  const replacedIds = rebuilt.flatMap(({ before }) => before?.id ?? []);
  if (replacedIds.length > 0) {
    await sql.query('DELETE FROM legs WHERE user_id = $1 AND trade_id = ANY($2)', [userId, replacedIds]);
  }
  await insertRows(
    sql,
    'legs',
    rebuilt.flatMap(({ row }) => legRows(userId, row.trade)),
  );
  await insertRows(
    sql,
    'executions',
    rebuilt.flatMap(({ row }) => executionRows(userId, row.trade)),
  );
}

function tradeRow(userId: string, { row, bytes, stamp }: TradeSave) {
  const { trade } = row;
  const { status, outcome, pnl, opened, closed } = evaluateTrade(trade);
  return {
    user_id: userId,
    id: trade.id,
    instrument: trade.instrument,
    ticker: trade.ticker,
    strategy: trade.strategy,
    direction: trade.direction,
    planned_stop: trade.plannedStop,
    planned_target: trade.plannedTarget,
    notes: trade.notes,
    tags: trade.tags,
    origin: trade.origin,
    needs_attention: trade.needsAttention ?? false,
    status,
    outcome,
    realized_pnl: amountText(pnl),
    opened_at: opened.executedAt,
    closed_at: closed?.executedAt,
    closed_on: closed?.tradeDate,
    updated_at: trade.updatedAt,
    deleted: row.deleted,
    last_deleted_at: row.lastDeletedAt,
    revision: row.revision,
    aliases: row.aliases,
    bytes,
    stamp,
  };
}

function legRows(userId: string, trade: Trade) {
  return trade.legs.map(({ id, kind, side, strike, expiry, multiplier }, position) => ({
    user_id: userId,
    trade_id: trade.id,
    id,
    position,
    kind,
    side,
    strike,
    expiry,
    multiplier,
  }));
}

function executionRows(userId: string, trade: Trade) {
  return trade.legs.flatMap((leg) =>
    leg.executions.map((execution, position) => ({
      user_id: userId,
      trade_id: trade.id,
      leg_id: leg.id,
      id: execution.id,
      position,
      action: execution.action,
      quantity: execution.quantity,
      price: execution.price,
      fees: execution.fees,
      executed_at: execution.executedAt,
      event: execution.event,
      trade_date: execution.tradeDate,
      source_key: execution.sourceKey,
      price_allocated: execution.priceAllocated ?? false,
    })),
  );
}
