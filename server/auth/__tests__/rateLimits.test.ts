import { startTestServer, type TestServer, type TestServerOptions } from '../../../test/support/server';
import { call, newAddress } from '../../../test/support/serverClient';

const servers: TestServer[] = [];

async function start(options: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  servers.unshift(server);
  return server;
}

afterEach(async () => {
  for (const server of servers.splice(0)) await server.close();
});

const askForCode = ({ url }: TestServer, email: string, headers = {}) =>
  call(url, 'POST /auth/code', { body: { email }, headers });

async function statusesFrom(server: TestServer, ...forwardedFor: string[]): Promise<number[]> {
  const statuses = [];
  for (const client of forwardedFor) {
    statuses.push((await askForCode(server, newAddress(), { 'X-Forwarded-For': client })).status);
  }
  return statuses;
}

describe('sign-in limits', () => {
  it('hold for an address across servers, say how long to wait, and then lift', async () => {
    const policy = { codesPerAddressPerHour: 2 };
    const first = await start({ policy });
    const second = await start({ policy, databaseUrl: first.databaseUrl });
    const email = newAddress();
    await askForCode(first, email);
    await askForCode(second, email.toUpperCase());

    const refused = await askForCode(first, email);
    expect(refused.status).toBe(429);
    expect(refused.body.error).toEqual({
      code: 'rate_limited',
      message: 'Too many codes for this address. Try again in 60 min.',
    });
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(3500);
    expect((await askForCode(first, newAddress())).status).toBe(204);

    await first.pool.query('UPDATE rate_limits SET expire = expire - 3600000');
    expect((await askForCode(first, email)).status).toBe(204);
  });

  it('hold for a client across servers', async () => {
    const policy = { signInsPerClientPerHour: 1 };
    const first = await start({ policy });
    const second = await start({ policy, databaseUrl: first.databaseUrl });

    expect((await askForCode(first, newAddress())).status).toBe(204);
    expect((await askForCode(second, newAddress())).status).toBe(429);
  });

  it("count a client's guesses as well as its requests for codes", async () => {
    const server = await start({ policy: { signInsPerClientPerHour: 2 } });
    const guess = () =>
      call(server.url, 'POST /auth/session', { body: { email: newAddress(), code: '12345678' } });
    await askForCode(server, newAddress());
    expect([(await guess()).status, (await guess()).status]).toEqual([401, 429]);
  });

  it('ignore X-Forwarded-For unless a proxy is declared', async () => {
    const server = await start({ policy: { signInsPerClientPerHour: 1 } });
    expect(await statusesFrom(server, '192.0.2.1', '192.0.2.2')).toEqual([204, 429]);
  });

  it('apply behind a proxy to the client that it saw, whatever that client claims', async () => {
    const server = await start({ policy: { signInsPerClientPerHour: 1, trustProxy: 1 } });
    expect(await statusesFrom(server, '192.0.2.1', '192.0.2.2')).toEqual([204, 204]);
    expect(await statusesFrom(server, '192.0.2.9, 192.0.2.1', '192.0.2.1:4711', '::ffff:192.0.2.1')).toEqual([
      429, 429, 429,
    ]);
  });

  it('treat an IPv6 /64 as one client', async () => {
    const server = await start({ policy: { signInsPerClientPerHour: 1, trustProxy: ['loopback'] } });
    expect(
      await statusesFrom(server, '2001:db8:0:1::1', '[2001:db8:0:1::2]:4711', '2001:db8:0:2::1'),
    ).toEqual([204, 429, 204]);
  });
});
