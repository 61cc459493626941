import type { Profile, PullPage } from '@domain/sync/contract';
import { daysBetween } from '@domain/time/days';
import { HOUR_MS, type Instant } from '@domain/time/zone';
import { ACCOUNT_COLUMNS, type Account } from '../account/sql';
import { ANALYSIS_JSON } from '../analyses/sql';
import { signedOut } from '../http/errors';
import { XP_EVENT_JSON } from '../progress/sql';
import { REVIEW_JSON } from '../reviews/sql';
import type { Services } from '../services';
import { asTrade, TRADE_FIELDS } from '../trades/read';
import { CONFLICT_JSON } from './conflicts';

type Rows = Omit<PullPage, 'profile' | 'hasMore'>;

/** A page stays within both, unless its first stamp alone is larger. */
const PAGE_ROWS = 1000;
const PAGE_BYTES = 1_000_000;

const BYTES_BY_TABLE = {
  trades: 'bytes',
  conflicts: 'bytes',
  analyses: 'octet_length((strengths || weaknesses || suggestions)::text)',
  reviews: 'coalesce(octet_length(ai_summary), 0)',
  xp_events: '0',
  journal_days: '0',
};

const UPCOMING = Object.entries(BYTES_BY_TABLE).map(
  ([table, bytes]) =>
    `(SELECT stamp, ${bytes} AS bytes FROM ${table} WHERE user_id = $1 AND stamp > $2
      ORDER BY stamp LIMIT ${PAGE_ROWS + 1})`,
);

const PULLED_TRADE_JSON = `json_build_object(${TRADE_FIELDS},
  'status', t.status, 'outcome', t.outcome, 'realizedPnl', t.realized_pnl::text,
  'openedAt', iso(t.opened_at), 'closedAt', iso(t.closed_at),
  'deleted', t.deleted, 'revision', t.revision, 'lastDeletedAt', iso(t.last_deleted_at))`;

const inPage = (json: string, table: string, condition = 'true') =>
  `(SELECT coalesce(json_agg(${json}), '[]') FROM ${table}
    WHERE user_id = $1 AND stamp > $2 AND stamp <= page.cursor AND ${condition})`;

/** The user, and as many rows stamped after $2 as fit. It is one statement, so it reads one snapshot. */
const READ_PAGE = `
  WITH upcoming AS (
    SELECT stamp, count(*) OVER running <= ${PAGE_ROWS} AND sum(bytes) OVER running <= ${PAGE_BYTES} AS fits
    FROM (${UPCOMING.join(' UNION ALL ')}) AS changed
    WINDOW running AS (ORDER BY stamp)
  ), page AS MATERIALIZED (
    SELECT CASE
      WHEN bool_or(NOT fits) THEN coalesce(max(stamp) FILTER (WHERE fits), min(stamp))
      ELSE (SELECT clock FROM user_profiles WHERE id = $1)
    END AS cursor
    FROM upcoming
  )
  SELECT ${ACCOUNT_COLUMNS}, json_build_object(
    'trades', ${inPage(PULLED_TRADE_JSON, 'trades t')},
    'analyses', ${inPage(ANALYSIS_JSON, 'analyses a')},
    'reviews', ${inPage(REVIEW_JSON, 'reviews r')},
    'xpEvents', ${inPage(XP_EVENT_JSON, 'xp_events x')},
    'conflicts', ${inPage(CONFLICT_JSON, 'conflicts c', '(version IS NOT NULL OR isfinite($2))')},
    'journalDays', ${inPage('day', 'journal_days')},
    'cursor', iso(page.cursor),
    'remainingTrades', (SELECT count(*) FROM trades WHERE user_id = $1 AND stamp > page.cursor)
  ) AS rows
  FROM page, user_profiles u WHERE u.id = $1`;

/** What changed after `since`, or the start of everything without it. */
export async function pull({ db, clock }: Services, account: Account, since?: Instant): Promise<PullPage> {
  if (since !== undefined && since >= account.clock) return toPage(account, noRows(account.clock), clock());

  const [found] = await db.query<Account & { rows: Rows }>(READ_PAGE, [account.id, since ?? '-infinity']);
  if (!found) throw signedOut();
  const { rows, ...latest } = found;
  return toPage(latest, rows, clock());
}

function toPage(account: Account, rows: Rows, now: Date): PullPage {
  const hasMore = rows.cursor < account.clock;
  return { ...rows, trades: rows.trades.map(asTrade), profile: profileOf(account, now), hasMore };
}

function noRows(cursor: Instant): Rows {
  return {
    trades: [],
    analyses: [],
    reviews: [],
    xpEvents: [],
    conflicts: [],
    journalDays: [],
    cursor,
    remainingTrades: 0,
  };
}

function profileOf(account: Account, now: Date): Profile {
  const { clock, settingsChangedAt, jobDueAt, ...profile } = account;
  // The user's zone is unknown here, so a streak ends once a day has been missed in the last zone on Earth.
  const earliestToday = new Date(now.getTime() - 12 * HOUR_MS).toISOString().slice(0, 10);
  const hasLapsed =
    profile.lastJournalDate !== null && daysBetween(profile.lastJournalDate, earliestToday) > 1;
  return hasLapsed ? { ...profile, currentStreak: 0 } : profile;
}
