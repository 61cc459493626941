import { abs, unitsText } from '../../money/decimal';
import { pricePaid } from '../fills/cash';
import type { Row } from '../read/row';
import { actionNamed, namesCorporateAction, SETTLED } from './actions';
import type { Action, Broker, Reading } from './types';

export const tastytrade: Broker = {
  name: 'tastytrade',
  listsNewestFirst: true,
  writesMonthFirst: true,
  hasSections: false,
  layouts: [
    {
      // Sub Type, Total and Currency were added over the years, so none of them is required.
      columns: {
        date: ['Date'],
        type: ['Type'],
        subType: ['Sub Type'],
        side: ['Action'],
        symbol: ['Symbol'],
        asset: ['Instrument Type'],
        description: ['Description'],
        gross: ['Value'],
        quantity: ['Quantity'],
        commission: ['Commissions'],
        fees: ['Fees'],
        multiplier: ['Multiplier'],
        order: ['Order #'],
        cash: ['Total'],
        currency: ['Currency'],
      },
      required: ['date', 'type', 'side', 'symbol', 'asset', 'gross', 'quantity'],
      read: readRow,
    },
    {
      // The tastyworks history page, whose Symbol is the underlying.
      columns: {
        date: ['Date/Time'],
        type: ['Transaction Code'],
        subType: ['Transaction Subcode'],
        symbol: ['Symbol'],
        quantity: ['Quantity'],
        expiry: ['Expiration Date'],
        strike: ['Strike'],
        optionType: ['Call/Put'],
        fees: ['Fees'],
        gross: ['Amount'],
        description: ['Description'],
      },
      required: ['date', 'type', 'subType', 'symbol', 'quantity', 'gross'],
      read: readRow,
    },
  ],
};

function readRow(row: Row): Reading {
  const isDelivery = row.word('type') === 'receivedeliver';
  if (!isDelivery && row.word('type') !== 'trade') return 'notATrade';
  if (row.word('asset').startsWith('future')) return 'futures';
  if (!/^(equity|stock|option|index|$)/.test(row.word('asset'))) return 'otherAsset';
  if (!row.isInDollars()) return 'otherCurrency';

  const cause = isDelivery ? row.word('subType') || row.word('description') : '';
  if (/transfer|acat/.test(cause)) return 'transfer';
  if (namesCorporateAction(cause) || cause.startsWith('specialdividend')) return row.getCorporateAction();

  const action = removalNamed(cause) ?? actionNamed(row.word('side') || row.word('subType'));
  if (!action) return isDelivery ? 'notATrade' : row.reject('side');

  const contract = row.getContract();
  const quantity = row.getQuantity(contract);
  const gross = action.event ? (row.number('gross') ?? 0n) : row.requiredNumber('gross');
  return {
    is: 'fill',
    when: row.getTime(),
    contract,
    action,
    quantity,
    price: unitsText(pricePaid(abs(gross), quantity, contract)),
    fees: abs(row.number('commission') ?? 0n) + abs(row.number('fees') ?? 0n),
    cash: row.number('cash'),
    order: row.getOrderId(),
  };
}

function removalNamed(cause: string): Action | undefined {
  if (cause.startsWith('cashsettle')) return SETTLED;
  return actionNamed(/expiration|assignment|exercise/.exec(cause)?.[0] ?? '');
}
