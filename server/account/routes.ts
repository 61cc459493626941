import { Router } from 'express';
import { authenticate } from '../auth/sessions';
import type { Services } from '../services';
import { deleteAccount } from './sql';

export function accountRoutes(services: Services): Router {
  return Router().delete('/account', async (request, response) => {
    const { id } = await authenticate(services, request);
    await services.db.transaction((sql) => deleteAccount(sql, id));
    response.status(204).end();
  });
}
