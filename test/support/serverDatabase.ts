import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase, localDatabaseUrl, withDatabase } from '../../dev/api/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own on the server of TEST_DATABASE_URL, else DATABASE_URL, else the local one. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tickquill_test_${randomBytes(8).toString('hex')}`;
  const server = process.env.TEST_DATABASE_URL || process.env.DATABASE_URL;
  const url = server ? withDatabase(server, name) : await localDatabaseUrl(name);
  await ensureDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
