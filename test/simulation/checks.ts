import { isDeepStrictEqual } from 'node:util';
import type { Journal, TradeVersion } from '@/storage/types';
import { XP_AMOUNTS } from '@domain/progress/xp';
import type { PullPage } from '@domain/sync/contract';
import type { History } from './world';

export interface Breach {
  rule: 'diverged' | 'lost' | 'falseConflict' | 'progress';
  detail: string;
}

/** A device shows exactly what the server holds, and has nothing left to send. */
export function checkDevice(journal: Journal, server: PullPage): Breach[] {
  const { conflicts, entries, settings, xp, journalDays, pendingCount } = journal.snapshot();
  const { theme, currencySymbol, contactEmail } = server.profile;
  const pairs: Record<string, [unknown, unknown]> = {
    trades: [
      keyed(journal.versions(), ({ trade }) => trade.id),
      keyed(currentOf(server), ({ trade }) => trade.id),
    ],
    list: [
      entries.map(({ trade }) => trade.notes).sort(),
      server.trades.flatMap(({ deleted, notes }) => (deleted ? [] : notes)).sort(),
    ],
    conflicts: [
      Object.fromEntries(conflicts.map(({ id, other }) => [id, { ...other.trade, deleted: other.deleted }])),
      Object.fromEntries(server.conflicts.map(({ id, version }) => [id, version ?? undefined])),
    ],
    xpEvents: [keyed(journal.xpEvents(), ({ id }) => id), keyed(server.xpEvents, ({ id }) => id)],
    xp: [xp, server.profile.xp],
    days: [journalDays, [...server.journalDays].sort()],
    settings: [settings, { theme, currencySymbol, contactEmail }],
    pending: [pendingCount, 0],
  };
  return Object.entries(pairs)
    .filter(([, pair]) => !isDeepStrictEqual(...(JSON.parse(JSON.stringify(pair)) as [unknown, unknown])))
    .map(([detail]) => ({ rule: 'diverged', detail }));
}

/** What the server holds accounts for everything that people did. */
export function checkHistory(history: History, server: PullPage): Breach[] {
  return [
    ...findLostVersions(history, server).map((detail): Breach => ({ rule: 'lost', detail })),
    ...findFalseConflicts(history, server).map((detail): Breach => ({ rule: 'falseConflict', detail })),
    ...progressFaults(history, server).map((detail): Breach => ({ rule: 'progress', detail })),
  ];
}

/** Finds confirmed saves that are not current, kept as a conflict, discarded by the user, or superseded. */
function findLostVersions(history: History, server: PullPage): string[] {
  const { versions, discarded } = history;
  const accounted = new Set([
    ...server.trades.map(({ notes }) => notes),
    ...server.conflicts.flatMap(({ version }) => version?.notes ?? []),
    ...discarded,
  ]);
  // A Set's iterator also visits elements added during iteration.
  for (const marker of accounted) {
    const version = versions.get(marker);
    if (!version) continue;
    accounted.add(version.editOf).add(version.alsoReplaces);
    for (const equivalent of getEquivalentMarkers(history, marker)) accounted.add(equivalent);
  }
  return [...versions.keys()].filter((marker) => !accounted.has(marker));
}

/** Finds conflicts between a version and an edit made on top of it. */
function findFalseConflicts(history: History, server: PullPage): string[] {
  return server.conflicts.flatMap(({ tradeId, version }) => {
    const loser = version?.notes ?? '';
    const winner = server.trades.find(({ id }) => id === tradeId)?.notes ?? '';
    const isSequential = getEquivalentMarkers(history, loser).every((first) =>
      getEquivalentMarkers(history, winner).every(
        (second) => isAncestor(history, first, second) || isAncestor(history, second, first),
      ),
    );
    return isSequential ? `${loser} against ${winner}` : [];
  });
}

/** Whether `descendant` derives from `ancestor` only through edits that cannot conflict with their base. */
function isAncestor(history: History, ancestor: string, descendant: string): boolean {
  const version = history.versions.get(descendant);
  if (!version || version.mayClashWithBase || version.mayRecur) return false;
  const { editOf, alsoReplaces } = version;
  // A form saved over the device's own later change, such as a merge, inherits that change's conflict.
  if (alsoReplaces && alsoReplaces !== editOf && !isAncestor(history, editOf, alsoReplaces)) return false;
  return editOf === ancestor
    ? !history.versions.get(ancestor)?.mayRecur
    : isAncestor(history, ancestor, editOf);
}

/** The server merges concurrent deletes of a trade into one tombstone, so it can represent any of them. */
function getEquivalentMarkers({ versions }: History, marker: string): string[] {
  const version = versions.get(marker);
  if (!version?.deleted) return [marker];
  return [...versions]
    .filter(([, other]) => other.deleted && other.tradeId === version.tradeId)
    .map(([otherMarker]) => otherMarker);
}

function progressFaults({ xpCauses, days }: History, { xpEvents, journalDays, profile }: PullPage): string[] {
  const causes = xpEvents.map(({ reason, cause }) => `${reason} ${cause}`);
  const total = xpEvents.reduce((sum, { reason }) => sum + XP_AMOUNTS[reason], 0);
  return [
    ...(isDeepStrictEqual(causes.sort(), [...xpCauses].sort()) ? [] : ['XP was doubled or lost']),
    ...(profile.xp === total ? [] : ["the XP total isn't its events' sum"]),
    ...(isDeepStrictEqual([...journalDays].sort(), [...days].sort()) ? [] : ['a day was lost']),
  ];
}

function currentOf({ trades }: PullPage): TradeVersion[] {
  return trades.map(
    ({ status, outcome, realizedPnl, openedAt, closedAt, deleted, revision, lastDeletedAt, ...trade }) => ({
      trade,
      deleted,
    }),
  );
}

function keyed<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [keyOf(row), row]));
}
