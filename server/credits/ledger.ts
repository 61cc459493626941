import { addCredits, balanceAt, CREDIT_COSTS, nextGrantAt, type CreditUse } from '@domain/credits';
import { HOUR_MS, type Instant } from '@domain/time/zone';
import type { AccountChange } from '../account/change';
import type { Account } from '../account/sql';
import { ApiError, tooMany } from '../http/errors';

type Reason = CreditUse | 'weekly_grant' | 'refund';

interface Holder extends Pick<AccountChange, 'sql' | 'now'> {
  account: Pick<Account, 'id' | 'creditBalance'>;
}

/** The only write to a balance, so that it always equals the ledger's sum. */
export async function post(
  { sql, account, now }: Holder,
  delta: number,
  reason: Reason,
  jobId?: string,
): Promise<void> {
  await sql.query(
    `WITH entry AS (
       INSERT INTO credit_ledger (user_id, delta, reason, ref_id, created_at) VALUES ($1, $2, $3, $4, $5)
     )
     UPDATE user_profiles SET credit_balance = credit_balance + $2 WHERE id = $1`,
    [account.id, delta, reason, jobId, now],
  );
  account.creditBalance += delta;
}

export function isGrantDue({ creditsRefreshedAt }: Account, now: Date): boolean {
  return nextGrantAt(new Date(creditsRefreshedAt)) <= now;
}

export async function grantWeeklyCredits(change: AccountChange): Promise<void> {
  const { sql, account, now } = change;
  const { creditBalance: balance, creditsRefreshedAt: refreshedAt } = account;
  const granted = balanceAt({ balance, refreshedAt }, now) - balance;
  if (granted > 0) await post(change, granted, 'weekly_grant');
  await sql.query('UPDATE user_profiles SET credits_refreshed_at = $2 WHERE id = $1', [account.id, now]);
  account.creditsRefreshedAt = now.toISOString();
}

export async function debit(change: AccountChange, use: CreditUse, jobId: string): Promise<void> {
  const cost = CREDIT_COSTS[use];
  const { creditBalance } = change.account;
  if (creditBalance < cost) {
    throw new ApiError(
      'insufficient_credits',
      `Not enough credits: this takes ${cost} and you have ${creditBalance}`,
    );
  }
  await post(change, -cost, use, jobId);
}

export function refund(change: AccountChange, use: CreditUse, jobId: string): Promise<void> {
  const { creditBalance } = change.account;
  return post(change, addCredits(creditBalance, CREDIT_COSTS[use]) - creditBalance, 'refund', jobId);
}

/** A failed call is refunded, so credits alone don't bound what a user can ask of the model. */
export async function checkHourlyDebits({ sql, account, now }: AccountChange, limit: number): Promise<void> {
  const [oldest] = await sql.query<{ createdAt: Instant }>(
    `SELECT created_at AS "createdAt" FROM credit_ledger WHERE user_id = $1 AND delta < 0 AND created_at > $2
     ORDER BY created_at DESC OFFSET $3 LIMIT 1`,
    [account.id, new Date(now.getTime() - HOUR_MS), limit - 1],
  );
  if (oldest) throw tooMany('AI requests', Date.parse(oldest.createdAt) + HOUR_MS - now.getTime());
}
