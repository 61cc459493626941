import { min, unitsText } from '../../money/decimal';
import { isRemoval, type Fill } from '../fills/fill';
import type { SkippedRow, SkipReason } from '../problems';
import { coveredBy, rolledBy, scaledBy } from './belonging';
import { clearAdjusted, flagRestruck } from './corporateActions';
import { bookDeliveries } from './deliveries';
import type { Closing, Ledger } from './ledger';
import { inOrders, inSpreads, type Fills } from './orders';

/** Books one ticker's fills of one moment. What can't be booked goes to `skipped`. */
export function bookBatch(batch: Fills, ledger: Ledger, skipped: SkippedRow[]): void {
  if (batch.length === 1 && !batch[0].event) bookOrder(batch, ledger);
  else bookTogether(batch, ledger);

  for (const fill of batch) {
    if (fill.left === 0n) continue;
    const row: SkippedRow = { line: fill.line, reason: whyLeft(fill, ledger) };
    skipped.push(fill.left < fill.quantity ? { ...row, quantity: unitsText(fill.left) } : row);
  }
}

function bookTogether(batch: Fills, ledger: Ledger): void {
  const trading = batch.filter(({ event }) => !event);
  const orders = inOrders(trading);
  orders.forEach((order, index) => bookOrder(order, ledger, orders[index + 1]));

  const ended: Closing[] = [];
  for (const removal of batch.filter(isRemoval)) ledger.close(removal, ended);
  for (const closing of ended) clearAdjusted(closing, ledger);
  bookDeliveries(
    batch.filter((fill) => fill.event && !isRemoval(fill)),
    ended,
    ledger,
  );

  // Within a day or a second, a file may list a close before its open.
  for (const fill of trading) if (fill.left > 0n) bookOrder([fill], ledger);
}

function bookOrder(order: readonly Fill[], ledger: Ledger, next?: readonly Fill[]): void {
  const closings: Closing[] = [];
  let opens: Fills | undefined;
  for (const fill of order) {
    if (fill.effect !== 'open') ledger.close(fill, closings);
    if (fill.left === 0n || !ledger.mayOpen(fill) || (next && isCoverOf(next, fill))) continue;
    if (opens) opens.push(fill);
    else opens = [fill];
  }
  for (const closing of closings) clearAdjusted(closing, ledger);
  if (opens) for (const spread of inSpreads(opens)) bookOpens(spread, closings, ledger);
}

function bookOpens(opens: Fills, closings: readonly Closing[], ledger: Ledger): void {
  const book = ledger.bookOf(opens[0].contract.ticker);
  const rolled = closings.length > 0 ? rolledBy(opens, closings) : closings;
  let draft = rolled[0]?.position.draft;
  if (!draft && book.size > 0) draft = scaledBy(opens, book) ?? coveredBy(opens, book);

  for (const { execution } of rolled) execution.event = 'roll';
  for (const fill of opens) {
    if (rolled.length > 0) fill.event = 'roll';
    draft = ledger.open(fill, draft);
  }
}

/** A plain Buy that is listed just before a short sale of the same moment covers it. */
function isCoverOf(next: readonly Fill[], { effect, side, contract }: Fill): boolean {
  if (effect !== 'either') return false;
  const following = next.find((other) => other.contract.name === contract.name);
  return following?.effect === 'open' && following.side !== side;
}

function whyLeft(fill: Fill, ledger: Ledger): SkipReason {
  const obstacle = ledger.obstacleTo(fill);
  if (obstacle?.draft.standing === 'deleted') {
    obstacle.held -= min(obstacle.held, fill.left);
    return 'deleted';
  }
  return obstacle || flagRestruck(fill, ledger) ? 'afterCorporateAction' : 'openedEarlier';
}
