import { min, type Units } from '../../money/decimal';
import { runLeg } from '../../trades/leg';
import type { Trade } from '../../trades/schema';
import type { BrokerName } from '../brokers/types';
import { fillKeyOf, remarkOf } from '../fills/sourceKey';
import type { KnownTrade } from '../plan';
import { contractName } from '../read/symbols';
import { addPosition, type Book, type Draft } from './draft';

/** A fill that an earlier import brought in. */
export interface KnownFill {
  holders: KnownTrade[];
  /** How much of it that import left out. */
  left: Units | null;
}

/** Notes one trade's fills from this broker by their keys, and its open legs in its ticker's book. */
export function loadTrade(
  known: KnownTrade,
  broker: BrokerName,
  fills: Map<string, KnownFill>,
  book: Book,
): void {
  const keys = sourceKeysOf(known.trade).filter((key) => fillKeyOf(key) !== '');
  const own = keys.filter((key) => key.startsWith(`${broker}:`));
  for (const key of own) {
    const fill = fills.get(fillKeyOf(key)) ?? { holders: [], left: null };
    const left = remarkOf(key, 'left');
    if (left !== null) fill.left = min(left, fill.left ?? left);
    fill.holders.push(known);
    fills.set(fillKeyOf(key), fill);
  }

  if (own.length > 0) loadPositions(known.trade, known.deleted ? 'deleted' : 'own', book);
  else if (keys.length === 0 && !known.deleted) loadPositions(known.trade, 'handLogged', book);
}

export function sourceKeysOf({ legs }: Trade): string[] {
  return legs.flatMap(({ executions }) => executions.flatMap(({ sourceKey }) => sourceKey ?? []));
}

function loadPositions(trade: Trade, standing: Draft['standing'], book: Book): void {
  const legs = trade.legs.map((leg) => ({ ...leg, executions: [...leg.executions] }));
  const draft: Draft = {
    ticker: trade.ticker,
    legs,
    before: trade,
    standing,
    ms: 0,
    isChanged: false,
    needsAttention: trade.needsAttention === true,
    isIncomplete: false,
  };
  for (const leg of legs) {
    const { held } = runLeg(leg);
    if (held === 0n) continue;
    const times = leg.executions.map(({ executedAt }) => Date.parse(executedAt));
    addPosition(book, contractName(leg), {
      draft,
      leg,
      held,
      openedMs: Math.min(...times),
      lastMs: Math.max(...times),
    });
  }
}
