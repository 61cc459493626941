import type { Conflict, Profile, PulledTrade, PullPage } from '@domain/sync/contract';
import { lastPending, type Contents } from './contents';
import { cursorOf } from './database';
import { isSameJson } from './json';
import { saysTheSame, type Lineage } from './lineage';
import { ONLY, type Edit, type NamedVersion, type Rows } from './rows';

/** What a page changes, with the cursor that follows it. A page with nothing new gives no edits. */
export function editsForPage(contents: Contents, lineage: Lineage, page: PullPage): Edit[] {
  const { tables, setAside } = contents;
  // Starting over, a conflict whose settling was in a lost segment must not outlive it.
  const listed = new Set(page.conflicts.map(({ id }) => id));
  const outdated =
    cursorOf(contents) === null ? [...tables.conflicts.keys()].filter((id) => !listed.has(id)) : [];

  const smallRows = [
    ...outdated.map((id): Edit => ['conflicts', id, null]),
    ...page.conflicts.map((conflict): Edit => ['conflicts', conflict.id, loserOf(conflict)]),
    ...page.analyses.map((analysis): Edit => ['analyses', analysis.id, analysis]),
    ...page.reviews.map((review): Edit => ['reviews', `${review.period}:${review.periodStart}`, review]),
    ...page.xpEvents.map(({ id, reason, cause, amount, createdAt }): Edit => [
      'xpEvents',
      id,
      { id, reason, cause, amount, createdAt },
    ]),
    ...page.journalDays.map((day): Edit => ['journalDays', day, true]),
    ['profile', ONLY, profileRow(page.profile)] as const,
    ['cursor', ONLY, { since: page.cursor, setAside }] as const,
  ];
  return [
    ...page.trades.flatMap((pulled) => editsForTrade(contents, lineage, pulled)),
    ...smallRows.filter((edit) => isNews(contents, edit)),
  ];
}

function editsForTrade(contents: Contents, lineage: Lineage, pulled: PulledTrade): Edit[] {
  const { status, outcome, realizedPnl, openedAt, closedAt, deleted, revision, lastDeletedAt, ...trade } =
    pulled;
  const edits = (contents.analysesByTrade.get(trade.id) ?? [])
    .filter(({ createdAt }) => lastDeletedAt !== null && (deleted || createdAt <= lastDeletedAt))
    .map(({ id }): Edit => ['analyses', id, null]);

  const stored = contents.tables.trades.get(trade.id);
  if (stored?.revision === revision && stored.trade.updatedAt === trade.updatedAt) return edits;

  const version: NamedVersion = { trade, deleted, revision, isOwn: false };
  if (stored) {
    version.isOwn = stored.isOwn && saysTheSame(stored, version);
    if (!lastPending(contents, trade.id)) lineage.replace(stored, version);
  }
  edits.push(['trades', trade.id, version]);
  return edits;
}

function loserOf({ version, createdAt }: Conflict): Rows['conflicts'] | null {
  if (!version) return null;
  const { deleted, ...trade } = version;
  return { trade, deleted, createdAt };
}

function profileRow(profile: Profile): Rows['profile'] {
  const { theme, currencySymbol, contactEmail, creditBalance, creditsRefreshedAt } = profile;
  return {
    settings: { theme, currencySymbol, contactEmail },
    credits: { balance: creditBalance, refreshedAt: creditsRefreshedAt },
  };
}

function isNews({ tables }: Contents, [table, key, row]: Edit): boolean {
  const stored = tables[table].get(key);
  return stored === undefined ? row !== null : !isSameJson(stored, row);
}
