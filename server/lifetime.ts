/** Work that goes on after its client has gone, and that a shutdown must not cut off unsettled. */
export interface Lifetime {
  /** Runs `work` with a signal that aborts when the server can wait no longer. */
  run<T>(work: (stopping: AbortSignal) => Promise<T>): Promise<T>;
  hurry(): void;
  settled(): Promise<void>;
}

export function createLifetime(): Lifetime {
  const stopping = new AbortController();
  const running = new Set<Promise<unknown>>();
  return {
    run(work) {
      const result = work(stopping.signal).finally(() => running.delete(result));
      running.add(result);
      return result;
    },
    hurry: () => stopping.abort(),
    async settled() {
      while (running.size > 0) await Promise.allSettled(running);
    },
  };
}
