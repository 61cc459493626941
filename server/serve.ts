import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { MINUTE_MS } from '@domain/time/zone';
import { tidyUp } from './housekeeping';
import type { Services } from './services';

export interface RunningServer {
  port: number;
  /** Takes no more requests and lets those under way finish. AI calls that outlast the grace are refunded. */
  close(graceMs?: number): Promise<void>;
}

const HOUSEKEEPING_MS = 5 * MINUTE_MS;
/** With `REFUND_MS`, under the 10 s that process managers commonly allow before they kill. */
const GRACE_MS = 5000;
const REFUND_MS = 2000;
/** Longer than the 60 s for which proxies commonly reuse a connection, so that they are the ones to close it. */
const KEEP_ALIVE_MS = 75_000;

/** Listens, and owns `services` from then on. */
export async function serve(
  app: RequestListener,
  services: Services,
  address: { host: string; port: number },
): Promise<RunningServer> {
  const { db, lifetime, logger } = services;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app);
  try {
    await once(server.listen(address), 'listening');
  } catch (error) {
    await db.pool.end();
    throw error;
  }

  const housekeeping = setInterval(() => {
    lifetime.run(() => tidyUp(services)).catch((error) => logger.warn({ error }, 'housekeeping failed'));
  }, HOUSEKEEPING_MS);

  async function close(graceMs = GRACE_MS): Promise<void> {
    clearInterval(housekeeping);
    const timers = [
      // Node closes only the connections that are idle at the moment when it is asked.
      setInterval(() => server.closeIdleConnections(), 50),
      setTimeout(() => lifetime.hurry(), graceMs),
      setTimeout(() => server.closeAllConnections(), graceMs + REFUND_MS),
    ];
    await once(server.close(), 'close');
    await lifetime.settled();
    timers.forEach(clearTimeout);
    await db.pool.end();
  }

  return { port: (server.address() as AddressInfo).port, close };
}
