import { unitsText, type Units } from '../../money/decimal';
import { marketClose } from '../../time/zone';
import type { Execution } from '../../trades/schema';
import type { Fill } from '../fills/fill';
import { parseSeconds } from '../seconds';
import { markChanged, type Book, type Draft, type Position } from './draft';
import { deriveIdStem, numberedId } from './ids';

/** Adds all or part of a fill to a leg. Parts share the fill's fees, and the last takes the remainder. */
export function writeExecution(
  book: Book,
  fill: Fill,
  position: Position,
  action: Execution['action'],
  quantity: Units,
): Execution {
  const { draft } = position;
  const { event, tradeDate, left } = fill;
  const seconds = Math.min(event ? getEventSeconds(fill, position) : fill.seconds, book.run.nowSeconds);
  const isWhole = quantity === fill.quantity;
  const execution: Execution = {
    id: allocateId(book, draft, fill),
    action,
    quantity: isWhole ? fill.quantityText : unitsText(quantity),
    price: fill.priceText,
    fees: isWhole ? fill.feesText : unitsText(feesOn(fill, left) - feesOn(fill, left - quantity)),
    executedAt: book.run.formatInstant(seconds),
    sourceKey: fill.sourceKey,
  };
  if (event) execution.event = event;
  if (tradeDate) execution.tradeDate = tradeDate;
  if (fill.isIncomplete) draft.isIncomplete = true;
  if (seconds > position.lastSeconds) position.lastSeconds = seconds;

  fill.left = isWhole ? 0n : left - quantity;
  fill.lastExecution = execution;
  position.leg.executions.push(execution);
  return execution;
}

export function allocateId(book: Book, draft: Draft, fill: Fill): string {
  if (!draft.idStem) {
    // A sale through zero can be the first fill of two trades, so its second part has a name of its own.
    let name = fill.left === fill.quantity ? fill.sourceKey : `${fill.sourceKey} ${fill.left}`;
    while (book.run.takenStems.has((draft.idStem = deriveIdStem(name)))) name = draft.idStem;
    markChanged(book, draft);
  }
  return numberedId(draft.idStem, draft.idsUsed++);
}

function feesOn({ fees, quantity }: Fill, part: Units): Units {
  return (fees * part) / quantity;
}

/** An expiry is at the market's close, or at the leg's last fill where that came later. */
function getEventSeconds({ seconds, event, tradeDate }: Fill, { lastSeconds }: Position): number {
  if (!tradeDate || (event !== 'expiry' && event !== 'settlement')) return seconds;
  return Math.max(parseSeconds(marketClose(tradeDate)), lastSeconds);
}
