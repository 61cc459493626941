import { abs, divide, max, ONE, type Amount, type Units } from '../../money/decimal';
import { MULTIPLIERS } from '../../trades/schema';
import type { StatedFill } from '../brokers/types';
import { skipRow } from '../problems';
import { TOO_LARGE } from '../read/numbers';
import type { Contract } from '../read/symbols';

export interface Priced {
  price: Units;
  fees: Units;
}

const CENT: Units = ONE / 100n;
const LARGEST_UNLISTED_FEE: Units = 100n * ONE;

/** A price and fees, neither negative, that come to exactly the cash that the broker booked. */
export function reconcile(fill: StatedFill): Priced {
  const priced =
    fill.cash === null && fill.fees >= 0n ? { price: fill.price ?? 0n, fees: fill.fees } : fromCash(fill);
  if (priced.price < 0n || priced.price >= TOO_LARGE || priced.fees >= TOO_LARGE)
    skipRow({ reason: 'cashMismatch' });
  return priced;
}

/** The price per share at which a quantity comes to a sum. */
export function pricePaid(gross: Units, quantity: Units, contract: Contract): Units {
  return divide(gross * ONE, sharesIn(quantity, contract));
}

export function sharesIn(quantity: Units, { kind }: Pick<Contract, 'kind'>): Units {
  return quantity * BigInt(MULTIPLIERS[kind]);
}

function fromCash({ action, contract, quantity, price, fees, cash }: StatedFill): Priced {
  const shares = sharesIn(quantity, contract);
  const gross: Amount = (price ?? 0n) * shares;
  const isSale = action.side ? action.side === 'sell' : (cash ?? 0n) + fees > 0n;
  const sign = isSale ? 1n : -1n;
  const expected: Amount = sign * gross - fees * ONE;
  const booked = cash === null ? expected : nearest(cash * ONE, expected);

  const listed = max(fees, 0n);
  const intoPrice = { price: divide(sign * (booked + listed * ONE), shares), fees: listed };
  if (action.event && !price) return intoPrice;

  const unlisted = divide(expected - booked, ONE);
  const value = gross / ONE;
  // Beyond rounding and fees lies a wrong quantity, a bond or a contract of another size.
  const rounding = shares / 200n + CENT;
  if (abs(unlisted) > rounding + value / 10n + (unlisted > 0n ? LARGEST_UNLISTED_FEE : ONE))
    skipRow({ reason: 'cashMismatch' });

  // Regulators charge a few cents a contract and a few thousandths of a percent of a sale.
  const regulatory = 2n * CENT + shares / 1000n + value / 20_000n;
  const isFee = unlisted <= regulatory ? unlisted % CENT === 0n : unlisted > rounding + regulatory;
  return isFee && unlisted >= 0n && fees + unlisted >= 0n
    ? { price: price ?? 0n, fees: fees + unlisted }
    : intoPrice;
}

/** Some files leave the sign off their amounts. */
function nearest(cash: Amount, expected: Amount): Amount {
  return abs(cash + expected) * 10n < abs(cash - expected) ? -cash : cash;
}
