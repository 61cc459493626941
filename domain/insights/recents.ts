import { oncePer } from '../memo';
import { divide, ONE, sum, toUnits, type Units } from '../money/decimal';
import type { Entry } from '../trades/entry';
import type { Trade } from '../trades/schema';

/** What a trader used lately, and is likely to type again. */
export interface Recents {
  tickers: string[];
  tags: string[];
  feePerContract: Units | null;
}

/** The number of closed trades that the Dashboard lists, and that the startup summary must therefore hold. */
export const RECENT_TRADE_COUNT = 5;

const LOOK_BACK = 300;

export const recentsOf = oncePer((newestFirst: readonly Entry[]): Recents => {
  const trades = newestFirst.slice(0, LOOK_BACK).map(({ trade }) => trade);
  const lastWithFees = trades.find((trade) => feePerContract(trade) !== null);
  return {
    tickers: [...new Set(trades.map(({ ticker }) => ticker))],
    tags: tagsOf(newestFirst.slice(0, LOOK_BACK)),
    feePerContract: lastWithFees ? feePerContract(lastWithFees) : null,
  };
});

/** Every tag in use, in order of first appearance. */
export function tagsOf(entries: readonly Entry[]): string[] {
  return [...new Set(entries.flatMap(({ trade }) => trade.tags))];
}

function feePerContract({ legs }: Trade): Units | null {
  const opens = legs.flatMap(({ kind, executions }) =>
    kind === 'stock' ? [] : executions.filter(({ action }) => action === 'open'),
  );
  const fees = sum(opens.map((open) => toUnits(open.fees)));
  return fees > 0n ? divide(fees * ONE, sum(opens.map((open) => toUnits(open.quantity)))) : null;
}
