import { earnsStreakBonus } from '@domain/progress/streak';
import { xpEventFor, type XpReason } from '@domain/progress/xp';
import type { Day } from '@domain/time/zone';
import { evaluateTrade } from '@domain/trades/result';
import type { Trade } from '@domain/trades/schema';
import { currentVersion } from './contents';
import type { Draft } from './draft';

/** XP goes to the save that logs or closes a trade, so editing a restored trade or a copy earns none. */
export function rewardSave(draft: Draft, trade: Trade): void {
  if (trade.origin !== 'manual') return;
  const before = currentVersion(draft.contents, trade.id)?.trade;
  if (!before) award(draft, 'log_trade', trade.id);
  if (isClosed(trade) && !(before && isClosed(before))) award(draft, 'close_trade', trade.id);
}

export function stampDay(draft: Draft, today: Day): void {
  const { journalDays } = draft.contents.tables;
  if (!journalDays.has(today)) {
    draft.edits.push(['journalDays', today, true]);
    draft.queue({ entity: 'journalDay', entityId: today, op: 'upsert', payload: null });
    if (earnsStreakBonus([...journalDays.keys(), today], today)) award(draft, 'streak_bonus', today);
  }
}

/** Does nothing when this cause has already earned it. */
export function award(draft: Draft, reason: XpReason, cause: string): void {
  const event = xpEventFor(reason, cause, draft.now);
  if (draft.contents.tables.xpEvents.has(event.id)) return;
  draft.earned.push(event);
  draft.edits.push(['xpEvents', event.id, event]);
  const payload = { reason, cause, createdAt: event.createdAt };
  draft.queue({ entity: 'xpEvent', entityId: event.id, op: 'upsert', payload });
}

function isClosed(trade: Trade): boolean {
  return evaluateTrade(trade).status === 'closed';
}
