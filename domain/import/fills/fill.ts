import { abs, ONE, toUnits, type Units } from '../../money/decimal';
import type { Day } from '../../time/zone';
import type { Execution, ExecutionEvent } from '../../trades/schema';
import type { Action, StatedFill } from '../brokers/types';
import type { Contract } from '../read/symbols';
import { reconcileCash } from './cash';

/** A row on its way into a trade. The import's steps change it in place. */
export interface Fill extends Pick<Action, 'side' | 'effect'> {
  line: number;
  contract: Contract;
  event: ExecutionEvent | undefined;
  /** The row's own `When.stamp`, which linking never changes. */
  stamp: number;
  /** Its place in time, which for an option's end can differ from the row's. */
  seconds: number;
  tradeDate: Day | undefined;
  quantity: Units;
  fees: Units;
  quantityText: string;
  priceText: string;
  feesText: string;
  order: string | undefined;
  isCancellation: boolean;
  /** The file leaves out money that belongs to it. */
  isIncomplete: boolean;
  /** An earlier import brought in part of it. */
  isResumed: boolean;
  sourceKey: string;
  /** The quantity that is in no trade yet. */
  left: Units;
  lastExecution: Execution | undefined;
}

/** `formatUnits` is `unitsText`, memoized for the file. */
export function toFill(stated: StatedFill, line: number, formatUnits: (value: Units) => string): Fill {
  const { action, contract, when, quantity } = stated;
  const { price, fees } = stated.isCancellation ? stated : reconcileCash(stated);
  const endsOption = action.event !== undefined && contract.kind !== 'stock';
  return {
    line,
    contract,
    side: action.side,
    effect: endsOption ? 'close' : action.effect,
    event: endsOption && price !== '0' ? 'settlement' : action.event,
    stamp: when.stamp,
    seconds: when.seconds,
    tradeDate: when.tradeDate,
    quantity,
    fees,
    quantityText: formatUnits(quantity),
    priceText: price,
    feesText: formatUnits(fees),
    order: stated.order,
    isCancellation: stated.isCancellation === true,
    isIncomplete: false,
    isResumed: false,
    sourceKey: '',
    left: quantity,
    lastExecution: undefined,
  };
}

export function compareByTime(a: { seconds: number }, b: { seconds: number }): number {
  return a.seconds - b.seconds;
}

/** Whether it is an option's expiry, assignment, exercise or settlement. */
export function isRemoval({ event, contract }: Fill): boolean {
  return event !== undefined && contract.kind !== 'stock';
}

/** Whether the end of an option buys or sells shares. */
export function deliverySide({ event, contract }: Fill): 'buy' | 'sell' | null {
  if (event !== 'assignment' && event !== 'exercise') return null;
  return (event === 'exercise') === (contract.kind === 'call') ? 'buy' : 'sell';
}

/** Whether a fill of shares is on the side and at the strike that an option's end calls for. */
export function deliversFor({ side, priceText }: Fill, removal: Fill): boolean {
  return side === deliverySide(removal) && isSamePrice(priceText, removal.contract.strike ?? '0');
}

/** Within half a cent, since a price may have been worked out from the cash. */
export function isSamePrice(a: string, b: string): boolean {
  return abs(toUnits(a) - toUnits(b)) < ONE / 200n;
}
