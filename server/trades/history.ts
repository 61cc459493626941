import { RECORD_WINDOW } from '@domain/ai/analysisPrompt';
import { USUAL_RISK_WINDOW } from '@domain/insights/habits';
import type { DayRange } from '@domain/time/periods';
import type { Day, Instant, Zone } from '@domain/time/zone';
import { dayOfMoment } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import type { Sql } from '../db/database';
import { asTrade, TRADE_FIELDS } from './read';

export interface ClosedTrade {
  id: string;
  openedAt: Instant;
  closedAt: Instant;
}

/** The most that is read into memory for one period. */
export const PERIOD_TRADES = 10_000;
const PERIOD_BYTES = 30_000_000;

const CLOSED_TRADES = "trades WHERE user_id = $1 AND status = 'closed' AND NOT deleted";
const LATEST = 'ORDER BY closed_at DESC, id DESC LIMIT';

/** The latest trades of the same strategy, and of the same ticker, that closed before an instant. */
export async function similarTradeIds(
  sql: Sql,
  userId: string,
  trade: Trade,
  before: Instant,
): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    `(SELECT id FROM ${CLOSED_TRADES} AND closed_at < $2 AND strategy = $3 ${LATEST} ${RECORD_WINDOW}) UNION
     (SELECT id FROM ${CLOSED_TRADES} AND closed_at < $2 AND ticker = $4 ${LATEST} ${RECORD_WINDOW})`,
    [userId, before, trade.strategy, trade.ticker],
  );
  return rows.map(({ id }) => id);
}

/** The trades that count in a range of days. Null when they are more than a period may hold. */
export async function tradesClosedIn(
  sql: Sql,
  userId: string,
  { from, to }: DayRange,
  zone: Zone,
): Promise<ClosedTrade[] | null> {
  // The margin covers a clock change at midnight; the journal's own rule then decides.
  const near = await sql.query<ClosedTrade & { closedOn: Day | null; bytes: number }>(
    `SELECT id, iso(opened_at) AS "openedAt", iso(closed_at) AS "closedAt", closed_on AS "closedOn", bytes
     FROM ${CLOSED_TRADES} AND (
       closed_on BETWEEN $2 AND $3 OR
       closed_at BETWEEN $4::timestamptz - interval '2 hours' AND $5::timestamptz + interval '2 hours'
     ) LIMIT ${PERIOD_TRADES + 1}`,
    [userId, from, to, zone.instantAt(from, '00:00:00'), zone.instantAt(to, '23:59:59')],
  );
  const bytes = near.reduce((total, row) => total + row.bytes, 0);
  if (near.length > PERIOD_TRADES || bytes > PERIOD_BYTES) return null;

  return near.filter(({ closedAt, closedOn }) => {
    const day = dayOfMoment({ executedAt: closedAt, tradeDate: closedOn ?? undefined }, zone);
    return day >= from && day <= to;
  });
}

/** The trades with these ids, and for each opening those that its habits are judged against. */
export async function loadHistory(
  sql: Sql,
  userId: string,
  ids: readonly string[],
  openings: readonly Instant[],
): Promise<Trade[]> {
  const rows = await sql.query<{ trade: Trade }>(
    `SELECT json_build_object(${TRADE_FIELDS}) AS trade FROM trades t
     WHERE user_id = $1 AND NOT deleted AND id = ANY($2::uuid[] || ARRAY(
       SELECT DISTINCT id FROM unnest($3::timestamptz[]) AS opening, LATERAL (
         (SELECT id FROM ${CLOSED_TRADES} AND closed_at < opening ${LATEST} ${USUAL_RISK_WINDOW}) UNION ALL
         (SELECT id FROM ${CLOSED_TRADES} AND closed_at BETWEEN opening - interval '1 day' AND opening
            AND outcome = 'loss' AND closed_on IS NULL ${LATEST} 2)
       ) AS earlier LIMIT ${PERIOD_TRADES}
     ))`,
    [userId, ids, openings],
  );
  return rows.map(({ trade }) => asTrade(trade));
}
