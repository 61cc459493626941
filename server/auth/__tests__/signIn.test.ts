import { DAY_MS, MINUTE_MS } from '@domain/time/zone';
import type { Session } from '../../../dev/api/signIn';
import { call, clientFor, newAddress, newUser } from '../../../test/support/serverClient';
import { dumpTables, serverForSuite } from '../../../test/support/serverSuite';

const suite = serverForSuite();

async function codeFor(email: string): Promise<string> {
  const reply = await call(suite.server.url, 'POST /auth/code', { body: { email } });
  expect(reply).toMatchObject({ status: 204, body: {} });
  return suite.server.inbox.latest(email)?.code ?? '';
}

const redeem = (email: string, code: string) =>
  call<Session>(suite.server.url, 'POST /auth/session', { body: { email, code } });

describe('a sign-in code', () => {
  it('is eight digits, and differs each time', async () => {
    const codes = await Promise.all(Array.from({ length: 10 }, () => codeFor(newAddress())));
    for (const code of codes) expect(code).toMatch(/^\d{8}$/);
    expect(new Set(codes).size).toBe(10);
  });

  it('creates an account with no trades and 10 credits', async () => {
    const user = await newUser(suite.server);
    expect(await user.pull()).toMatchObject({
      trades: [],
      hasMore: false,
      profile: { id: user.userId, creditBalance: 10, xp: 0, level: 1, theme: 'trader', contactEmail: null },
    });
  });

  it('finds the same account however the address is spaced or capitalized', async () => {
    const { email, userId } = await newUser(suite.server);
    const typed = `  ${email.toUpperCase()} `;
    expect((await redeem(typed, await codeFor(typed))).body.userId).toBe(userId);
  });

  it('works once, even when it is sent several times at once', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    const replies = await Promise.all([1, 2, 3, 4].map(() => redeem(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms answers %i', async (ms, status) => {
    const email = newAddress();
    const code = await codeFor(email);
    suite.advance(ms);
    expect((await redeem(email, code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const email = newAddress();
    const code = await codeFor(email);
    const wrong = await Promise.all(Array.from({ length: tries }, () => redeem(email, 'wrong')));
    for (const reply of wrong) expect(reply.body.error?.code).toBe('invalid_code');
    expect((await redeem(email, code)).status).toBe(status);
  });

  it('ends when a newer one is sent, and never opens another address', async () => {
    const [email, other] = [newAddress(), newAddress()];
    const older = await codeFor(email);
    const newer = await codeFor(email);
    await codeFor(other);
    expect((await redeem(email, older)).status).toBe(401);
    expect((await redeem(other, newer)).status).toBe(401);
    expect((await redeem(email, newer)).status).toBe(200);
  });

  it.each(['', 'nobody', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com', 7, null])(
    'is not sent to %j',
    async (email) => {
      const before = suite.server.inbox.latest();
      const reply = await call(suite.server.url, 'POST /auth/code', { body: { email } });
      expect(reply).toMatchObject({ status: 400, body: { error: { code: 'invalid_request' } } });
      expect(suite.server.inbox.latest()).toBe(before);
    },
  );

  it('is not sent for a request body over 10,000 bytes', async () => {
    const body = { email: newAddress(), padding: 'x'.repeat(10_000) };
    expect(await call(suite.server.url, 'POST /auth/code', { body })).toMatchObject({
      status: 413,
      body: { error: { code: 'too_large', message: 'This request holds at most 10000 bytes' } },
    });
  });

  it('is stored only as a hash, like the address, the client and the token', async () => {
    const { email, token } = await newUser(suite.server);
    const code = await codeFor(email);
    const stored = JSON.stringify(await dumpTables(suite.server.pool));
    for (const secret of ['example.com', '127.0.0.1', code, token.split('.')[1]])
      expect(stored).not.toContain(secret);
  });
});

describe('a session', () => {
  it('ends at sign-out, and leaves those of other devices', async () => {
    const phone = await newUser(suite.server);
    const tablet = clientFor(suite.server.url, await suite.server.signIn(phone.email));
    expect((await phone.send('DELETE /auth/session')).status).toBe(204);
    expect((await phone.send('GET /credits')).body.error?.code).toBe('unauthorized');
    expect(await tablet.balance()).toBe(10);
  });

  it('lasts while it is used, and ends after 180 days of silence', async () => {
    const user = await newUser(suite.server);
    for (const [days, status] of [
      [179, 200],
      [179, 200],
      [180, 401],
    ] as const) {
      suite.advance(days * DAY_MS);
      expect((await user.send('GET /credits')).status).toBe(status);
    }
  });
});
