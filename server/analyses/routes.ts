import { Router } from 'express';
import { z } from 'zod';
import { idSchema } from '@domain/ids';
import type { AnalyzeReply } from '@domain/sync/contract';
import { NEW_YORK } from '@domain/time/zone';
import { idempotencyKey, zoneSchema } from '../ai/input';
import { runJob } from '../ai/runJob';
import { authenticate } from '../auth/sessions';
import { bodyReader, parseInput } from '../http/input';
import type { Services } from '../services';
import { analysisTask } from './task';

const paramsSchema = z.object({ id: idSchema });
const readBody = bodyReader(z.object({ timeZone: zoneSchema.nullish() }));

export function analysisRoutes(services: Services): Router {
  return Router().post('/trades/:id/analyze', async (request, response) => {
    const account = await authenticate(services, request);
    const params = parseInput(paramsSchema, request.params);
    const { timeZone } = await readBody(request, response);

    const task = analysisTask(params.id, timeZone ?? NEW_YORK);
    const { id, answer, balance } = await runJob(services, account.id, idempotencyKey(request), task);
    response.json({ id, ...answer, balance } satisfies AnalyzeReply);
  });
}
