import { abs, divide, ONE, toUnits, type Units } from '../../money/decimal';
import { sharesIn } from '../fills/cash';
import type { Row } from '../read/row';
import { BUY, namesCorporateAction, SELL } from './actions';
import type { Broker, Reading } from './types';

/** A root, a month code and a year digit, as in `MESZ5`. An option on a future starts with the same. */
const FUTURES_SYMBOL = /^[A-Z\d]{1,4}[FGHJKMNQUVXZ]\d(?: [CP][\d.]+)?$/;

/** The Client Portal's Transaction History. It has dates only, and its amounts are in the base currency. */
export const ibkrHistory: Broker = {
  name: 'ibkr',
  listsNewestFirst: true,
  writesMonthFirst: false,
  hasSections: true,
  layouts: [
    {
      columns: {
        type: ['Transaction History'],
        date: ['Date'],
        side: ['Transaction Type'],
        symbol: ['Symbol'],
        quantity: ['Quantity'],
        price: ['Price'],
        currency: ['Price Currency'],
        multiplier: ['Multiplier'],
        gross: ['Gross Amount'],
        cash: ['Net Amount'],
      },
      required: ['type', 'date', 'side', 'symbol', 'quantity', 'price', 'gross', 'cash'],
      read: readRow,
    },
  ],
};

function readRow(row: Row): Reading {
  const type = row.word('side');
  if (namesCorporateAction(type) || type === 'corporateaction') return row.getCorporateAction();
  if (!row.getAction() || row.number('quantity') === null) return 'notATrade';
  if (FUTURES_SYMBOL.test(row.text('symbol'))) return 'futures';
  if (!row.isInDollars()) return 'otherCurrency';

  const contract = row.getContract();
  const quantity = row.getQuantity(contract);
  const event = row.getAction()?.event;
  const price = event && contract.kind !== 'stock' ? '0' : row.getPrice();
  return {
    is: 'fill',
    when: row.getTime(),
    contract,
    action: { ...(type === 'sell' || row.requiredNumber('quantity') < 0n ? SELL : BUY), event },
    quantity,
    price,
    fees: getFeesInDollars(row, divide(toUnits(price) * sharesIn(quantity, contract), ONE)),
    cash: null,
  };
}

/** Converts the fees from the base currency at the rate implied by `grossDollars` and the row's gross amount. */
function getFeesInDollars(row: Row, grossDollars: Units): Units {
  const gross = row.number('gross') ?? 0n;
  const fees = gross - (row.number('cash') ?? gross);
  return gross === 0n ? fees : divide(fees * grossDollars, abs(gross));
}
