import { closedTrade, item, newUser, save } from '../../../test/support/serverClient';
import { serverForSuite } from '../../../test/support/serverSuite';
import { createMemoryServer } from '../memoryServer';

const suite = serverForSuite();

describe('the server in memory', () => {
  it('answers pushes, AI requests and pulls as the real one does', async () => {
    const memory = createMemoryServer(() => new Date(suite.now()));
    const { token } = memory.signIn();
    const user = await newUser(suite.server);
    const closed = closedTrade();
    const items = [
      save(closed),
      save({ ...closed, notes: 'A rival' }),
      save({ ...closedTrade(), legs: [] }),
      item('journalDay', 'upsert', '2026-04-08'),
      item('profile', 'upsert', '', { theme: 'adventurer', updatedAt: suite.now() }),
    ];
    // Each server generates its own ids and row timestamps.
    const generatedFields = ['id', 'cause', 'createdAt', 'cursor'];
    const omitGeneratedFields = (body: unknown) =>
      JSON.parse(JSON.stringify(body), (key, value) => (generatedFields.includes(key) ? undefined : value));

    for (const [method, path, body] of [
      ['POST', '/sync/push', { items }],
      ['POST', `/trades/${closed.id}/analyze`, {}],
      ['POST', '/reviews/week/2026-03-09/summary', { timeZone: 'UTC' }],
      ['GET', '/sync/pull'],
      ['POST', '/reviews/week/2026-03-02/summary', { timeZone: 'UTC' }],
      ['GET', '/credits'],
    ] as const) {
      const real = await user.send(`${method} ${path}`, { body });
      const { error, ...expected } = omitGeneratedFields(real.body);
      const reply = await memory.handle(method, path, { body, token });
      expect(reply).toMatchObject({
        status: real.status,
        body: error ? { error: { code: error.code } } : expected,
      });
    }
  });

  it('signs in with the code that it sent, and forgets a deleted account', async () => {
    const memory = createMemoryServer();
    const email = 'a@example.com';
    const { token, userId } = memory.signIn(email);
    await memory.handle('POST', '/auth/code', { body: { email } });
    const redeem = (code?: string) => memory.handle('POST', '/auth/session', { body: { email, code } });
    expect((await redeem('wrong')).status).toBe(401);
    expect((await redeem(memory.codeFor(email))).body).toMatchObject({ userId });

    await memory.handle('DELETE', '/account', { token });
    expect(memory.signIn(email).userId).not.toBe(userId);
    expect((await memory.handle('GET', '/credits', { token })).status).toBe(401);
  });

  it('fails or delays when it is told to', async () => {
    const memory = createMemoryServer();
    const { token, pull } = memory.signIn();
    const push = () => memory.handle('POST', '/sync/push', { token, body: { items: [save(closedTrade())] } });
    memory.set({ fail: 'unavailable' });
    expect((await push()).status).toBe(503);

    memory.set({ fail: null, delayMs: 5 });
    const delayed = push();
    expect(pull().trades).toHaveLength(0);
    await delayed;
    expect(pull().trades).toHaveLength(1);
  });
});
