import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Client, type Pool } from 'pg';
import fixture from '../../test/fixtures/schema-1.json';
import { startTestServer, type TestServer } from '../../test/support/server';
import { clientFor, item } from '../../test/support/serverClient';
import { createTestDatabase, type TestDatabase } from '../../test/support/serverDatabase';
import { ledgerOf } from '../../test/support/serverSuite';

// schema-1.sql is a database of the first release, and schema-1.json is its first pull. Neither is
// regenerated: a schema change adds a migration, and these tests must pass after it.
const DUMP_PATH = join(__dirname, '../../test/fixtures/schema-1.sql');

const stockTrade = fixture.page.trades.find(({ ticker }) => ticker === 'AAPL')!;

let database: TestDatabase;
let server: TestServer;

beforeEach(async () => {
  database = await createTestDatabase();
  const client = new Client(database.url);
  await client.connect();
  await client.query(await readFile(DUMP_PATH, 'utf8'));
  await client.end();
  server = await startTestServer({
    databaseUrl: database.url,
    authSecret: fixture.authSecret,
    clock: () => new Date(fixture.now),
  });
});
afterEach(async () => {
  await server.close();
  await database.drop();
});

const createClient = () => clientFor(server.url, fixture.session);

async function listSchemaDefinitions(pool: Pool) {
  const { rows } = await pool.query(`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL SELECT conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    ORDER BY definition`);
  return rows.map(({ definition }) => definition);
}

describe('a database with the first schema', () => {
  it('migrates to the same schema as a new database', async () => {
    const newServer = await startTestServer();
    const expected = await listSchemaDefinitions(newServer.pool).finally(newServer.close);
    expect(await listSchemaDefinitions(server.pool)).toEqual(expected);
  });

  it('returns every stored row to an existing session', async () => {
    const page = await createClient().pull();

    expect(page.trades.map(({ ticker, realizedPnl }) => [ticker, realizedPnl]).sort()).toEqual([
      ['AAPL', '498'],
      ['BRK.B', '0'],
      ['KO', '248.69999999'],
      ['SPY', '50'],
      ['XOM', '498'],
    ]);
    for (const collection of ['trades', 'analyses', 'reviews', 'xpEvents', 'conflicts'] as const) {
      for (const expected of fixture.page[collection]) {
        expect(page[collection].find(({ id }) => id === expected.id)).toMatchObject(expected);
      }
    }
    expect(page.journalDays.sort()).toEqual(['2026-04-07', '2026-04-08']);
    expect(page.profile).toMatchObject(fixture.page.profile);
  });

  it('signs the same address in to the same account', async () => {
    expect((await server.signIn(fixture.email)).userId).toBe(fixture.session.userId);
  });

  it("continues from a device's stored revision and cursor", async () => {
    const client = createClient();
    const payload = { ...stockTrade, notes: 'Edited', baseRevision: stockTrade.revision };
    await client.push(item('trade', 'upsert', stockTrade.id, payload));

    expect(await client.pull(fixture.page.cursor)).toMatchObject({
      trades: [{ notes: 'Edited' }],
      conflicts: [],
    });
  });

  it('does not debit a stored Idempotency-Key again', async () => {
    const { body } = await createClient().analyze(stockTrade.id, 'schema-1-analysis');

    expect(body.id).toBe(fixture.page.analyses[0]?.id);
    expect(await ledgerOf(server.pool, fixture.session.userId)).toEqual({
      weekly_grant: 10,
      analysis: -1,
      review_summary: -2,
    });
  });
});
