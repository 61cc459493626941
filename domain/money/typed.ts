export type DecimalMark = '.' | ',';

export type TypedNumber = { value: string } | { value: null; fault: 'notANumber' | 'ambiguous' };

const CURRENCY = /[$£¤¥฿\u20a0-\u20c0]/;
const DECORATION = new RegExp(
  `^\\s*([-+−]?)\\s*${CURRENCY.source}?\\s*([-+−]?)(.*?)\\s*${CURRENCY.source}?$`,
);
const LONGEST = 64;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const SPELLINGS: Record<DecimalMark, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Parses `text`, typed on a device that uses `decimalMark`, into a plain decimal such as `-1234.5`. */
export function readTypedNumber(text: string, decimalMark: DecimalMark): TypedNumber {
  const normalized = normalizeArabicNumerals(text, decimalMark);
  const pointValue = readNumberAs(normalized, '.');
  const commaValue = readNumberAs(normalized, ',');
  if (pointValue === null && commaValue === null) return { value: null, fault: 'notANumber' };

  // US brokers confirm with a point, so it is accepted in every locale. Where it also groups, `1.125` is ambiguous.
  const isPointAmbiguous = normalized.includes('.') && pointValue !== null && commaValue !== null;
  if (decimalMark === ',' && isPointAmbiguous) return { value: null, fault: 'ambiguous' };

  const value = decimalMark === '.' ? pointValue : (commaValue ?? pointValue);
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

/** Arabic and Persian keypads have their own digits and separators. Both digit ranges start at a multiple of 16. */
function normalizeArabicNumerals(text: string, decimalMark: DecimalMark): string {
  return text
    .replace(ARABIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, decimalMark)
    .replace(/\u066c/g, ' ');
}
