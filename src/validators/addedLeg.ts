import { randomUUID } from 'expo-crypto';
import { recognizeStrategy } from '@domain/options/strategy';
import { instrumentOf } from '@domain/trades/regroup';
import { MULTIPLIERS, type Leg, type Trade } from '@domain/trades/schema';
import type { Reader } from './reader';
import { readRound } from './readRound';
import { newRound, type Round } from './round';

export interface AddedLegValues extends Pick<Leg, 'id' | 'kind' | 'side'> {
  strike: string;
  expiry: string;
  entry: Round;
}

/** Defaults to one short call, the usual next leg after an assignment. */
export function createAddedLegValues(): AddedLegValues {
  const id = randomUUID();
  return { id, kind: 'call', side: 'sell', strike: '', expiry: '', entry: newRound('open', [{ id }], '1') };
}

/** Returns `trade` with the new leg and its opening execution. */
export function readAddedLeg(trade: Trade, values: AddedLegValues, reader: Reader): Trade {
  const { id, kind, side } = values;
  const isOption = kind !== 'stock';
  reader.fieldOf.set(`${id}.strike`, 'strike').set(`${id}.expiry`, 'expiry');
  const addedLeg: Leg = {
    id,
    kind,
    side,
    strike: isOption ? reader.decimal('strike', values.strike) : null,
    expiry: isOption && values.expiry !== '' ? values.expiry : null,
    multiplier: MULTIPLIERS[kind],
    executions: [],
  };
  const legs = readRound([...trade.legs, addedLeg], values.entry, 'entry', reader);
  return reader.issues.length > 0 ? { ...trade, legs } : replaceLegs(trade, legs);
}

/** The strategy follows `legs` when they form a known one: shares and a short call become a covered call. */
function replaceLegs(trade: Trade, legs: Leg[]): Trade {
  const { strategy, direction } = recognizeStrategy(legs);
  if (strategy === 'other' || strategy === recognizeStrategy(trade.legs).strategy) return { ...trade, legs };
  return { ...trade, instrument: instrumentOf(legs), strategy, direction, legs };
}
