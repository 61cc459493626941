import { randomUUID } from 'node:crypto';
import { closedTrade, newUser } from '../../../test/support/serverClient';
import { serverForSuite } from '../../../test/support/serverSuite';
import { changeAccount } from '../../account/change';
import { saveTrades } from '../write';

const TRADE_COUNT = 200;

const suite = serverForSuite();

it('reads one trade row per foreign key check in a database with no table statistics', async () => {
  const { userId } = await newUser(suite.server);

  const statistics = await changeAccount(suite.server.services, userId, async (change) => {
    const saves = Array.from({ length: TRADE_COUNT }, () => ({
      row: { trade: closedTrade(), deleted: false, revision: randomUUID(), aliases: [], lastDeletedAt: null },
      before: undefined,
      bytes: 0,
      stamp: change.stamp,
    }));
    await saveTrades(change, saves);
    return change.sql.query(
      `SELECT (seq_tup_read + idx_tup_fetch)::int AS "rowsRead"
       FROM pg_stat_xact_user_tables WHERE relname = 'trades'`,
    );
  });

  expect(statistics).toEqual([{ rowsRead: TRADE_COUNT }]);
});
