import type { Units } from '../../money/decimal';
import type { ExecutionEvent } from '../../trades/schema';
import type { Row } from '../read/row';
import type { Action, Reading } from './types';

const EVENT_CODES: [string, ExecutionEvent][] = [
  ['ep', 'expiry'],
  ['a', 'assignment'],
  ['ex', 'exercise'],
  ['aex', 'exercise'],
  ['mex', 'exercise'],
];

/** A row of either kind of Interactive Brokers statement, once it is known to be a fill. */
export function readIbkrFill(row: Row): Reading {
  const asset = row.word('asset');
  if (/^fut|^fop|futures$/.test(asset)) return 'futures';
  if (!/^(stk$|opt$|stocks|equityandindexoptions|$)/.test(asset)) return 'otherAsset';
  if (!row.isInDollars()) return 'otherCurrency';

  const codes = `${row.text('effect')};${row.text('codes')}`.toLowerCase().split(/\W+/);
  const contract = row.getContract();
  const fees = -(row.number('commission') ?? 0n) - (row.number('fees') ?? 0n);
  return {
    is: 'fill',
    when: row.getTime(),
    contract,
    action: {
      side: row.requiredNumber('quantity') < 0n || row.word('side') === 'sell' ? 'sell' : 'buy',
      effect: effectOf(codes),
      event: EVENT_CODES.find(([code]) => codes.includes(code))?.[1],
    },
    quantity: row.getQuantity(contract),
    price: row.getPrice(),
    fees,
    cash: cashOf(row, fees),
    order: row.getOrderId(),
    isCancellation:
      codes.includes('ca') || row.word('type') === 'tradecancel' || row.word('side').endsWith('ca'),
  };
}

/** The description starts with the ticker as it was: `NFLX(US64110L1061) SPLIT 10 FOR 1`. */
export function readIbkrCorporateAction(row: Row): Reading {
  return row.getCorporateAction({ symbol: /^([^(]+?)(\.OLD)?\s*\(/.exec(row.text('description'))?.[1] });
}

function effectOf(codes: string[]): Action['effect'] {
  if (codes.includes('c')) return codes.includes('o') ? 'reverse' : 'close';
  return codes.includes('o') ? 'open' : 'either';
}

function cashOf(row: Row, fees: Units): Units | null {
  const gross = row.number('gross');
  return row.number('cash') ?? (gross === null ? null : gross - fees);
}
