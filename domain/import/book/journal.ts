import { min, type Units } from '../../money/decimal';
import { runLeg } from '../../trades/leg';
import type { Trade } from '../../trades/schema';
import type { BrokerName } from '../brokers/types';
import { fillKeyOf, remarkOf } from '../fills/sourceKey';
import type { KnownTrade } from '../plan';
import { contractName } from '../read/symbols';
import { addPosition, createDraft, type Book, type Draft } from './draft';
import { stemOf } from './ids';

/** A fill that an earlier import brought in, and how much of it that import left out. */
export interface KnownFill {
  holders: KnownTrade[];
  left: Units | null;
}

/** Notes one trade's fills and ids, and puts its open legs in its ticker's book. */
export function loadTrade(
  holder: KnownTrade,
  broker: BrokerName,
  fills: Map<string, KnownFill>,
  book: Book,
): void {
  const { trade, deleted } = holder;
  const executions = trade.legs.flatMap((leg) => leg.executions);
  const keys = executions.map(({ sourceKey = '' }) => sourceKey).filter((key) => fillKeyOf(key) !== '');
  // The tombstone of an undone import holds no keys, and gives its ids up too.
  if (deleted && keys.length === 0) return;
  for (const { id } of [trade, ...trade.legs, ...executions]) book.run.takenStems.add(stemOf(id));

  const own = keys.filter((key) => key.startsWith(`${broker} `));
  for (const key of own) {
    const fill = fills.get(fillKeyOf(key)) ?? { holders: [], left: null };
    const left = remarkOf(key, 'left');
    if (left !== null) fill.left = min(left, fill.left ?? left);
    fill.holders.push(holder);
    fills.set(fillKeyOf(key), fill);
  }

  if (own.length > 0) loadPositions(trade, deleted ? 'deleted' : 'own', book);
  else if (keys.length === 0) loadPositions(trade, 'handLogged', book);
}

function loadPositions(trade: Trade, standing: Draft['standing'], book: Book): void {
  const legs = trade.legs.map((leg) => ({ ...leg, executions: [...leg.executions] }));
  const needsAttention = trade.needsAttention === true;
  const draft: Draft = { ...createDraft(trade.ticker, 0), legs, before: trade, standing, needsAttention };
  for (const leg of legs) {
    const { held } = runLeg(leg);
    if (held === 0n) continue;
    // Rounding up keeps an imported close from preceding a hand-logged open within the same second.
    const times = leg.executions.map(({ executedAt }) => Math.ceil(Date.parse(executedAt) / 1000));
    addPosition(book, contractName(leg), {
      draft,
      leg,
      held,
      openedSeconds: Math.min(...times),
      lastSeconds: Math.max(...times),
    });
  }
}
