import { analysisPrompt } from '@domain/ai/analysisPrompt';
import { critiqueSchema, type Critique } from '@domain/ai/answers';
import type { Prompt } from '@domain/ai/prompt';
import { xpEventFor } from '@domain/progress/xp';
import type { Zone } from '@domain/time/zone';
import { newestFirst, toEntry, type Entry } from '@domain/trades/entry';
import type { AiTask } from '../ai/runJob';
import type { Sql } from '../db/database';
import { ApiError } from '../http/errors';
import { saveXpEvents } from '../progress/sql';
import { loadHistory, similarTradeIds } from '../trades/history';
import { findTrade } from '../trades/read';
import { completeAnalysis, startAnalysis } from './sql';

export function analysisTask(tradeId: string, zone: Zone): AiTask<Critique> {
  return {
    kind: 'analysis',
    targetId: tradeId,
    schema: critiqueSchema,

    async start(change, jobId) {
      const userId = change.account.id;
      const trade = await findTrade(change.sql, userId, tradeId);
      if (!trade) throw new ApiError('not_found', 'There is no such trade');
      const entry = toEntry(trade, zone);
      if (!entry.result.closed) throw new ApiError('trade_open', 'Only a closed trade can be analyzed');

      await startAnalysis(change, jobId, trade);
      return (sql) => promptFor(sql, userId, entry, zone);
    },

    async complete(change, jobId, answer) {
      await completeAnalysis(change, jobId, answer);
      await saveXpEvents(change, [xpEventFor('analysis', jobId, change.stamp)]);
    },
  };
}

async function promptFor(sql: Sql, userId: string, entry: Entry, zone: Zone): Promise<Prompt> {
  const openedAt = entry.result.opened.executedAt;
  const similar = await similarTradeIds(sql, userId, entry.trade, openedAt);
  const history = await loadHistory(sql, userId, similar, [openedAt]);
  return analysisPrompt(entry, history.map((trade) => toEntry(trade, zone)).sort(newestFirst), zone);
}
