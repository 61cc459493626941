import { haveSameContent } from '@domain/trades/fingerprint';
import type { Trade } from '@domain/trades/schema';
import type { NamedVersion } from './rows';
import type { TradeVersion } from './types';

/**
 * Works out which version an edit started from. A trade on its way to being saved still has the
 * `updatedAt` that it was read with, and that names the version.
 */
export interface Lineage {
  /** A pulled version takes the place of one that a form may have open. */
  replace(seen: NamedVersion, pulled: NamedVersion): void;
  baseOf(edited: Trade, current: NamedVersion | undefined): string | null;
  /** The edit is stored, so saving from the same version again, as an undo does, follows on from it. */
  settle(edited: Trade): void;
}

export function createLineage(): Lineage {
  const overtaken = new Map<string, string>();
  // The same content under another time: the server brings a fast clock's time back to its own.
  const redated = new Map<string, string>();

  return {
    replace(seen, pulled) {
      if (saysTheSame(seen, pulled)) redated.set(nameOf(seen.trade), pulled.revision);
      else overtaken.set(nameOf(seen.trade), seen.revision);
    },

    baseOf(edited, current) {
      if (!current) return null;
      const name = nameOf(edited);
      const followsOn = edited.updatedAt === current.trade.updatedAt || current.isOwn;
      // A draft from before a restart can't name its version. With no base, the server keeps both.
      return overtaken.get(name) ?? (followsOn ? current.revision : redated.get(name)) ?? null;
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
