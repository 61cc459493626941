import { inGroups } from '@/storage/groups';
import type { OutboxItem } from '@/storage/outbox';
import { LIMITS } from '@domain/limits';
import type { PushItem } from '@domain/sync/contract';

/** In characters. Far below `LIMITS.bodyBytes`, so that a push gets through a weak connection in time. */
export const BATCH_SIZE = 400_000;

export interface Batch {
  items: PushItem[];
  /** How many groups and lone items it holds. */
  parts: number;
  size: number;
}

/**
 * The next request's worth of the outbox, in order and in whole groups. What `isHeld` names stays behind,
 * along with whatever follows it for the same entity.
 */
export function nextBatch(
  outbox: Iterable<OutboxItem>,
  isHeld: (item: OutboxItem) => boolean,
  maxSize: number,
): Batch {
  const batch: Batch = { items: [], parts: 0, size: 0 };
  const heldEntities = new Set<string>();

  for (const group of inGroups(outbox)) {
    if (group.every(isHeld) || group.some(({ entityId }) => heldEntities.has(entityId))) {
      for (const { entityId } of group) heldEntities.add(entityId);
      continue;
    }
    const items = group.map(toPushItem);
    const size = batch.size + JSON.stringify(items).length;
    if (batch.parts > 0 && (size > maxSize || batch.items.length + items.length > LIMITS.itemsPerPush)) break;
    batch.items.push(...items);
    batch.parts++;
    batch.size = size;
  }
  return batch;
}

function toPushItem({ sequence, action, attempts, rejection, ...item }: OutboxItem): PushItem {
  if (item.entity !== 'trade') return item;
  const { baseRevision, payload, ...rest } = item;
  return { ...rest, payload: { ...payload, baseRevision } };
}
