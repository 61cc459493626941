import { abs, ONE, unitsText, type Units } from '../../money/decimal';
import { remembered } from '../../remembered';
import type { Field, Reading } from '../brokers/types';
import { sharesIn } from '../fills/cash';
import { RowSkipped, skipRow } from '../problems';
import type { Cells } from './cells';
import { readClock, splitDate } from './dates';
import type { Contract, SymbolReader } from './symbols';
import type { Timeline, When } from './when';

/** What a broker reads a row through. Each takes the text to read where it has to be cut out of its cell. */
export interface Row extends Cells<Field> {
  when(date?: string): When;
  contract(symbol?: string): Contract;
  quantity(contract: Contract, text?: string): Units;
  corporateAction(texts?: { date?: string; symbol?: string }): Reading;
  price(): Units;
  order(): string | undefined;
  isInDollars(): boolean;
}

export function createRow(cells: Cells<Field>, symbols: SymbolReader, timeline: Timeline): Row {
  const { has, text, word, number, requiredNumber, day, reject } = cells;
  const hasOptionTerms = has('strike') || has('optionType');
  const hasMultiplier = has('multiplier');
  const partsOf = remembered(splitDate);

  function when(date = text('date')): When {
    const parts = partsOf(date) ?? reject('date');
    const on = day('date', parts.date);
    const time = text('time');
    if (time)
      return timeline(on, readClock(time) ?? readClock(splitDate(time)?.time ?? '') ?? reject('time'));
    return timeline(on, parts.time ? (readClock(parts.time) ?? reject('date')) : null);
  }

  /** An option whose terms have columns of their own. */
  function optionOn(root: string): Contract | null {
    const type = word('optionType').toUpperCase();
    if (!/^(C|P|CALLS?|PUTS?)$/.test(type)) return number('strike') ? reject('optionType') : null;
    const expiry = day('expiry', splitDate(text('expiry'))?.date ?? '');
    return symbols.option(root, type, unitsText(requiredNumber('strike')), expiry) ?? reject('strike');
  }

  function contract(symbol = text('symbol')): Contract {
    const named = symbols.symbol(symbol) ?? reject('symbol');
    const found = (hasOptionTerms && named.kind === 'stock' && optionOn(named.ticker)) || named;
    const multiplier = hasMultiplier && number('multiplier');
    return multiplier && multiplier !== sharesIn(ONE, found) ? skipRow({ reason: 'otherAsset' }) : found;
  }

  return {
    ...cells,
    when,
    contract,
    quantity({ kind }, value) {
      const quantity = abs(number('quantity', value) ?? 0n);
      return quantity === 0n || (kind !== 'stock' && quantity % ONE !== 0n) ? reject('quantity') : quantity;
    },
    corporateAction({ date, symbol } = {}) {
      try {
        const { ticker } = symbols.symbol(symbol ?? text('symbol')) ?? reject('symbol');
        return { is: 'corporateAction', ticker, when: when(date) };
      } catch (thrown) {
        // The half of a split that removes the old shares names them by a number, not by their ticker.
        if (thrown instanceof RowSkipped) return 'corporateAction';
        throw thrown;
      }
    },
    price: () => abs(requiredNumber('price')),
    order() {
      const order = text('order');
      // A spreadsheet rounds a long number to 4.2E+11, which many orders would then share.
      return order && !/^[0-]*$|e\+/i.test(order) ? order : undefined;
    },
    isInDollars: () => !text('currency') || word('currency') === 'usd',
  };
}
