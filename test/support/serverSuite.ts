import { escapeIdentifier, type Pool } from 'pg';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** A Wednesday. */
const START = '2026-04-08T12:00:00.000Z';

/** One server for a file's tests, on a clock that stands still until it is moved and is reset for each test. */
export function serverForSuite(options: TestServerOptions = {}) {
  let now = new Date(START);
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer({ clock: () => now, ...options });
  });
  beforeEach(() => {
    now = new Date(START);
    server.ai.reset();
  });
  afterAll(() => server?.close());

  return {
    get server() {
      return server;
    },
    now: () => now.toISOString(),
    advance(ms: number) {
      now = new Date(now.getTime() + ms);
    },
  };
}

/** Every row of every table as text, with the tables found from the catalogue. */
export async function dumpTables(pool: Pool): Promise<Record<string, string[]>> {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1");
  const dump: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(
      `SELECT t::text AS row FROM ${escapeIdentifier(tablename)} t ORDER BY 1`,
    );
    dump[tablename] = rows.map(({ row }) => row);
  }
  return dump;
}

/** A user's ledger, summed by reason. Fails unless the whole sums to the stored balance. */
export async function ledgerOf(pool: Pool, userId: string): Promise<Record<string, number>> {
  const { rows } = await pool.query(
    `SELECT json_object_agg(reason, total) AS sums, sum(total)::int AS total,
            (SELECT credit_balance FROM user_profiles WHERE id = $1) AS balance
     FROM (SELECT reason, sum(delta) AS total FROM credit_ledger WHERE user_id = $1 GROUP BY reason) AS reasons`,
    [userId],
  );
  expect(rows[0].total).toBe(rows[0].balance);
  return rows[0].sums;
}
