import type { Row } from '../read/row';
import { readIbkrCorporateAction, readIbkrFill } from './ibkr';
import type { Broker, Reading } from './types';

const CONTRACT_COLUMNS = {
  symbol: ['Symbol'],
  strike: ['Strike'],
  expiry: ['Expiry'],
  optionType: ['Put/Call'],
};

/** The user picks a Flex query's sections, columns and date format, so very little is required. */
export const ibkrFlex: Broker = {
  name: 'ibkr',
  listsNewestFirst: false,
  writesMonthFirst: false,
  hasSections: true,
  layouts: [
    {
      columns: {
        ...CONTRACT_COLUMNS,
        date: ['Date'],
        type: ['Transaction Type'],
        gross: ['Proceeds'],
        commission: ['Comm/Tax'],
      },
      required: ['symbol', 'date', 'type', 'gross', 'commission'],
      read: readExerciseReport,
    },
    {
      columns: {
        ...CONTRACT_COLUMNS,
        rowType: ['HEADER'],
        detail: ['LevelOfDetail'],
        asset: ['AssetClass'],
        currency: ['CurrencyPrimary', 'Currency'],
        multiplier: ['Multiplier'],
        date: ['DateTime', 'TradeDate'],
        time: ['TradeTime'],
        type: ['TransactionType'],
        side: ['Buy/Sell'],
        quantity: ['Quantity'],
        price: ['TradePrice'],
        gross: ['Proceeds'],
        commission: ['IBCommission'],
        fees: ['Taxes'],
        cash: ['NetCash'],
        effect: ['Open/CloseIndicator'],
        codes: ['Notes/Codes'],
        order: ['IBOrderID'],
      },
      required: ['symbol', 'date', 'quantity', 'price'],
      read: readRow,
    },
    {
      columns: { symbol: ['Symbol'], date: ['Date/Time', 'Report Date'], description: ['ActionDescription'] },
      required: ['date', 'description'],
      read: (row) => (row.text('date') ? readIbkrCorporateAction(row) : 'notATrade'),
    },
  ],
};

function readRow(row: Row): Reading {
  if (!/^(data)?$/.test(row.word('rowType'))) return 'notATrade';
  const counted = row.wordsIn('detail').has('execution') ? 'execution' : 'order';
  return row.word('detail') === counted || !row.text('detail') ? readIbkrFill(row) : 'repeat';
}

/** This section repeats the trades' expiries and assignments, but alone holds a cash settlement's money. */
function readExerciseReport(row: Row): Reading {
  if (row.word('type') !== 'cashsettlement') return row.text('type') ? 'repeat' : 'notATrade';
  return {
    is: 'payout',
    when: row.getTime(),
    contract: row.getContract(),
    cash: row.requiredNumber('gross'),
  };
}
