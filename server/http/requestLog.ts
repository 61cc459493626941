import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** One line a request, naming the route's pattern and nothing that the client sent or that identifies it. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const route: string | undefined = request.route?.path;
      const status = response.writableEnded ? response.statusCode : 'abandoned';
      const ms = Math.round(performance.now() - startedAt);
      logger[route === '/health' ? 'debug' : 'info'](
        { method: request.method, route, status, ms },
        'request',
      );
    });
    next();
  };
}
