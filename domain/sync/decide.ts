import { derivedId } from '../ids';
import type { Instant } from '../time/zone';
import { haveSameContent } from '../trades/fingerprint';
import type { Conflict } from './contract';
import type { TradeWrite } from './readItem';
import type { StoredTrade } from './rows';

/** `agrees` says what the server already has, `follows` builds on it, and the other two are conflicts. */
export type Verdict = 'agrees' | 'follows' | 'wins' | 'loses';

export interface Decision {
  row: StoredTrade;
  loser: Conflict | null;
}

/** One for each device that may have saved the same thing unseen. Past it, an edit shows as a conflict. */
const MAX_ALIASES = 20;

/** How a write stands against the server's version. */
export function judge(current: StoredTrade | undefined, write: TradeWrite): Verdict {
  if (!current) return 'follows';
  if (saysTheSame(current, write)) return 'agrees';
  if (startsFrom(current, write)) return 'follows';
  return isNewer(current, write) ? 'wins' : 'loses';
}

/** The row after a write, and the version to keep as a conflict. Null when there is nothing to delete. */
export function decide(
  current: StoredTrade | undefined,
  write: TradeWrite,
  verdict: Verdict,
  now: Instant,
): Decision | null {
  const content = write.trade ?? current?.trade;
  if (!content) return null;
  const written: StoredTrade = {
    trade: { ...content, updatedAt: write.updatedAt },
    deleted: write.deleted,
    revision: write.revision,
    aliases: [],
    lastDeletedAt: write.deleted ? now : (current?.lastDeletedAt ?? null),
  };

  if (!current) {
    if (verdict !== 'loses' || write.deleted) return { row: written, loser: null };
    // A new trade that lost with its group has no rival, so it waits behind a tombstone to be chosen.
    const revision = derivedId('withheld', write.revision);
    return { row: { ...written, deleted: true, revision, lastDeletedAt: now }, loser: asLoser(written, now) };
  }

  switch (verdict) {
    case 'agrees': {
      const kept = startsFrom(current, write) || isNewer(current, write) ? written : current;
      const aliases = [current.revision, ...current.aliases].slice(0, MAX_ALIASES);
      return { row: { ...kept, revision: write.revision, aliases }, loser: null };
    }
    case 'follows':
      return { row: written, loser: null };
    case 'wins':
      return { row: written, loser: asLoser(current, now) };
    case 'loses':
      return { row: current, loser: asLoser(written, now) };
  }
}

function saysTheSame(current: StoredTrade, { trade, deleted }: TradeWrite): boolean {
  if (current.deleted || deleted) return current.deleted === deleted;
  return trade !== null && haveSameContent(current.trade, trade);
}

function startsFrom({ trade, revision, aliases }: StoredTrade, { base, updatedAt }: TradeWrite): boolean {
  if (base === undefined) return updatedAt >= trade.updatedAt;
  return base !== null && (base === revision || aliases.includes(base));
}

function isNewer({ trade, revision }: StoredTrade, write: TradeWrite): boolean {
  return write.updatedAt === trade.updatedAt ? write.revision > revision : write.updatedAt > trade.updatedAt;
}

function asLoser({ trade, deleted, revision }: StoredTrade, now: Instant): Conflict {
  return { id: revision, tradeId: trade.id, version: { ...trade, deleted }, createdAt: now };
}
