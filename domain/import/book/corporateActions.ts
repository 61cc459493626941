import { NEW_YORK } from '../../time/zone';
import type { CorporateAction } from '../brokers/types';
import type { Fill } from '../fills/fill';
import { remarkOf, withRemark } from '../fills/sourceKey';
import { allPositions, type Position } from './draft';
import type { Closing, Ledger } from './ledger';

/** One that has only a date took effect before that day's trading. */
export function effectiveMs({ when }: CorporateAction): number {
  return when.tradeDate ? Date.parse(NEW_YORK.instantAt(when.tradeDate, '00:00:00')) : when.ms;
}

/** Flags the trades that were open through an action. Their sizes and prices no longer match the broker's. */
export function flagTouched(action: CorporateAction, ledger: Ledger): void {
  const ms = effectiveMs(action);
  for (const position of allPositions(ledger.bookOf(action.ticker))) {
    if (position.openedMs < ms) flag(position, action.when.stamp, ledger);
  }
}

/**
 * Flags the options that a close would have matched but for its strike, where that looks divided by a split
 * or cut by a special dividend. Many files have no row for either. Tells whether there were any.
 */
export function flagRestruck({ contract, side, ms, when }: Fill, ledger: Ledger): boolean {
  if (contract.kind === 'stock') return false;
  const strike = Number(contract.strike);
  const suspects = allPositions(ledger.bookOf(contract.ticker)).filter(({ draft, leg, openedMs }) => {
    if (leg.kind !== contract.kind || leg.expiry !== contract.expiry || leg.side === side || openedMs >= ms)
      return false;
    const ratio = Number(leg.strike) / strike;
    return ratio > 1 && (draft.needsAttention || Number.isInteger(ratio) || !Number.isInteger(strike * 4));
  });
  for (const position of suspects) flag(position, when.stamp, ledger);
  return suspects.length > 0;
}

/** An adjusted contract keeps its premium's multiplier, so a trade that ends through one is right as it is. */
export function clearAdjusted({ fill, position: { draft } }: Closing, ledger: Ledger): void {
  if (!fill.contract.isAdjusted || !draft.needsAttention) return;
  draft.needsAttention = allPositions(ledger.bookOf(draft.ticker)).some((open) => open.draft === draft);
}

function flag({ draft, leg: { executions } }: Position, stamp: number, ledger: Ledger): void {
  const [first] = executions;
  const wasSeen = executions.some(({ sourceKey }) => (remarkOf(sourceKey, 'action') ?? 0n) >= stamp);
  if (!first || wasSeen || draft.standing === 'deleted') return;
  executions[0] = { ...first, sourceKey: withRemark(first.sourceKey, 'action', BigInt(stamp)) };
  draft.needsAttention = true;
  ledger.markChanged(draft);
}
