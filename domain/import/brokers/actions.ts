import { wordOf } from '../read/words';
import type { Action } from './types';

export const BUY: Action = { side: 'buy', effect: 'either' };
export const SELL: Action = { side: 'sell', effect: 'either' };
export const SELL_TO_CLOSE: Action = { side: 'sell', effect: 'close' };
export const SETTLED: Action = { side: null, effect: 'close', event: 'settlement' };

const SPELLINGS: [Action, string[]][] = [
  [BUY, ['Buy', 'B', 'Bought', 'BOT', 'Purchase', 'You Bought']],
  [SELL, ['Sell', 'S', 'Sold', 'SLD', 'Sale', 'You Sold']],
  [{ side: 'buy', effect: 'open' }, ['Buy to Open', 'BTO', 'Bought to Open', 'Buy Open']],
  [{ side: 'buy', effect: 'close' }, ['Buy to Close', 'BTC', 'Bought to Close', 'Buy Close']],
  [{ side: 'buy', effect: 'close' }, ['Buy to Cover', 'Bought to Cover', 'Cover', 'BC']],
  [{ side: 'sell', effect: 'open' }, ['Sell to Open', 'STO', 'Sold to Open', 'Sell Open']],
  [{ side: 'sell', effect: 'open' }, ['Sell Short', 'Sold Short', 'Short Sell', 'Short', 'SS']],
  [SELL_TO_CLOSE, ['Sell to Close', 'STC', 'Sold to Close', 'Sell Close']],
  [{ side: null, effect: 'close', event: 'expiry' }, ['Expired', 'Expire', 'Expiry', 'Expiration', 'OEXP']],
  [{ side: null, effect: 'close', event: 'assignment' }, ['Assigned', 'Assignment', 'OASGN']],
  [
    { side: null, effect: 'close', event: 'exercise' },
    ['Exercised', 'Exercise', 'Exchange or Exercise', 'OEXCS'],
  ],
  [SETTLED, ['Cash Settled', 'Cash Settled Assignment', 'Cash Settled Exercise']],
];

const ACTIONS = new Map(
  SPELLINGS.flatMap(([action, spellings]) =>
    spellings.map((spelling) => [wordOf(spelling), action] as const),
  ),
);

/** What a word such as `selltoopen` or `bto` means, whichever broker wrote it. */
export function actionNamed(word: string): Action | undefined {
  return ACTIONS.get(word);
}

/** Whether a row's type names something that changes a position's size, symbol or terms. */
export function namesCorporateAction(word: string): boolean {
  return /split|merger|acquisition|spinoff|symbolchange|namechange|conversion|reorg|stockdiv|tender/.test(
    word,
  );
}
