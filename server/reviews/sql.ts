import type { Summary } from '@domain/ai/answers';
import type { Review } from '@domain/sync/contract';
import type { AccountChange } from '../account/change';

/** A `Review`, from `reviews r`. */
export const REVIEW_JSON = `json_build_object(
  'id', r.id, 'period', r.period, 'periodStart', r.period_start, 'status', r.status,
  'aiSummary', r.ai_summary, 'model', r.model, 'createdAt', iso(r.created_at))`;

/** An earlier summary stays until the new one is done. */
export async function startReview(
  { sql, account, stamp }: AccountChange,
  { id, period, periodStart }: Pick<Review, 'id' | 'period' | 'periodStart'>,
): Promise<void> {
  await sql.query(
    `INSERT INTO reviews (user_id, id, period, period_start, status, created_at, stamp)
     VALUES ($1, $2, $3, $4, 'pending', $5, $5)
     ON CONFLICT (user_id, id) DO UPDATE SET status = 'pending', stamp = $5`,
    [account.id, id, period, periodStart, stamp],
  );
}

export async function completeReview(
  { sql, account, stamp }: AccountChange,
  id: string,
  { summary, model }: Summary & { model: string },
): Promise<void> {
  await sql.query(
    `UPDATE reviews SET status = 'done', ai_summary = $3, model = $4, created_at = $5, stamp = $5
     WHERE user_id = $1 AND id = $2`,
    [account.id, id, summary, model, stamp],
  );
}
