import type { Units } from '../../money/decimal';
import type { Row } from '../read/row';
import { actionNamed, BUY, namesCorporateAction, SELL } from './actions';
import type { Action, Broker, Layout, Reading } from './types';

/** Also reads a file whose columns the user has matched. */
export const PLAIN_LAYOUT: Layout = {
  columns: {
    date: ['Trade Date', 'Date', 'Date/Time', 'Timestamp', 'Executed At', 'Transaction Date', 'Time'],
    time: ['Time', 'Trade Time', 'Exec Time', 'Time (ET)'],
    symbol: ['Symbol', 'Ticker', 'Instrument', 'OCC Symbol', 'Option Symbol'],
    side: ['Side', 'Action', 'Buy/Sell', 'B/S', 'Transaction Type', 'Type'],
    effect: ['Open/Close', 'Pos Effect', 'Position Effect'],
    quantity: ['Quantity', 'Qty', 'Shares', 'Contracts', 'Size', 'Units'],
    price: [
      'Fill Price',
      'Avg Price',
      'Average Price',
      'Execution Price',
      'Price',
      'Price (USD)',
      'Price per Share',
    ],
    fees: ['Fees', 'Fee', 'Fees (USD)', 'Fees & Comm'],
    commission: ['Commission', 'Commissions', 'Comm'],
    expiry: ['Expiry', 'Expiration', 'Expiration Date', 'Expiry Date', 'Exp'],
    strike: ['Strike', 'Strike Price'],
    optionType: ['Call/Put', 'Put/Call', 'Call or Put', 'Option Type', 'Right', 'Type'],
    multiplier: ['Multiplier'],
    currency: ['Currency'],
    status: ['Status'],
    order: ['Order ID', 'Order #'],
  },
  required: ['date', 'symbol', 'side', 'quantity', 'price'],
  read,
};

export const spreadsheet: Broker = {
  name: 'sheet',
  listsNewestFirst: false,
  writesMonthFirst: false,
  hasSections: false,
  layouts: [PLAIN_LAYOUT],
};

/** For a user to fill in. */
export const SPREADSHEET_TEMPLATE = [
  'Date,Time,Symbol,Side,Quantity,Price,Fees',
  '2025-03-03,09:31:27,AAPL,Buy,100,240.50,1.00',
  '2025-03-04,14:05:00,AAPL,Sell,100,243.10,1.05',
  '2025-03-05,,SPY250321P00550000,Sell to Open,1,3.40,0.65',
  '2025-03-21,,SPY250321P00550000,Expired,1,,',
  '',
].join('\r\n');

const CASH_ENTRY = /dividend|interest|deposit|withdraw|fee|tax/;

function read(row: Row): Reading {
  const word = row.word('side');
  const named = actionNamed(word);
  if (!named) {
    if (CASH_ENTRY.test(word) || !row.text('symbol')) return 'notATrade';
    if (namesCorporateAction(word)) return row.corporateAction();
    if (word.includes('transfer')) return 'transfer';
  }
  if (row.has('status') && /cancel|reject|fail|pending|working/.test(row.word('status'))) return 'cancelled';
  // The currency symbol is only for display, so a file that keeps to any one currency is fine.
  if (!row.isInDollars() && row.wordsIn('currency').size > 1) return 'otherCurrency';

  const when = row.when();
  const contract = row.contract();
  const action = (row.has('effect') && actionNamed(word + row.word('effect'))) || named || actionBySign(row);
  const isRemoved = action.event !== undefined && action.event !== 'settlement';
  if (action.event && contract.kind === 'stock') row.reject('side');
  return {
    is: 'fill',
    when,
    contract,
    action,
    quantity: row.quantity(contract),
    price: isRemoved ? null : row.price(),
    fees: costIn(row, 'fees') + costIn(row, 'commission'),
    cash: null,
    order: row.order(),
  };
}

function actionBySign(row: Row): Action {
  if (row.has('side')) row.reject('side');
  return row.requiredNumber('quantity') < 0n ? SELL : BUY;
}

/** A negative fee is a rebate, unless the file writes every cost that way. */
function costIn(row: Row, field: 'fees' | 'commission'): Units {
  const value = row.number(field) ?? 0n;
  return value < 0n && row.negativesAreCosts(field) ? -value : value;
}
