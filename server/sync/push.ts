import type { XpEvent } from '@domain/progress/xp';
import type { Conflict, PushResult, ReceivedItem } from '@domain/sync/contract';
import { foldPush, idsNeededBy } from '@domain/sync/fold';
import { readItem, type CheckedItem } from '@domain/sync/readItem';
import type { Receipt, StoredTrade, SyncRows } from '@domain/sync/rows';
import { changeAccount, type AccountChange } from '../account/change';
import { saveSettings } from '../account/sql';
import { removeAnalyses } from '../analyses/sql';
import { insertRows } from '../db/bulk';
import { saveJournalDays, saveXpEvents, XP_EVENT_JSON } from '../progress/sql';
import type { Services } from '../services';
import { asTrade, TRADE_FIELDS } from '../trades/read';
import { saveTrades } from '../trades/write';
import { CONFLICT_JSON, saveConflicts } from './conflicts';
import { createStamper } from './stamper';

interface KnownRows {
  trades: StoredTrade[] | null;
  conflicts: Conflict[] | null;
  receipts: [id: string, status: Receipt][] | null;
  xpEvents: XpEvent[] | null;
}

const LOAD_KNOWN = `
  SELECT
    (SELECT json_agg(json_build_object(
       'trade', json_build_object(${TRADE_FIELDS}), 'deleted', t.deleted, 'revision', t.revision,
       'aliases', t.aliases, 'lastDeletedAt', iso(t.last_deleted_at)))
     FROM ${selectByIds('trades', '$2')} t) AS trades,
    (SELECT json_agg(${CONFLICT_JSON}) FROM ${selectByIds('conflicts', '$3')} c) AS conflicts,
    (SELECT json_agg(json_build_array(id, status)) FROM ${selectByIds('receipts', '$4')} r) AS receipts,
    (SELECT json_agg(${XP_EVENT_JSON}) FROM ${selectByIds('xp_events', '$5')} x) AS "xpEvents"`;

/** Applies a device's outbox items in one transaction, whose statements don't grow with their number. */
export function push(
  services: Services,
  userId: string,
  received: readonly ReceivedItem[],
): Promise<PushResult[]> {
  const now = services.clock().toISOString();
  const items = received.map((item) => readItem(item, now));

  return changeAccount(services, userId, async (change) => {
    const known = await loadKnown(change, items);
    const { results, changed, deletedTradeIds } = foldPush(known, items, change.stamp);
    await saveChanged(change, known, changed);
    await removeAnalyses(change, deletedTradeIds);
    return results;
  });
}

async function loadKnown({ sql, account }: AccountChange, items: readonly CheckedItem[]): Promise<SyncRows> {
  const ids = idsNeededBy(items);
  const [found] = await sql.query<KnownRows>(LOAD_KNOWN, [
    account.id,
    ids.trades,
    ids.conflicts,
    ids.receipts,
    ids.xpEvents,
  ]);
  const { theme, currencySymbol, contactEmail, settingsChangedAt } = account;
  return {
    trades: new Map(found?.trades?.map((row) => [row.trade.id, { ...row, trade: asTrade(row.trade) }])),
    conflicts: new Map(found?.conflicts?.map((conflict) => [conflict.id, conflict])),
    receipts: new Map(found?.receipts),
    xpEvents: new Map(found?.xpEvents?.map((event) => [event.id, event])),
    journalDays: new Set(),
    settings: { values: { theme, currencySymbol, contactEmail }, changedAt: settingsChangedAt },
  };
}

async function saveChanged(change: AccountChange, known: SyncRows, changed: SyncRows): Promise<void> {
  const stamper = createStamper(change);
  const trades = [...changed.trades].map(([id, row]) => ({
    row,
    before: known.trades.get(id)?.trade,
    ...stamper.take(row.trade),
  }));
  await saveTrades(change, trades);
  await saveConflicts(change, [...changed.conflicts.values()], stamper);
  await stamper.finish();

  await saveXpEvents(change, [...changed.xpEvents.values()], known.xpEvents);
  await saveJournalDays(change, [...changed.journalDays]);
  if (changed.settings !== known.settings) await saveSettings(change, changed.settings);

  const receipts = [...changed.receipts].map(([id, status]) => ({ user_id: change.account.id, id, status }));
  await insertRows(change.sql, 'receipts', receipts);
}

/**
 * Builds a subquery for the rows of user $1 with the ids in `idsParameter`, with one index lookup per id.
 * `id = ANY(…)` reads all of a user's rows while the table statistics predate that user's first sync.
 * `LIMIT 1` stops the planner from turning the lookups into a join with the same plan.
 */
function selectByIds(table: string, idsParameter: string): string {
  return `(
    SELECT stored.* FROM (SELECT DISTINCT unnest(${idsParameter}::uuid[]) AS id) AS requested,
    LATERAL (SELECT * FROM ${table} WHERE user_id = $1 AND id = requested.id LIMIT 1) AS stored)`;
}
