import { closedTrade, newUser, save } from '../../../test/support/serverClient';
import { serverForSuite } from '../../../test/support/serverSuite';
import type { Sql } from '../../db/database';
import { push } from '../push';

const suite = serverForSuite();

const createTrades = (length: number) => Array.from({ length }, () => closedTrade());

async function getRowsRead(sql: Sql): Promise<number> {
  const [statistics] = await sql.query<{ total: string }>(
    'SELECT sum(seq_tup_read + idx_tup_fetch) AS total FROM pg_stat_xact_user_tables',
  );
  return Number(statistics?.total);
}

it("a push does not read the user's other trades in a database with no table statistics", async () => {
  const user = await newUser(suite.server);
  await user.saveAll(createTrades(1000));
  const { services } = suite.server;
  const items = createTrades(50).map((trade) => save(trade));

  const rowsRead = await services.db.transaction(async (sql) => {
    // The counters cover one transaction, so the push runs inside this one.
    const db = { ...services.db, transaction: <T>(work: (sql: Sql) => Promise<T>) => work(sql) };
    const rowsReadBefore = await getRowsRead(sql);
    await push({ ...services, db }, user.userId, items);
    return (await getRowsRead(sql)) - rowsReadBefore;
  });

  // Each trade takes five foreign key checks: its own row, one leg, two executions and a receipt.
  expect(rowsRead).toBeGreaterThanOrEqual(5 * items.length);
  expect(rowsRead).toBeLessThan(6 * items.length);
});
