import { min, unitsText } from '../../money/decimal';
import { isRemoval, type Fill } from '../fills/fill';
import { withRemark } from '../fills/sourceKey';
import type { SkippedRow, SkipReason } from '../problems';
import { joinedBy, rolledBy } from './belonging';
import { flagRestruck } from './corporateActions';
import { bookDeliveries } from './deliveries';
import type { Book } from './draft';
import { close, mayOpen, obstacleTo, open, type Closing } from './ledger';
import { inOrders, inSpreads, type Fills } from './orders';

/** Books one ticker's fills of one moment, and lists what can't be booked among the skipped rows. */
export function bookBatch(batch: Fills, book: Book): void {
  const only = batch[0];
  if (batch.length > 1 || only.event) {
    bookTogether(batch, book);
    return batch.forEach((fill) => accountFor(fill, book));
  }
  if (only.effect !== 'open') close(book, only);
  if (only.left > 0n && mayOpen(book, only)) open(book, only, joinedBy(batch, book));
  accountFor(only, book);
}

function bookTogether(batch: Fills, book: Book): void {
  const trading = batch.filter(({ event }) => !event);
  inOrders(trading).forEach((order, index, orders) => bookOrder(order, book, orders[index + 1]));

  if (trading.length < batch.length) {
    const ended: Closing[] = [];
    const events = batch.filter(({ event }) => event && event !== 'roll');
    for (const removal of events.filter(isRemoval)) close(book, removal, ended);
    const deliveries = events.filter((fill) => !isRemoval(fill));
    bookDeliveries(deliveries, ended, book);
  }
  // Within a day or a second, a file may list a close before its open.
  trading.forEach((fill) => fill.left > 0n && bookOrder([fill], book));
}

function bookOrder(order: readonly Fill[], book: Book, next?: readonly Fill[]): void {
  const closings: Closing[] = [];
  order.forEach((fill) => fill.effect !== 'open' && close(book, fill, closings));
  const opens = order.filter(
    (fill) => fill.left > 0n && mayOpen(book, fill) && !(next && isCoverOf(next, fill)),
  );
  if (opens.length > 0) inSpreads(opens as Fills).forEach((spread) => bookOpens(spread, closings, book));
}

function bookOpens(opens: Fills, closings: readonly Closing[], book: Book): void {
  const rolled = closings.length > 0 ? rolledBy(opens, closings) : closings;
  if (rolled.length > 0) {
    for (const { execution } of rolled) execution.event = 'roll';
    for (const fill of opens) fill.event = 'roll';
  }
  opens.reduce((draft, fill) => open(book, fill, draft), rolled[0]?.position.draft ?? joinedBy(opens, book));
}

/** A plain Buy that is listed just before a short sale of the same moment covers it. */
function isCoverOf(next: readonly Fill[], { effect, side, contract }: Fill): boolean {
  if (effect !== 'either') return false;
  const following = next.find((other) => other.contract.name === contract.name);
  return following?.effect === 'open' && following.side !== side;
}

function accountFor(fill: Fill, book: Book): void {
  const { line, left, lastExecution } = fill;
  if (lastExecution && (left > 0n || fill.isResumed))
    lastExecution.sourceKey = withRemark(lastExecution.sourceKey, 'left', left);
  if (left === 0n) return;
  const row: SkippedRow = { line, reason: whyLeft(fill, book) };
  book.run.skipped.push(left < fill.quantity ? { ...row, quantity: unitsText(left) } : row);
}

function whyLeft(fill: Fill, book: Book): SkipReason {
  const obstacle = obstacleTo(book, fill);
  if (obstacle?.draft.standing === 'deleted') {
    obstacle.held -= min(obstacle.held, fill.left);
    return 'deleted';
  }
  return obstacle || flagRestruck(fill, book) ? 'afterCorporateAction' : 'openedEarlier';
}
