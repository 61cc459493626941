import { ONE, toUnits, type Amount, type Units } from '../money/decimal';
import type { Execution, Leg } from './schema';

/** A leg after all its executions. Cash figures are unsigned and include the multiplier. */
export interface LegResult {
  /** Realized, after every fee paid so far. */
  pnl: Amount;
  fees: Amount;
  /** The quantity still open, and what it cost at the running average. */
  held: Units;
  heldCash: Amount;
  peak: Units;
  opened: Units;
  openedCash: Amount;
  closedCash: Amount;
  /** The leg's executions in the order in which they were applied. */
  executions: readonly Execution[];
}

/** Applies the executions of `leg` at running average cost, so a later open never changes realized P&L. */
export function runLeg(leg: Leg): LegResult {
  let held = 0n;
  let heldCash = 0n;
  let peak = 0n;
  let opened = 0n;
  let openedCash = 0n;
  let closedCash = 0n;
  let feeUnits = 0n;
  const multiplier = BigInt(leg.multiplier);
  const executions = inRunOrder(leg.executions);

  // Hot path: without a JIT, `for…of` allocates an iterator result for each execution.
  for (let index = 0; index < executions.length; index += 1) {
    const execution = executions[index] as Execution;
    const quantity = toUnits(execution.quantity);
    const cash = quantity * toUnits(execution.price) * multiplier;
    feeUnits += toUnits(execution.fees);
    if (execution.action === 'open') {
      opened += quantity;
      openedCash += cash;
      held += quantity;
      heldCash += cash;
      if (held > peak) peak = held;
    } else {
      closedCash += cash;
      heldCash = quantity >= held ? 0n : heldCash - (heldCash * quantity) / held;
      held -= quantity;
    }
  }

  const fees = feeUnits * ONE;
  const valueChange = closedCash - (openedCash - heldCash);
  const pnl = (leg.side === 'buy' ? valueChange : -valueChange) - fees;
  return { pnl, fees, held, heldCash, peak, opened, openedCash, closedCash, executions };
}

/** Time order. Ties keep their stored order; an open moves ahead only to avoid an over-close. */
export function inRunOrder(executions: readonly Execution[]): readonly Execution[] {
  if (isStrictlyInTimeOrder(executions)) return executions;

  const waiting = [...executions].sort(byTime);
  const ordered: Execution[] = [];
  let held = 0n;
  for (let next = waiting[0]; next; next = waiting[0]) {
    const { action, quantity, executedAt } = next;
    const overCloses = action === 'close' && toUnits(quantity) > held;
    const rescue =
      overCloses && waiting.find((other) => other.executedAt === executedAt && other.action === 'open');
    const taken = rescue || next;
    waiting.splice(waiting.indexOf(taken), 1);
    ordered.push(taken);
    held += heldChange(taken);
  }
  return ordered;
}

export function openLegs(legs: readonly Leg[]): Leg[] {
  return legs.filter((leg) => runLeg(leg).held > 0n);
}

export function withExecution(legs: readonly Leg[], legId: string, execution: Execution): Leg[] {
  return legs.map((leg) => (leg.id === legId ? { ...leg, executions: [...leg.executions, execution] } : leg));
}

/** How an execution moves its leg's open quantity. */
export function heldChange(execution: Execution): Units {
  return execution.action === 'open' ? toUnits(execution.quantity) : -toUnits(execution.quantity);
}

/** The cash that an execution brought in (positive) or paid out (negative), before fees. */
export function cashFlow(leg: Pick<Leg, 'side' | 'multiplier'>, execution: Execution): Amount {
  const cash = toUnits(execution.quantity) * toUnits(execution.price) * BigInt(leg.multiplier);
  return (leg.side === 'buy') === (execution.action === 'open') ? -cash : cash;
}

export function byTime(a: Pick<Execution, 'executedAt'>, b: Pick<Execution, 'executedAt'>): number {
  return a.executedAt < b.executedAt ? -1 : a.executedAt > b.executedAt ? 1 : 0;
}

function isStrictlyInTimeOrder(executions: readonly Execution[]): boolean {
  let previousTime = '';
  for (let index = 0; index < executions.length; index += 1) {
    const { executedAt } = executions[index] as Execution;
    if (executedAt <= previousTime) return false;
    previousTime = executedAt;
  }
  return true;
}
