import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS } from '@domain/limits';
import type {
  AnalyzeReply,
  ErrorBody,
  PullPage,
  PushResult,
  ReceivedItem,
  SummaryReply,
} from '@domain/sync/contract';
import type { Trade } from '@domain/trades/schema';
import type { Session } from '../../dev/api/signIn';
import { close, leg, open, trade } from './trades';

export interface Reply<Body = object> {
  status: number;
  headers: Headers;
  body: Body & Partial<ErrorBody>;
}

interface Call {
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export type Client = ReturnType<typeof clientFor>;

/** `route` is a method and a path, as in `GET /credits`. */
export async function call<Body = object>(
  url: string,
  route: string,
  { body, headers, signal }: Call = {},
): Promise<Reply<Body>> {
  const [method, path] = route.split(' ');
  const response = await fetch(url + path, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
    signal,
  });
  return {
    status: response.status,
    headers: response.headers,
    body: JSON.parse((await response.text()) || '{}'),
  };
}

/** The HTTP contract as one signed-in device. */
export function clientFor(url: string, { token, userId }: Session) {
  const send = <Body = object>(route: string, options: Call = {}) =>
    call<Body>(url, route, { ...options, headers: { Authorization: `Bearer ${token}`, ...options.headers } });

  async function bodyOf<Body>(route: string, body?: unknown): Promise<Body> {
    const reply = await send<Body>(route, { body });
    if (reply.status !== 200)
      throw new Error(`${route} answered ${reply.status}: ${JSON.stringify(reply.body)}`);
    return reply.body;
  }

  const push = async (...items: ReceivedItem[]) =>
    (await bodyOf<{ results: PushResult[] }>('POST /sync/push', { items })).results;
  const keyed = (key?: string) => (key ? { 'Idempotency-Key': key } : undefined);

  return {
    token,
    userId,
    send,
    push,
    async saveAll(trades: readonly Trade[]) {
      for (let from = 0; from < trades.length; from += LIMITS.itemsPerPush) {
        const results = await push(
          ...trades.slice(from, from + LIMITS.itemsPerPush).map((each) => save(each)),
        );
        const refused = results.find(({ status }) => status !== 'applied');
        if (refused) throw new Error(`A save came back as ${JSON.stringify(refused)}`);
      }
    },
    pull: (since?: string) => bodyOf<PullPage>(`GET /sync/pull${since ? `?since=${since}` : ''}`),
    balance: async () => (await bodyOf<{ balance: number }>('GET /credits')).balance,
    analyze: (id: string, key?: string) =>
      send<AnalyzeReply>(`POST /trades/${id}/analyze`, { headers: keyed(key) }),
    summarize: (period: string, timeZone = 'UTC', key?: string) =>
      send<SummaryReply>(`POST /reviews/${period}/summary`, { body: { timeZone }, headers: keyed(key) }),
  };
}

export async function newUser(server: { url: string; signIn(email: string): Promise<Session> }) {
  const email = newAddress();
  return { ...clientFor(server.url, await server.signIn(email)), email };
}

/** A new user who has saved one closed trade. */
export async function userWithTrade(server: Parameters<typeof newUser>[0], closed = closedTrade()) {
  const user = await newUser(server);
  const saved = save(closed);
  await user.push(saved);
  return { user, closed, revision: saved.id };
}

export function newAddress(): string {
  return `${randomUUID()}@example.com`;
}

export async function pullPages(client: Client, since?: string): Promise<PullPage[]> {
  const page = await client.pull(since);
  return page.hasMore ? [page, ...(await pullPages(client, page.cursor))] : [page];
}

export function item(entity: string, op: string, entityId: string, payload: unknown = null): ReceivedItem {
  return { id: randomUUID(), entity, op, entityId, payload };
}

export function save(version: Trade, baseRevision: string | null = null): ReceivedItem {
  return item('trade', 'upsert', version.id, { ...version, baseRevision });
}

export function remove(version: Trade, baseRevision: string | null): ReceivedItem {
  return { ...save(version, baseRevision), op: 'delete' };
}

/** Buy 100 at 50 and sell at 55 with 2 in fees, on Monday 2 March 2026: a win of 498. */
export function closedTrade(more: Partial<Trade> = {}): Trade {
  return trade([leg('buy stock', open(100, 50), close(100, 55, { fees: '2' }))], more);
}

/** A valid trade with every count, length and number at its limit. */
export function createMaximalTrade(): Trade {
  const quantity = '9'.repeat(LIMITS.integerDigits);
  const price = `${quantity}.${'9'.repeat(LIMITS.decimals)}`;
  // A control character takes six bytes in JSON.
  const sourceKey = '\u0001'.repeat(LIMITS.sourceKeyLength);
  const createExecution = () => open(quantity, price, { fees: price, sourceKey });
  const legs = Array.from({ length: LIMITS.legs }, () =>
    leg(`buy call ${price}`, ...Array.from({ length: LIMITS.executions / LIMITS.legs }, createExecution)),
  );
  return trade(legs, {
    notes: '語'.repeat(LIMITS.notesLength),
    tags: Array(LIMITS.tags).fill('t'.repeat(LIMITS.tagLength)),
  });
}

/** Waits for something that another request or process is about to bring about. */
export async function until(condition: () => unknown): Promise<void> {
  const deadline = Date.now() + 30_000;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${condition}`);
    await sleep(10);
  }
}

/** A new user with a row in every table. */
export async function userWithEverything(server: Parameters<typeof newUser>[0]) {
  const { user, closed, revision } = await userWithTrade(server, closedTrade({ notes: 'Private thesis' }));
  const { updatedAt } = closed;
  const loser = save({ ...closed, notes: 'Private second thoughts', updatedAt: '2026-03-03T00:00:00.000Z' });
  await user.push(
    loser,
    item('journalDay', 'upsert', '2026-03-02'),
    item('xpEvent', 'upsert', closed.id, { reason: 'log_trade', cause: closed.id, createdAt: updatedAt }),
    item('profile', 'upsert', user.userId, { contactEmail: newAddress(), updatedAt }),
  );
  await user.analyze(closed.id, 'first tap');
  await user.summarize('week/2026-03-02', 'UTC', 'first tap');
  await user.send('POST /auth/code', { body: { email: user.email } });
  return { user, closed, revision, conflictId: loser.id };
}
