import type { NewId } from '@domain/ids';
import type { XpEvent } from '@domain/progress/xp';
import type { Instant } from '@domain/time/zone';
import type { Contents } from './contents';
import type { Edit, LocalChange } from './rows';

/** Gathers the rows and outbox items of one write, which are then stored together. */
export interface Draft {
  contents: Contents;
  now: Instant;
  edits: Edit[];
  earned: XpEvent[];
  /** Several changes in one call form a group, which the server applies whole or not at all. */
  queue(...changes: LocalChange[]): void;
  /** What is queued from here on counts as another pending change. */
  startAction(): void;
}

export function createDraft(contents: Contents, now: Instant, newId: NewId): Draft {
  const edits: Edit[] = [];
  let sequence = contents.lastSequence;
  let action = sequence + 1;

  return {
    contents,
    now,
    edits,
    earned: [],
    queue(...changes) {
      const group = changes.length > 1 ? newId() : undefined;
      for (const change of changes) {
        const id = newId();
        edits.push(['outbox', id, { id, sequence: ++sequence, action, group, ...change }]);
      }
    },
    startAction() {
      action = sequence + 1;
    },
  };
}
