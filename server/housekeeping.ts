import { DAY_MS } from '@domain/time/zone';
import { changeAccount } from './account/change';
import { usersWithOverdueJobs } from './ai/jobs';
import type { Services } from './services';

/** How long an Idempotency-Key is remembered. */
const JOB_RETENTION_MS = 7 * DAY_MS;

/** Refunds the jobs of dead processes and drops what has expired. Any number of processes may run it at once. */
export async function tidyUp(services: Services): Promise<void> {
  const { db } = services;
  const now = services.clock();
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
  await db.query("DELETE FROM ai_jobs WHERE status <> 'pending' AND due_at <= $1", [
    new Date(now.getTime() - JOB_RETENTION_MS),
  ]);
  for (const userId of await usersWithOverdueJobs(db, now)) {
    await changeAccount(services, userId, async () => {});
  }
}
