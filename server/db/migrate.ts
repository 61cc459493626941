import { join } from 'node:path';
import runMigrations from 'node-pg-migrate';
import { Client } from 'pg';
import type { Logger } from '../logger';
import { CONNECT_TIMEOUT_MS } from './database';

/** Applies the migrations that are due, all or none. */
export async function migrate(connectionString: string, logger: Logger): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    const reason = cause.message || cause.code;
    throw new Error(`PostgreSQL at DATABASE_URL can't be reached: ${reason}`, { cause });
  });
  try {
    // The library's own lock fails when it is taken; a second process must wait its turn instead.
    await client.query("SELECT pg_advisory_lock(hashtext('tickquill migrations'))");
    const applied = await runMigrations({
      dbClient: client,
      dir: join(__dirname, '../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
    for (const { name } of applied) logger.info({ migration: name }, 'migrated');
  } finally {
    await client.end();
  }
}
