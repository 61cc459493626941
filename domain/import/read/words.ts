/** A keyword or column name without its letter case, spaces and punctuation: `Sell to Open` is `selltoopen`. */
export function wordOf(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** Finds each field's column by its best name. No column serves two fields. */
export function findColumns<F extends string>(
  headingWords: readonly string[],
  names: Partial<Record<F, readonly string[]>>,
): Partial<Record<F, number>> {
  const free = [...headingWords];
  const found: Partial<Record<F, number>> = {};
  for (const field of Object.keys(names) as F[]) {
    const index = names[field]?.map((name) => free.indexOf(wordOf(name))).find((at) => at >= 0);
    if (index === undefined) continue;
    found[field] = index;
    free[index] = '';
  }
  return found;
}
