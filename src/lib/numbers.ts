import { getLocales } from 'expo-localization';
import { abs, divide, ONE, toCents, unitsText, type Amount, type Units } from '@domain/money/decimal';
import type { DecimalMark } from '@domain/money/typed';

export const DECIMAL_MARK: DecimalMark = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

/** Stands for a figure that is undefined. */
export const DASH = '—';

const GROUP_MARK = DECIMAL_MARK === ',' ? '.' : ',';
const MINUS = '−';
const COMPACT_SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** A gain or loss to the cent, with its sign, so that colour is never the only cue. */
export function formatPnl(amount: Amount, symbol: string): string {
  return signOf(toCents(amount)) + formatCash(amount, symbol);
}

/** The size of an amount, to the cent. */
export function formatCash(amount: Amount, symbol: string): string {
  const digits = String(abs(toCents(amount))).padStart(3, '0');
  return symbol + formatNumber(`${digits.slice(0, -2)}.${digits.slice(-2)}`);
}

/** At most five characters after the sign, for a calendar cell or an axis. */
export function formatCompact(amount: Amount): string {
  let scaled = Number(abs(divide(amount, ONE * ONE)));
  let suffixIndex = 0;
  while (Math.round(scaled) >= 1000 && suffixIndex < COMPACT_SUFFIXES.length - 1) {
    scaled /= 1000;
    suffixIndex += 1;
  }
  const decimals = suffixIndex > 0 && scaled < 9.95 ? 1 : 0;
  return signOf(toCents(amount)) + formatFixed(scaled, decimals) + COMPACT_SUFFIXES[suffixIndex];
}

/** A price with two decimals, or up to `decimals` where it has them. */
export function formatPrice(price: Units, decimals = 4): string {
  const step = BigInt(10 ** (8 - decimals));
  const [whole, fraction = ''] = unitsText(divide(price, step) * step).split('.');
  return formatNumber(`${whole}.${fraction.padEnd(2, '0')}`);
}

/** A plain decimal in the device's separators. */
export function formatNumber(text: string): string {
  const [whole = '', fraction] = text.split('.');
  return (
    whole.replace(/\B(?=(\d{3})+$)/g, GROUP_MARK).replace('-', MINUS) +
    (fraction ? DECIMAL_MARK + fraction : '')
  );
}

/** A plain decimal as it would be typed on this device. Strikes read this way too. */
export function asTyped(text: string | null): string {
  return text?.replace('.', DECIMAL_MARK) ?? '';
}

export function formatPercent(share: number | null, decimals = 0): string {
  return share === null ? DASH : `${formatFixed(share * 100, decimals)}%`;
}

export function formatFixed(value: number | null, decimals = 0): string {
  return value === null ? DASH : formatSigned(value, decimals).replace('+', '');
}

/** Rounds half away from zero, as amounts do. */
export function formatSigned(value: number, decimals = 0): string {
  const scale = 10 ** decimals;
  // `toPrecision` removes the binary error that would round an exact half such as 1.005 down.
  const magnitude = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return signOf(magnitude * Math.sign(value)) + formatNumber(magnitude.toFixed(decimals));
}

export function formatR(multiple: number | null): string {
  return multiple === null ? DASH : `${formatSigned(multiple, 2)}R`;
}

export function toneOf(amount: Amount | null): 'gain' | 'loss' | 'text' {
  const cents = toCents(amount ?? 0n);
  return cents > 0n ? 'gain' : cents < 0n ? 'loss' : 'text';
}

function signOf(value: bigint | number): string {
  return value > 0 ? '+' : value < 0 ? MINUS : '';
}
