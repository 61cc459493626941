import { z } from 'zod';
import type { AnalyzeReply, Review, SummaryReply } from '@domain/sync/contract';
import type { Day } from '@domain/time/zone';
import { TIMEOUTS_MS, type Api, type ApiRequest } from './api';

export interface AiOptions {
  /** Requests that share a key make one job and one debit. */
  idempotencyKey: string;
  timeZone: string;
}

const analyzeReplySchema = z.object({
  id: z.string(),
  score: z.int(),
  strengths: z.array(z.string()),
  weaknesses: z.array(z.string()),
  suggestions: z.array(z.string()),
  model: z.string(),
  balance: z.int(),
});

const summaryReplySchema = z.object({ summary: z.string(), model: z.string(), balance: z.int() });

export function analyzeTrade(api: Api, tradeId: string, options: AiOptions): Promise<AnalyzeReply> {
  return api(aiRequest(`/trades/${tradeId}/analyze`, options), analyzeReplySchema);
}

export function summarizePeriod(
  api: Api,
  period: Review['period'],
  start: Day,
  options: AiOptions,
): Promise<SummaryReply> {
  return api(aiRequest(`/reviews/${period}/${start}/summary`, options), summaryReplySchema);
}

function aiRequest(url: string, { idempotencyKey, timeZone }: AiOptions): ApiRequest {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return { method: 'POST', url, headers, data: { timeZone }, timeout: TIMEOUTS_MS.ai };
}
