import { max, min } from '@domain/money/decimal';

/** At most about `limit` values with the same outline: the ends, and each stretch's low and high in order. */
export function thinOut(values: readonly bigint[], limit: number): readonly bigint[] {
  if (values.length <= limit) return values;
  const stretch = Math.ceil((values.length * 2) / limit);
  const kept = values.slice(0, 1);
  for (let start = 1; start < values.length - 1; start += stretch) {
    const part = values.slice(start, Math.min(start + stretch, values.length - 1));
    const ends = [part.reduce(min), part.reduce(max)];
    kept.push(...ends.sort((a, b) => part.indexOf(a) - part.indexOf(b)));
  }
  return [...kept, ...values.slice(-1)];
}
