import { summarySchema, type Summary } from '@domain/ai/answers';
import type { Prompt } from '@domain/ai/prompt';
import { summaryPrompt, type PeriodUnderReview } from '@domain/ai/summaryPrompt';
import { derivedId } from '@domain/ids';
import { periodBefore, withinDays } from '@domain/time/periods';
import { newestFirst, toEntry } from '@domain/trades/entry';
import type { AiTask } from '../ai/runJob';
import { latestAnalyses } from '../analyses/sql';
import type { Sql } from '../db/database';
import { ApiError } from '../http/errors';
import { loadHistory, PERIOD_TRADES, tradesClosedIn, type ClosedTrade } from '../trades/history';
import { completeReview, startReview } from './sql';

type Subject = Pick<PeriodUnderReview, 'period' | 'range' | 'zone'>;

export function summaryTask(subject: Subject): AiTask<Summary> {
  const { period, range, zone } = subject;
  const id = derivedId('review', period, range.from);
  return {
    kind: 'review_summary',
    targetId: id,
    schema: summarySchema,

    async start(change) {
      const userId = change.account.id;
      const trades = await tradesClosedIn(change.sql, userId, range, zone);
      if (!trades)
        throw new ApiError('too_large', `A summary covers at most ${PERIOD_TRADES} trades of ordinary size`);
      if (trades.length === 0) throw new ApiError('empty_period', 'No trades in this period');

      await startReview(change, { id, period, periodStart: range.from });
      return (sql) => promptFor(sql, userId, subject, trades);
    },

    complete: (change, _jobId, answer) => completeReview(change, id, answer),
  };
}

async function promptFor(sql: Sql, userId: string, subject: Subject, trades: ClosedTrade[]): Promise<Prompt> {
  const { period, range, zone } = subject;
  const rangeBefore = periodBefore(period, range);
  const tradesBefore = await tradesClosedIn(sql, userId, rangeBefore, zone);
  const both = [...trades, ...(tradesBefore ?? [])];
  const ids = both.map(({ id }) => id);

  // Everything from the first close on is being loaded, so only what came before that must be looked up.
  const firstClose = both.map(({ closedAt }) => closedAt).reduce((a, b) => (a < b ? a : b));
  const openings = new Set(trades.map(({ openedAt }) => (openedAt < firstClose ? openedAt : firstClose)));
  const history = await loadHistory(sql, userId, ids, [...openings]);
  const analyses = await latestAnalyses(sql, userId, ids);

  const journal = history
    .map((trade) => toEntry(trade, zone, analyses.get(trade.id)?.score))
    .sort(newestFirst);
  const entries = withinDays(journal, range);
  return summaryPrompt({
    ...subject,
    entries,
    previous: tradesBefore && withinDays(journal, rangeBefore),
    journal,
    weaknesses: entries.flatMap(({ trade }) => analyses.get(trade.id)?.weaknesses ?? []),
  });
}
