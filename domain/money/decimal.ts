/** A quantity, price or fee, in hundred-millionths. */
export type Units = bigint;

/** A sum of money at 16 decimals: the exact product of two `Units`. */
export type Amount = bigint;

/** 1 as `Units`. Multiplying `Units` by it gives the same value as an `Amount`. */
export const ONE: Units = 100_000_000n;

export const CENT_UNITS: Units = ONE / 100n;

const UNIT_DECIMALS = 8;
const AMOUNT_DECIMALS = 16;
const CENT: Amount = (ONE * ONE) / 100n;

/** Reads a plain decimal of up to 8 places, such as `-12.5`. */
export function toUnits(text: string): Units {
  // Below 10^15 a double is off by less than a quarter, so rounding recovers the exact integer.
  const scaled = +text * 1e8;
  return scaled < 1e15 && scaled > -1e15 ? BigInt(Math.round(scaled)) : readScaled(text, UNIT_DECIMALS);
}

/** Reads a plain decimal of up to 16 places. */
export function toAmount(text: string): Amount {
  return readScaled(text, AMOUNT_DECIMALS);
}

/** Formats `value` in its shortest exact form, as stored and sent: `1.5`, never `1.50`. */
export function unitsText(value: Units): string {
  // A double prints up to 15 significant digits exactly, and without an exponent from 10^-6.
  const fitsDouble = value >= 100n && value < 1_000_000_000_000_000n;
  return fitsDouble ? String(Number(value) / 1e8) : writeScaled(value, UNIT_DECIMALS);
}

export function amountText(value: Amount): string {
  return writeScaled(value, AMOUNT_DECIMALS);
}

/** Divides, rounding half away from zero. An `Amount` over `Units` gives `Units`. */
export function divide(dividend: bigint, divisor: bigint): bigint {
  const size = (abs(dividend) * 2n + abs(divisor)) / (abs(divisor) * 2n);
  return dividend < 0n === divisor < 0n ? size : -size;
}

/** Whole cents, for display only. */
export function toCents(value: Amount): bigint {
  return divide(value, CENT);
}

/** Splits a total by weight in multiples of `step`. The last share takes the remainder, so none is lost. */
export function allocate(total: bigint, weights: readonly bigint[], step = 1n): bigint[] {
  const whole = sum(weights);
  const shares = weights.slice(0, -1).map((weight) => ((total * weight) / (whole * step)) * step);
  return [...shares, total - sum(shares)];
}

/** A quotient that is no longer money, such as an R-multiple. Null when the divisor is zero. */
export function ratio(dividend: bigint, divisor: bigint): number | null {
  return divisor === 0n ? null : Number(dividend) / Number(divisor);
}

/** An approximation for placing a point on a chart; never shown or added up. */
export function plotAmount(value: Amount): number {
  return Number(value) / 1e16;
}

export function abs(value: bigint): bigint {
  return value < 0n ? -value : value;
}

export function min(a: bigint, b: bigint): bigint {
  return a < b ? a : b;
}

export function max(a: bigint, b: bigint): bigint {
  return a > b ? a : b;
}

export function sum(values: readonly bigint[]): bigint {
  return values.reduce((total, value) => total + value, 0n);
}

function readScaled(text: string, decimals: number): bigint {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

function writeScaled(value: bigint, decimals: number): string {
  const digits = String(abs(value)).padStart(decimals + 1, '0');
  const fraction = digits.slice(-decimals).replace(/0+$/, '');
  return (value < 0n ? '-' : '') + digits.slice(0, -decimals) + (fraction && `.${fraction}`);
}
