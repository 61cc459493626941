import { once } from 'node:events';
import { get } from 'node:http';
import { call, closedTrade, until, userWithTrade } from '../../../test/support/serverClient';
import { createTestDatabase, type TestDatabase } from '../../../test/support/serverDatabase';
import { startChatEndpoint, startDatabaseRelay } from '../../../test/support/serverSockets';
import { startDevApi, type DevApi } from '../start';

const WEB_ORIGIN = 'http://localhost:8081';

const onCode = jest.fn();
let database: TestDatabase;
let api: DevApi;

function start(databaseUrl: string, env = { AI_BASE_URL: '', AI_MODEL: '' }): Promise<DevApi> {
  jest.replaceProperty(process, 'env', { ...process.env, AI_API_KEY: '', ...env });
  return startDevApi({ databaseUrl, port: 0, webOrigins: [WEB_ORIGIN], quiet: true, onCode });
}

beforeAll(async () => {
  database = await createTestDatabase();
  // The dev API must create it again.
  await database.drop();
  api = await start(database.url);
});
afterAll(async () => {
  await api.close();
  await database.drop();
});

describe('the dev API', () => {
  it("shows the app's own pages each address's sign-in code", async () => {
    for (const email of ['a@example.com', 'b@example.com'])
      await call(api.url, 'POST /auth/code', { body: { email } });
    const reply = await call(api.url, 'GET /dev/inbox?email=A@example.com', {
      headers: { Origin: WEB_ORIGIN },
    });
    expect(reply.headers.get('Access-Control-Allow-Origin')).toBe(WEB_ORIGIN);
    expect(onCode).toHaveBeenCalledWith(reply.body);
    expect((await call(api.url, 'POST /auth/session', { body: reply.body })).status).toBe(200);
    expect((await call(api.url, 'GET /dev/inbox')).body).toMatchObject({ email: 'b@example.com' });
  });

  it('returns null from the inbox for an address with no code', async () => {
    const response = await call(api.url, 'GET /dev/inbox?email=unknown@example.com');
    expect(response).toMatchObject({ status: 200, body: null });
  });

  it('keeps its controls from other sites, by origin and by host name', async () => {
    expect(
      (await call(api.url, 'GET /dev/inbox', { headers: { Origin: 'https://example.com' } })).status,
    ).toBe(403);
    const [renamed] = await once(
      get(`${api.url}/dev/inbox`, { headers: { Host: 'example.com' } }),
      'response',
    );
    expect(renamed.resume().statusCode).toBe(403);
  });

  it('breaks the AI for one ticker only, and names the stand-in', async () => {
    await call(api.url, 'POST /dev/ai', { body: { mode: 'malformed', ticker: 'AA' } });
    const broken = await userWithTrade(api, closedTrade({ ticker: 'AA' }));
    const sound = await userWithTrade(api, closedTrade({ ticker: 'AAPL' }));
    expect((await broken.user.analyze(broken.closed.id)).status).toBe(502);
    expect((await broken.user.summarize('week/2026-03-02')).status).toBe(502);
    expect((await sound.user.analyze(sound.closed.id)).body.model).toContain('stand-in');
  });

  it('delays the AI on request, which leaves the analysis pending', async () => {
    const delayedApi = await start(database.url);
    await call(delayedApi.url, 'POST /dev/ai', { body: { mode: 'delay' } });
    const { user, closed } = await userWithTrade(delayedApi);
    const response = user.analyze(closed.id);
    await until(async () => (await user.balance()) === 9);

    const { analyses } = await user.pull();
    await Promise.allSettled([response, delayedApi.close()]);
    expect(analyses).toMatchObject([{ status: 'pending' }]);
  });

  it('uses the model at AI_BASE_URL when that is set', async () => {
    const chat = await startChatEndpoint();
    const withModel = await start(database.url, { AI_BASE_URL: chat.url, AI_MODEL: 'configured-model' });
    const { user, closed } = await userWithTrade(withModel);
    const { body } = await user.analyze(closed.id);
    await Promise.all([withModel.close(), chat.stop()]);
    expect(body.model).toBe('loopback-model');
  });

  it("says what to do when the database can't be reached", async () => {
    const relay = await startDatabaseRelay(database.url);
    await relay.stop();
    await expect(start(relay.url)).rejects.toThrow(/ECONNREFUSED[^]*Start PostgreSQL[^]*DATABASE_URL=/);
  });
});
