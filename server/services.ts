import { createHasher, pinSecret, type Hasher } from './auth/secret';
import { openDatabase, type Database } from './db/database';
import { migrate } from './db/migrate';
import { createLifetime, type Lifetime } from './lifetime';
import type { Logger } from './logger';
import type { Ports } from './ports';

export interface Policy {
  /** Express's `trust proxy`: how many proxies stand in front, or their addresses. */
  trustProxy: number | string[];
  codesPerAddressPerHour: number;
  signInsPerClientPerHour: number;
  aiAttemptsPerHour: number;
  aiTimeoutMs: number;
}

export interface ServiceOptions extends Ports {
  databaseUrl: string;
  poolSize: number;
  authSecret: string;
  policy: Policy;
  logger: Logger;
}

/** What every route works with. */
export interface Services extends Ports {
  db: Database;
  hash: Hasher;
  policy: Policy;
  logger: Logger;
  lifetime: Lifetime;
}

/** Brings the database up to date and connects to it. */
export async function openServices(options: ServiceOptions): Promise<Services> {
  const { databaseUrl, poolSize, authSecret, ...handedIn } = options;
  await migrate(databaseUrl, options.logger);

  const db = openDatabase(databaseUrl, poolSize, options.logger);
  const hash = createHasher(authSecret);
  try {
    await pinSecret(db, hash);
  } catch (error) {
    await db.pool.end();
    throw error;
  }
  return { ...handedIn, db, hash, lifetime: createLifetime() };
}
