import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE = '3D000';

/** The local server, as the role that its usual installers create: the developer's own, or `postgres`. */
export async function localDatabaseUrl(database: string): Promise<string> {
  const port = process.env.PGPORT ?? 5432;
  const urlAs = (role: string) => `postgresql://${encodeURIComponent(role)}@127.0.0.1:${port}/postgres`;
  const own = urlAs(process.env.PGUSER ?? userInfo().username);
  const url = await runOn(own, 'SELECT 1').then(
    () => own,
    () => urlAs('postgres'),
  );
  return withDatabase(url, database);
}

/** Creates the database unless it exists. Throws an error that says what to do when it can't. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await runOn(url, 'SELECT 1').catch((error: unknown) => {
      if (!(error instanceof DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
      return runOn(withDatabase(url, 'postgres'), `CREATE DATABASE ${quotedName(url)}`);
    });
  } catch (cause) {
    throw new Error(advice(url, cause as NodeJS.ErrnoException), { cause });
  }
}

export function dropDatabase(url: string): Promise<void> {
  return runOn(withDatabase(url, 'postgres'), `DROP DATABASE ${quotedName(url)} WITH (FORCE)`);
}

export function withDatabase(url: string, database: string): string {
  return Object.assign(new URL(url), { pathname: `/${database}` }).href;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function quotedName(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

function advice(url: string, { message, code }: NodeJS.ErrnoException): string {
  const { host, pathname } = new URL(url);
  return [
    `PostgreSQL at ${host}${pathname} can't be used (${message || code}).`,
    'Start PostgreSQL, or name a running server and a role that may create databases:',
    '  export DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/tickquill_dev',
  ].join('\n');
}
