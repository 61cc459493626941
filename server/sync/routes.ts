import { Router } from 'express';
import { z } from 'zod';
import { LIMITS } from '@domain/limits';
import { pushRequestSchema } from '@domain/sync/contract';
import { instantSchema } from '@domain/time/schema';
import { settledAccount } from '../account/change';
import { authenticate } from '../auth/sessions';
import { bodyReader, parseInput } from '../http/input';
import type { Services } from '../services';
import { pull } from './pull';
import { push } from './push';

const readPush = bodyReader(pushRequestSchema, LIMITS.bodyBytes);
const pullQuerySchema = z.object({ since: instantSchema.optional() });

export function syncRoutes(services: Services): Router {
  const router = Router();

  router.get('/sync/pull', async (request, response) => {
    const account = await settledAccount(services, await authenticate(services, request));
    const { since } = parseInput(pullQuerySchema, { since: request.query.since || undefined });
    response.json(await pull(services, account, since));
  });

  router.post('/sync/push', async (request, response) => {
    const { id } = await authenticate(services, request);
    const { items } = await readPush(request, response);
    response.json({ results: await push(services, id, items) });
  });

  return router;
}
