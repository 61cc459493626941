import { min, unitsText } from '../../money/decimal';
import { isRemoval, type Fill } from '../fills/fill';
import { withRemark } from '../fills/sourceKey';
import type { SkippedRow, SkipReason } from '../problems';
import { joinedBy, rolledBy } from './belonging';
import { flagRestruck } from './corporateActions';
import { bookDeliveries } from './deliveries';
import type { Book } from './draft';
import {
  closePositions,
  mayCloseUnreadPurchase,
  mayOpen,
  obstacleTo,
  openPosition,
  type Closing,
} from './ledger';
import { inSpreads, splitIntoOrders, type Fills } from './orders';

/** Books one ticker's fills of one instant, and adds those that cannot be booked to the skipped rows. */
export function bookBatch(batch: Fills, book: Book): void {
  const first = batch[0];
  if (batch.length === 1 && !first.event) {
    bookSingleFill(first, book);
    accountFor(first, book);
    return;
  }
  const tradingFills = batch.filter(({ event }) => !event);
  const orders = splitIntoOrders(tradingFills);
  orders.forEach((order, index) => bookOrder(order, book, orders[index + 1]));
  const hasEvents = tradingFills.length < batch.length;
  if (hasEvents) bookEvents(batch, book);
  // Within a day or a second, a file may list a close before the open or the delivery that it closes.
  if (hasEvents || orders.length > 1) tradingFills.forEach((fill) => bookSingleFill(fill, book));
  batch.forEach((fill) => accountFor(fill, book));
}

function bookSingleFill(fill: Fill, book: Book): void {
  if (fill.effect !== 'open') closePositions(book, fill);
  if (fill.left > 0n && mayOpen(book, fill)) openPosition(book, fill, joinedBy([fill], book));
}

/** Books expiries, assignments, exercises and settlements, then the shares that they deliver. */
function bookEvents(batch: Fills, book: Book): void {
  const closings: Closing[] = [];
  const eventFills = batch.filter(({ event }) => event && event !== 'roll');
  for (const removal of eventFills.filter(isRemoval)) closePositions(book, removal, closings);
  const deliveries = eventFills.filter((fill) => !isRemoval(fill));
  bookDeliveries(deliveries, closings, book);
}

function bookOrder(order: readonly Fill[], book: Book, next?: readonly Fill[]): void {
  const closings: Closing[] = [];
  order.forEach((fill) => fill.effect !== 'open' && closePositions(book, fill, closings));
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
  opens.reduce(
    (draft, fill) => openPosition(book, fill, draft),
    rolled[0]?.position.draft ?? joinedBy(opens, book),
  );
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
  const row: SkippedRow = { line, reason: getSkipReason(fill, book) };
  book.run.skipped.push(left < fill.quantity ? { ...row, quantity: unitsText(left) } : row);
}

function getSkipReason(fill: Fill, book: Book): SkipReason {
  const obstacle = obstacleTo(book, fill);
  if (obstacle?.draft.standing === 'deleted') {
    obstacle.held -= min(obstacle.held, fill.left);
    return 'deleted';
  }
  if (obstacle || flagRestruck(fill, book)) return 'afterCorporateAction';
  return mayCloseUnreadPurchase(book, fill) ? 'afterMalformedRow' : 'openedEarlier';
}
