import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@domain/time/zone';
import type { Sql } from '../db/database';

export const CODE_MINUTES = 10;
const CODE_DIGITS = 8;
const CODE_TRIES = 5;

export interface HashedCode {
  addressHash: string;
  codeHash: string;
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** An address has one code at a time, so a new one ends the one before. */
export async function storeCode(sql: Sql, { addressHash, codeHash }: HashedCode, now: Date): Promise<void> {
  await sql.query(
    `INSERT INTO sign_in_codes (address_hash, code_hash, tries, expires_at) VALUES ($1, $2, 0, $3)
     ON CONFLICT (address_hash) DO UPDATE SET code_hash = $2, tries = 0, expires_at = $3`,
    [addressHash, codeHash, new Date(now.getTime() + CODE_MINUTES * MINUTE_MS)],
  );
}

/** Spends a try, and the code itself if it is right. In a transaction, guesses made at once take turns. */
export async function redeemCode(
  sql: Sql,
  { addressHash, codeHash }: HashedCode,
  now: Date,
): Promise<boolean> {
  const [attempt] = await sql.query<{ isRight: boolean }>(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE address_hash = $1 AND tries < $3 AND expires_at > $4
     RETURNING code_hash = $2 AS "isRight"`,
    [addressHash, codeHash, CODE_TRIES, now],
  );
  if (!attempt?.isRight) return false;
  await forgetCode(sql, addressHash);
  return true;
}

export async function forgetCode(sql: Sql, addressHash: string): Promise<void> {
  await sql.query('DELETE FROM sign_in_codes WHERE address_hash = $1', [addressHash]);
}
