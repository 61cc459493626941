import { Router } from 'express';
import { settledAccount } from '../account/change';
import { authenticate } from '../auth/sessions';
import type { Services } from '../services';

export function creditRoutes(services: Services): Router {
  return Router().get('/credits', async (request, response) => {
    const account = await settledAccount(services, await authenticate(services, request));
    response.json({ balance: account.creditBalance });
  });
}
