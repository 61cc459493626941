import { max, min, unitsText, type Units } from '../../money/decimal';
import { remembered } from '../../remembered';
import { marketClose } from '../../time/zone';
import { heldChange, inRunOrder } from '../../trades/leg';
import { MULTIPLIERS, type Execution, type Leg } from '../../trades/schema';
import type { Fill } from '../fills/fill';
import { followingId } from '../fills/identity';
import { addPosition, removePosition, type Book, type Draft, type Position } from './draft';

/** The part of a fill that closed one position. */
export interface Closing {
  fill: Fill;
  position: Position;
  execution: Execution;
  quantity: Units;
}

/** Writes fills into legs. Which trade a fill belongs to is decided elsewhere. */
export interface Ledger {
  /** Every trade that was started or changed. */
  changed: Draft[];
  bookOf(ticker: string): Book;
  markChanged(draft: Draft): void;
  /** Closes as much as it can, from the oldest leg on. A delivery starts in one trade and may leave some. */
  close(fill: Fill, closings: Closing[], share?: { first: Draft; leave: Units }): void;
  /** A position that the fill would have closed, were its trade not deleted or flagged. */
  obstacleTo(fill: Fill): Position | undefined;
  /** Whether what a fill has left after closing is a new position rather than the end of an unseen one. */
  mayOpen(fill: Fill): boolean;
  /** Opens in a trade, or in a new one. */
  open(fill: Fill, into: Draft | undefined, quantity?: Units): Draft;
}

export function createLedger(now: Date): Ledger {
  const changed: Draft[] = [];
  const bookOf = remembered((_ticker: string): Book => new Map());
  const textOf = remembered(unitsText);
  const nowMs = now.getTime();

  function markChanged(draft: Draft): void {
    if (!draft.isChanged) changed.push(draft);
    draft.isChanged = true;
  }

  function write(fill: Fill, position: Position, action: Execution['action'], quantity: Units): Execution {
    const ms = Math.min(timeOf(fill, position), nowMs);
    const isWhole = quantity === fill.quantity;
    const execution: Execution = {
      id: nextIdOf(fill),
      action,
      quantity: textOf(quantity),
      price: textOf(fill.price),
      fees: textOf(isWhole ? fill.fees : feesOn(fill, fill.left) - feesOn(fill, fill.left - quantity)),
      executedAt: new Date(ms).toISOString(),
      sourceKey: fill.sourceKey,
    };
    if (fill.event) execution.event = fill.event;
    if (fill.tradeDate) execution.tradeDate = fill.tradeDate;
    if (fill.isIncomplete) position.draft.isIncomplete = true;
    if (ms > position.lastMs) position.lastMs = ms;

    fill.left -= quantity;
    fill.lastExecution = execution;
    position.leg.executions.push(execution);
    markChanged(position.draft);
    return execution;
  }

  function facing({ contract, side, event, ms }: Fill): Position[] {
    // Only a short option is assigned, and only a long one is exercised.
    const ownSide = side ?? (event === 'assignment' ? 'buy' : event === 'exercise' ? 'sell' : null);
    const positions = bookOf(contract.ticker).get(contract.name);
    return positions ? positions.filter(({ leg, openedMs }) => leg.side !== ownSide && openedMs <= ms) : [];
  }

  const close: Ledger['close'] = (fill, closings, share) => {
    const { ticker, name, isAdjusted } = fill.contract;
    const positions = facing(fill);
    if (positions.length > 1) {
      const rank = ({ draft }: Position) => (draft === share?.first ? 0 : draft.standing === 'own' ? 1 : 2);
      positions.sort((a, b) => rank(a) - rank(b));
    }
    for (const position of positions) {
      const { standing, needsAttention } = position.draft;
      if (standing === 'deleted' || (needsAttention && !isAdjusted)) continue;
      const quantity = min(share ? fill.left - share.leave : fill.left, closableAt(position, fill.ms));
      if (quantity === 0n) continue;
      closings.push({ fill, position, quantity, execution: write(fill, position, 'close', quantity) });
      position.held -= quantity;
      if (position.held === 0n) removePosition(bookOf(ticker), name, position);
    }
  };

  function obstacleTo(fill: Fill): Position | undefined {
    return facing(fill).find(
      ({ draft, held }) => held > 0n && (draft.standing === 'deleted' || draft.needsAttention),
    );
  }

  function mayOpen(fill: Fill): boolean {
    if (fill.effect === 'open' || fill.effect === 'close') return fill.effect === 'open';
    return (fill.effect === 'either' || fill.left < fill.quantity) && !obstacleTo(fill);
  }

  function open(fill: Fill, into: Draft | undefined, quantity = fill.left): Draft {
    const { contract, ms } = fill;
    const book = bookOf(contract.ticker);
    const draft = into ?? newDraft(fill);
    let position =
      into && book.get(contract.name)?.find((held) => held.draft === into && held.leg.side === fill.side);
    if (!position) {
      position = { draft, leg: newLeg(fill), held: 0n, openedMs: Math.min(ms, nowMs), lastMs: 0 };
      draft.legs.push(position.leg);
      addPosition(book, contract.name, position);
    }
    position.held += quantity;
    write(fill, position, 'open', quantity);
    return draft;
  }

  return { changed, bookOf, markChanged, close, obstacleTo, mayOpen, open };
}

function newDraft({ contract: { ticker }, ms }: Fill): Draft {
  return {
    ticker,
    legs: [],
    before: null,
    standing: 'own',
    ms,
    isChanged: false,
    needsAttention: false,
    isIncomplete: false,
  };
}

function newLeg(fill: Fill): Leg {
  const { kind, strike, expiry } = fill.contract;
  const side = fill.side ?? 'buy';
  return { id: nextIdOf(fill), kind, side, strike, expiry, multiplier: MULTIPLIERS[kind], executions: [] };
}

/** A fill that is spread over several legs gives each part an id of its own. */
function nextIdOf({ id, left, quantity }: Fill): string {
  return left === quantity ? id : followingId(id, left);
}

function feesOn({ fees, quantity }: Fill, part: Units): Units {
  return (fees * part) / quantity;
}

/** An expiry is at the market's close, or at the leg's last fill where that came later. */
function timeOf({ ms, event, tradeDate }: Fill, { lastMs }: Position): number {
  if (!tradeDate || (event !== 'expiry' && event !== 'settlement')) return ms;
  return Math.max(Date.parse(marketClose(tradeDate)), lastMs);
}

/** When files come out of order, a close may take only what the leg's later executions leave over. */
function closableAt({ leg, held, lastMs }: Position, ms: number): Units {
  if (lastMs <= ms) return held;
  let running = held;
  let least = held;
  for (const execution of [...inRunOrder(leg.executions)].reverse()) {
    if (Date.parse(execution.executedAt) <= ms) break;
    running -= heldChange(execution);
    least = min(least, running);
  }
  return max(least, 0n);
}
