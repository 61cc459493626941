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
    ...lostVersions(history, server).map((detail): Breach => ({ rule: 'lost', detail })),
    ...falseConflicts(history, server).map((detail): Breach => ({ rule: 'falseConflict', detail })),
    ...progressFaults(history, server).map((detail): Breach => ({ rule: 'progress', detail })),
  ];
}

/** Every confirmed save is current, kept as a conflict, discarded by choice, or under one that is. */
function lostVersions({ versions, discarded }: History, server: PullPage): string[] {
  const accounted = new Set([
    ...server.trades.map(({ notes }) => notes),
    ...server.conflicts.flatMap(({ version }) => version?.notes ?? []),
    ...discarded,
  ]);
  // A Set's iterator also visits what is added on the way.
  for (const marker of accounted) {
    const version = versions.get(marker);
    if (!version) continue;
    accounted.add(version.editOf).add(version.alsoReplaces);
    // Two deletes of a trade say the same, so either stands for both.
    for (const [other, { tradeId, deleted }] of versions) {
      if (version.deleted && deleted && tradeId === version.tradeId) accounted.add(other);
    }
  }
  return [...versions.keys()].filter((marker) => !accounted.has(marker));
}

/** No conflict sets a version against an edit made on top of it. */
function falseConflicts({ versions }: History, server: PullPage): string[] {
  function isUnder(earlier: string, later: string): boolean {
    const version = versions.get(later);
    if (!version || version.mayClashWithBase || version.mayRecur) return false;
    return version.editOf === earlier ? !versions.get(earlier)?.mayRecur : isUnder(earlier, version.editOf);
  }
  return server.conflicts.flatMap(({ tradeId, version }) => {
    const [lost, won] = [version?.notes ?? '', server.trades.find(({ id }) => id === tradeId)?.notes ?? ''];
    return isUnder(lost, won) || isUnder(won, lost) ? `${lost} against ${won}` : [];
  });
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
