import { LIMITS } from '../../limits';
import { abs, divide, ONE, toUnits, unitsText, type Units } from '../../money/decimal';
import { readNumberAs, type DecimalMark } from '../../money/typed';

export const TOO_LARGE: Units = ONE * BigInt(10 ** LIMITS.integerDigits);

/** Reads the same with either mark's rules: only three decimals could be a group of thousands. */
const PLAIN = /^-?\d{1,12}(?:\.(?:\d\d?|\d{4,8}))?$/;
const PLAIN_UNSIGNED = /^(?:[1-9]\d{0,11}|0)(?:\.(?:\d\d?|\d{4,8}))?$/;
const PARTS = /^(\()?(?:USD?)?(.*?)(?:e([-+]?\d\d?))?(-)?\s*(?:USD)?(\))?$/i;

/** A fast path for `unitsText(readNumber(text))`. Null unless `text` is an unsigned, ungrouped decimal. */
export function normalizePlainDecimal(text: string): string | null {
  if (!PLAIN_UNSIGNED.test(text)) return null;
  return text.endsWith('0') ? unitsText(toUnits(text)) : text;
}

/**
 * Reads a cell as brokers and spreadsheets write numbers: `($1,234.50)`, `1.234,5`, `12-`, `1.5E-05`. It is
 * rounded to 8 decimals. `mark` is consulted only when both marks give a number, as for `1,250`.
 */
export function readNumber(text: string, mark: () => DecimalMark): Units | null {
  if (PLAIN.test(text)) return toUnits(text);
  const [withPoint, withComma] = [parseWithMark(text, '.'), parseWithMark(text, ',')];
  if (withPoint === null || withComma === null || withPoint === withComma) return withPoint ?? withComma;
  return mark() === '.' ? withPoint : withComma;
}

/** The mark that a cell such as `12,5` proves. */
export function decimalMarkShownBy(text: string): DecimalMark | null {
  if (!/\d[.,]\d/.test(text)) return null;
  const [withPoint, withComma] = [parseWithMark(text, '.') !== null, parseWithMark(text, ',') !== null];
  return withPoint === withComma ? null : withPoint ? '.' : ',';
}

function parseWithMark(text: string, mark: DecimalMark): Units | null {
  const [, openParenthesis, digits = '', exponent, trailingMinus, closeParenthesis] = PARTS.exec(text) ?? [];
  const isGrouped = digits.includes(mark === '.' ? ',' : '.');
  if (!openParenthesis !== !closeParenthesis || (exponent && isGrouped)) return null;
  const decimal = readNumberAs(digits, mark);
  if (decimal === null) return null;

  const [whole, fraction = ''] = decimal.split('.');
  const shift = LIMITS.decimals + Number(exponent ?? 0) - fraction.length;
  const scale = BigInt('1'.padEnd(Math.abs(shift) + 1, '0'));
  const units = shift < 0 ? divide(BigInt(whole + fraction), scale) : BigInt(whole + fraction) * scale;
  if (abs(units) >= TOO_LARGE) return null;
  return openParenthesis || trailingMinus ? -abs(units) : units;
}
