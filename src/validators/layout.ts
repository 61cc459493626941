import { randomUUID } from 'expo-crypto';
import { STRATEGY_LAYOUTS, type LegShape } from '@domain/options/strategy';
import { STRATEGIES, type Leg, type Strategy, type Trade } from '@domain/trades/schema';
import { isStored, newRound, withLeg, type Round } from './round';
import { addOptionFill, removeFill } from './roundFills';
import type { LegValues, TradeValues } from './tradeValues';

const STOCK_STRATEGIES: readonly Strategy[] = ['long_stock', 'short_stock'];

export function strategiesFor(instrument: Trade['instrument']): Strategy[] {
  return STRATEGIES.filter(
    (strategy) => strategy === 'other' || STOCK_STRATEGIES.includes(strategy) === (instrument === 'stock'),
  );
}

/** A stock trade shows its exit from the start, so that a closed one takes two prices and no more taps. */
export function blankValues(instrument: Trade['instrument'] = 'stock'): TradeValues {
  const strategy = instrument === 'stock' ? 'long_stock' : 'long_call';
  const legs = STRATEGY_LAYOUTS[strategy].legs.map(newLeg);
  return {
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    origin: 'manual',
    instrument,
    ticker: '',
    strategy,
    direction: null,
    expiry: '',
    legs,
    rounds:
      instrument === 'stock'
        ? [newRound('open', legs), newRound('close', legs)]
        : [newRound('open', legs, '1')],
    plannedStop: '',
    plannedTarget: '',
    tags: [],
    newTag: '',
    notes: '',
  };
}

/** Shares and contracts have nothing in common, so only what describes the idea carries over. */
export function withInstrument(values: TradeValues, instrument: Trade['instrument']): TradeValues {
  if (instrument === values.instrument) return values;
  const { strategy, direction, legs, rounds } = blankValues(instrument);
  return { ...values, instrument, strategy, direction, legs, rounds };
}

/** Lays a new trade's legs out for a strategy, keeping what was typed for each. A saved trade keeps its legs. */
export function withStrategy(current: TradeValues, strategy: Strategy): TradeValues {
  const shapes = STRATEGY_LAYOUTS[strategy].legs;
  const isStock = STOCK_STRATEGIES.includes(strategy);
  const onlyTurnsSide = isStock && current.legs.length === 1 && current.legs[0]?.kind === 'stock';
  if (strategy === 'other' || (current.rounds.some(isStored) && !onlyTurnsSide))
    return { ...current, strategy };

  const values = withInstrument(current, isStock ? 'stock' : 'option');
  const spare = [...values.legs];
  const legs = shapes.map((shape, index): LegValues => {
    const at = spare.findIndex(({ kind }) => (kind === 'stock') === (shape.kind === 'stock'));
    const [kept = newLeg(shape)] = at < 0 ? [] : spare.splice(at, 1);
    return { ...kept, ...shape, expiry: strategy === 'calendar' && index > 0 ? '' : null };
  });
  const rounds = values.rounds.map((round) => {
    const trimmed = spare.reduce((each, { id }) => withLeg(each, id, false), round);
    return legs.reduce((each, { id }) => withLeg(each, id, true), trimmed);
  });
  return { ...values, strategy, direction: null, legs, rounds };
}

/** Adds an option leg to the first entry and to every round that is not saved yet. */
export function withNewLeg(values: TradeValues): TradeValues {
  const lastLeg = values.legs.at(-1);
  const leg = newLeg({
    side: lastLeg?.side === 'buy' ? 'sell' : 'buy',
    kind: lastLeg?.kind === 'put' ? 'put' : 'call',
  });
  const rounds = values.rounds.map((round, index) =>
    index === 0 || !isStored(round) ? addOptionFill(round, leg.id, values.legs) : round,
  );
  return { ...values, legs: [...values.legs, leg], rounds };
}

export function withoutLeg(values: TradeValues, legId: string): TradeValues {
  const rounds = values.rounds
    .map((round) => removeFill(round, legId, values.legs))
    .filter(({ fills }) => Object.keys(fills).length > 0);
  const legs = values.legs.filter(({ id }) => id !== legId);
  return {
    ...values,
    legs,
    rounds: rounds[0]?.action === 'open' ? rounds : [newRound('open', legs, '1'), ...rounds],
  };
}

/** A new entry goes before an exit that closes whatever is left, so that this exit stays the last. */
export function withNewRound(
  values: TradeValues,
  action: Round['action'],
  legs: readonly Pick<Leg, 'id'>[],
): TradeValues {
  const rounds = [...values.rounds];
  const last = rounds.at(-1);
  const closesTheRest = last?.action === 'close' && last.quantity.trim() === '';
  const at = closesTheRest && action === 'open' ? -1 : rounds.length;
  rounds.splice(at, 0, newRound(action, legs));
  return { ...values, rounds };
}

function newLeg(shape: LegShape): LegValues {
  return { id: randomUUID(), ...shape, strike: '', expiry: null };
}
