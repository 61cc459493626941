import { amountText, ONE, toUnits } from '../money/decimal';
import type { Zone } from '../time/zone';
import type { Entry } from '../trades/entry';
import { cashFlow } from '../trades/leg';
import { rMultiple } from '../trades/netPrice';
import { dayOfMoment } from '../trades/result';
import type { Execution, Leg, Trade } from '../trades/schema';
import { guardText, joinTags } from './cells';
import type { ExecutionColumn, TradeColumn } from './columns';

export type Cell = string | number | null | undefined;

export function executionRows(trade: Trade): Record<ExecutionColumn, Cell>[] {
  const tags = guardText(joinTags(trade.tags));
  return trade.legs.flatMap((leg, legIndex) =>
    leg.executions.map((execution, index) => ({
      executedAt: execution.executedAt,
      ticker: trade.ticker,
      kind: leg.kind,
      strike: leg.strike,
      expiry: leg.expiry,
      side: sideAcross(leg.side, execution.action),
      action: execution.action,
      quantity: execution.quantity,
      price: execution.price,
      fees: execution.fees,
      cash: amountText(cashFlow(leg, execution) - toUnits(execution.fees) * ONE),
      event: execution.event,
      tradeDate: execution.tradeDate,
      priceAllocated: execution.priceAllocated && 'yes',
      instrument: trade.instrument,
      strategy: trade.strategy,
      direction: trade.direction,
      plannedStop: trade.plannedStop,
      plannedTarget: trade.plannedTarget,
      tags,
      // Long notes on each of many rows would swell the file.
      notes: legIndex + index === 0 ? guardText(trade.notes) : '',
      origin: trade.origin,
      needsAttention: trade.needsAttention && 'yes',
      tradeId: trade.id,
      legId: leg.id,
      executionId: execution.id,
      sourceKey: guardText(execution.sourceKey ?? ''),
    })),
  );
}

export function tradeRow({ trade, result, score }: Entry, zone: Zone): Record<TradeColumn, Cell> {
  return {
    opened: dayOfMoment(result.opened, zone),
    closed: result.closed && dayOfMoment(result.closed, zone),
    ticker: trade.ticker,
    strategy: trade.strategy,
    direction: trade.direction,
    legs: trade.legs.map(describeLeg).join(' / '),
    status: result.status,
    outcome: result.outcome,
    pnl: amountText(result.pnl),
    fees: amountText(result.fees),
    costBasis: amountText(result.costBasis),
    plannedStop: trade.plannedStop,
    plannedTarget: trade.plannedTarget,
    rMultiple: rMultiple(trade, result.pnl)?.toFixed(2),
    score,
    tags: guardText(joinTags(trade.tags)),
    notes: guardText(trade.notes),
    tradeId: trade.id,
  };
}

/** An execution's side from its leg's, and the leg's from the execution's: a close is on the other side. */
export function sideAcross(side: Leg['side'], action: Execution['action']): Leg['side'] {
  return (side === 'buy') === (action === 'open') ? 'buy' : 'sell';
}

function describeLeg({ side, kind, strike, expiry }: Leg): string {
  return kind === 'stock' ? `${side} stock` : `${side} ${strike} ${kind} ${expiry}`;
}
