import { Client } from 'pg';
import { startTestServer, type TestServer } from '../../test/support/server';
import { closedTrade, save, until, userWithTrade } from '../../test/support/serverClient';
import { createTestDatabase, type TestDatabase } from '../../test/support/serverDatabase';
import { startDatabaseRelay } from '../../test/support/serverSockets';

const UNAVAILABLE = { status: 503, body: { error: { code: 'unavailable' } } };

let database: TestDatabase;
let relay: Awaited<ReturnType<typeof startDatabaseRelay>>;
let server: TestServer;
let now = Date.parse('2026-04-08T12:00:00Z');

beforeAll(async () => {
  database = await createTestDatabase();
  relay = await startDatabaseRelay(database.url);
  server = await startTestServer({ databaseUrl: relay.url, clock: () => new Date(now) });
});
afterAll(async () => {
  await server.close();
  await Promise.all([relay.stop(), database.drop()]);
});

describe('when PostgreSQL goes away and comes back', () => {
  it('every route says so, signs nobody out, and then works again', async () => {
    const { user, closed } = await userWithTrade(server);
    await relay.stop();
    const replies = await Promise.all([
      ...[
        'GET /health',
        'GET /sync/pull',
        'GET /credits',
        'POST /sync/push',
        'DELETE /account',
        'DELETE /auth/session',
      ].map((route) => user.send(route)),
      user.send('POST /auth/code', { body: { email: user.email } }),
      user.send('POST /auth/session', { body: { email: user.email, code: '12345678' } }),
      user.analyze(closed.id),
      user.summarize('week/2026-03-02'),
    ]);
    await relay.resume();

    for (const reply of replies) expect(reply).toMatchObject(UNAVAILABLE);
    expect((await user.send('GET /health')).status).toBe(200);
    expect((await user.pull()).trades).toHaveLength(1);
  });

  it('a push that was half written leaves nothing, and its retry applies', async () => {
    const { user } = await userWithTrade(server);
    const blocker = new Client(database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK receipts IN SHARE MODE');
    const pushed = save(closedTrade());
    const reply = user.send('POST /sync/push', { body: { items: [pushed] } });
    await until(
      async () =>
        (await blocker.query("SELECT 1 FROM pg_locks WHERE relation = 'receipts'::regclass AND NOT granted"))
          .rowCount,
    );
    await relay.stop();
    await Promise.all([reply, blocker.end()]);
    await relay.resume();

    expect(await reply).toMatchObject(UNAVAILABLE);
    expect((await user.pull()).trades).toHaveLength(1);
    expect(await user.push(pushed)).toMatchObject([{ status: 'applied' }]);
    expect((await user.pull()).trades).toHaveLength(2);
  });

  it('an analysis whose answer could not be stored is refunded', async () => {
    const { user, closed } = await userWithTrade(server);
    const release = server.ai.hold();
    const analysis = user.analyze(closed.id);
    await until(() => server.ai.requests.length > 0);
    await relay.stop();
    release();
    expect(await analysis).toMatchObject(UNAVAILABLE);

    await relay.resume();
    now += 65_000;
    expect(await user.pull()).toMatchObject({
      analyses: [{ status: 'failed' }],
      profile: { creditBalance: 10 },
    });
  });
});
