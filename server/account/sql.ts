import { randomUUID } from 'node:crypto';
import { WEEKLY_GRANT } from '@domain/credits';
import { DEFAULT_SETTINGS } from '@domain/settings';
import type { Profile } from '@domain/sync/contract';
import type { StoredSettings } from '@domain/sync/rows';
import type { Instant } from '@domain/time/zone';
import { forgetCode } from '../auth/codes';
import { forgetLimit } from '../auth/rateLimits';
import { post } from '../credits/ledger';
import type { Sql } from '../db/database';
import type { AccountChange } from './change';

/** A user's row. */
export interface Account extends Profile {
  /** The stamp of the user's latest write. */
  clock: Instant;
  settingsChangedAt: StoredSettings['changedAt'];
  /** When the first of the user's pending AI jobs falls due. */
  jobDueAt: Instant | null;
}

/** Of `user_profiles u`. */
export const ACCOUNT_COLUMNS = `
  u.id, u.created_at AS "createdAt", u.clock,
  u.theme, u.currency_symbol AS "currencySymbol", u.contact_email AS "contactEmail",
  u.settings_changed_at AS "settingsChangedAt",
  u.xp, u.level, u.current_streak AS "currentStreak", u.longest_streak AS "longestStreak",
  u.last_journal_date AS "lastJournalDate",
  u.credit_balance AS "creditBalance", u.credits_refreshed_at AS "creditsRefreshedAt",
  (SELECT min(due_at) FROM ai_jobs WHERE user_id = u.id AND status = 'pending') AS "jobDueAt"`;

export async function findOrCreateAccount(sql: Sql, addressHash: string, now: Date): Promise<string> {
  const [known] = await sql.query<{ id: string }>(
    'SELECT id FROM user_profiles WHERE address_hash = $1 FOR KEY SHARE',
    [addressHash],
  );
  if (known) return known.id;

  const id = randomUUID();
  await sql.query(
    `INSERT INTO user_profiles (id, address_hash, theme, currency_symbol, created_at, clock, credits_refreshed_at)
     VALUES ($1, $2, $3, $4, $5, $5, $5)`,
    [id, addressHash, DEFAULT_SETTINGS.theme, DEFAULT_SETTINGS.currencySymbol, now],
  );
  await post({ sql, now, account: { id, creditBalance: 0 } }, WEEKLY_GRANT, 'weekly_grant');
  return id;
}

export async function saveSettings({ sql, account }: AccountChange, settings: StoredSettings): Promise<void> {
  const { theme, currencySymbol, contactEmail } = settings.values;
  await sql.query(
    `UPDATE user_profiles SET theme = $2, currency_symbol = $3, contact_email = $4, settings_changed_at = $5
     WHERE id = $1`,
    [account.id, theme, currencySymbol, contactEmail, settings.changedAt],
  );
}

/** Removes the user's row, all that cascades from it, and what is filed under the address. */
export async function deleteAccount(sql: Sql, userId: string): Promise<void> {
  const [user] = await sql.query<{ addressHash: string }>(
    'SELECT address_hash AS "addressHash" FROM user_profiles WHERE id = $1',
    [userId],
  );
  if (!user) return;
  // The code goes before the user, the order in which a sign-in locks them.
  await forgetCode(sql, user.addressHash);
  await forgetLimit(sql, user.addressHash);
  await sql.query('DELETE FROM user_profiles WHERE id = $1', [userId]);
}
