/** Keeps the screen alive during long work, and tells it how far the work has come, from 0 to 1. */
export interface Pace {
  /** Yields to the event loop if the work has held it for long enough. */
  rest(done: number): Promise<void>;
  each<T>(items: readonly T[], work: (item: T, index: number) => void): Promise<void>;
  /** The pace of a step that spans this part of the whole. */
  part(from: number, to: number): Pace;
}

const WORK_MS = 40;
const ITEMS_PER_CHECK = 100;

export function createPace(onProgress?: (done: number) => void): Pace {
  let restedAt = Date.now();

  function between(start: number, end: number): Pace {
    const overall = (done: number) => start + (end - start) * done;

    async function rest(done: number): Promise<void> {
      if (Date.now() - restedAt < WORK_MS) return;
      onProgress?.(overall(done));
      await new Promise((resume) => setTimeout(resume, 0));
      restedAt = Date.now();
    }

    return {
      rest,
      part: (from, to) => between(overall(from), overall(to)),
      async each(items, work) {
        for (let first = 0; first < items.length; first += ITEMS_PER_CHECK) {
          await rest(first / items.length);
          items.slice(first, first + ITEMS_PER_CHECK).forEach((item, index) => work(item, first + index));
        }
      },
    };
  }
  return between(0, 1);
}
