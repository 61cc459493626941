import type { PullPage, PushResult } from '@domain/sync/contract';
import type { Instant } from '@domain/time/zone';
import { cursorOf, type Database } from './database';
import type { Lineage } from './lineage';
import { editsForResults, failedAttempt, outboxItems, type OutboxItem } from './outbox';
import { editsForPage } from './pulled';

/** The local copy as sync sees it. Its reads are complete once `load` has resolved. */
export interface Replica {
  load(): Promise<void>;
  outbox(): Iterable<OutboxItem>;
  cursor(): Instant | null;
  /** Calls the listener after each write that added to the outbox. */
  onQueued(listener: () => void): () => void;
  recordResults(results: readonly PushResult[]): Promise<void>;
  /** The items were sent, or may have been, and no verdict came back. */
  recordFailure(itemIds: readonly string[]): Promise<void>;
  /** Stores a page and its cursor together. */
  applyPage(page: PullPage): Promise<void>;
}

export function createReplica(database: Database, lineage: Lineage, listeners: Set<() => void>): Replica {
  return {
    load: database.load,
    outbox: () => outboxItems(database.contents()),
    cursor: () => cursorOf(database.contents()),
    onQueued(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    recordResults: (results) => database.write((contents) => editsForResults(contents, results)),
    recordFailure: (ids) => database.write((contents) => ids.map((id) => failedAttempt(contents, id))),
    applyPage: (page) => database.write((contents) => editsForPage(contents, lineage, page)),
  };
}
