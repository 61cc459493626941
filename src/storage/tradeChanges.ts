import { LIMITS } from '@domain/limits';
import { createPace } from '@domain/pace';
import type { Day, Instant } from '@domain/time/zone';
import type { Trade } from '@domain/trades/schema';
import { checkTrade } from '@domain/trades/validate';
import { currentVersion } from './contents';
import type { Draft } from './draft';
import { InvalidChangeError } from './invalidChangeError';
import type { Lineage } from './lineage';
import { rewardSave, stampDay } from './rewards';
import type { LocalChange, TradeChange } from './rows';
import type { TradeChanges, TradeVersion } from './types';

/** A group travels in one request. This leaves room for three bytes a character and the items' own fields. */
const MAX_GROUP_SIZE = LIMITS.bodyBytes / 3.2;

/** A user's own edit: one group, with the XP and the day that it earns. */
export function queueEdit(draft: Draft, lineage: Lineage, changes: TradeChanges, today: Day): void {
  const versions = versionsIn(changes);
  if (versions.length === 0) return;
  if (versions.length > LIMITS.itemsPerPush || JSON.stringify(versions).length > MAX_GROUP_SIZE) {
    throw new InvalidChangeError('That is too much to change in one step');
  }
  const latest = latestFillAllowed(draft, versions);
  const checked = versions.map((version) => checkedChange(draft, lineage, version, latest));
  draft.queue(...checked);

  const saved = checked.filter(({ op }) => op === 'upsert');
  for (const { payload } of saved) rewardSave(draft, payload);
  if (saved.length > 0) stampDay(draft, today);
}

/** Any number of independent trades, in slices that keep the screen alive. */
export async function queueMany(
  draft: Draft,
  lineage: Lineage,
  changes: TradeChanges,
  onProgress?: (done: number, total: number) => void,
): Promise<void> {
  const versions = versionsIn(changes);
  const pace = createPace((done) => onProgress?.(Math.round(done * versions.length), versions.length));
  await pace.each(versions, (version) => {
    const change = checkedChange(draft, lineage, version, latestFillAllowed(draft, [version]));
    // Importing afresh, after an undo on any device, starts from no version and overwrites nothing.
    const current = currentVersion(draft.contents, change.entityId);
    if (current?.deleted) change.baseRevision ??= current.revision;
    draft.startAction();
    draft.queue(change);
  });
}

/** The change that makes `version` current, dated now. */
export function changeTo(
  { contents, now }: Draft,
  { trade, deleted }: TradeVersion,
  baseRevision: string | null,
): LocalChange & TradeChange {
  // Versions are told apart by their time, so two in a row never share one.
  const isTaken = currentVersion(contents, trade.id)?.trade.updatedAt === now;
  const updatedAt: Instant = isTaken ? new Date(Date.parse(now) + 1).toISOString() : now;
  const payload = { ...trade, updatedAt };
  return { entity: 'trade', entityId: trade.id, op: deleted ? 'delete' : 'upsert', baseRevision, payload };
}

export function tradesIn({ save = [], remove = [] }: TradeChanges): Trade[] {
  return [...save, ...remove];
}

function versionsIn(changes: TradeChanges): TradeVersion[] {
  const trades = tradesIn(changes);
  if (new Set(trades.map(({ id }) => id)).size < trades.length) {
    throw new InvalidChangeError('One step names the same id twice');
  }
  return trades.map((trade, index) => ({ trade, deleted: index >= (changes.save?.length ?? 0) }));
}

function checkedChange(draft: Draft, lineage: Lineage, version: TradeVersion, latest: Date) {
  const check = checkTrade(version.trade, latest);
  if (!check.trade) throw new InvalidChangeError(check.message);
  const base = lineage.baseOf(check.trade, currentVersion(draft.contents, check.trade.id));
  return changeTo(draft, { trade: check.trade, deleted: version.deleted }, base);
}

/** Fills that the journal already holds are let through, or a slow clock would lock their trades. */
function latestFillAllowed({ contents, now }: Draft, versions: readonly TradeVersion[]): Date {
  let latest = Date.parse(now) + LIMITS.clockSkewMs;
  for (const { trade } of versions) {
    for (const { executions } of currentVersion(contents, trade.id)?.trade.legs ?? []) {
      for (const { executedAt } of executions) latest = Math.max(latest, Date.parse(executedAt));
    }
  }
  return new Date(latest);
}
