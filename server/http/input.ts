import { json, type Request, type Response } from 'express';
import type { z } from 'zod';
import { firstIssue } from '@domain/sync/errors';
import { ApiError } from './errors';

/** For every request but a push. */
const SMALL_BODY_BYTES = 10_000;

export function parseInput<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new ApiError('invalid_request', firstIssue(parsed.error));
  return parsed.data;
}

/** A route calls the reader once it knows who is asking, so a stranger's body is never taken in. */
export function bodyReader<T>(schema: z.ZodType<T>, limit = SMALL_BODY_BYTES) {
  const parseJson = json({ limit });
  return async (request: Request, response: Response): Promise<T> => {
    const failure = await new Promise<{ status?: number } | undefined>((resolve) =>
      parseJson(request, response, resolve),
    );
    if (failure?.status === 413) throw new ApiError('too_large', `This request holds at most ${limit} bytes`);
    if (failure) throw new ApiError('invalid_request', 'The body must be a JSON object in UTF-8');
    return parseInput(schema, request.body ?? {});
  };
}
