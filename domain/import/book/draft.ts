import type { Units } from '../../money/decimal';
import type { Instant } from '../../time/zone';
import type { Leg, Trade } from '../../trades/schema';
import type { SkippedRow } from '../problems';
import type { Statement } from '../read/statement';

/** A trade while fills are being added to it. */
export interface Draft {
  ticker: string;
  legs: Leg[];
  /** The journal's version, for a trade that was already there. */
  before: Trade | null;
  /** Who may close it: this broker's fills, those only when nothing of their own is open, or none. */
  standing: 'own' | 'handLogged' | 'deleted';
  /** Of its first fill. */
  seconds: number;
  /** Empty until it takes a fill. */
  idStem: string;
  idsUsed: number;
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
  openedSeconds: number;
  lastSeconds: number;
}

/** What all the books of one import share. */
export interface Run {
  nowSeconds: number;
  formatInstant(seconds: number): Instant;
  takenStems: Set<string>;
  /** Every trade that was started or changed. */
  changed: Draft[];
  skipped: SkippedRow[];
  unreadPurchases: Statement['unreadPurchases'];
}

/** One ticker's open legs by contract name, oldest first. */
export interface Book {
  positions: Map<string, Position[]>;
  run: Run;
}

export function createDraft(ticker: string, seconds: number): Draft {
  return {
    ticker,
    legs: [],
    before: null,
    standing: 'own',
    seconds,
    idStem: '',
    idsUsed: 0,
    isChanged: false,
    needsAttention: false,
    isIncomplete: false,
  };
}

export function markChanged({ run }: Book, draft: Draft): void {
  if (!draft.isChanged) run.changed.push(draft);
  draft.isChanged = true;
}

export function addPosition(book: Book, name: string, position: Position): void {
  const positions = book.positions.get(name);
  if (!positions) return void book.positions.set(name, [position]);
  const newest = positions[positions.length - 1];
  positions.push(position);
  if (newest && newest.openedSeconds > position.openedSeconds)
    positions.sort((a, b) => a.openedSeconds - b.openedSeconds);
}

export function removePosition(book: Book, name: string, position: Position): void {
  const positions = book.positions.get(name) ?? [];
  if (positions.length === 1) book.positions.delete(name);
  else positions.splice(positions.indexOf(position), 1);
}

export function allPositions(book: Book): Position[] {
  return [...book.positions.values()].flat();
}
