import type { Edit, Table } from './rows';
import type { Segment } from './segments';

/** Knows which parts of which segments still matter, and so what to copy forward and what to remove. */
export interface Usage {
  add(segment: Segment): void;
  /** Segments that can be removed, in any order, without changing any row. */
  spent(): number[];
  forget(numbers: readonly number[]): void;
  /** Rows to write again, about `budget` characters of them, so that wasteful segments become spent. */
  rowsToMove(budget: number): Edit[];
}

interface Account {
  size: number;
  liveSize: number;
  slots: Slot[];
}

/** One row: its newest edit, the segment that holds it, and how many segments mention the row. */
interface Slot {
  edit: Edit;
  size: number;
  home: Account;
  copies: number;
}

const SMALL_SIZE = 24_000;
const MAX_SMALL_SEGMENTS = 16;

export function createUsage(): Usage {
  const accounts = new Map<number, Account>();
  const slotsByTable: Partial<Record<Table, Map<string, Slot>>> = {};

  return {
    add({ number, edits, sizes }) {
      const home: Account = { size: 0, liveSize: 0, slots: [] };
      accounts.set(number, home);
      edits.forEach((edit, index) => {
        const slots = (slotsByTable[edit[0]] ??= new Map<string, Slot>());
        const slot = slots.get(edit[1]) ?? { edit, size: 0, home, copies: 0 };
        if (slot.copies === 0) slots.set(edit[1], slot);
        slot.home.liveSize -= liveSizeOf(slot);
        if (slot.copies === 0 || slot.home !== home) {
          slot.copies++;
          home.slots.push(slot);
        }
        slot.edit = edit;
        slot.size = sizes[index] || 1;
        slot.home = home;
        home.size += slot.size;
        home.liveSize += liveSizeOf(slot);
      });
    },

    spent() {
      const numbers: number[] = [];
      accounts.forEach(({ liveSize }, number) => liveSize === 0 && numbers.push(number));
      return numbers;
    },

    forget(numbers) {
      for (const number of numbers) {
        for (const slot of accounts.get(number)?.slots ?? []) {
          slot.home.liveSize -= liveSizeOf(slot);
          if (--slot.copies === 0) slotsByTable[slot.edit[0]]?.delete(slot.edit[1]);
          else slot.home.liveSize += liveSizeOf(slot);
        }
        accounts.delete(number);
      }
    },

    rowsToMove(budget) {
      const rows: Edit[] = [];
      let size = 0;
      for (const account of wastefulAmong([...accounts.values()])) {
        for (const slot of account.slots) {
          if (slot.home !== account || liveSizeOf(slot) === 0) continue;
          size += slot.size;
          if (size > budget && rows.length > 0) return rows;
          rows.push(slot.edit);
        }
      }
      return rows;
    },
  };
}

/** Mostly outdated segments waste space. Many small ones slow a start, and on iOS every write. */
function wastefulAmong(accounts: readonly Account[]): Account[] {
  const small = accounts.filter(({ size }) => size < SMALL_SIZE);
  const sparse = accounts.filter(({ size, liveSize }) => size >= SMALL_SIZE && liveSize * 2 < size);
  return small.length > MAX_SMALL_SEGMENTS ? [...small, ...sparse] : sparse;
}

/** A removal matters only while another segment still holds the row that it hides. */
function liveSizeOf({ edit, size, copies }: Slot): number {
  return edit[2] !== null || copies > 1 ? size : 0;
}
