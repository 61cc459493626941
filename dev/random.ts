import { v4 } from 'uuid';

export type Random = ReturnType<typeof seededRandom>;

/** Repeatable choices for sample journals. */
export function seededRandom(seed: number) {
  let state = seed >>> 0;

  /** From 0 up to 1: a Weyl sequence through a 32-bit mixer. */
  function next(): number {
    state = (state + 0x9e3779b9) >>> 0;
    const once = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
    return ((twice ^ (twice >>> 15)) >>> 0) / 2 ** 32;
  }

  const between = (low: number, high: number) => low + Math.floor(next() * (high - low + 1));

  return {
    next,
    between,
    pick: <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T,
    id: () => v4({ random: Uint8Array.from({ length: 16 }, () => between(0, 255)) }),
  };
}
