import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { readAnswer } from '@domain/ai/answers';
import type { Prompt } from '@domain/ai/prompt';
import { changeAccount, type AccountChange } from '../account/change';
import { checkHourlyDebits } from '../credits/ledger';
import type { Sql } from '../db/database';
import { ApiError } from '../http/errors';
import type { Services } from '../services';
import { completeJob, failJob, findJob, joinJob, openJob, type JobFailure, type JobTarget } from './jobs';

type WithModel<Answer> = Answer & { model: string };
type MakePrompt = (sql: Sql) => Promise<Prompt>;

/** What differs between an analysis and a summary. */
export interface AiTask<Answer> extends JobTarget {
  schema: z.ZodType<Answer>;
  /** Refuses the task by throwing, or marks it pending. The prompt is made later, outside the user's lock. */
  start(change: AccountChange, jobId: string): Promise<MakePrompt>;
  complete(change: AccountChange, jobId: string, answer: WithModel<Answer>): Promise<void>;
}

export interface JobResult<Answer> {
  id: string;
  answer: WithModel<Answer>;
  balance: number;
}

const POLL_MS = 250;

const FAILURES: Record<JobFailure, string> = {
  ai_invalid_output: "The AI's answer couldn't be used. You were not charged.",
  ai_timeout: 'The AI took too long to answer. You were not charged.',
  ai_unavailable: "The AI can't be reached right now. You were not charged.",
};

/**
 * Debits, asks the model, and stores the answer or refunds. A request that repeats a job gets that job's
 * outcome, whichever process runs it. No connection is held while the model works.
 */
export function runJob<Answer>(
  services: Services,
  userId: string,
  key: string | undefined,
  task: AiTask<Answer>,
): Promise<JobResult<Answer>> {
  const { policy, lifetime } = services;
  return lifetime.run(async (stopping) => {
    const { id, makePrompt } = await changeAccount(services, userId, async (change) => {
      const joinedId = await joinJob(change, task, key);
      if (joinedId) return { id: joinedId, makePrompt: null };

      const id = randomUUID();
      const makePrompt = await task.start(change, id);
      await checkHourlyDebits(change, policy.aiAttemptsPerHour);
      await openJob(change, { ...task, id }, key, policy.aiTimeoutMs);
      return { id, makePrompt };
    });

    if (makePrompt) {
      const outcome = await askModel(services, task, makePrompt, stopping);
      await changeAccount(services, userId, async (change) => {
        if ('failure' in outcome) await failJob(change, id, outcome.failure);
        else if (await completeJob(change, id, outcome.answer))
          await task.complete(change, id, outcome.answer);
      });
    }
    return awaitResult(services, userId, id, stopping);
  });
}

async function askModel<Answer>(
  { ai, db, policy, logger }: Services,
  { kind, schema }: AiTask<Answer>,
  makePrompt: MakePrompt,
  stopping: AbortSignal,
): Promise<{ answer: WithModel<Answer> } | { failure: JobFailure }> {
  const timeout = AbortSignal.timeout(policy.aiTimeoutMs);
  try {
    const { $schema, ...jsonSchema } = z.toJSONSchema(schema);
    const request = { ...(await makePrompt(db)), format: { name: kind, schema: jsonSchema } };
    const { text, model } = await ai.complete(request, AbortSignal.any([timeout, stopping]));
    const answer = readAnswer(schema, text);
    return answer === null ? { failure: 'ai_invalid_output' } : { answer: { ...answer, model } };
  } catch (error) {
    logger.warn({ error, kind }, 'AI call failed');
    return { failure: timeout.aborted ? 'ai_timeout' : 'ai_unavailable' };
  }
}

async function awaitResult<Answer>(
  services: Services,
  userId: string,
  id: string,
  stopping: AbortSignal,
): Promise<JobResult<Answer>> {
  for (;;) {
    const job = await findJob<WithModel<Answer>>(services.db, userId, id);
    if (!job) throw new ApiError('not_found', 'It was deleted before the AI answered');
    if (job.failure) throw new ApiError(job.failure, FAILURES[job.failure]);
    if (job.reply) return { id, answer: job.reply, balance: job.balance };
    if (stopping.aborted) throw new ApiError('unavailable', 'The server is restarting. Try again shortly.');

    if (Date.parse(job.dueAt) > services.clock().getTime()) await sleep(POLL_MS);
    else await changeAccount(services, userId, (change) => failJob(change, id, 'ai_timeout'));
  }
}
