import type { Pool } from 'pg';
import { createInbox, type Inbox } from '../../dev/api/inbox';
import { DEV_AUTH_SECRET, DEV_POLICY } from '../../dev/api/settings';
import { signInThrough, type Session } from '../../dev/api/signIn';
import { createStandInAi, type StandInAi } from '../../dev/api/standInAi';
import { createApp } from '../../server/app';
import { createLogger } from '../../server/logger';
import { serve } from '../../server/serve';
import { openServices, type Policy, type ServiceOptions, type Services } from '../../server/services';
import { createTestDatabase } from './serverDatabase';

/** With a `databaseUrl`, that database is used and left in place. */
export type TestServerOptions = Partial<Omit<ServiceOptions, 'policy'>> & { policy?: Partial<Policy> };

export interface TestServer {
  url: string;
  databaseUrl: string;
  ai: StandInAi;
  inbox: Inbox;
  /** The server's own, and so new after each restart, like `services`. */
  readonly pool: Pool;
  readonly services: Services;
  signIn(email: string): Promise<Session>;
  /** Stops, and starts again on the same port and database. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** The real app on a loopback port and a throwaway database, with the stand-ins for mail and AI. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: async () => {} }
    : await createTestDatabase();
  const inbox = createInbox();
  const ai = createStandInAi();

  async function start(port: number) {
    const services = await openServices({
      poolSize: 5,
      authSecret: DEV_AUTH_SECRET,
      logger: createLogger('error'),
      mailer: inbox,
      ai,
      clock: () => new Date(),
      ...options,
      databaseUrl: database.url,
      policy: { ...DEV_POLICY, ...options.policy },
    });
    return { services, ...(await serve(createApp(services), services, { host: '127.0.0.1', port })) };
  }

  let running = await start(0).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  const url = `http://127.0.0.1:${running.port}`;

  return {
    url,
    databaseUrl: database.url,
    ai,
    inbox,
    get pool() {
      return running.services.db.pool;
    },
    get services() {
      return running.services;
    },
    signIn: (email) => signInThrough(url, inbox, email),
    async restart() {
      await running.close(0);
      running = await start(running.port);
    },
    async close() {
      await running.close(0);
      await database.drop();
    },
  };
}
