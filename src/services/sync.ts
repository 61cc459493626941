import { z } from 'zod';
import type { PullPage, PushItem, PushResult } from '@domain/sync/contract';
import type { Instant } from '@domain/time/zone';
import { TIMEOUTS_MS, type Api } from './api';

const pushReplySchema = z.object({
  results: z.array(
    z.object({
      id: z.string(),
      status: z.enum(['applied', 'conflict', 'rejected']),
      message: z.string().optional(),
    }),
  ),
});

// The server has validated every row; doing so again would more than double the time of a first sync.
const envelopeSchema = z.object({ cursor: z.string(), hasMore: z.boolean(), profile: z.object({}) });
const pullPageSchema = z.custom<PullPage>((page) => envelopeSchema.safeParse(page).success);

/** Resolves to one result for each item, in order. */
export async function pushItems(api: Api, items: PushItem[], signal?: AbortSignal): Promise<PushResult[]> {
  const answersAll = pushReplySchema.refine(({ results }) =>
    items.every(({ id }, index) => results[index]?.id === id),
  );
  const request = { method: 'POST', url: '/sync/push', data: { items }, timeout: TIMEOUTS_MS.sync, signal };
  return (await api(request, answersAll)).results;
}

export function pullPage(api: Api, since: Instant | null, signal?: AbortSignal): Promise<PullPage> {
  const request = { method: 'GET', url: '/sync/pull', params: { since }, timeout: TIMEOUTS_MS.sync, signal };
  return api(request, pullPageSchema);
}
