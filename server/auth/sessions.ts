import { randomBytes } from 'node:crypto';
import type { Request } from 'express';
import { idSchema } from '@domain/ids';
import { DAY_MS, type Instant } from '@domain/time/zone';
import { ACCOUNT_COLUMNS, type Account } from '../account/sql';
import type { Sql } from '../db/database';
import { signedOut } from '../http/errors';
import type { Services } from '../services';
import type { Hasher } from './secret';

/** A session ends after this long without a request. */
const SESSION_MS = 180 * DAY_MS;

/** Named, so that each connection plans it once: it is all that a pull with nothing new runs. */
const FIND_SESSION = {
  name: 'find-session',
  text: `SELECT ${ACCOUNT_COLUMNS}, s.expires_at AS "expiresAt"
         FROM sessions s JOIN user_profiles u ON u.id = s.user_id
         WHERE s.user_id = $1 AND s.token_hash = $2`,
};

/** The token starts with the user's id, so that it can be looked up on that user's shard. */
export async function startSession(sql: Sql, hash: Hasher, userId: string, now: Date): Promise<string> {
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await sql.query('INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
    userId,
    hash('token', token),
    new Date(now.getTime() + SESSION_MS),
  ]);
  return token;
}

/** The account behind a request's bearer token. Throws a 401 when there is none. */
export async function authenticate({ db, hash, clock }: Services, request: Request): Promise<Account> {
  const key = sessionKey(hash, request);
  const [found] = await db.query<Account & { expiresAt: Instant }>(FIND_SESSION, key);
  if (!found) throw signedOut();
  const { expiresAt, ...account } = found;
  const now = clock().getTime();
  if (Date.parse(expiresAt) <= now) throw signedOut();

  // Extended at most once a day, so that reading stays free of writes.
  if (Date.parse(expiresAt) < now + SESSION_MS - DAY_MS) {
    await db.query('UPDATE sessions SET expires_at = $3 WHERE user_id = $1 AND token_hash = $2', [
      ...key,
      new Date(now + SESSION_MS),
    ]);
  }
  return account;
}

export async function endSession({ db, hash }: Services, request: Request): Promise<void> {
  const [ended] = await db.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash = $2 RETURNING 1',
    sessionKey(hash, request),
  );
  if (!ended) throw signedOut();
}

function sessionKey(hash: Hasher, request: Request): [userId: string, tokenHash: string] {
  const [, token, userId] = /^Bearer (([^.]+)\.\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  if (!token || !userId || !idSchema.safeParse(userId).success) throw signedOut();
  return [userId, hash('token', token)];
}
