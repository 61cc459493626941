import { sum, type Amount } from '../money/decimal';
import { daysBetween } from '../time/days';
import { DAY_MS, NEW_YORK, type Day } from '../time/zone';
import { cashFlow, heldChange, openLegs } from '../trades/leg';
import { dayOfMoment, type Moment } from '../trades/result';
import type { Execution, Leg } from '../trades/schema';

const EVENT_STEPS = {
  roll: 'rolled',
  expiry: 'expired',
  assignment: 'assigned',
  exercise: 'exercised',
  settlement: 'settled',
} as const;

export interface StoryFill {
  leg: Leg;
  execution: Execution;
}

/** The executions that were one decision or one event. */
export interface Step {
  kind: 'opened' | 'added' | 'trimmed' | 'closed' | (typeof EVENT_STEPS)[keyof typeof EVENT_STEPS];
  moment: Moment;
  fills: StoryFill[];
  /** Before fees: positive is a credit. */
  cash: Amount;
  runningCash: Amount;
}

export function storyOf(legs: readonly Leg[]): Step[] {
  const groups = new Map<string, { first: Execution; fills: StoryFill[] }>();
  for (const leg of legs) {
    for (const execution of leg.executions) {
      // Sorts as text: within an instant, opens come before events and events before closes.
      const rank = execution.event ? `1${execution.event}` : execution.action === 'open' ? '0' : '2';
      const group = groups.get(execution.executedAt + rank) ?? { first: execution, fills: [] };
      group.fills.push({ leg, execution });
      groups.set(execution.executedAt + rank, group);
    }
  }

  let held = 0n;
  let runningCash = 0n;
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, { first, fills }], index) => {
      const cash = sum(fills.map(({ leg, execution }) => cashFlow(leg, execution)));
      held += sum(fills.map(({ execution }) => heldChange(execution)));
      runningCash += cash;
      return { kind: kindOf(first, index === 0, held === 0n), moment: first, fills, cash, runningCash };
    });
}

/** The earliest expiry among the options still open. */
export function nearestExpiry(legs: readonly Leg[]): Day | null {
  return (
    openLegs(legs)
      .flatMap((leg) => leg.expiry ?? [])
      .sort()[0] ?? null
  );
}

/** The time from one moment to another. When either has only a date, it is whole market days and not exact. */
export function timeBetween(from: Moment, to: Moment): { ms: number; isExact: boolean } {
  if (!from.tradeDate && !to.tradeDate) {
    return { ms: Math.max(Date.parse(to.executedAt) - Date.parse(from.executedAt), 0), isExact: true };
  }
  const days = daysBetween(dayOfMoment(from, NEW_YORK), dayOfMoment(to, NEW_YORK));
  return { ms: Math.max(days, 0) * DAY_MS, isExact: false };
}

function kindOf({ event, action }: Execution, isFirst: boolean, isFlat: boolean): Step['kind'] {
  if (event) return EVENT_STEPS[event];
  if (action === 'open') return isFirst ? 'opened' : 'added';
  return isFlat ? 'closed' : 'trimmed';
}
