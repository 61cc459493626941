import { derivedId } from '../ids';
import type { Leg, Trade } from './schema';

/** Names a trade's positions and fills. An analysis records it, and is out of date once it differs. */
export function executionsHash({ legs }: Pick<Trade, 'legs'>): string {
  return derivedId('executions', JSON.stringify(legs.map(economicsOf)));
}

/** Whether two versions say the same, whenever each was saved. */
export function haveSameContent(a: Trade, b: Trade): boolean {
  return contentOf(a) === contentOf(b);
}

function economicsOf({ kind, side, strike, expiry, executions }: Leg): unknown[] {
  const fills = executions.map((fill) => [
    fill.action,
    fill.quantity,
    fill.price,
    fill.fees,
    fill.executedAt,
  ]);
  return [kind, side, strike, expiry, fills];
}

function contentOf(trade: Trade): string {
  const rows = [trade, ...trade.legs, ...trade.legs.flatMap((leg) => leg.executions)];
  const keys = new Set(rows.flatMap((row) => Object.keys(row)));
  keys.delete('updatedAt');
  return JSON.stringify(trade, [...keys].sort());
}
