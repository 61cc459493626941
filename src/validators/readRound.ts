import { isSameMinute } from 'date-fns/isSameMinute';
import { max, ONE, sum, toUnits, unitsText, type Units } from '@domain/money/decimal';
import { allocateFees, allocateNetPrice, type OrderPart } from '@domain/options/allocation';
import { payoffOf } from '@domain/options/payoff';
import { runLeg, withExecution } from '@domain/trades/leg';
import type { Moment } from '@domain/trades/result';
import type { Leg } from '@domain/trades/schema';
import { WHOLE_FORM, type Reader } from './reader';
import { allowsNetPrice, countsContracts, getLotSize, type Fill, type Round } from './round';

interface Part extends OrderPart {
  leg: Leg;
  fill: Fill;
  /** The fill's name in the form. */
  field: string;
  quantity: Units;
}

/** Returns `legs` with the executions of `round` added, or unchanged if the round has an issue. */
export function readRound(legs: Leg[], round: Round, name: string, reader: Reader): Leg[] {
  const initialIssueCount = reader.issues.length;
  const isInContracts = countsContracts(round, legs);
  const parts = legs.flatMap((leg): Part | [] => {
    const fill = round.fills[leg.id];
    if (!fill) return [];
    const field = `${name}.fills.${leg.id}`;
    const hasOwnQuantity = fill.quantity.trim() !== '';
    const quantityField = `${hasOwnQuantity ? field : name}.quantity`;
    reader.fieldOf.set(`${fill.id}.quantity`, quantityField);
    reader.fieldOf.set(`${fill.id}.executedAt`, `${fill.moment ? field : name}.moment`);

    const blankMessage = round.action === 'open' ? reader.t('faults.quantityMissing') : undefined;
    const typedQuantity = reader.positive(
      quantityField,
      hasOwnQuantity ? fill.quantity : round.quantity,
      blankMessage,
    );
    const lotSize = hasOwnQuantity ? 1n : getLotSize(leg, isInContracts);
    // A blank close of a leg with nothing open uses a quantity of 1, so that validation reports an over-close.
    const quantity =
      typedQuantity === null ? max(runLeg(leg).held, 0n) || ONE : toUnits(typedQuantity) * lotSize;
    const isBought = (leg.side === 'buy') === (round.action === 'open');
    return { leg, fill, field, quantity, isBought, shares: quantity * BigInt(leg.multiplier) };
  });
  if (parts.length === 0) reader.flag(WHOLE_FORM, reader.t('faults.noLegChosen'));

  const isNet = round.net !== null && allowsNetPrice(round, legs);
  const prices = isNet
    ? readNetPrice(parts, round, name, reader)
    : parts.map(({ field, fill }) =>
        reader.decimal(`${field}.price`, fill.price, reader.t('faults.priceMissing')),
      );
  const fees = readFees(parts, round, name, reader);
  if (reader.issues.length > initialIssueCount) return legs;

  return parts.reduce((current, { leg, fill, quantity }, index) => {
    const price = prices[index] ?? '0';
    const moment = fill.moment ?? round.moment ?? { executedAt: reader.now };
    return withExecution(current, leg.id, {
      id: fill.id,
      action: round.action,
      quantity: unitsText(quantity),
      price,
      fees: fees[index] ?? '0',
      ...(fill.stored ? moment : alignToExistingFills(moment, leg)),
      event: round.event,
      sourceKey: fill.stored?.sourceKey,
      priceAllocated: isNet || fill.stored?.allocatedPrice === price || undefined,
    });
  }, legs);
}

/** The picker has no seconds, so a time in the same minute as an existing fill of `leg` is moved up to that fill. */
function alignToExistingFills(moment: Moment, leg: Leg): Moment {
  const lastInstant = leg.executions
    .map((execution) => execution.executedAt)
    .filter((instant) => instant > moment.executedAt && isSameMinute(instant, moment.executedAt))
    .sort()
    .at(-1);
  return lastInstant ? { ...moment, executedAt: lastInstant } : moment;
}

/** What the user chose, else what the legs suggest: a position that can only lose at expiry was sold for a credit. */
export function netSide(round: Round, legs: readonly Leg[]): 'credit' | 'debit' {
  if (round.net?.side) return round.net.side;
  const holdings = legs
    .filter(({ id }) => id in round.fills)
    .map((leg) => ({ leg, shares: leg.side === 'buy' ? ONE : -ONE }));
  const { maxProfit, maxLoss } = payoffOf({ cash: 0n, holdings });
  const isSold = maxProfit !== null && maxProfit <= 0n && maxLoss !== 0n;
  return isSold === (round.action === 'open') ? 'credit' : 'debit';
}

function readNetPrice(parts: Part[], round: Round, name: string, reader: Reader): string[] {
  const field = `${name}.net.price`;
  const price = reader.decimal(field, round.net?.price ?? '', reader.t('faults.priceMissing'));
  if (price === null) return [];
  const side = netSide(
    round,
    parts.map(({ leg }) => leg),
  );
  const prices = allocateNetPrice(side === 'credit' ? -toUnits(price) : toUnits(price), parts);
  if (!prices) reader.flag(field, reader.t(`faults.netCannotBe.${side}`));
  return prices?.map(unitsText) ?? [];
}

/** A leg with fees of its own takes those; what is left of the round's total is shared between the others. */
function readFees(parts: Part[], round: Round, name: string, reader: Reader): (string | null)[] {
  const total = reader.decimal(`${name}.fees`, round.fees);
  const own = parts.map(({ field, fill }) => reader.decimal(`${field}.fees`, fill.fees));
  if (total === null) return own;

  const others = parts.filter((_, index) => own[index] === null);
  const left = toUnits(total) - sum(own.map((fee) => toUnits(fee ?? '0')));
  if (left < 0n || (left > 0n && others.length === 0))
    reader.flag(`${name}.fees`, reader.t('faults.feesDisagree'));
  const shares = allocateFees(left, others);
  return parts.map((part, index) => own[index] ?? unitsText(shares[others.indexOf(part)] ?? 0n));
}
