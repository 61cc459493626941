import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { accountRoutes } from './account/routes';
import { analysisRoutes } from './analyses/routes';
import { authRoutes } from './auth/routes';
import { creditRoutes } from './credits/routes';
import { answerError, ApiError } from './http/errors';
import { logRequests } from './http/requestLog';
import { reviewRoutes } from './reviews/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

export function createApp(services: Services): Express {
  const app = express();
  app.set('trust proxy', services.policy.trustProxy);
  app.set('etag', false);

  app.use(logRequests(services.logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await services.db.query('SELECT 1');
    response.json({ status: 'ok' });
  });
  app.use(
    syncRoutes(services),
    authRoutes(services),
    accountRoutes(services),
    creditRoutes(services),
    analysisRoutes(services),
    reviewRoutes(services),
  );

  app.use(() => {
    throw new ApiError('not_found', 'There is no such route');
  });
  app.use(answerError(services.logger));
  return app;
}
