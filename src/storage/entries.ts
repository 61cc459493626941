import type { Zone } from '@domain/time/zone';
import { newestFirst, toEntry, type Entry } from '@domain/trades/entry';
import type { Trade } from '@domain/trades/schema';
import { currentVersion, lastPending, type Contents } from './contents';
import type { JournalEntry } from './types';

/** The journal's ordered list. An update costs by the trades that changed, and leaves other entries alone. */
export interface EntryList {
  get(tradeId: string): JournalEntry | undefined;
  /** In the same order as the whole list. */
  open(): readonly JournalEntry[];
  /** Works a trade out ahead of its update, so that this can be done in slices. Throws if it makes no sense. */
  prepare(trade: Trade): void;
  update(contents: Contents, tradeIds: Iterable<string>, conflicted: Set<string>): readonly JournalEntry[];
}

export function createEntryList(zone: Zone): EntryList {
  const byId = new Map<string, JournalEntry>();
  const prepared = new Map<Trade, Entry>();
  let ordered: readonly JournalEntry[] = [];
  let open: readonly JournalEntry[] = [];

  function entryOf(contents: Contents, tradeId: string, hasConflict: boolean): JournalEntry | undefined {
    const version = currentVersion(contents, tradeId);
    if (!version || version.deleted) return undefined;

    const { trade } = version;
    const pending = lastPending(contents, tradeId);
    const syncState = hasConflict ? 'conflict' : pending ? 'pending' : 'synced';
    const rejection = (pending && contents.tables.deliveries.get(pending.id)?.rejection) ?? null;
    const score =
      contents.analysesByTrade.get(tradeId)?.find(({ status }) => status === 'done')?.score ?? null;

    const before = byId.get(tradeId);
    const known = before?.trade === trade ? before : undefined;
    if (known?.syncState === syncState && known.rejection === rejection && known.score === score)
      return known;
    const { result, day } = known ?? prepared.get(trade) ?? toEntry(trade, zone);
    return { trade, result, day, score, syncState, rejection };
  }

  return {
    get: (tradeId) => byId.get(tradeId),
    open: () => open,

    prepare(trade) {
      if (byId.get(trade.id)?.trade !== trade && !prepared.has(trade))
        prepared.set(trade, toEntry(trade, zone));
    },

    update(contents, tradeIds, conflicted) {
      const removed: JournalEntry[] = [];
      const added: JournalEntry[] = [];
      for (const tradeId of tradeIds) {
        const before = byId.get(tradeId);
        const after = entryOf(contents, tradeId, conflicted.has(tradeId));
        if (after === before) continue;
        if (before) removed.push(before);
        if (after) added.push(after);
        if (after) byId.set(tradeId, after);
        else byId.delete(tradeId);
      }
      prepared.clear();
      ordered = merge(merge(ordered, removed, 'remove'), added, 'add');
      open = merge(merge(open, removed.filter(isOpen), 'remove'), added.filter(isOpen), 'add');
      return ordered;
    },
  };
}

/** Finds each entry's place by bisection, and copies the runs between those places whole. */
function merge(ordered: readonly JournalEntry[], changed: JournalEntry[], mode: 'add' | 'remove') {
  if (changed.length === 0) return ordered;
  changed.sort(newestFirst);
  if (ordered.length === 0) return changed;

  const runs: (readonly JournalEntry[])[] = [];
  let from = 0;
  for (const entry of changed) {
    const place = placeOf(entry, ordered, from);
    runs.push(ordered.slice(from, place));
    if (mode === 'add') runs.push([entry]);
    from = mode === 'add' ? place : place + 1;
  }
  runs.push(ordered.slice(from));
  return joined(runs);
}

/** `concat` copies far faster than `flat`, but a call takes only so many arguments. */
function joined(runs: (readonly JournalEntry[])[]): JournalEntry[] {
  let all: JournalEntry[] = [];
  for (let from = 0; from < runs.length; from += 4096) all = all.concat(...runs.slice(from, from + 4096));
  return all;
}

function placeOf(entry: JournalEntry, ordered: readonly JournalEntry[], from: number): number {
  let low = from;
  let high = ordered.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (newestFirst(ordered[middle] as JournalEntry, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function isOpen({ result }: JournalEntry): boolean {
  return result.closed === null;
}
