import {
  abs,
  CENT_UNITS,
  divide,
  max,
  ONE,
  toUnits,
  unitsText,
  type Amount,
  type Units,
} from '../../money/decimal';
import { MULTIPLIERS } from '../../trades/schema';
import type { StatedFill } from '../brokers/types';
import { skipRow } from '../problems';
import { TOO_LARGE } from '../read/numbers';
import type { Contract } from '../read/symbols';

interface Priced {
  price: Units;
  fees: Units;
}

const LARGEST_UNLISTED_FEE: Units = 100n * ONE;

/** Returns a price and fees, neither negative, that add up to exactly the cash that the broker booked. */
export function reconcileCash(fill: StatedFill): Pick<StatedFill, 'price' | 'fees'> {
  if (fill.cash === null && fill.fees >= 0n && fill.fees < TOO_LARGE) return fill;
  const { price, fees } = fitToCash(fill, toUnits(fill.price));
  if (price < 0n || price >= TOO_LARGE || fees >= TOO_LARGE) skipRow({ reason: 'cashMismatch' });
  return { price: unitsText(price), fees };
}

/** The price per share at which a quantity comes to a sum. */
export function pricePaid(gross: Units, quantity: Units, contract: Contract): Units {
  return divide(gross * ONE, sharesIn(quantity, contract));
}

export function sharesIn(quantity: Units, { kind }: Pick<Contract, 'kind'>): Units {
  return quantity * BigInt(MULTIPLIERS[kind]);
}

function fitToCash({ action, contract, quantity, fees, cash }: StatedFill, price: Units): Priced {
  const shares = sharesIn(quantity, contract);
  const gross: Amount = price * shares;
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
  const rounding = shares / 200n + CENT_UNITS;
  if (abs(unlisted) > rounding + value / 10n + (unlisted > 0n ? LARGEST_UNLISTED_FEE : ONE))
    skipRow({ reason: 'cashMismatch' });

  // Regulators charge a few cents a contract and a few thousandths of a percent of a sale.
  const regulatory = 2n * CENT_UNITS + shares / 1000n + value / 20_000n;
  const isFee = unlisted <= regulatory ? unlisted % CENT_UNITS === 0n : unlisted > rounding + regulatory;
  return isFee && unlisted >= 0n && fees + unlisted >= 0n ? { price, fees: fees + unlisted } : intoPrice;
}

/** Some files leave the sign off their amounts. */
function nearest(cash: Amount, expected: Amount): Amount {
  return abs(cash + expected) * 10n < abs(cash - expected) ? -cash : cash;
}
