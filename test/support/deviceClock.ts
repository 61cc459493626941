import type { Clock } from '@/sync/clock';

export interface ManualClock extends Clock {
  /** Moves time on and runs the tasks that fall due, waiting for each. */
  advance(ms: number): Promise<void>;
  /** How long until each waiting task. */
  waits(): number[];
}

/** Timers that fire only when told to. The time is `base` plus however far they were advanced. */
export function createManualClock(base: () => number = Date.now): ManualClock {
  const timers = new Set<{ dueAt: number; task: () => unknown }>();
  const inOrder = () => [...timers].sort((a, b) => a.dueAt - b.dueAt);
  let elapsed = 0;

  return {
    now: () => new Date(base() + elapsed),
    after(ms, task) {
      const timer = { dueAt: elapsed + ms, task };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    waits: () => inOrder().map(({ dueAt }) => dueAt - elapsed),
    async advance(ms) {
      const until = elapsed + ms;
      for (let [next] = inOrder(); next && next.dueAt <= until; [next] = inOrder()) {
        timers.delete(next);
        elapsed = next.dueAt;
        await next.task();
      }
      elapsed = until;
    },
  };
}
