import type { ErrorRequestHandler } from 'express';
import type { ErrorBody, ErrorCode } from '@domain/sync/contract';
import { HTTP_STATUS } from '@domain/sync/errors';
import type { Logger } from '../logger';

/** A failure whose message is meant for the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, message: string, options: { cause?: unknown; retryAfterMs?: number } = {}) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.retryAfterMs = options.retryAfterMs;
  }
}

export function signedOut(): ApiError {
  return new ApiError('unauthorized', 'Your session has ended. Sign in again.');
}

export function tooMany(what: string, retryAfterMs: number): ApiError {
  const minutes = Math.max(1, Math.ceil(retryAfterMs / 60_000));
  return new ApiError('rate_limited', `Too many ${what}. Try again in ${minutes} min.`, { retryAfterMs });
}

export function answerError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { code, message, retryAfterMs } = toApiError(error);
    const status = HTTP_STATUS[code];
    if (status >= 500) logger[code === 'internal' ? 'error' : 'warn']({ error }, 'request failed');
    if (code === 'unauthorized') response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterMs !== undefined) response.set('Retry-After', String(Math.ceil(retryAfterMs / 1000)));
    response.status(status).json({ error: { code, message } } satisfies ErrorBody);
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid_request', 'The path is not valid');
  return new ApiError('internal', 'Something went wrong on the server');
}
