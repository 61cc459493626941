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
  read: readRow,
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

function readRow(row: Row): Reading {
  let action = row.getAction();
  if (!action) {
    const side = row.word('side');
    if (CASH_ENTRY.test(side) || !row.text('symbol')) return 'notATrade';
    if (namesCorporateAction(side)) return row.getCorporateAction();
    if (side.includes('transfer')) return 'transfer';
  }
  if (row.has('status') && /cancel|reject|fail|pending|working/.test(row.word('status'))) return 'cancelled';
  // The currency symbol is display only, so a file in any single currency is accepted.
  if (!row.isInDollars() && row.wordsIn('currency').size > 1) return 'otherCurrency';

  const when = row.getTime();
  const contract = row.getContract();
  if (row.has('effect')) action = actionNamed(row.word('side') + row.word('effect')) ?? action;
  action ??= actionBySign(row);
  const isRemovedAtZero = action.event !== undefined && action.event !== 'settlement';
  if (action.event && contract.kind === 'stock') row.reject('side');
  return {
    is: 'fill',
    when,
    contract,
    action,
    quantity: row.getQuantity(contract),
    price: isRemovedAtZero ? '0' : row.getPrice(),
    fees: row.getCosts(),
    cash: null,
    order: row.getOrderId(),
  };
}

function actionBySign(row: Row): Action {
  if (row.has('side')) row.reject('side');
  return row.requiredNumber('quantity') < 0n ? SELL : BUY;
}
