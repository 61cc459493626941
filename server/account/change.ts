import type { Instant } from '@domain/time/zone';
import { refundOverdueJobs } from '../ai/jobs';
import { grantWeeklyCredits, isGrantDue } from '../credits/ledger';
import type { Sql } from '../db/database';
import { signedOut } from '../http/errors';
import type { Services } from '../services';
import { ACCOUNT_COLUMNS, type Account } from './sql';

/** A transaction that holds one user's lock. */
export interface AccountChange {
  sql: Sql;
  /** Its balance and XP follow the writes made so far. */
  account: Account;
  now: Date;
  /** Later than every earlier stamp of this user. Each changed row that devices pull must take it. */
  stamp: Instant;
}

/**
 * The one way to write a user's data. The user's writes take turns and commit in the order of their
 * stamps, so a pull that has seen one stamp has seen every earlier one.
 */
export function changeAccount<T>(
  { db, clock }: Services,
  userId: string,
  work: (change: AccountChange) => Promise<T>,
): Promise<T> {
  return db.transaction(async (sql) => {
    const now = clock();
    const [account] = await sql.query<Account>(
      `UPDATE user_profiles u SET clock = greatest(clock + interval '1 ms', $2) WHERE id = $1
       RETURNING ${ACCOUNT_COLUMNS}`,
      [userId, now],
    );
    if (!account) throw signedOut();

    const change = { sql, account, now, stamp: account.clock };
    if (isJobOverdue(account, now)) await refundOverdueJobs(change);
    if (isGrantDue(account, now)) await grantWeeklyCredits(change);
    return work(change);
  });
}

/** The account with every grant and refund that is due. Mostly none is, and then nothing is run. */
export async function settledAccount(services: Services, account: Account): Promise<Account> {
  const now = services.clock();
  if (!isJobOverdue(account, now) && !isGrantDue(account, now)) return account;
  return changeAccount(services, account.id, async (change) => change.account);
}

function isJobOverdue({ jobDueAt }: Account, now: Date): boolean {
  return jobDueAt !== null && Date.parse(jobDueAt) <= now.getTime();
}
