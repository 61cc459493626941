import { groupBy } from '../../groupBy';
import { abs, unitsText } from '../../money/decimal';
import { NEW_YORK } from '../../time/zone';
import type { SkipReason } from '../problems';
import type { Statement } from '../read/statement';
import { getContractKey, underlyingOf } from '../read/symbols';
import { DAY_SECONDS, parseSeconds, toInstant } from '../seconds';
import { pricePaid, sharesIn } from './cash';
import { compareByTime, deliversFor, deliverySide, isRemoval, isSamePrice, type Fill } from './fill';

/** The rows of one event can be booked a long weekend apart. */
const SAME_EVENT_SECONDS = 4 * DAY_SECONDS;
const CASH_SETTLED = ['SPX', 'XSP', 'NDX', 'XND', 'RUT', 'MRUT', 'VIX', 'DJX', 'OEX', 'XEO'];

type Drop = (fill: Fill, reason: SkipReason) => void;

/** Joins the rows that tell of one event, and moves those that then add nothing to the skipped rows. */
export function linkRows(statement: Statement): void {
  const { fills, skipped } = statement;
  const dropped = new Set<Fill>();
  const drop: Drop = (fill, reason) => {
    dropped.add(fill);
    skipped.push({ line: fill.line, reason });
  };
  const kept = (among: Fill[]) => (dropped.size > 0 ? among.filter((fill) => !dropped.has(fill)) : among);

  dropCancelled(fills, drop);
  const removals = kept(fills.filter(isRemoval));
  dropSettledTwice(removals, drop);
  addPayouts(kept(removals), statement);
  statement.fills = kept(fills);
  markDeliveries(kept(removals), statement.fills);
  removals.forEach(placeOnExpiry);
  // The two steps above change `seconds` of removals and their deliveries.
  if (removals.length > 0) statement.fills.sort(compareByTime);
}

function dropCancelled(fills: Fill[], drop: Drop): void {
  const cancellations = fills.filter((fill) => fill.isCancellation);
  if (cancellations.length === 0) return;
  const getMatchKey = ({ contract, quantity }: Fill) => `${getContractKey(contract)} ${quantity}`;
  const originals = groupBy(
    fills.filter((fill) => !fill.isCancellation),
    getMatchKey,
  );

  for (const cancellation of cancellations) {
    const original = takeNearest(originals.get(getMatchKey(cancellation)), cancellation, (fill) =>
      isSamePrice(fill.priceText, cancellation.priceText),
    );
    drop(cancellation, 'cancelled');
    if (original) drop(original, 'cancelled');
  }
}

/** tastytrade removes a cash-settled option at zero, and again with the money. */
function dropSettledTwice(removals: Fill[], drop: Drop): void {
  for (const same of groupBy(removals, ({ contract }) => getContractKey(contract)).values()) {
    const atZero = same.filter(({ event }) => event !== 'settlement');
    for (const settlement of same.filter(({ event }) => event === 'settlement')) {
      const twin = takeNearest(atZero, settlement, ({ quantity }) => quantity === settlement.quantity);
      if (twin) drop(twin, 'repeat');
    }
  }
}

function addPayouts(removals: Fill[], { payouts, skipped }: Statement): void {
  // Where a payout names only the index, the largest goes with the option that is deepest in the money.
  const depth = ({ contract }: Fill) => Number(contract.strike) * (contract.kind === 'put' ? 1 : -1);
  const ended = removals.filter(deliverySide).sort((a, b) => depth(b) - depth(a));
  const unpaid = groupBy(ended, ({ contract }) => contract.ticker);

  for (const { line, when, contract, cash } of payouts.sort((a, b) => Number(abs(b.cash) - abs(a.cash)))) {
    const removal = takeNearest(
      unpaid.get(underlyingOf(contract.ticker)),
      { seconds: when.seconds },
      (fill) =>
        (contract.kind === 'stock' || contract.name === fill.contract.name) &&
        (fill.event === 'exercise') === cash > 0n,
    );
    skipped.push({ line, reason: removal ? 'repeat' : 'notATrade' });
    if (!removal) continue;
    removal.event = 'settlement';
    removal.priceText = unitsText(pricePaid(abs(cash), removal.quantity, removal.contract));
  }
}

/** Most brokers list the shares of an assignment as an ordinary purchase or sale at the strike. */
function markDeliveries(removals: Fill[], fills: Fill[]): void {
  const delivering = removals.filter(deliverySide);
  if (delivering.length === 0) return;
  const stockFills = groupBy(
    fills.filter(({ contract }) => contract.kind === 'stock'),
    ({ contract }) => contract.ticker,
  );

  for (const removal of delivering) {
    const { ticker } = removal.contract;
    removal.isIncomplete = CASH_SETTLED.includes(ticker);
    for (let owed = sharesIn(removal.quantity, removal.contract); owed > 0n;) {
      const delivery = takeNearest(
        stockFills.get(ticker),
        removal,
        (fill) => deliversFor(fill, removal) && (fill.seconds === removal.seconds || fill.quantity === owed),
      );
      if (!delivery) break;
      owed -= delivery.quantity;
      Object.assign(delivery, {
        event: removal.event,
        seconds: removal.seconds,
        tradeDate: removal.tradeDate,
      });
    }
  }
}

/** An expiry counts on the expiry date, after every fill of that day, whenever the broker got to book it. */
function placeOnExpiry(removal: Fill): void {
  const { expiry } = removal.contract;
  if (!expiry || deliverySide(removal) || NEW_YORK.dayOf(toInstant(removal.seconds)) < expiry) return;
  removal.tradeDate = expiry;
  removal.seconds = parseSeconds(NEW_YORK.instantAt(expiry, '23:59:59'));
}

/** Takes out the fitting fill that is nearest in time, and then in the file. */
function takeNearest(
  fills: Fill[] | undefined,
  to: { seconds: number; line?: number },
  fits: (fill: Fill) => boolean,
): Fill | undefined {
  const getGapSeconds = (fill: Fill) => Math.abs(fill.seconds - to.seconds);
  const lines = (fill: Fill) => Math.abs(fill.line - (to.line ?? fill.line));
  const [nearest] = (fills ?? [])
    .filter((fill) => getGapSeconds(fill) <= SAME_EVENT_SECONDS && fits(fill))
    .sort((a, b) => getGapSeconds(a) - getGapSeconds(b) || lines(a) - lines(b));
  if (nearest) fills?.splice(fills.indexOf(nearest), 1);
  return nearest;
}
