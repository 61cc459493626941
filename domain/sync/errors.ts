import type { z } from 'zod';
import type { ErrorCode } from './contract';

export const HTTP_STATUS: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  insufficient_credits: 402,
  not_found: 404,
  trade_open: 409,
  empty_period: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  ai_invalid_output: 502,
  ai_unavailable: 502,
  mail_unavailable: 503,
  unavailable: 503,
  ai_timeout: 504,
};

/** What is wrong and where, as in `items.0.id: Invalid GUID`. */
export function firstIssue(error: z.ZodError): string {
  const [issue] = error.issues;
  if (!issue) return error.message;
  return issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message;
}
