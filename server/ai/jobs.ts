import type { CreditUse } from '@domain/credits';
import type { ErrorCode, JobStatus } from '@domain/sync/contract';
import type { Instant } from '@domain/time/zone';
import type { AccountChange } from '../account/change';
import { debit, refund } from '../credits/ledger';
import type { Sql } from '../db/database';

export type JobFailure = Extract<ErrorCode, `ai_${string}`>;

export interface JobTarget {
  kind: CreditUse;
  targetId: string;
}

export interface Job<Reply = unknown> extends JobTarget {
  id: string;
  status: JobStatus;
  reply: Reply | null;
  failure: JobFailure | null;
  dueAt: Instant;
}

export const AI_TIMEOUT_MS = 60_000;

/** Time for a live process to record its own result before another takes the job for abandoned. */
const SETTLING_MS = 5000;
const MAX_KEYS_PER_JOB = 100;

const COLUMNS = 'id, kind, target_id AS "targetId", status, reply, failure, due_at AS "dueAt"';

/** Charges for a new job and records it. */
export async function openJob(
  change: AccountChange,
  { id, kind, targetId }: JobTarget & { id: string },
  key: string | undefined,
  timeoutMs: number,
): Promise<void> {
  await debit(change, kind, id);
  await change.sql.query(
    `INSERT INTO ai_jobs (user_id, id, kind, target_id, idempotency_keys, status, due_at)
     VALUES ($1, $2, $3, $4, $5, 'pending', $6)`,
    [
      change.account.id,
      id,
      kind,
      targetId,
      key ? [key] : [],
      new Date(change.now.getTime() + timeoutMs + SETTLING_MS),
    ],
  );
}

/** The job that a request repeats: the one with its key, else the one under way, which then takes the key. */
export async function joinJob(
  { sql, account }: AccountChange,
  { kind, targetId }: JobTarget,
  key: string | undefined,
): Promise<string | undefined> {
  const [job] = await sql.query<{ id: string; hasKey: boolean }>(
    `SELECT id, ($4 = ANY(idempotency_keys)) IS TRUE AS "hasKey" FROM ai_jobs
     WHERE user_id = $1 AND kind = $2 AND target_id = $3 AND (status = 'pending' OR $4 = ANY(idempotency_keys))
     ORDER BY "hasKey" DESC LIMIT 1`,
    [account.id, kind, targetId, key],
  );
  if (job && key && !job.hasKey) {
    await sql.query(
      `UPDATE ai_jobs SET idempotency_keys = array_append(idempotency_keys, $3)
       WHERE user_id = $1 AND id = $2 AND cardinality(idempotency_keys) < $4`,
      [account.id, job.id, key, MAX_KEYS_PER_JOB],
    );
  }
  return job?.id;
}

/** A job with its user's balance. There is none once its trade or its account is deleted. */
export async function findJob<Reply>(sql: Sql, userId: string, id: string) {
  const [job] = await sql.query<Job<Reply> & { balance: number }>(
    `SELECT ${COLUMNS}, (SELECT credit_balance FROM user_profiles WHERE id = $1) AS balance
     FROM ai_jobs WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return job;
}

/** False when the job was cancelled or refunded meanwhile, and its result must be dropped. */
export async function completeJob(
  { sql, account }: AccountChange,
  id: string,
  reply: object,
): Promise<boolean> {
  const completed = await sql.query(
    `UPDATE ai_jobs SET status = 'done', reply = $3
     WHERE user_id = $1 AND id = $2 AND status = 'pending' RETURNING 1`,
    [account.id, id, reply],
  );
  return completed.length > 0;
}

/** Fails and refunds a job, unless it has already ended. */
export async function failJob(change: AccountChange, id: string, failure: JobFailure): Promise<void> {
  const { sql, account, stamp } = change;
  const [job] = await sql.query<Job>(
    `UPDATE ai_jobs SET status = 'failed', failure = $3
     WHERE user_id = $1 AND id = $2 AND status = 'pending' RETURNING ${COLUMNS}`,
    [account.id, id, failure],
  );
  if (!job) return;

  const [table, rowId] = job.kind === 'analysis' ? ['analyses', job.id] : ['reviews', job.targetId];
  await sql.query(`UPDATE ${table} SET status = 'failed', stamp = $3 WHERE user_id = $1 AND id = $2`, [
    account.id,
    rowId,
    stamp,
  ]);
  await refund(change, job.kind, id);
}

export async function refundOverdueJobs(change: AccountChange): Promise<void> {
  const overdue = await change.sql.query<{ id: string }>(
    "SELECT id FROM ai_jobs WHERE user_id = $1 AND status = 'pending' AND due_at <= $2",
    [change.account.id, change.now],
  );
  for (const { id } of overdue) await failJob(change, id, 'ai_timeout');
}

export async function usersWithOverdueJobs(sql: Sql, now: Date): Promise<string[]> {
  const users = await sql.query<{ id: string }>(
    "SELECT DISTINCT user_id AS id FROM ai_jobs WHERE status = 'pending' AND due_at <= $1",
    [now],
  );
  return users.map(({ id }) => id);
}

/** Forgets the jobs of targets that are gone, and refunds those still under way. */
export async function cancelJobs(
  change: AccountChange,
  kind: CreditUse,
  targetIds: readonly string[],
): Promise<void> {
  const jobs = await change.sql.query<Pick<Job, 'id' | 'status'>>(
    'DELETE FROM ai_jobs WHERE user_id = $1 AND kind = $2 AND target_id = ANY($3) RETURNING id, status',
    [change.account.id, kind, targetIds],
  );
  for (const { id, status } of jobs) if (status === 'pending') await refund(change, kind, id);
}
