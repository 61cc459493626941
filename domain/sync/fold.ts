import type { Settings } from '../settings';
import type { Instant } from '../time/zone';
import type { PushResult } from './contract';
import { decide, judge } from './decide';
import type { CheckedItem, TradeWrite } from './readItem';
import { findRejections } from './rejections';
import { emptyRows, type Receipt, type StoredSettings, type SyncRows } from './rows';

export interface FoldedPush {
  results: PushResult[];
  /** Every row to write and stamp. Some are as they were, and are here so that devices pull them again. */
  changed: SyncRows;
  /** The trades whose analyses must go, including any that a later item restored. */
  deletedTradeIds: string[];
}

/** The ids of the rows that `foldPush` must be given for these items. */
export function idsNeededBy(items: readonly CheckedItem[]) {
  const ids = { trades: [] as string[], conflicts: [] as string[], xpEvents: [] as string[] };
  for (const { intent } of items) {
    if (intent.kind === 'trade') ids.trades.push(intent.tradeId);
    if (intent.kind === 'trade' && intent.base) ids.conflicts.push(intent.base);
    if (intent.kind === 'settle') ids.conflicts.push(intent.conflictId);
    if (intent.kind === 'xpEvent') ids.xpEvents.push(intent.event.id);
  }
  return { ...ids, receipts: items.map(({ id }) => id) };
}

/** Decides a whole push, in order, without changing `known`. No two pushes may share a `now`. */
export function foldPush(known: SyncRows, items: readonly CheckedItem[], now: Instant): FoldedPush {
  const changed = emptyRows(known.settings);
  const tradeOf = (id: string) => changed.trades.get(id) ?? known.trades.get(id);
  const conflictOf = (id: string) => changed.conflicts.get(id) ?? known.conflicts.get(id);
  const receiptOf = (id: string) => changed.receipts.get(id) ?? known.receipts.get(id);
  const rejections = findRejections(items.filter(({ id }) => !receiptOf(id)));
  const lostGroups = new Map<string, boolean>();

  const results = items.map((item): PushResult => {
    const { id } = item;
    const receipt = receiptOf(id);
    if (receipt) {
      // The sender skipped this trade in every pull while its item was pending.
      const row = item.entity === 'trade' && tradeOf(item.entityId);
      if (row) changed.trades.set(item.entityId, row);
      return { id, status: receipt };
    }
    const message = rejections.get(item);
    if (message !== undefined) return { id, status: 'rejected', message };
    const status = apply(item);
    changed.receipts.set(id, status);
    return { id, status };
  });
  const deletedTradeIds = [...changed.trades].flatMap(([id, row]) => (row.lastDeletedAt === now ? id : []));
  return { results, changed, deletedTradeIds };

  function apply({ intent, group }: CheckedItem): Receipt {
    if (intent.kind === 'trade') return writeTrade(intent, group ? hasLost(group) : false);
    if (intent.kind === 'settle') settle(intent.conflictId);
    if (intent.kind === 'journalDay') changed.journalDays.add(intent.day);
    if (intent.kind === 'settings')
      changed.settings = withNewest(changed.settings, intent.values, intent.updatedAt);
    if (intent.kind === 'xpEvent') {
      const { id } = intent.event;
      changed.xpEvents.set(id, changed.xpEvents.get(id) ?? known.xpEvents.get(id) ?? intent.event);
    }
    return 'applied';
  }

  function writeTrade(write: TradeWrite, isInLostGroup: boolean): Receipt {
    const current = tradeOf(write.tradeId);
    const verdict = judge(current, write);
    const decision = decide(current, write, isInLostGroup && verdict !== 'agrees' ? 'loses' : verdict, now);
    if (!decision) return 'applied';

    // An edit made on top of a losing version carries that version forward.
    if (write.base && conflictOf(write.base)?.tradeId === write.tradeId) settle(write.base);
    changed.trades.set(write.tradeId, decision.row);
    if (!decision.loser) return 'applied';
    changed.conflicts.set(decision.loser.id, decision.loser);
    return 'conflict';
  }

  /** Half a merge or a split would count fills twice, so when one of a group loses, all of it does. */
  function hasLost(group: string): boolean {
    const waiting = items.filter(({ id }) => !receiptOf(id));
    const loses = ({ intent }: CheckedItem) =>
      intent.kind === 'trade' &&
      !waiting.some(({ id }) => id === intent.base) &&
      judge(tradeOf(intent.tradeId), intent) === 'loses';
    const isLost = lostGroups.get(group) ?? waiting.some((item) => item.group === group && loses(item));
    lostGroups.set(group, isLost);
    return isLost;
  }

  function settle(conflictId: string): void {
    const conflict = conflictOf(conflictId);
    if (conflict?.version) changed.conflicts.set(conflictId, { ...conflict, version: null });
  }
}

function withNewest(settings: StoredSettings, values: Partial<Settings>, at: Instant): StoredSettings {
  return (Object.keys(values) as (keyof Settings)[])
    .filter((name) => values[name] !== undefined && at >= (settings.changedAt[name] ?? ''))
    .reduce(
      (merged, name) => ({
        values: { ...merged.values, [name]: values[name] },
        changedAt: { ...merged.changedAt, [name]: at },
      }),
      settings,
    );
}
