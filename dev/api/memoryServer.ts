import { derivedId } from '@domain/ids';
import { emailSchema } from '@domain/settings';
import { pushRequestSchema, type ErrorCode } from '@domain/sync/contract';
import { HTTP_STATUS } from '@domain/sync/errors';
import { namedZone, NEW_YORK } from '@domain/time/zone';
import { createMemoryAccount, type MemoryAccount } from './memoryAccount';

interface MemoryRequest {
  query?: { since?: string };
  body?: unknown;
  token?: string | null;
}

interface MemoryReply {
  status: number;
  body: unknown;
}

interface MemoryUser extends MemoryAccount {
  token: string;
  userId: string;
}

/** Each holds for every request until it is set again. */
interface MemoryFaults {
  /** Refuses with this code and changes nothing. */
  fail: ErrorCode | null;
  delayMs: number;
  /** Fails analyses and summaries with this code, free of charge. */
  aiFail: Extract<ErrorCode, `ai_${string}`> | null;
}

export interface MemoryServer {
  /** Issues a token with no code. Its `push` and `pull` act as another device would, whatever the faults. */
  signIn(email?: string): MemoryUser;
  /** The code that `POST /auth/code` last sent to an address. */
  codeFor(email: string): string | undefined;
  set(faults: Partial<MemoryFaults>): void;
  handle(method: string, path: string, request?: MemoryRequest): Promise<MemoryReply>;
}

/** A reply's body, no content, or a refusal. */
type Outcome = object | null | ErrorCode;

/** The HTTP contract with no network and no database. It imports nothing of Node's. */
export function createMemoryServer(clock: () => Date = () => new Date()): MemoryServer {
  const accounts = new Map<string, MemoryAccount & { userId: string }>();
  const sessions = new Map<string, string>();
  const codes = new Map<string, string>();
  const faults: MemoryFaults = { fail: null, delayMs: 0, aiFail: null };
  const randomId = () => derivedId(String(Math.random()));

  function signIn(email = 'trader@example.com'): MemoryUser {
    const address = email.toLowerCase();
    const userId = randomId();
    const account = accounts.get(address) ?? { ...createMemoryAccount(userId, clock), userId };
    const token = randomId();
    accounts.set(address, account);
    sessions.set(token, address);
    return { ...account, token };
  }

  function answerSignIn(route: string, fields: Record<string, unknown>): Outcome {
    const address = emailSchema.safeParse(fields.email).data?.toLowerCase();
    if (!address) return 'invalid_request';
    if (route === 'POST /auth/code') {
      codes.set(address, Math.random().toFixed(8).slice(2));
      return null;
    }
    if (!fields.code || fields.code !== codes.get(address)) return 'invalid_code';
    codes.delete(address);
    const { token, userId } = signIn(address);
    return { token, userId };
  }

  function answer(route: string, { query, body, token }: MemoryRequest): Outcome {
    const fields: Record<string, unknown> = Object(body);
    if (route === 'GET /health') return { status: 'ok' };
    if (route === 'POST /auth/code' || route === 'POST /auth/session') return answerSignIn(route, fields);

    const address = sessions.get(token ?? '') ?? '';
    const account = accounts.get(address);
    if (!token || !account) return 'unauthorized';

    switch (route) {
      case 'GET /sync/pull':
        return account.pull(query?.since ?? undefined);
      case 'POST /sync/push': {
        const items = pushRequestSchema.safeParse(body).data?.items;
        return items ? { results: account.push(items) } : 'invalid_request';
      }
      case 'GET /credits':
        return { balance: account.balance() };
      case 'DELETE /auth/session':
        sessions.delete(token);
        return null;
      case 'DELETE /account':
        accounts.delete(address);
        for (const [other, owner] of sessions) if (owner === address) sessions.delete(other);
        return null;
    }

    const zone = typeof fields.timeZone === 'string' ? namedZone(fields.timeZone) : NEW_YORK;
    const [, tradeId] = /^POST \/trades\/([^/]+)\/analyze$/.exec(route) ?? [];
    if (tradeId) return account.analyze(tradeId, zone, faults.aiFail);
    const [, period, start] = /^POST \/reviews\/(\w+)\/(\d{4}-\d\d-\d\d)\/summary$/.exec(route) ?? [];
    if (start && (period === 'week' || period === 'month'))
      return account.summarize(period, start, zone, faults.aiFail);
    return 'not_found';
  }

  return {
    signIn,
    codeFor: (email) => codes.get(email.toLowerCase()),
    set: (changed) => void Object.assign(faults, changed),
    async handle(method, path, request = {}) {
      if (faults.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
      return toReply(faults.fail ?? answer(`${method.toUpperCase()} ${path}`, request));
    },
  };
}

function toReply(outcome: Outcome): MemoryReply {
  if (outcome === null) return { status: 204, body: null };
  if (typeof outcome !== 'string') return { status: 200, body: JSON.parse(JSON.stringify(outcome)) };
  const error = { code: outcome, message: `The stand-in server refused: ${outcome}` };
  return { status: HTTP_STATUS[outcome], body: { error } };
}
