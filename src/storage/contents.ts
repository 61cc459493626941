import { DEFAULT_SETTINGS, type Settings } from '@domain/settings';
import type { Analysis } from '@domain/sync/contract';
import {
  ONLY,
  type Edit,
  type NamedVersion,
  type QueuedItem,
  type QueuedTrade,
  type Rows,
  type Table,
} from './rows';

/** Every stored row, in memory, with the look-ups that keep a save independent of the journal's size. */
export interface Contents {
  tables: { [T in Table]: Map<string, Rows[T]> };
  /** Oldest first, like the outbox. */
  pendingByEntity: Map<string, readonly QueuedItem[]>;
  itemsByAction: Map<number, number>;
  /** Newest first. */
  analysesByTrade: Map<string, readonly Analysis[]>;
  xp: number;
  lastSequence: number;
  /** Segments that couldn't be read. They stay in storage, untouched. */
  setAside: readonly number[];
}

export interface Touched {
  tables: Set<Table>;
  tradeIds: Set<string>;
}

/** The `entityId` of a change of settings. */
export const PROFILE_ID = 'profile';

export function emptyContents(): Contents {
  return {
    tables: {
      trades: new Map(),
      outbox: new Map(),
      deliveries: new Map(),
      conflicts: new Map(),
      analyses: new Map(),
      reviews: new Map(),
      xpEvents: new Map(),
      journalDays: new Map(),
      profile: new Map(),
      cursor: new Map(),
    },
    pendingByEntity: new Map(),
    itemsByAction: new Map(),
    analysesByTrade: new Map(),
    xp: 0,
    lastSequence: 0,
    setAside: [],
  };
}

export function nothingTouched(): Touched {
  return { tables: new Set(), tradeIds: new Set() };
}

export function applyEdits(contents: Contents, edits: readonly Edit[], touched: Touched): void {
  for (const edit of edits) {
    const tradeId = updateLookUps(contents, edit);
    if (tradeId) touched.tradeIds.add(tradeId);
    touched.tables.add(edit[0]);
    const table: Map<string, unknown> = contents.tables[edit[0]];
    if (edit[2] === null) table.delete(edit[1]);
    else table.set(edit[1], edit[2]);
  }
}

/** Compaction shuffles stored rows, so this follows a load. From then on, items only join at the end. */
export function sortOutbox({ tables }: Contents): void {
  const items = [...tables.outbox.values()].sort(bySequence);
  tables.outbox = new Map(items.map((item) => [item.id, item]));
}

export function lastPending(contents: Contents, tradeId: string): QueuedTrade | undefined {
  const item = contents.pendingByEntity.get(tradeId)?.at(-1);
  return item?.entity === 'trade' ? item : undefined;
}

/** The version that the user sees. */
export function currentVersion(contents: Contents, tradeId: string): NamedVersion | undefined {
  const item = lastPending(contents, tradeId);
  return item ? versionWrittenBy(item) : contents.tables.trades.get(tradeId);
}

export function allVersions(contents: Contents): NamedVersion[] {
  const ids = new Set([...contents.tables.trades.keys(), ...contents.pendingByEntity.keys()]);
  return [...ids].flatMap((id) => currentVersion(contents, id) ?? []);
}

export function versionWrittenBy(item: QueuedTrade): NamedVersion {
  return { trade: item.payload, deleted: item.op === 'delete', revision: item.id, isOwn: true };
}

/** The stored settings, with those that `items` change laid over them. */
export function settingsAfter(contents: Contents, items: readonly QueuedItem[]): Settings {
  return items.reduce(
    (settings, item) => {
      if (item.entity !== 'profile') return settings;
      const { updatedAt, ...changed } = item.payload;
      return { ...settings, ...changed };
    },
    contents.tables.profile.get(ONLY)?.settings ?? DEFAULT_SETTINGS,
  );
}

/** Gives the id of the trade that the edit bears on, if any. */
function updateLookUps(contents: Contents, edit: Edit): string | undefined {
  const { tables } = contents;
  const key = edit[1];
  switch (edit[0]) {
    case 'trades':
      return key;
    case 'xpEvents':
      contents.xp += (edit[2]?.amount ?? 0) - (tables.xpEvents.get(key)?.amount ?? 0);
      return undefined;
    case 'outbox':
      return tradeIdOf(replaceItem(contents, tables.outbox.get(key), edit[2]));
    case 'deliveries':
      return tradeIdOf(tables.outbox.get(key));
    case 'analyses': {
      const tradeId = (edit[2] ?? tables.analyses.get(key))?.tradeId;
      if (tradeId) replaceIn(contents.analysesByTrade, tradeId, key, edit[2], newestCreatedFirst);
      return tradeId;
    }
    default:
      return undefined;
  }
}

function replaceItem(contents: Contents, before: QueuedItem | undefined, after: QueuedItem | null) {
  const item = after ?? before;
  if (!item) return undefined;
  replaceIn(contents.pendingByEntity, item.entityId, item.id, after, bySequence);
  contents.lastSequence = Math.max(contents.lastSequence, item.sequence);

  const count = (contents.itemsByAction.get(item.action) ?? 0) + (after ? 1 : 0) - (before ? 1 : 0);
  if (count > 0) contents.itemsByAction.set(item.action, count);
  else contents.itemsByAction.delete(item.action);
  return item;
}

function replaceIn<Row extends { id: string }>(
  lists: Map<string, readonly Row[]>,
  key: string,
  id: string,
  row: Row | null,
  order: (a: Row, b: Row) => number,
): void {
  const others = lists.get(key)?.filter((other) => other.id !== id) ?? [];
  if (row) lists.set(key, [...others, row].sort(order));
  else if (others.length > 0) lists.set(key, others);
  else lists.delete(key);
}

function tradeIdOf(item: QueuedItem | undefined): string | undefined {
  return item?.entity === 'trade' ? item.entityId : undefined;
}

function bySequence(a: QueuedItem, b: QueuedItem): number {
  return a.sequence - b.sequence;
}

export function newestCreatedFirst<Row extends { id: string; createdAt: string }>(a: Row, b: Row): number {
  if (a.createdAt !== b.createdAt) return a.createdAt < b.createdAt ? 1 : -1;
  return a.id < b.id ? 1 : -1;
}
