import type { NewId } from '../ids';
import { min, unitsText, type Units } from '../money/decimal';
import { marketClose, NEW_YORK, type Instant } from '../time/zone';
import { byTime, openLegs, runLeg, withExecution } from '../trades/leg';
import type { Moment } from '../trades/result';
import type { Execution, Leg } from '../trades/schema';
import { allocateFees } from './allocation';
import { intrinsicValue } from './payoff';

/** How options left the account without a closing fill. */
export type Ending =
  | { kind: 'expiry' }
  | { kind: 'settlement'; price: Units }
  /** Short options are assigned and long ones exercised. Without a moment, it happened at expiry. */
  | { kind: 'delivery'; moment: Moment | null; leavesOutShares: boolean };

export interface EndedLeg {
  leg: Leg;
  contracts: Units;
}

interface Occasion {
  fees: Units;
  now: Instant;
  newId: NewId;
}

/** A trade's legs after some of its options have ended. */
export function endOptions(
  legs: Leg[],
  ended: readonly EndedLeg[],
  ending: Ending,
  { fees, now, newId }: Occasion,
): Leg[] {
  const feeShares = allocateFees(
    fees,
    ended.map(({ contracts }) => ({ shares: contracts })),
  );

  return ended.reduce((current, { leg, contracts }, index) => {
    const close = {
      id: newId(),
      action: 'close',
      quantity: unitsText(contracts),
      price: '0',
      fees: unitsText(feeShares[index] ?? 0n),
    } as const;

    if (ending.kind !== 'delivery') {
      const price = ending.kind === 'settlement' ? unitsText(intrinsicValue(leg, ending.price)) : '0';
      return withExecution(current, leg.id, {
        ...close,
        price,
        event: ending.kind,
        ...expiryMoment(leg, [], now),
      });
    }

    const stock = current.filter(({ kind }) => kind === 'stock');
    const moment = ending.moment ?? expiryMoment(leg, stock, now);
    const removal: Execution = {
      ...close,
      ...moment,
      event: leg.side === 'sell' ? 'assignment' : 'exercise',
    };
    return deliver(
      withExecution(current, leg.id, removal),
      { leg, contracts },
      removal,
      ending.leavesOutShares,
      newId,
    );
  }, legs);
}

/** 16:00 in New York on the expiry date, but never in the future or before a fill that it has to follow. */
function expiryMoment(leg: Leg, others: readonly Leg[], now: Instant): Moment {
  const expiry = leg.expiry ?? NEW_YORK.dayOf(now);
  const close = marketClose(expiry);
  const due: Moment = { executedAt: close < now ? close : now };
  const { executedAt, tradeDate } =
    [due, ...[leg, ...others].flatMap((each) => each.executions)].sort(byTime).at(-1) ?? due;
  return { executedAt, tradeDate: NEW_YORK.dayOf(executedAt) === expiry ? expiry : tradeDate };
}

/** Trades shares at the strike: first against those that the trade holds, then as a position of their own. */
function deliver(
  legs: Leg[],
  { leg: option, contracts }: EndedLeg,
  removal: Execution,
  leavesOutShares: boolean,
  newId: NewId,
): Leg[] {
  const side = (option.side === 'buy') === (option.kind === 'call') ? 'buy' : 'sell';
  const fill = (action: Execution['action'], shares: Units): Execution => ({
    ...removal,
    id: newId(),
    action,
    quantity: unitsText(shares),
    price: option.strike ?? '0',
    fees: '0',
  });

  const stock = openLegs(legs).filter(({ kind }) => kind === 'stock');
  let result = legs;
  let shares = contracts * BigInt(option.multiplier);
  for (const leg of stock.filter((held) => held.side !== side)) {
    const closed = min(shares, runLeg(leg).held);
    if (closed > 0n) result = withExecution(result, leg.id, fill('close', closed));
    shares -= closed;
  }
  if (shares === 0n || leavesOutShares) return result;

  const opening = fill('open', shares);
  const sameSide = stock.find((leg) => leg.side === side);
  if (sameSide) return withExecution(result, sameSide.id, opening);
  return [
    ...result,
    { id: newId(), kind: 'stock', side, strike: null, expiry: null, multiplier: 1, executions: [opening] },
  ];
}
