import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { inspect } from 'node:util';
import { z } from 'zod';
import type { PushItem } from '@domain/sync/contract';
import { deliver } from '../../../test/support/device';
import { deleteAccount } from '../account';
import { analyzeTrade } from '../ai';
import { createApi, type Api } from '../api';
import { ApiError } from '../apiError';
import { requestCode } from '../auth';
import { pullPage, pushItems } from '../sync';

const ITEM: PushItem = {
  id: 'SECRET-item',
  entity: 'journalDay',
  entityId: 'SECRET',
  op: 'upsert',
  payload: null,
};

let answer: RequestListener;
let received: IncomingMessage;
let anonymous: Api;
const api: Api = (request, schema) => anonymous({ ...request, token: 'SECRET-token' }, schema);
const server = createServer((request, response) => answer((received = request), response));

function answerWith(status: number, body: string | object = ''): void {
  answer = (_request, response) =>
    void response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  anonymous = createApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, deliver);
});
afterAll(() => server.close().closeAllConnections());

describe('a request', () => {
  test('carries the bearer token only when there is one', async () => {
    answerWith(204);
    await deleteAccount(api);
    expect(received.headers.authorization).toBe('Bearer SECRET-token');
    await requestCode(anonymous, 'trader@example.com');
    expect(received.headers).not.toHaveProperty('authorization');
  });

  test('for the first pull names no cursor', async () => {
    answerWith(200, { cursor: '2026-04-01T00:00:00.000Z', hasMore: false, profile: {} });
    await pullPage(api, null);
    expect(received.url).toBe('/sync/pull');
  });
});

describe('a failure', () => {
  test.each([
    [
      "the server's refusal",
      402,
      { error: { code: 'insufficient_credits', message: 'SECRET' } },
      'insufficient_credits',
    ],
    ["a proxy's error page", 502, '<html>SECRET</html>', 'unavailable'],
    ["a proxy's size limit", 413, '<html>SECRET</html>', 'too_large'],
    ["a proxy's password prompt", 401, '<html>SECRET</html>', 'unavailable'],
    ['a code that is not one', 400, { error: { code: 'SECRET text' } }, 'unavailable'],
  ])('from %s has a code and nothing of the request', async (_name, status, body, code) => {
    answerWith(status, body);
    const options = { idempotencyKey: 'SECRET-key', timeZone: 'SECRET/Zone' };

    const error: unknown = await analyzeTrade(api, 'SECRET-id', options).catch((thrown: unknown) => thrown);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ code, status });
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('SECRET');
  });

  test('with no reply, or none in time, is unreachable', async () => {
    const unreachable = { code: 'unreachable', status: null };
    answer = (request) => void request.destroy();
    await expect(pushItems(api, [ITEM])).rejects.toMatchObject(unreachable);
    answer = () => undefined;
    await expect(api({ url: '/credits', timeout: 20 }, z.unknown())).rejects.toMatchObject(unreachable);
  });

  test("is what a Wi-Fi portal's page counts as, though its status is 200", async () => {
    answerWith(200, '<html>Accept the terms to go online</html>');
    for (const call of [() => deleteAccount(api), () => pullPage(api, null), () => pushItems(api, [ITEM])]) {
      await expect(call()).rejects.toMatchObject({ code: 'unavailable' });
    }
  });

  test('is what a push counts as when an item is left unanswered', async () => {
    answerWith(200, { results: [] });
    await expect(pushItems(api, [ITEM])).rejects.toMatchObject({ code: 'unavailable' });
  });
});
