import { max, min, type Units } from '../../money/decimal';
import { heldChange, inRunOrder } from '../../trades/leg';
import { MULTIPLIERS, type Execution, type Leg } from '../../trades/schema';
import type { Fill } from '../fills/fill';
import { getContractKey } from '../read/symbols';
import { toInstant } from '../seconds';
import {
  addPosition,
  allPositions,
  createDraft,
  removePosition,
  type Book,
  type Draft,
  type Position,
} from './draft';
import { allocateId, writeExecution } from './execution';

/** The part of a fill that closed one position. */
export interface Closing {
  fill: Fill;
  position: Position;
  execution: Execution;
  quantity: Units;
}

/**
 * Closes as much of `fill` as possible, oldest position first. With `delivery`, it starts in `delivery.draft` and
 * leaves `delivery.reservedQuantity` of the fill unbooked.
 */
export function closePositions(
  book: Book,
  fill: Fill,
  closings?: Closing[],
  delivery?: { draft: Draft; reservedQuantity: Units },
): void {
  const { name, isAdjusted } = fill.contract;
  const reservedQuantity = delivery?.reservedQuantity ?? 0n;
  while (fill.left > reservedQuantity) {
    const position = findPositionToClose(book, fill, delivery?.draft);
    if (!position) return;
    const { draft } = position;
    const quantity = min(fill.left - reservedQuantity, getClosableQuantity(position, fill.seconds));
    const execution = writeExecution(book, fill, position, 'close', quantity);
    closings?.push({ fill, position, quantity, execution });
    position.held -= quantity;
    if (position.held === 0n) removePosition(book, name, position);
    // An adjusted contract keeps its premium's multiplier, so a trade that ends through one is right as it is.
    if (isAdjusted && draft.needsAttention) draft.needsAttention = isOpen(book, draft);
  }
}

/** Opens `quantity` of `fill` in the draft `into`, or in a new draft when `into` is undefined. */
export function openPosition(book: Book, fill: Fill, into: Draft | undefined, quantity = fill.left): Draft {
  const { contract, seconds } = fill;
  const draft = into ?? createDraft(contract.ticker, seconds);
  let position = into && positionIn(book, into, fill);
  if (!position) {
    const { kind, strike, expiry } = contract;
    const id = allocateId(book, draft, fill);
    const leg: Leg = {
      id,
      kind,
      side: fill.side ?? 'buy',
      strike,
      expiry,
      multiplier: MULTIPLIERS[kind],
      executions: [],
    };
    position = {
      draft,
      leg,
      held: 0n,
      openedSeconds: Math.min(seconds, book.run.nowSeconds),
      lastSeconds: 0,
    };
    draft.legs.push(leg);
    addPosition(book, contract.name, position);
  }
  position.held += quantity;
  writeExecution(book, fill, position, 'open', quantity);
  return draft;
}

/** A trade's open leg that a fill would add to. */
export function positionIn(book: Book, draft: Draft, fill: Fill): Position | undefined {
  return book.positions
    .get(fill.contract.name)
    ?.find((held) => held.draft === draft && held.leg.side === fill.side);
}

/** Whether what a fill has left after closing is a new position rather than the end of an unseen one. */
export function mayOpen(book: Book, fill: Fill): boolean {
  if (fill.effect === 'open' || fill.effect === 'close') return fill.effect === 'open';
  return (
    (fill.effect === 'either' || fill.left < fill.quantity) &&
    !obstacleTo(book, fill) &&
    !mayCloseUnreadPurchase(book, fill)
  );
}

/** Whether `fill` sells a contract whose purchase could not be read. Opening it would invent a short position. */
export function mayCloseUnreadPurchase({ run }: Book, { side, contract }: Fill): boolean {
  return run.unreadPurchases.size > 0 && side === 'sell' && run.unreadPurchases.has(getContractKey(contract));
}

/** A position that the fill would have closed, were its trade not deleted or flagged. */
export function obstacleTo(book: Book, fill: Fill): Position | undefined {
  return book.positions
    .get(fill.contract.name)
    ?.find(
      (position) => isLocked(position.draft, fill) && position.held > 0n && opposesPosition(fill, position),
    );
}

/** Returns the oldest closable position: in `preferredDraft` first, then imported ones, then hand-logged ones. */
function findPositionToClose(book: Book, fill: Fill, preferredDraft?: Draft): Position | undefined {
  const positions = book.positions.get(fill.contract.name);
  if (!positions) return undefined;
  let imported: Position | undefined;
  let handLogged: Position | undefined;
  for (const position of positions) {
    if (!mayClose(fill, position)) continue;
    if (position.draft === preferredDraft) return position;
    if (position.draft.standing === 'own') imported ??= position;
    else handLogged ??= position;
    if (imported && !preferredDraft) break;
  }
  return imported ?? handLogged;
}

function mayClose(fill: Fill, position: Position): boolean {
  return (
    opposesPosition(fill, position) &&
    !isLocked(position.draft, fill) &&
    getClosableQuantity(position, fill.seconds) > 0n
  );
}

function opposesPosition({ side, event, seconds }: Fill, { leg, openedSeconds }: Position): boolean {
  // Only a short option is assigned, and only a long one is exercised.
  const ownSide = side ?? (event === 'assignment' ? 'buy' : event === 'exercise' ? 'sell' : null);
  return leg.side !== ownSide && openedSeconds <= seconds;
}

function isLocked({ standing, needsAttention }: Draft, fill: Fill): boolean {
  return standing === 'deleted' || (needsAttention && !fill.contract.isAdjusted);
}

function isOpen(book: Book, draft: Draft): boolean {
  return allPositions(book).some((position) => position.draft === draft);
}

/** When files come out of order, a close may take only what the leg's later executions leave over. */
function getClosableQuantity({ leg, held, lastSeconds }: Position, seconds: number): Units {
  if (lastSeconds <= seconds) return held;
  let running = held;
  let least = held;
  for (const execution of [...inRunOrder(leg.executions)].reverse()) {
    if (execution.executedAt <= toInstant(seconds)) break;
    running -= heldChange(execution);
    least = min(least, running);
  }
  return max(least, 0n);
}
