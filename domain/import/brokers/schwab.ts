import { abs } from '../../money/decimal';
import type { Row } from '../read/row';
import { actionNamed, BUY, namesCorporateAction, SELL, SELL_TO_CLOSE } from './actions';
import type { Action, Broker, Reading } from './types';

export const schwab: Broker = {
  name: 'schwab',
  listsNewestFirst: true,
  writesMonthFirst: true,
  hasSections: false,
  layouts: [
    {
      columns: {
        date: ['Date'],
        side: ['Action'],
        symbol: ['Symbol'],
        quantity: ['Quantity'],
        price: ['Price'],
        fees: ['Fees & Comm'],
        cash: ['Amount'],
      },
      required: ['date', 'side', 'symbol', 'quantity', 'price', 'fees'],
      read: readRow,
    },
  ],
};

function readRow(row: Row): Reading {
  const word = row.word('side');
  // In "04/20/2026 as of 04/17/2026" the second date is the event's.
  const date = row.text('date').replace(/^.*as of\s*/i, '');
  if (namesCorporateAction(word)) return row.getCorporateAction({ date });
  if (word === 'cashinlieu') return 'corporateAction';

  const named = word === 'reinvestshares' ? BUY : actionNamed(word.replace(/^cancel/, ''));
  if (!named) {
    if (!row.text('quantity') || !row.text('symbol')) return 'notATrade';
    if (/transfer|journal|stockplan/.test(word)) return 'transfer';
    return row.text('price') ? row.reject('side') : 'notATrade';
  }

  const contract = row.getContract();
  if (named.event && contract.kind === 'stock') return row.getCorporateAction({ date });
  return {
    is: 'fill',
    when: row.getTime(date),
    contract,
    action: sided(named, row),
    quantity: row.getQuantity(contract),
    price: named.event ? '0' : row.getPrice(),
    fees: abs(row.number('fees') ?? 0n),
    cash: row.number('cash'),
    isCancellation: word.startsWith('cancel'),
  };
}

function sided(action: Action, row: Row): Action {
  // A short sale has its own action, so a plain Sell never opens one.
  if (action === SELL) return SELL_TO_CLOSE;
  return action.event && row.requiredNumber('quantity') < 0n ? { ...action, side: 'sell' } : action;
}
