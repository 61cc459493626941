import { createHmac } from 'node:crypto';
import type { Sql } from '../db/database';

/** A keyed hash. The purpose keeps one kind of value from ever standing in for another. */
export type Hasher = (
  purpose: 'address' | 'client' | 'code' | 'token' | 'fingerprint',
  value: string,
) => string;

export function createHasher(secret: string): Hasher {
  return (purpose, value) => createHmac('sha256', secret).update(`${purpose}:${value}`).digest('hex');
}

/** Accounts are found by a keyed hash of their address, so another secret would orphan every one. */
export async function pinSecret(sql: Sql, hash: Hasher): Promise<void> {
  const fingerprint = hash('fingerprint', '');
  await sql.query('INSERT INTO auth_secret (fingerprint) VALUES ($1) ON CONFLICT DO NOTHING', [fingerprint]);
  const [match] = await sql.query('SELECT 1 FROM auth_secret WHERE fingerprint = $1', [fingerprint]);
  if (!match) {
    throw new Error(
      'AUTH_SECRET is not the one that this database was set up with. No account could be found with it, so put the original back.',
    );
  }
}
