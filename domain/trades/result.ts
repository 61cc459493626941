import { abs, amountText, type Amount } from '../money/decimal';
import type { Day, Instant, Zone } from '../time/zone';
import { runLeg } from './leg';
import type { Execution, Trade } from './schema';

export type Outcome = 'win' | 'loss' | 'breakeven';

/** When something happened. With a `tradeDate`, only the date is known. */
export type Moment = Pick<Execution, 'executedAt' | 'tradeDate'>;

export interface TradeResult {
  status: 'open' | 'closed';
  /** Null while open. */
  outcome: Outcome | null;
  /** Realized so far, after fees. */
  pnl: Amount;
  fees: Amount;
  costBasis: Amount;
  opened: Moment;
  closed: Moment | null;
}

/** The fields that the data model derives from a trade's executions, as they are sent. */
export interface DerivedFields extends Pick<TradeResult, 'status' | 'outcome'> {
  realizedPnl: string;
  openedAt: Instant;
  closedAt: Instant | null;
}

/** A result within 1/200 of the cost basis, either way, is a breakeven. */
const BREAKEVEN_DIVISOR = 200n;

export function evaluateTrade({ legs }: Pick<Trade, 'legs'>): TradeResult {
  let pnl = 0n;
  let fees = 0n;
  let bought = 0n;
  let sold = 0n;
  let isClosed = true;
  let first: Execution | undefined;
  let last: Execution | undefined;

  for (const leg of legs) {
    const run = runLeg(leg);
    pnl += run.pnl;
    fees += run.fees;
    if (leg.side === 'buy') bought += run.openedCash;
    else sold += run.openedCash;
    if (run.held !== 0n) isClosed = false;
    for (const execution of leg.executions) {
      if (!first || execution.executedAt < first.executedAt) first = execution;
      if (!last || execution.executedAt > last.executedAt) last = execution;
    }
  }
  if (!first || !last) throw new RangeError('A trade has at least one execution');

  const costBasis = bought === sold ? bought + sold : abs(bought - sold);
  return isClosed
    ? {
        status: 'closed',
        outcome: outcomeOf(pnl, costBasis),
        pnl,
        fees,
        costBasis,
        opened: first,
        closed: last,
      }
    : { status: 'open', outcome: null, pnl, fees, costBasis, opened: first, closed: null };
}

export function derivedFields(trade: Pick<Trade, 'legs'>): DerivedFields {
  const { status, outcome, pnl, opened, closed } = evaluateTrade(trade);
  return {
    status,
    outcome,
    realizedPnl: amountText(pnl),
    openedAt: opened.executedAt,
    closedAt: closed?.executedAt ?? null,
  };
}

/** The date that a moment counts on: its own where it has one, else the zone's. */
export function dayOfMoment(moment: Moment, zone: Zone): Day {
  return moment.tradeDate ?? zone.dayOf(moment.executedAt);
}

function outcomeOf(pnl: Amount, costBasis: Amount): Outcome {
  if (abs(pnl) * BREAKEVEN_DIVISOR <= costBasis) return 'breakeven';
  return pnl > 0n ? 'win' : 'loss';
}
