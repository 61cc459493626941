import type { ErrorCode } from '@domain/sync/contract';

/** A failed call. It holds nothing of the request or the reply's text, so it is safe in a crash report. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: ErrorCode | 'unreachable',
    /** Null when no reply came. */
    readonly status: number | null = null,
  ) {
    super(status === null ? `Request failed: ${code}` : `Request failed: ${code} (${status})`);
  }
}

export function hasCode(error: unknown, ...codes: ApiError['code'][]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
