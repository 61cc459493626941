import type { PushResult } from '@domain/sync/contract';
import { settingsAfter, versionWrittenBy, type Contents } from './contents';
import { replaceRejected } from './rejections';
import { ONLY, type Delivery, type Edit, type QueuedItem } from './rows';

export type OutboxItem = QueuedItem & Delivery;

const UNTRIED: Delivery = { attempts: 0, rejection: null };

/** In order. A rejected item that a later save builds on counts as untried, so that the two go at once. */
export function* outboxItems(contents: Contents): Generator<OutboxItem> {
  for (const item of contents.tables.outbox.values()) {
    const { attempts, rejection } = deliveryOf(contents, item.id);
    yield {
      ...item,
      attempts,
      rejection: rejection === null || isBuiltOn(contents, item) ? null : rejection,
    };
  }
}

/** Takes accepted items out of the outbox and into the rows that they wrote, and marks the rejected ones. */
export function editsForResults(contents: Contents, results: readonly PushResult[]): Edit[] {
  const { outbox, deliveries, profile } = contents.tables;
  const edits: Edit[] = [];
  const accepted: QueuedItem[] = [];
  const reasons = new Map<string, string>();

  for (const { id, status, message } of results) {
    const item = outbox.get(id);
    if (!item) continue;
    if (status === 'rejected') {
      reasons.set(id, message ?? 'The server refused this change');
      continue;
    }
    accepted.push(item);
    edits.push(['outbox', id, null]);
    if (deliveries.has(id)) edits.push(['deliveries', id, null]);
    // Even a version that lost: the server has stamped the winner anew, so the next pull brings it.
    if (item.entity === 'trade') edits.push(['trades', item.entityId, versionWrittenBy(item)]);
  }

  if (accepted.some(({ entity }) => entity === 'profile')) {
    const credits = profile.get(ONLY)?.credits ?? null;
    edits.push(['profile', ONLY, { settings: settingsAfter(contents, accepted), credits }]);
  }
  if (reasons.size === 0) return edits;

  for (const [id, rejection] of reasons) edits.push(failedAttempt(contents, id, { rejection }));
  return [...edits, ...replaceRejected(contents, new Set(reasons.keys()))];
}

export function failedAttempt(contents: Contents, id: string, changed: Partial<Delivery> = {}): Edit {
  const delivery = deliveryOf(contents, id);
  return ['deliveries', id, { ...delivery, attempts: delivery.attempts + 1, ...changed }];
}

function deliveryOf({ tables }: Contents, id: string): Delivery {
  return tables.deliveries.get(id) ?? UNTRIED;
}

function isBuiltOn({ pendingByEntity }: Contents, { id, entityId }: QueuedItem): boolean {
  const others = pendingByEntity.get(entityId) ?? [];
  return others.some((other) => other.entity === 'trade' && other.baseRevision === id);
}
