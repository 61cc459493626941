import { DatabaseError, Pool, TypeOverrides, types, type PoolClient, type QueryConfig } from 'pg';
import { ApiError } from '../http/errors';
import type { Logger } from '../logger';

export interface Sql {
  /** Dates come back as `YYYY-MM-DD`, instants as ISO 8601 and decimals as strings. */
  query<Row = unknown>(statement: string | QueryConfig, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Sql {
  pool: Pool;
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

export const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;

/** SQLSTATE for a lost connection, a read-only standby, a lack of resources and a shutdown. */
const OUTAGE = /^(08|25006|53|57)/;

const SESSION_SETUP = `
  SET DateStyle = ISO;
  -- Compiling a page's nested subqueries takes far longer than running them.
  SET jit = off;
  -- With the default of 4 and stale statistics, each pull page sorts all of the user's remaining rows.
  SET random_page_cost = 1.1;
  -- A frozen process must not hold a user's lock for good.
  SET idle_in_transaction_session_timeout = '30s'`;

export function openDatabase(connectionString: string, size: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString,
    max: size,
    application_name: 'tickquill',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
    types: datesAsText(),
    onConnect: (client) => {
      client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
      return client.query(SESSION_SETUP);
    },
  });
  // The pool repeats an idle connection's error, which is logged above and would otherwise end the process.
  pool.on('error', () => {});

  async function transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch(throwUnavailable);
    const sql = sqlOn(client);
    try {
      await sql.query('BEGIN');
      const result = await work(sql);
      await sql.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      await client.query('ROLLBACK').then(() => client.release(), client.release);
      throw error;
    }
  }

  return { ...sqlOn(pool), pool, transaction };
}

/** Passes on a fault in a statement, and turns any other failure of the driver into a 503. */
export function rethrowFromDriver(error: unknown): never {
  if (error instanceof DatabaseError && error.severity !== 'FATAL' && !OUTAGE.test(error.code ?? ''))
    throw error;
  throwUnavailable(error);
}

function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', "The database can't be reached. Try again shortly.", { cause });
}

function sqlOn(connection: Pool | PoolClient): Sql {
  return {
    query: (statement, values) =>
      connection.query(statement, values).then(({ rows }) => rows, rethrowFromDriver),
  };
}

function datesAsText(): TypeOverrides {
  const toDate = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  const overrides = new TypeOverrides();
  overrides.setTypeParser(types.builtins.DATE, (text) => text);
  overrides.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => toDate(text).toISOString());
  return overrides;
}
