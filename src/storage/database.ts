import { createStore } from 'zustand/vanilla';
import type { CrashReporter } from '@/lib/ports';
import { createPace } from '@domain/pace';
import type { Instant, Zone } from '@domain/time/zone';
import { applyEdits, emptyContents, nothingTouched, sortOutbox, type Contents } from './contents';
import { isSameJson } from './json';
import { ONLY, type Edit } from './rows';
import { createSegmentLog } from './segments';
import { StorageError } from './storageError';
import { createSummaryStore, inZone } from './summary';
import { createTurns, type InTurn } from './turns';
import type { Journal, JournalSnapshot } from './types';
import { createUsage } from './usage';
import { claimFormat, type UserSpace } from './userSpace';
import { createView, emptySnapshot, type View } from './view';

export interface DatabaseOptions {
  space: UserSpace;
  crashes: CrashReporter;
  zone: Zone;
  now(): Date;
}

/** Keeps storage, the rows in memory and the snapshot in step, one write at a time. */
export interface Database extends Pick<Journal, 'snapshot' | 'subscribe' | 'load' | 'setZone'> {
  /** Both are empty until the journal has loaded. */
  contents(): Contents;
  view(): View;
  /** Stores the edits that `plan` makes from the rows as they are in its turn, and only then shows them. */
  write(plan: (contents: Contents) => readonly Edit[] | Promise<readonly Edit[]>): Promise<void>;
  /** Takes a turn among the writes, and is refused like them once the database is closed. */
  whileOpen: InTurn;
  /** Finishes the writes asked for so far, then closes if `shouldClose` says so. Resolves to its answer. */
  closeIf(shouldClose: (contents: Contents) => boolean): Promise<boolean>;
}

/** What compaction may copy after a small write. After a large one it may copy as much again, to keep up. */
const COMPACTION_BUDGET = 48_000;

/** Resolves as soon as there is enough to draw the first screen. */
export async function openDatabase({ space, crashes, zone, now }: DatabaseOptions): Promise<Database> {
  await claimFormat(space);
  const summaries = createSummaryStore(space, crashes);
  const summary = await summaries.read(zone);

  const shown = createStore<JournalSnapshot>(() => summary ?? emptySnapshot(zone));
  const log = createSegmentLog(space);
  const inTurn = createTurns();
  let memory = emptyMemory(zone);
  let isClosed = false;

  const isLoaded = () => shown.getState().status === 'ready';
  const show = (touched = nothingTouched(), before = shown.getState()) =>
    shown.setState(memory.view.refresh(before, touched), true);
  const whileOpen: InTurn = (task) =>
    inTurn(() => (isClosed ? Promise.reject(new StorageError('closed')) : task()));

  async function loadOnce(): Promise<void> {
    if (isLoaded()) return;
    if (shown.getState().status === 'failed') shown.setState({ status: 'loading' });
    const { contents, usage, view } = emptyMemory(shown.getState().zone);
    const touched = nothingTouched();
    try {
      contents.setAside = await log.read((segment) => {
        segment.edits.forEach(view.prepare);
        applyEdits(contents, segment.edits, touched);
        usage.add(segment);
      });
    } catch (error) {
      shown.setState({ status: 'failed' });
      throw error;
    }
    sortOutbox(contents);
    if (contents.setAside.length > 0 && cursorOf(contents) === null) {
      crashes.report(new StorageError('damaged'), 'storage');
    }
    memory = { contents, usage, view };
    show(touched);
    await writeSummary();
  }

  async function write(plan: Parameters<Database['write']>[0]): Promise<void> {
    await loadOnce();
    const edits = await plan(memory.contents);
    if (edits.length === 0) return;
    await createPace().each(edits, memory.view.prepare);
    const size = await append(edits);

    const before = shown.getState();
    const touched = nothingTouched();
    applyEdits(memory.contents, edits, touched);
    show(touched);
    if (shown.getState() !== before) await writeSummary();
    // A full disk can refuse this; it is tried again after the next write.
    whileOpen(() => compact(Math.max(size, COMPACTION_BUDGET))).catch(() => undefined);
  }

  async function append(edits: readonly Edit[]): Promise<number> {
    const segments = await log.append(edits);
    segments.forEach(memory.usage.add);
    return segments.flatMap(({ sizes }) => sizes).reduce((total, size) => total + size, 0);
  }

  async function compact(budget: number): Promise<void> {
    await removeSpent();
    await append(memory.usage.rowsToMove(budget));
    await removeSpent();
  }

  /** In rounds, because a removal's segment is spent only once the row that it hides is gone. */
  async function removeSpent(): Promise<void> {
    for (let spent = memory.usage.spent(); spent.length > 0; spent = memory.usage.spent()) {
      await log.remove(spent);
      memory.usage.forget(spent);
    }
  }

  function writeSummary(): Promise<void> {
    const snapshot = shown.getState();
    return summaries.write(snapshot, memory.view.openEntries(), snapshot.zone.dayOf(now().toISOString()));
  }

  if (!summary) await loadOnce();

  return {
    snapshot: shown.getState,
    subscribe: (listener) => shown.subscribe(() => listener()),
    load: () => (isLoaded() ? Promise.resolve() : whileOpen(loadOnce)),
    setZone(next) {
      const before = shown.getState();
      if (next === before.zone) return;
      if (isLoaded()) show(nothingTouched(), { ...before, zone: next });
      else shown.setState({ zone: next, entries: inZone(before.entries, next) });
    },
    contents: () => memory.contents,
    view: () => memory.view,
    write: (plan) => whileOpen(() => write(plan)),
    whileOpen,
    closeIf: (shouldClose) =>
      inTurn(async () => {
        const answer = shouldClose(memory.contents);
        isClosed ||= answer;
        return answer;
      }),
  };
}

/** Where the next pull starts. Null asks for everything. */
export function cursorOf({ tables, setAside }: Contents): Instant | null {
  const cursor = tables.cursor.get(ONLY);
  return cursor && isSameJson(cursor.setAside, setAside) ? cursor.since : null;
}

function emptyMemory(zone: Zone) {
  const contents = emptyContents();
  return { contents, usage: createUsage(), view: createView(contents, zone) };
}
