import { Router } from 'express';
import { z } from 'zod';
import type { SummaryReply } from '@domain/sync/contract';
import { periodAround, REVIEW_PERIODS } from '@domain/time/periods';
import { daySchema } from '@domain/time/schema';
import { idempotencyKey, zoneSchema } from '../ai/input';
import { runJob } from '../ai/runJob';
import { authenticate } from '../auth/sessions';
import { ApiError } from '../http/errors';
import { bodyReader, parseInput } from '../http/input';
import type { Services } from '../services';
import { summaryTask } from './task';

const paramsSchema = z.object({ period: z.enum(REVIEW_PERIODS), start: daySchema });
const readBody = bodyReader(z.object({ timeZone: zoneSchema }));

export function reviewRoutes(services: Services): Router {
  return Router().post('/reviews/:period/:start/summary', async (request, response) => {
    const account = await authenticate(services, request);
    const { period, start } = parseInput(paramsSchema, request.params);
    const range = periodAround(period, start);
    if (range.from !== start) throw new ApiError('invalid_request', `That ${period} starts on ${range.from}`);
    const { timeZone: zone } = await readBody(request, response);

    const task = summaryTask({ period, range, zone });
    const { answer, balance } = await runJob(services, account.id, idempotencyKey(request), task);
    response.json({ ...answer, balance } satisfies SummaryReply);
  });
}
