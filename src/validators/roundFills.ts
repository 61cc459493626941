import { toUnits, unitsText } from '@domain/money/decimal';
import { readTypedNumber } from '@domain/money/typed';
import { decimalSchema, MULTIPLIERS, type Leg } from '@domain/trades/schema';
import { asTyped, DECIMAL_MARK } from '@/lib/numbers';
import { countsContracts, withLeg, type Round } from './round';

// A round's quantity is in contracts while it includes an option, and in shares otherwise. These functions keep
// the share count of a stock leg constant when that unit changes.

type Legs = readonly Pick<Leg, 'id' | 'kind'>[];

/** Removes `leg` from `round` if it has a fill there, and adds it otherwise. */
export function toggleFill(round: Round, leg: Legs[number], legs: Legs): Round {
  if (leg.id in round.fills) return removeFill(round, leg.id, legs);
  return leg.kind === 'stock' ? withLeg(round, leg.id, true) : addOptionFill(round, leg.id, legs);
}

/** Adds the option `legId`. In a round of shares, they keep their quantity and the option gets one contract. */
export function addOptionFill(round: Round, legId: string, legs: Legs): Round {
  if (countsContracts(round, legs) || round.quantity.trim() === '') return withLeg(round, legId, true);
  const fills = Object.entries(round.fills).map(([stockLegId, fill]) => [
    stockLegId,
    { ...fill, quantity: fill.quantity || round.quantity },
  ]);
  return withLeg({ ...round, quantity: '1', fills: Object.fromEntries(fills) }, legId, true);
}

/** Removes `legId`, which is still in `legs`. If it was the round's last option, contracts become shares. */
export function removeFill(round: Round, legId: string, legs: Legs): Round {
  const remaining = withLeg(round, legId, false);
  const wasLastOption = countsContracts(round, legs) && !countsContracts(remaining, legs);
  return mergeSingleFill(
    wasLastOption ? { ...remaining, quantity: convertToShares(round.quantity) } : remaining,
  );
}

/** Text that is not a valid quantity is returned unchanged, for validation to report. */
function convertToShares(typedContracts: string): string {
  const contracts = decimalSchema.safeParse(readTypedNumber(typedContracts, DECIMAL_MARK).value);
  if (!contracts.success) return typedContracts;
  return asTyped(unitsText(toUnits(contracts.data) * BigInt(MULTIPLIERS.call)));
}

/** The form shows no per-leg fields for a single leg, so the fill's own values move to the round. */
function mergeSingleFill(round: Round): Round {
  const [first, ...others] = Object.entries(round.fills);
  if (!first || others.length > 0) return round;
  const [legId, fill] = first;
  return {
    ...round,
    quantity: fill.quantity || round.quantity,
    fees: fill.fees || round.fees,
    moment: fill.moment ?? round.moment,
    fills: { [legId]: { ...fill, quantity: '', fees: '', moment: null } },
  };
}
