export type DecimalMark = '.' | ',';

export type TypedNumber = { value: string } | { value: null; fault: 'notANumber' | 'ambiguous' };

const CURRENCY = /[$¢£¤¥฿\u20a0-\u20c0]/;
const DECORATION = new RegExp(
  `^\\s*([-+−]?)\\s*${CURRENCY.source}?\\s*([-+−]?)(.*?)\\s*${CURRENCY.source}?$`,
);
const LONGEST = 64;

const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Reads what a person typed on a device with this decimal mark, as a plain decimal such as `-1234.5`. */
export function readTypedNumber(text: string, decimalMark: DecimalMark): TypedNumber {
  const withPoint = readNumberAs(text, '.');
  const withComma = readNumberAs(text, ',');
  if (withPoint === null && withComma === null) return { value: null, fault: 'notANumber' };

  // US brokers confirm with a point, so people type one in every locale. That leaves `1.125` with two readings.
  const hasTwoReadings = withPoint !== null && withComma !== null && withPoint !== withComma;
  const value = decimalMark === '.' ? withPoint : hasTwoReadings ? null : (withComma ?? withPoint);
  return value === null ? { value, fault: 'ambiguous' } : { value };
}

/** Reads a number whose decimal mark is known. It may carry a sign, a currency symbol and grouping. */
export function readNumberAs(text: string, decimalMark: DecimalMark): string | null {
  if (text.length > LONGEST) return null;
  const [, before, after, digits = ''] = DECORATION.exec(text.trim()) ?? [];
  const [, whole, fraction] = SPELLINGS[decimalMark].exec(digits) ?? [];
  if ((!whole && !fraction) || (before && after)) return null;
  const sign = (before || after || '+') === '+' ? '' : '-';
  return sign + (whole?.replace(/\D/g, '') || '0') + (fraction ? `.${fraction}` : '');
}
