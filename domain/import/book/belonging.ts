import { sum } from '../../money/decimal';
import { sharesIn } from '../fills/cash';
import type { Fill } from '../fills/fill';
import { allPositions, type Book, type Draft, type Position } from './draft';
import { positionIn, type Closing } from './ledger';
import { byContract, isLooselyLinked, quantityLeft, type Fills } from './orders';

/** The closes of the same order that these opens replace, all in one trade. Empty when it is no roll. */
export function rolledBy(opens: Fills, closings: readonly Closing[]): Closing[] {
  const closed = closings.filter(({ fill }) => fill.contract.kind !== 'stock');
  const closedNames = new Set(closed.map(({ fill }) => fill.contract.name));
  if (opens.every(({ contract }) => contract.kind === 'stock' || closedNames.has(contract.name))) return [];

  const byTrade = [...new Set(closed.map(({ position }) => position.draft))].map((draft) =>
    closed.filter(({ position }) => position.draft === draft),
  );
  const mirrored = (among: Closing[], { contract, side }: Fill) =>
    among.filter(({ position: { leg } }) => leg.kind === contract.kind && leg.side === side);
  if (!isLooselyLinked(opens[0]))
    return byTrade.find((among) => mirrored(among, opens[0]).length > 0) ?? byTrade[0] ?? [];

  // With only a date to go by, a roll replaces like with like, and a day trader's next trade is not one.
  for (const among of byTrade) {
    const heldOvernight = among.filter(
      ({ position, fill }) => position.leg.executions[0]?.tradeDate !== fill.tradeDate,
    );
    const replaced = byContract(opens).map((same) => ({ same, closes: mirrored(heldOvernight, same[0]) }));
    if (
      replaced.every(({ same, closes }) => sum(closes.map(({ quantity }) => quantity)) === quantityLeft(same))
    )
      return replaced.flatMap(({ closes }) => closes);
  }
  return [];
}

/** The open trade that these opens add to, if any. */
export function joinedBy(opens: Fills, book: Book): Draft | undefined {
  return book.positions.size > 0 ? (scaledBy(opens, book) ?? coveredBy(opens, book)) : undefined;
}

/** The trade that already holds every one of their contracts. */
function scaledBy(opens: Fills, book: Book): Draft | undefined {
  const first = opens[0];
  const holdsAll = (position: Position) =>
    canJoin(first, position, first.side) &&
    opens.every((fill) => fill === first || positionIn(book, position.draft, fill));
  return book.positions.get(first.contract.name)?.find(holdsAll)?.draft;
}

/** The trade whose assigned shares these calls are written against, as in the wheel. */
function coveredBy(opens: Fills, book: Book): Draft | undefined {
  const isShortCall = (side: Fill['side'], kind: string) => side === 'sell' && kind === 'call';
  if (!opens.every(({ side, contract }) => isShortCall(side, contract.kind))) return undefined;

  return book.positions.get('stock')?.find((shares) => {
    if (!canJoin(opens[0], shares, 'buy') || shares.leg.executions[0]?.event !== 'assignment') return false;
    const written = allPositions(book).filter(
      ({ draft, leg }) => draft === shares.draft && isShortCall(leg.side, leg.kind),
    );
    return (
      sharesIn(sum(written.map(({ held }) => held)) + quantityLeft(opens), opens[0].contract) <= shares.held
    );
  })?.draft;
}

function canJoin({ seconds }: Fill, { draft, leg, openedSeconds }: Position, side: Fill['side']): boolean {
  return leg.side === side && openedSeconds <= seconds && draft.standing === 'own' && !draft.needsAttention;
}
