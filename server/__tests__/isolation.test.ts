import { call, item, newUser, remove, save, userWithEverything } from '../../test/support/serverClient';
import { dumpTables, serverForSuite } from '../../test/support/serverSuite';

const suite = serverForSuite();

async function rowsOf(userId: string): Promise<string[]> {
  const tables = await dumpTables(suite.server.pool);
  return Object.values(tables)
    .flat()
    .filter((row) => row.includes(userId));
}

describe('without a valid token', () => {
  it.each([
    'GET /sync/pull',
    'POST /sync/push',
    'GET /credits',
    'POST /trades/:id/analyze',
    'POST /reviews/week/2026-03-02/summary',
    'DELETE /auth/session',
    'DELETE /account',
  ])('%s reads and changes nothing', async (route) => {
    const { user, closed, revision } = await userWithEverything(suite.server);
    const other = await newUser(suite.server);
    const before = await rowsOf(user.userId);
    const body = route.startsWith('POST')
      ? { items: [remove(closed, revision)], timeZone: 'UTC' }
      : undefined;

    const wrongTokens = ['', 'not.real', user.userId, other.token.replace(other.userId, user.userId)];
    for (const headers of [
      undefined,
      ...wrongTokens.map((token) => ({ Authorization: `Bearer ${token}` })),
    ]) {
      const reply = await call(suite.server.url, route.replace(':id', closed.id), { body, headers });
      expect([reply.status, reply.body]).toEqual([
        401,
        { error: { code: 'unauthorized', message: expect.any(String) } },
      ]);
    }
    expect(await rowsOf(user.userId)).toEqual(before);
  });
});

describe("with another user's ids", () => {
  it('nothing can be pulled, analyzed or summarized, even under the same Idempotency-Key', async () => {
    const { user, closed } = await userWithEverything(suite.server);
    const before = await rowsOf(user.userId);
    const other = await newUser(suite.server);

    expect((await other.analyze(closed.id, 'first tap')).body.error?.code).toBe('not_found');
    expect((await other.summarize('week/2026-03-02', 'UTC', 'first tap')).body.error?.code).toBe(
      'empty_period',
    );
    expect(await other.pull()).toMatchObject({
      trades: [],
      analyses: [],
      reviews: [],
      xpEvents: [],
      conflicts: [],
      journalDays: [],
      profile: { id: other.userId, creditBalance: 10, contactEmail: null },
    });
    expect(await rowsOf(user.userId)).toEqual(before);
  });

  it("a push of the same item, trade, leg and execution ids makes the sender's own copy and touches no other", async () => {
    const { user, closed, revision, conflictId } = await userWithEverything(suite.server);
    const before = await rowsOf(user.userId);
    const other = await newUser(suite.server);
    const copy = { ...closed, notes: 'Mine', userId: user.userId };

    const results = await other.push(
      item('trade', 'delete', closed.id),
      item('conflict', 'delete', conflictId),
      item('profile', 'upsert', user.userId, { theme: 'adventurer', updatedAt: suite.now() }),
      item('xpEvent', 'upsert', closed.id, { reason: 'log_trade', cause: closed.id, createdAt: suite.now() }),
      { ...save(copy, conflictId), id: revision },
    );
    expect(results.map(({ status }) => status)).toEqual(Array(5).fill('applied'));
    const page = await other.pull();
    expect(page).toMatchObject({ trades: [{ notes: 'Mine', legs: closed.legs }], profile: { xp: 10 } });
    expect(JSON.stringify(page)).not.toContain('Private');

    const emptied = {
      ...copy,
      legs: copy.legs.map((leg) => ({ ...leg, executions: leg.executions.slice(0, 1) })),
    };
    await other.push(remove(emptied, revision));
    expect(await rowsOf(user.userId)).toEqual(before);
  });
});
