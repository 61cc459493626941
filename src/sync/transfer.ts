import type { Api } from '@/services/api';
import { hasCode } from '@/services/apiError';
import { pullPage, pushItems } from '@/services/sync';
import type { OutboxItem } from '@/storage/outbox';
import type { Replica } from '@/storage/replica';
import type { PushResult } from '@domain/sync/contract';
import { BATCH_SIZE, nextBatch } from './batch';
import type { SyncStatus } from './types';

export interface Transfer {
  api: Api;
  replica: Replica;
  signal: AbortSignal;
  onProgress(progress: SyncStatus['progress']): void;
}

/** Sends the outbox until only rejected items are left. With `retryRejected`, those get one more try too. */
export async function pushAll({ api, replica, signal, onProgress }: Transfer, retryRejected: boolean) {
  const rejectedNow = new Set<string>();
  const isHeld = ({ id, rejection }: OutboxItem) =>
    rejection !== null && (!retryRejected || rejectedNow.has(id));
  let total = countTrades(replica.outbox(), isHeld);
  let done = 0;

  for (let maxSize = BATCH_SIZE, isLong = false; ;) {
    const { items, parts, size } = nextBatch(replica.outbox(), isHeld, maxSize);
    if (items.length === 0) return;
    const sending = countTrades(items);
    isLong ||= done + sending < total;
    total = Math.max(total, done + sending);
    if (isLong) onProgress({ direction: 'push', done, total });

    let results: PushResult[];
    try {
      results = await pushItems(api, items, signal);
    } catch (error) {
      if (!hasCode(error, 'too_large')) {
        // The failed request is what the caller needs to hear of, even if the disk is full as well.
        await replica.recordFailure(items.map(({ id }) => id)).catch(() => undefined);
        throw error;
      }
      // A proxy may take less than the server does. Only what can't be sent in smaller parts is held up.
      if (parts > 1) {
        maxSize = size / 2;
        continue;
      }
      results = items.map(({ id }) => ({ id, status: 'rejected', message: 'Too large for the server' }));
    }
    await replica.recordResults(results);
    for (const { id, status } of results) if (status === 'rejected') rejectedNow.add(id);
    done += sending;
  }
}

/** Fetches and stores page after page. Each is stored with its cursor, so an interrupted pull resumes. */
export async function pullAll({ api, replica, signal, onProgress }: Transfer): Promise<void> {
  onProgress(null);
  for (let done = 0; ;) {
    const page = await pullPage(api, replica.cursor(), signal);
    await replica.applyPage(page);
    if (!page.hasMore) return;
    done += page.trades.length;
    const total = done + page.remainingTrades;
    if (total > 0) onProgress({ direction: 'pull', done, total });
  }
}

function countTrades<Item extends { entity: string }>(items: Iterable<Item>, skip?: (item: Item) => boolean) {
  let count = 0;
  for (const item of items) if (item.entity === 'trade' && !skip?.(item)) count++;
  return count;
}
