import type { Units } from '../../money/decimal';
import type { Leg, Trade } from '../../trades/schema';

/** A trade while fills are being added to it. */
export interface Draft {
  ticker: string;
  legs: Leg[];
  /** The journal's version, for a trade that was already there. */
  before: Trade | null;
  /** Who may close it: this broker's fills, those only when nothing of their own is open, or none. */
  standing: 'own' | 'handLogged' | 'deleted';
  /** Of its first fill. */
  ms: number;
  isChanged: boolean;
  /** A corporate action touched it, so it takes no more fills. */
  needsAttention: boolean;
  /** The file leaves out money that belongs to it. */
  isIncomplete: boolean;
}

/** An open leg. */
export interface Position {
  draft: Draft;
  leg: Leg;
  held: Units;
  openedMs: number;
  lastMs: number;
}

/** One ticker's open legs by contract name, oldest first. */
export type Book = Map<string, Position[]>;

export function addPosition(book: Book, name: string, position: Position): void {
  const positions = book.get(name);
  if (!positions) return void book.set(name, [position]);
  const newest = positions[positions.length - 1];
  positions.push(position);
  if (newest && newest.openedMs > position.openedMs) positions.sort((a, b) => a.openedMs - b.openedMs);
}

export function removePosition(book: Book, name: string, position: Position): void {
  const positions = book.get(name) ?? [];
  if (positions.length === 1) book.delete(name);
  else positions.splice(positions.indexOf(position), 1);
}

export function allPositions(book: Book): Position[] {
  return [...book.values()].flat();
}
