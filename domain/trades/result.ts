import { abs, amountText, type Amount } from '../money/decimal';
import type { Day, Instant, Zone } from '../time/zone';
import { runLeg } from './leg';
import type { Execution, Trade } from './schema';

type Outcome = 'win' | 'loss' | 'breakeven';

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
  let openingDebit = 0n;
  let openingCredit = 0n;
  let isClosed = true;
  let opened: Execution | undefined;
  let closed: Execution | undefined;

  for (const leg of legs) {
    const run = runLeg(leg);
    pnl += run.pnl;
    fees += run.fees;
    if (leg.side === 'buy') openingDebit += run.openedCash;
    else openingCredit += run.openedCash;
    if (run.held !== 0n) isClosed = false;
    const first = run.executions[0];
    const last = run.executions[run.executions.length - 1];
    if (!first || !last) continue;
    if (!opened || first.executedAt < opened.executedAt) opened = first;
    if (!closed || last.executedAt > closed.executedAt) closed = last;
  }
  if (!opened || !closed) throw new RangeError('legs must hold at least one execution');

  const costBasis = abs(openingDebit - openingCredit) || openingDebit + openingCredit;
  return isClosed
    ? { status: 'closed', outcome: outcomeOf(pnl, costBasis), pnl, fees, costBasis, opened, closed }
    : { status: 'open', outcome: null, pnl, fees, costBasis, opened, closed: null };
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
