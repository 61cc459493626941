import { randomUUID } from 'expo-crypto';
import { toUnits } from '@domain/money/decimal';
import { endOptions, type Ending } from '@domain/options/endings';
import { nearestExpiry } from '@domain/options/story';
import { openLegs, runLeg } from '@domain/trades/leg';
import type { Moment } from '@domain/trades/result';
import type { Leg, Trade } from '@domain/trades/schema';
import { asTyped } from '@/lib/numbers';
import { WHOLE_FORM, type Reader } from './reader';
import { readRound } from './readRound';
import { newRound, type Round } from './round';

export interface RollValues {
  exit: Round;
  entry: Round;
  expiry: string;
  /** The leg that replaces each one, by the old leg's id. */
  successors: Record<string, { id: string; strike: string }>;
}

export interface EndingValues {
  legIds: string[];
  /** Blank is all that are open. */
  contracts: string;
  fees: string;
  price: string;
  moment: Moment | null;
  leavesOutShares: boolean;
}

export function openOptions({ legs }: Trade): Leg[] {
  return openLegs(legs).filter(({ kind }) => kind !== 'stock');
}

export function startRoll(trade: Trade): RollValues {
  const successors = openOptions(trade).map(
    ({ id, strike }) => [id, { id: randomUUID(), strike: asTyped(strike) }] as const,
  );
  return {
    exit: { ...newRound('close', expiringFirst(trade)), event: 'roll' },
    entry: {
      ...newRound(
        'open',
        successors.map(([, leg]) => leg),
      ),
      event: 'roll',
    },
    expiry: '',
    successors: Object.fromEntries(successors),
  };
}

/** The chosen legs close, and as many contracts open at the same moment on the new terms. */
export function readRoll(
  trade: Trade,
  { exit, entry, expiry, successors }: RollValues,
  reader: Reader,
): Trade {
  const closed = readRound(trade.legs, exit, 'exit', reader);
  const fills: Round['fills'] = {};

  const added = closed.flatMap((leg): Leg | [] => {
    const next = successors[leg.id];
    const fill = next && entry.fills[next.id];
    if (!fill || !(leg.id in exit.fills)) return [];
    const close = leg.executions.find(({ id }) => id === exit.fills[leg.id]?.id);
    fills[next.id] = {
      ...fill,
      quantity: asTyped(close?.quantity ?? '1'),
      moment: close ? { executedAt: close.executedAt } : null,
    };
    reader.fieldOf.set(`${next.id}.strike`, `successors.${leg.id}.strike`).set(`${next.id}.expiry`, 'expiry');
    return {
      ...leg,
      id: next.id,
      strike: reader.decimal(`successors.${leg.id}.strike`, next.strike),
      expiry: expiry || null,
      executions: [],
    };
  });
  return { ...trade, legs: readRound([...closed, ...added], { ...entry, fills }, 'entry', reader) };
}

/** Starts from the options that expire first; an assignment, from the short ones among them. */
export function startEnding(trade: Trade, kind: Ending['kind']): EndingValues {
  const due = expiringFirst(trade);
  const short = due.filter(({ side }) => side === 'sell');
  const chosen = kind !== 'delivery' || due.length === 1 ? due : short.length === 1 ? short : [];
  const leavesOutShares =
    trade.strategy === 'covered_call' && trade.legs.every((leg) => leg.kind !== 'stock');
  return {
    legIds: chosen.map(({ id }) => id),
    contracts: '',
    fees: '',
    price: '',
    moment: null,
    leavesOutShares,
  };
}

export function readEnding(trade: Trade, kind: Ending['kind'], values: EndingValues, reader: Reader): Trade {
  const { t, now } = reader;
  const contracts = reader.positive('contracts', values.contracts);
  const fees = toUnits(reader.decimal('fees', values.fees) ?? '0');
  const price = toUnits(
    reader.decimal('price', values.price, kind === 'settlement' ? t('faults.priceMissing') : undefined) ??
      '0',
  );
  const ended = openOptions(trade)
    .filter(({ id }) => values.legIds.includes(id))
    .map((leg) => ({ leg, contracts: contracts === null ? runLeg(leg).held : toUnits(contracts) }));
  if (ended.length === 0) reader.flag(WHOLE_FORM, t('faults.noLegChosen'));

  function createRowId(): string {
    const id = randomUUID();
    reader.fieldOf.set(`${id}.quantity`, 'contracts').set(`${id}.executedAt`, 'moment');
    return id;
  }

  const ending = { kind, price, moment: values.moment, leavesOutShares: values.leavesOutShares };
  return { ...trade, legs: endOptions(trade.legs, ended, ending, { fees, now, newId: createRowId }) };
}

function expiringFirst(trade: Trade): Leg[] {
  const expiry = nearestExpiry(trade.legs);
  return openOptions(trade).filter((leg) => leg.expiry === expiry);
}
