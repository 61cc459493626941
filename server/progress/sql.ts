import { streaksOf } from '@domain/progress/streak';
import { levelOf, type XpEvent } from '@domain/progress/xp';
import type { Day } from '@domain/time/zone';
import type { AccountChange } from '../account/change';
import { upsertRows } from '../db/bulk';

/** An `XpEvent`, from `xp_events x`. */
export const XP_EVENT_JSON = `json_build_object(
  'id', x.id, 'reason', x.reason, 'cause', x.cause, 'amount', x.amount, 'createdAt', iso(x.created_at))`;

/** Stamps every event, and adds to the user's XP those that aren't among `known`. */
export async function saveXpEvents(
  { sql, account, stamp }: AccountChange,
  events: readonly XpEvent[],
  known: ReadonlyMap<string, XpEvent> = new Map(),
): Promise<void> {
  if (events.length === 0) return;
  const rows = events.map(({ id, amount, reason, cause, createdAt }) => ({
    user_id: account.id,
    id,
    amount,
    reason,
    cause,
    created_at: createdAt,
    stamp,
  }));
  await upsertRows(sql, 'xp_events', rows);

  for (const { id, amount } of events) if (!known.has(id)) account.xp += amount;
  await sql.query('UPDATE user_profiles SET xp = $2, level = $3 WHERE id = $1', [
    account.id,
    account.xp,
    levelOf(account.xp).level,
  ]);
}

export async function saveJournalDays(
  { sql, account, stamp }: AccountChange,
  days: readonly Day[],
): Promise<void> {
  if (days.length === 0) return;
  const added = await sql.query(
    `INSERT INTO journal_days (user_id, day, stamp) SELECT $1, unnest($2::date[]), $3
     ON CONFLICT DO NOTHING RETURNING 1`,
    [account.id, days, stamp],
  );
  if (added.length === 0) return;

  const rows = await sql.query<{ day: Day }>('SELECT day FROM journal_days WHERE user_id = $1', [account.id]);
  const all = rows.map(({ day }) => day);
  const last = all.reduce((a, b) => (a > b ? a : b));
  const { current, longest } = streaksOf(all, last);
  await sql.query(
    'UPDATE user_profiles SET current_streak = $2, longest_streak = $3, last_journal_date = $4 WHERE id = $1',
    [account.id, current, longest, last],
  );
}
