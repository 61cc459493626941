import { NEW_YORK } from '../../time/zone';
import type { CorporateAction } from '../brokers/types';
import type { Fill } from '../fills/fill';
import { remarkOf, withRemark } from '../fills/sourceKey';
import { parseSeconds } from '../seconds';
import { allPositions, markChanged, type Book, type Position } from './draft';

/** An action with only a date takes effect at the start of that day in New York. */
export function getEffectiveSeconds({ when }: CorporateAction): number {
  return when.tradeDate ? parseSeconds(NEW_YORK.instantAt(when.tradeDate, '00:00:00')) : when.seconds;
}

/** Flags the trades that were open through an action. Their sizes and prices no longer match the broker's. */
export function flagTouched(action: CorporateAction, book: Book): void {
  const seconds = getEffectiveSeconds(action);
  for (const position of allPositions(book)) {
    if (position.openedSeconds < seconds) flag(position, action.when.stamp, book);
  }
}

/**
 * Flags the options that a close would have matched but for its strike, where that looks divided by a split
 * or cut by a special dividend. Many files have no row for either. Tells whether there were any.
 */
export function flagRestruck({ contract, side, seconds, stamp }: Fill, book: Book): boolean {
  if (contract.kind === 'stock') return false;
  const strike = Number(contract.strike);
  const suspects = allPositions(book).filter(({ draft, leg, openedSeconds }) => {
    if (
      leg.kind !== contract.kind ||
      leg.expiry !== contract.expiry ||
      leg.side === side ||
      openedSeconds >= seconds
    )
      return false;
    const ratio = Number(leg.strike) / strike;
    return ratio > 1 && (draft.needsAttention || Number.isInteger(ratio) || !Number.isInteger(strike * 4));
  });
  for (const position of suspects) flag(position, stamp, book);
  return suspects.length > 0;
}

function flag({ draft, leg: { executions } }: Position, stamp: number, book: Book): void {
  const [first] = executions;
  const wasSeen = executions.some(({ sourceKey }) => (remarkOf(sourceKey, 'action') ?? 0n) >= stamp);
  if (!first || wasSeen || draft.standing === 'deleted') return;
  executions[0] = { ...first, sourceKey: withRemark(first.sourceKey, 'action', BigInt(stamp)) };
  draft.needsAttention = true;
  markChanged(book, draft);
}
