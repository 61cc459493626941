import {
  clientFor,
  save,
  until,
  userWithEverything,
  userWithTrade,
} from '../../../test/support/serverClient';
import { dumpTables, serverForSuite } from '../../../test/support/serverSuite';

const suite = serverForSuite();

describe('deleting an account', () => {
  it("takes every table back to how it was before the user came, and leaves other users' rows", async () => {
    const { pool } = suite.server;
    // The network's own counter belongs to no user and goes on counting, so only keys are compared there.
    const snapshot = async (): Promise<Record<string, unknown[]>> => ({
      ...(await dumpTables(pool)),
      rate_limits: (await pool.query('SELECT key FROM rate_limits ORDER BY key')).rows,
    });
    await userWithEverything(suite.server);
    const before = await snapshot();

    const { user } = await userWithEverything(suite.server);
    const untouched = Object.entries(await snapshot()).filter(
      ([table, rows]) => rows.length === before[table]?.length,
    );
    expect(untouched.map(([table]) => table)).toEqual(['auth_secret', 'migrations']);

    expect((await user.send('DELETE /account')).status).toBe(204);
    expect(await snapshot()).toEqual(before);
  });

  it("refuses another device's old outbox, and the address starts afresh under a new id", async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const tablet = clientFor(suite.server.url, await suite.server.signIn(user.email));
    await user.send('DELETE /account');
    expect((await tablet.send('POST /sync/push', { body: { items: [save(closed)] } })).status).toBe(401);

    const again = clientFor(suite.server.url, await suite.server.signIn(user.email));
    expect(again.userId).not.toBe(user.userId);
    expect((await again.pull()).trades).toEqual([]);
  });

  it('leaves nothing of an analysis or of pushes that were under way', async () => {
    const { user, closed } = await userWithTrade(suite.server);
    const release = suite.server.ai.hold();
    const analysis = user.analyze(closed.id);
    await until(() => suite.server.ai.requests.length > 0);
    const push = () => user.send('POST /sync/push', { body: { items: [save(closed)] } });
    const replies = await Promise.all([push(), push(), user.send('DELETE /account'), push(), push()]);
    release();

    for (const { status } of replies) expect([200, 204, 401]).toContain(status);
    expect((await analysis).status).toBe(401);
    expect(JSON.stringify(await dumpTables(suite.server.pool))).not.toContain(user.userId);
  });
});
