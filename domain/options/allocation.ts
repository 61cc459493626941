import { abs, allocate, CENT_UNITS, min, type Units } from '../money/decimal';

/** One leg's part in an order. `shares` is contracts × multiplier. */
export interface OrderPart {
  isBought: boolean;
  shares: Units;
}

/** Shares a fee total between legs by size, in whole cents. */
export function allocateFees(total: Units, parts: readonly Pick<OrderPart, 'shares'>[]): Units[] {
  return allocate(
    total,
    parts.map(({ shares }) => shares),
    CENT_UNITS,
  );
}

/**
 * Leg prices that add up to exactly a net price, which is positive for a debit. A credit goes on the legs sold
 * and a debit on those bought, and the rest get 0. Null when no leg is on that side.
 */
export function allocateNetPrice(paid: Units, parts: readonly OrderPart[]): Units[] | null {
  if (paid === 0n) return parts.map(() => 0n);
  const onSide = parts.filter(({ isBought }) => isBought === paid > 0n);
  if (!onSide[0]) return null;

  const size = parts.map(({ shares }) => shares).reduce(min);
  const carriers = onSide.filter(({ shares }) => shares === size);
  if (carriers.length > 0) {
    const prices = allocate(
      abs(paid),
      carriers.map(() => 1n),
      CENT_UNITS,
    );
    return parts.map((part) => prices[carriers.indexOf(part)] ?? 0n);
  }

  // In a ratio spread the net may not divide by the larger leg. That leg rounds up and the smallest gives it back.
  const carrier = onSide[0];
  const step = size / greatestDivisor(size, carrier.shares);
  const price = ((abs(paid) * size + carrier.shares * step - 1n) / (carrier.shares * step)) * step;
  const smallest = parts.find(({ shares }) => shares === size);
  const excess = (price * carrier.shares) / size - abs(paid);
  return parts.map((part) => (part === carrier ? price : part === smallest ? excess : 0n));
}

function greatestDivisor(a: bigint, b: bigint): bigint {
  return b === 0n ? a : greatestDivisor(b, a % b);
}
