const NUL_OR_SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Replaces NUL and half emoji, which PostgreSQL refuses, with U+FFFD. The length stays the same. */
export function storableText(text: string): string {
  return text.replace(NUL_OR_SURROGATES, (found) => (found.length === 2 ? found : '\ufffd'));
}
