import { seededRandom } from '../../dev/random';
import { closedTrade, item, pullPages, remove, save, userWithTrade } from '../../test/support/serverClient';
import { ledgerOf, serverForSuite } from '../../test/support/serverSuite';
import { close, leg, open, trade } from '../../test/support/trades';

const suite = serverForSuite();
const random = seededRandom(4);

const REQUESTS = 5000;

const ODD_VALUES: unknown[] = [
  ...[
    undefined,
    null,
    true,
    0,
    -1,
    1.5,
    1e308,
    2 ** 53,
    [],
    [null],
    [[[]]],
    {},
    { length: 1e9 },
    { toString: 1 },
  ],
  ...['', ' ', '\0', '\ud83d', '\\u0000', "'; --", '<b>', '__proto__', 'x'.repeat(5000)],
  ...['0', '-1', '.5', '1e9', 'NaN', 'Infinity', '١٢٣', '9'.repeat(400), '999999999999.99999999'],
  ...['2026-02-30', '0000-01-01', '1970-01-01', '2199-12-31', '2026-03-02T24:00:00Z', '2026-03-02T23:59:60Z'],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '1970-01-01T00:00:00Z',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  ],
];
const ODD_SEGMENTS = [
  '%',
  '%00',
  '%ed%a0%bd',
  '%27',
  'null',
  '1970-01-01',
  '2199-12-01',
  '2026-13-01',
  'x'.repeat(3000),
];
const ODD_HEADERS: Record<string, string>[] = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json; charset=koi8-r' },
  { 'Content-Type': ';;' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
  { 'Idempotency-Key': 'k'.repeat(3000) },
  { 'Idempotency-Key': '{"\\\xff,' },
  { Authorization: `Bearer ${'-'.repeat(36)}.\xff` },
];

/** A copy with one value, at any depth, swapped for an odd one. */
function damaged(body: object): unknown {
  const root = { body: JSON.parse(JSON.stringify(body)) };
  const slotsOf = (holder: object): [object, string][] =>
    Object.entries(holder).flatMap(([key, value]) => [
      [holder, key],
      ...(value && typeof value === 'object' ? slotsOf(value) : []),
    ]);
  const [holder, key] = random.pick(slotsOf(root));
  Object.assign(holder, { [key]: random.pick(ODD_VALUES) });
  return root.body;
}

it('5,000 malformed requests get a clear answer and no server error', async () => {
  const { user, closed, revision } = await userWithTrade(suite.server);
  const extras = {
    event: 'expiry',
    tradeDate: '2026-03-20',
    sourceKey: 'fill',
    priceAllocated: true,
  } as const;
  const option = () =>
    trade([leg('sell put 50', open(1, 2), close(1, 0, extras))], { tags: ['a'], plannedStop: '4' });
  const smallItems = () => [
    item('profile', 'upsert', user.userId, {
      theme: 'trader',
      currencySymbol: '$',
      contactEmail: user.email,
      updatedAt: suite.now(),
    }),
    item('xpEvent', 'upsert', random.id(), {
      reason: 'review_read',
      cause: 'week:2026-03-02',
      createdAt: suite.now(),
    }),
    item('journalDay', 'upsert', '2026-03-02'),
    { ...item('conflict', 'delete', revision), group: random.id() },
  ];
  const wellFormed: (() => [path: string, body?: object])[] = [
    () => ['/sync/push', { items: [save(option())] }],
    () => ['/sync/push', { items: [remove(option(), revision)] }],
    () => ['/sync/push', { items: smallItems() }],
    () => ['/auth/code', { email: user.email }],
    () => ['/auth/session', { email: user.email, code: '12345678' }],
    () => [`/trades/${closed.id}/analyze`, { timeZone: 'UTC' }],
    () => ['/reviews/month/2026-03-01/summary', { timeZone: 'UTC' }],
    () => [
      `/sync/pull?${new URLSearchParams({ since: random.pick(ODD_VALUES.filter((odd) => typeof odd === 'string')) })}${random.pick(['', '&since=1'])}`,
    ],
  ];

  const waiting = Array.from({ length: REQUESTS }, () => {
    const [path, body] = random.pick(wellFormed)();
    const request = { path, method: body ? 'POST' : 'GET', body: body && JSON.stringify(body), headers: {} };
    const roll = random.next();
    if (roll < 0.1)
      return {
        ...request,
        path: path.replace(random.pick(path.split('/').slice(1)), random.pick(ODD_SEGMENTS)),
      };
    if (roll < 0.2) return { ...request, headers: random.pick(ODD_HEADERS) };
    if (roll < 0.25)
      return { ...request, body: request.body?.slice(0, random.between(0, request.body.length - 1)) };
    return { ...request, body: body && JSON.stringify(damaged(body)) };
  });

  const statuses = new Set<number>();
  const mishandled: unknown[] = [];
  async function sendAll(): Promise<void> {
    for (let request = waiting.pop(); request; request = waiting.pop()) {
      const headers = {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${user.token}`,
        ...request.headers,
      };
      const response = await fetch(suite.server.url + request.path, { ...request, headers });
      const answer = await response.text();
      const isClear = response.ok || /^{"error":{"code":"\w+","message":".+"}}$/.test(answer);
      statuses.add(response.status);
      if (response.status >= 500 || !isClear) mishandled.push({ request, answer });
    }
  }
  await Promise.all([sendAll(), sendAll(), sendAll(), sendAll()]);

  expect(mishandled.slice(0, 3)).toEqual([]);
  expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 401, 404]));
  expect(await ledgerOf(suite.server.pool, user.userId)).toMatchObject({ weekly_grant: 10 });
  const last = closedTrade();
  await user.saveAll([last]);
  expect((await pullPages(user)).flatMap(({ trades }) => trades.map(({ id }) => id))).toContain(last.id);
}, 180_000);
