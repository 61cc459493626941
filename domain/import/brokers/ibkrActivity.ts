import type { Row } from '../read/row';
import { readIbkrCorporateAction, readIbkrFill } from './ibkr';
import type { Broker, Reading } from './types';

/** Each row starts with its section's name and its kind, so in a header those two read as column names. */
export const ibkrActivity: Broker = {
  name: 'ibkr',
  listsNewestFirst: false,
  writesMonthFirst: false,
  hasSections: true,
  layouts: [
    {
      columns: {
        type: ['Trades'],
        rowType: ['Header'],
        detail: ['DataDiscriminator'],
        asset: ['Asset Category'],
        currency: ['Currency'],
        symbol: ['Symbol'],
        date: ['Date/Time'],
        quantity: ['Quantity'],
        price: ['T. Price'],
        gross: ['Proceeds'],
        commission: ['Comm/Fee', 'Comm/Tax', 'Comm in USD'],
        codes: ['Code'],
      },
      required: ['type', 'rowType', 'symbol', 'date', 'quantity', 'price'],
      read: readRow,
    },
    {
      columns: {
        type: ['Corporate Actions'],
        date: ['Date/Time', 'Report Date'],
        description: ['Description'],
      },
      required: ['type', 'date', 'description'],
      read: (row) => (row.text('date') ? readIbkrCorporateAction(row) : 'notATrade'),
    },
  ],
};

function readRow(row: Row): Reading {
  if (row.word('rowType') !== 'data') return 'notATrade';
  // One trade is listed as an order, as that order's fills and as the lots it closed.
  const counted = row.wordsIn('detail').has('order') ? 'order' : 'trade';
  return row.word('detail') === counted || !row.text('detail') ? readIbkrFill(row) : 'repeat';
}
