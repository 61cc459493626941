import { haveSameContent } from '@domain/trades/fingerprint';
import type { Trade } from '@domain/trades/schema';
import type { NamedVersion } from './rows';
import type { TradeVersion } from './types';

/**
 * Works out which version an edit started from. A trade on its way to being saved still has the
 * `updatedAt` that it was read with, and that names the version.
 */
export interface Lineage {
  /** Another device's version took the place of one that a form may have open. */
  overtake(seen: NamedVersion, pulled: NamedVersion): void;
  baseOf(edited: Trade, current: NamedVersion | undefined): string | null;
  /** The edit is stored, so saving from the same version again, as an undo does, follows on from it. */
  settle(edited: Trade): void;
}

export function createLineage(): Lineage {
  const overtaken = new Map<string, string>();

  return {
    overtake(seen, pulled) {
      if (!saysTheSame(seen, pulled)) overtaken.set(nameOf(seen.trade), seen.revision);
      else if (!pulled.isOwn) overtaken.set(nameOf(seen.trade), pulled.revision);
    },

    baseOf(edited, current) {
      if (!current) return null;
      const followsOn = edited.updatedAt === current.trade.updatedAt || current.isOwn;
      // A draft from before a restart can't name its version. With no base, the server keeps both.
      return overtaken.get(nameOf(edited)) ?? (followsOn ? current.revision : null);
    },

    settle(edited) {
      overtaken.delete(nameOf(edited));
    },
  };
}

export function saysTheSame(a: TradeVersion, b: TradeVersion): boolean {
  return a.deleted === b.deleted && haveSameContent(a.trade, b.trade);
}

function nameOf({ id, updatedAt }: Trade): string {
  return `${id} ${updatedAt}`;
}
