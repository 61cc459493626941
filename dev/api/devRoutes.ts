import { json, Router, type Request } from 'express';
import { firstIssue } from '@domain/sync/errors';
import type { Inbox } from './inbox';
import { aiSettingSchema, type StandInAi } from './standInAi';

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;
const LOOPBACK_NAMES = ['localhost', '127.0.0.1', '[::1]'];

/** Routes that control the stand-ins. They expose sign-in codes, so they accept only loopback and `webOrigins`. */
export function createDevRoutes(inbox: Inbox, ai: StandInAi, webOrigins: readonly string[]): Router {
  const router = Router();

  router.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    if (isLocal(request, webOrigins)) next();
    else response.status(403).json(failure('forbidden', 'Only this machine may use the dev routes'));
  });

  router.get('/inbox', ({ query: { email } }, response) => {
    response.json(inbox.latest(typeof email === 'string' ? email : undefined) ?? null);
  });

  router.post('/ai', json(), (request, response) => {
    const { data, error } = aiSettingSchema.safeParse(request.body);
    if (error) return void response.status(400).json(failure('invalid_request', firstIssue(error)));
    ai.set(data);
    response.status(204).end();
  });

  return router;
}

/** The Host header counts too, or a site could point its own name at 127.0.0.1. */
function isLocal({ socket, hostname, headers: { origin } }: Request, webOrigins: readonly string[]): boolean {
  return (
    LOOPBACK_ADDRESS.test(socket.remoteAddress ?? '') &&
    LOOPBACK_NAMES.includes(hostname) &&
    (origin === undefined || webOrigins.includes(origin))
  );
}

function failure(code: string, message: string) {
  return { error: { code, message } };
}
