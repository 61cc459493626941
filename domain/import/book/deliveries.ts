import { min } from '../../money/decimal';
import type { Leg } from '../../trades/schema';
import { sharesIn } from '../fills/cash';
import { deliversFor, type Fill } from '../fills/fill';
import type { Book } from './draft';
import { closePositions, mayOpen, openPosition, type Closing } from './ledger';

/** Books the shares of assignments and exercises, in the trades of the options that have just ended. */
export function bookDeliveries(deliveries: readonly Fill[], ended: readonly Closing[], book: Book): void {
  const claims = ended.map(({ fill, position, quantity }) => ({
    removal: fill,
    draft: position.draft,
    shares: sharesIn(quantity, fill.contract),
  }));
  // Both legs of a spread can deliver at once, and the shares that one opens are those the other closes.
  const rank = ({ effect }: Fill) => (effect === 'open' ? 0 : effect === 'close' ? 2 : 1);

  for (const fill of [...deliveries].sort((a, b) => rank(a) - rank(b))) {
    const own = claims.filter(({ removal, shares }) => shares > 0n && deliversFor(fill, removal));
    for (const claim of own) {
      const shares = min(claim.shares, fill.left);
      const leftAfter = fill.left - shares;
      claim.shares -= shares;
      if (fill.effect !== 'open')
        closePositions(book, fill, [], { draft: claim.draft, reservedQuantity: leftAfter });
      if (fill.left > leftAfter && (mayOpen(book, fill) || isSpreadAssigned(fill, claim.draft.legs)))
        openPosition(book, fill, claim.draft, fill.left - leftAfter);
    }
    if (fill.effect !== 'open') closePositions(book, fill);
    if (fill.left > 0n && mayOpen(book, fill)) openPosition(book, fill, own[0]?.draft);
  }
}

/**
 * A call that is assigned with no shares in sight was usually covered by shares from before the file.
 * Inside a call spread it wasn't, and the account is left short.
 */
function isSpreadAssigned({ event, side }: Fill, legs: readonly Leg[]): boolean {
  return (
    event === 'assignment' && side === 'sell' && legs.some((leg) => leg.kind === 'call' && leg.side === 'buy')
  );
}
