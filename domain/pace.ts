/** Keeps the screen alive during long work, and tells it how far the work has come, from 0 to 1. */
export interface Pace {
  /** Yields to the event loop if the work has held it for long enough. */
  rest(done: number): Promise<void>;
  each<T>(items: readonly T[], work: (item: T, index: number) => void): Promise<void>;
  /** The pace of a step that spans this part of the whole. */
  part(from: number, to: number): Pace;
}

/** The longest time that work may block the event loop. */
const TIME_SLICE_MS = 40;
const ITEMS_PER_CLOCK_CHECK = 100;

export function createPace(onProgress?: (fraction: number) => void): Pace {
  let lastYieldAt = Date.now();

  /** Creates the pace of a step that spans `start` to `end` of the overall progress. */
  function createStep(start: number, end: number): Pace {
    const toOverallFraction = (fraction: number) => start + (end - start) * fraction;

    async function yieldIfDue(fraction: number): Promise<void> {
      if (Date.now() - lastYieldAt < TIME_SLICE_MS) return;
      onProgress?.(toOverallFraction(fraction));
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldAt = Date.now();
    }

    return {
      rest: yieldIfDue,
      part: (from, to) => createStep(toOverallFraction(from), toOverallFraction(to)),
      async each<T>(items: readonly T[], work: (item: T, index: number) => void) {
        for (let index = 0; index < items.length; index++) {
          if (index % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfDue(index / items.length);
          work(items[index] as T, index);
        }
      },
    };
  }
  return createStep(0, 1);
}
