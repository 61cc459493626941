import type { Row } from '../read/row';
import { actionNamed, BUY, SELL, SELL_TO_CLOSE } from './actions';
import type { Broker, Reading } from './types';

const CORPORATE_ACTIONS = ['spl', 'spr', 'mrgs', 'mrgc', 'mrgr', 'soff', 'sxch', 'sdiv', 'oca', 'liq'];
const TRANSFERS = ['acati', 'acato', 'rec', 'conv', 'itrf'];
const CANCELLATIONS = new Map(Object.entries({ bcxl: BUY, scxl: SELL }));
const OPTION_IN_DESCRIPTION = /\S+\s+\d+\/\d+\/\d+\s+(call|put)\s+\$[\d,.]*\d/i;

export const robinhood: Broker = {
  name: 'robinhood',
  listsNewestFirst: true,
  writesMonthFirst: true,
  hasSections: false,
  layouts: [
    {
      columns: {
        date: ['Activity Date'],
        symbol: ['Instrument'],
        description: ['Description'],
        side: ['Trans Code'],
        quantity: ['Quantity'],
        price: ['Price'],
        cash: ['Amount'],
      },
      required: ['date', 'symbol', 'side', 'quantity', 'price', 'cash'],
      read: readRow,
    },
  ],
};

function readRow(row: Row): Reading {
  const code = row.word('side');
  if (CORPORATE_ACTIONS.includes(code)) return row.getCorporateAction();
  if (code === 'cil') return 'corporateAction';
  if (TRANSFERS.includes(code) && row.text('quantity')) return 'transfer';
  if (code === 'occ')
    return {
      is: 'payout',
      when: row.getTime(),
      contract: row.getContract(),
      cash: row.requiredNumber('cash'),
    };

  const action = CANCELLATIONS.get(code) ?? actionNamed(code);
  if (!action) return row.text('price') && row.text('symbol') ? row.reject('side') : 'notATrade';

  const isOption = action.event !== undefined || /^[bs]t[oc]$/.test(code);
  const option = isOption ? OPTION_IN_DESCRIPTION.exec(row.text('description')) : undefined;
  const contract = option === null ? row.reject('description') : row.getContract(option?.[0]);
  return {
    is: 'fill',
    when: row.getTime(),
    contract,
    // A short sale has its own code, so a plain Sell never opens one.
    action: action === SELL ? SELL_TO_CLOSE : action,
    // An S follows the quantity of a long option that is removed.
    quantity: row.getQuantity(contract, row.text('quantity').replace(/s$/i, '')),
    price: action.event ? '0' : row.getPrice(),
    fees: 0n,
    cash: row.number('cash'),
    isCancellation: CANCELLATIONS.has(code),
  };
}
