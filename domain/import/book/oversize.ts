import { derivedId } from '../../ids';
import { LIMITS } from '../../limits';
import { min, toUnits, unitsText, type Units } from '../../money/decimal';
import { byTime } from '../../trades/leg';
import type { Execution, Leg } from '../../trades/schema';

/** Spreads legs over as many trades as the limits call for. No fill and no cent is lost. */
export function withinLimits(legs: Leg[]): Leg[][] {
  if (fits(legs)) return [legs];
  const trades: Leg[][] = [];
  for (const piece of legs.flatMap(cutLeg)) {
    const last = trades[trades.length - 1];
    if (last && fits([...last, piece])) last.push(piece);
    else trades.push([piece]);
  }
  return trades;
}

function fits(legs: readonly Leg[]): boolean {
  let executions = 0;
  for (const leg of legs) executions += leg.executions.length;
  return legs.length <= LIMITS.legs && executions <= LIMITS.executions;
}

/** Pairs each close with the oldest opens, so that every piece but the last ones ends flat. */
function cutLeg(leg: Leg): Leg[] {
  if (fits([leg])) return [leg];
  const queueOf = (action: Execution['action']) =>
    leg.executions
      .filter((execution) => execution.action === action)
      .sort(byTime)
      .reverse();
  const [opens, closes] = [queueOf('open'), queueOf('close')];
  const quantityOfNext = (queue: Execution[]) =>
    queue.slice(-LIMITS.executions / 2).reduce((total, { quantity }) => total + toUnits(quantity), 0n);

  const pieces: Execution[][] = [];
  while (closes.length > 0 && opens.length + closes.length > LIMITS.executions) {
    const quantity = min(quantityOfNext(opens), quantityOfNext(closes));
    pieces.push([...take(opens, quantity), ...take(closes, quantity)]);
  }
  while (opens.length > 0)
    pieces.push([...opens.splice(-LIMITS.executions).reverse(), ...closes.splice(0).reverse()]);

  return pieces.map((executions, index) => ({
    ...leg,
    id: index === 0 ? leg.id : (executions[0]?.id ?? leg.id),
    executions: executions.sort(byTime),
  }));
}

/** Takes exactly this quantity from the end of a queue, dividing the last execution if it must. */
function take(queue: Execution[], quantity: Units): Execution[] {
  const taken: Execution[] = [];
  for (let wanted = quantity, next; wanted > 0n && (next = queue.pop());) {
    const whole = toUnits(next.quantity);
    if (whole > wanted) {
      const fees = (toUnits(next.fees) * wanted) / whole;
      const rest = { quantity: unitsText(whole - wanted), fees: unitsText(toUnits(next.fees) - fees) };
      queue.push({ ...next, ...rest, id: derivedId('rest of', next.id) });
      next = { ...next, quantity: unitsText(wanted), fees: unitsText(fees) };
    }
    taken.push(next);
    wanted -= whole;
  }
  return taken;
}
