import axios, { isAxiosError, type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import type { ErrorCode } from '@domain/sync/contract';
import { ApiError } from './apiError';

export interface ApiRequest extends AxiosRequestConfig {
  token?: string;
}

/** Sends a request and checks the reply's shape. It rejects only with an `ApiError`. */
export type Api = <Reply>(request: ApiRequest, replySchema: z.ZodType<Reply>) => Promise<Reply>;

export const TIMEOUTS_MS = {
  /** Sending a sign-in code can wait 20 s on the mail server. */
  standard: 25_000,
  /** A full push or page on a weak connection. */
  sync: 45_000,
  /** The server gives the model 60 s, and then still has to refund and answer. */
  ai: 70_000,
} as const;

/** An empty body, which tells a real 204 from the sign-in page of a hotel's Wi-Fi. */
export const noContentSchema = z.literal('').nullish();

export function createApi(baseURL: string, adapter?: AxiosAdapter): Api {
  const http = axios.create({ baseURL, adapter, timeout: TIMEOUTS_MS.standard });

  return async ({ token, ...request }, replySchema) => {
    const headers = { ...request.headers, Authorization: token && `Bearer ${token}` };
    const { data, status } = await http.request({ ...request, headers }).catch((error: unknown) => {
      throw toApiError(error);
    });
    const reply = replySchema.safeParse(data);
    if (!reply.success) throw new ApiError('unavailable', status);
    return reply.data;
  };
}

const errorBodySchema = z.object({ error: z.object({ code: z.string().regex(/^[a-z_]{1,40}$/) }) });

/** For replies from a proxy, which has no error body of ours. */
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = { 413: 'too_large', 429: 'rate_limited' };

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) return new ApiError('unreachable');
  const { data, status } = error.response;
  const code = errorBodySchema.safeParse(data).data?.error.code as ErrorCode | undefined;
  return new ApiError(code ?? CODES_BY_STATUS[status] ?? 'unavailable', status);
}
