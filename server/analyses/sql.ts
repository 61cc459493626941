import type { Critique } from '@domain/ai/answers';
import { executionsHash } from '@domain/trades/fingerprint';
import type { Trade } from '@domain/trades/schema';
import type { AccountChange } from '../account/change';
import { cancelJobs } from '../ai/jobs';
import type { Sql } from '../db/database';

/** An `Analysis`, from `analyses a`. */
export const ANALYSIS_JSON = `json_build_object(
  'id', a.id, 'tradeId', a.trade_id, 'status', a.status, 'score', a.score, 'strengths', a.strengths,
  'weaknesses', a.weaknesses, 'suggestions', a.suggestions, 'model', a.model,
  'executionsHash', a.executions_hash, 'createdAt', iso(a.created_at))`;

/** It is dated by its stamp, like a trade's `lastDeletedAt`, so that the two always compare truly. */
export async function startAnalysis(
  { sql, account, stamp }: AccountChange,
  id: string,
  trade: Trade,
): Promise<void> {
  await sql.query(
    `INSERT INTO analyses (user_id, id, trade_id, status, executions_hash, created_at, stamp)
     VALUES ($1, $2, $3, 'pending', $4, $5, $5)`,
    [account.id, id, trade.id, executionsHash(trade), stamp],
  );
}

export async function completeAnalysis(
  { sql, account, stamp }: AccountChange,
  id: string,
  { score, strengths, weaknesses, suggestions, model }: Critique & { model: string },
): Promise<void> {
  await sql.query(
    `UPDATE analyses
     SET status = 'done', score = $3, strengths = $4, weaknesses = $5, suggestions = $6, model = $7, stamp = $8
     WHERE user_id = $1 AND id = $2`,
    [account.id, id, score, strengths, weaknesses, suggestions, model, stamp],
  );
}

/** Removes the analyses of deleted trades, and refunds any that is still being made. */
export async function removeAnalyses(change: AccountChange, tradeIds: readonly string[]): Promise<void> {
  if (tradeIds.length === 0) return;
  await cancelJobs(change, 'analysis', tradeIds);
  await change.sql.query('DELETE FROM analyses WHERE user_id = $1 AND trade_id = ANY($2)', [
    change.account.id,
    tradeIds,
  ]);
}

/** The latest successful analysis of each of these trades that has one, by trade id. */
export async function latestAnalyses(sql: Sql, userId: string, tradeIds: readonly string[]) {
  const rows = await sql.query<Pick<Critique, 'score' | 'weaknesses'> & { tradeId: string }>(
    `SELECT DISTINCT ON (trade_id) trade_id AS "tradeId", score, weaknesses FROM analyses
     WHERE user_id = $1 AND trade_id = ANY($2) AND status = 'done' ORDER BY trade_id, created_at DESC`,
    [userId, tradeIds],
  );
  return new Map(rows.map((row) => [row.tradeId, row]));
}
