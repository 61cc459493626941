import { abs, ONE, unitsText, type Units } from '../../money/decimal';
import { remembered } from '../../remembered';
import type { Day, Zone } from '../../time/zone';
import { actionNamed } from '../brokers/actions';
import type { Action, Field, Reading } from '../brokers/types';
import { sharesIn } from '../fills/cash';
import { RowSkipped, skipRow } from '../problems';
import type { Cells } from './cells';
import { isPlainDay, readClock, splitDate } from './dates';
import { normalizePlainDecimal } from './numbers';
import type { Contract, SymbolReader } from './symbols';
import { createClockResolver, type When } from './when';

/** Typed access to the current row. An optional text parameter replaces the cell, for a part of a cell. */
export interface Row extends Cells<Field> {
  /** Null when the side column holds no known action. */
  getAction(): Action | null;
  getTime(dateText?: string): When;
  getContract(symbolText?: string): Contract;
  getQuantity(contract: Contract, quantityText?: string): Units;
  /** Unsigned, in the stored decimal format. */
  getPrice(): string;
  /** The sum of the fee and commission columns, for a file with no known sign convention. Negative for a rebate. */
  getCosts(): Units;
  getOrderId(): string | undefined;
  getCorporateAction(texts?: { date?: string; symbol?: string }): Reading;
  isInDollars(): boolean;
}

export function createRow(cells: Cells<Field>, symbols: SymbolReader, zone: Zone): Row {
  const { has, text, word, number, requiredNumber, day, reject, memoizeByCell } = cells;
  const hasOptionTerms = has('strike') || has('optionType');
  const hasMultiplier = has('multiplier');
  const hasOrderId = has('order');

  const getClockResolver = remembered((date: Day) => createClockResolver(date, zone));
  const getDateCell = memoizeByCell('date', () => parseDate(text('date')));
  const getSymbolCell = memoizeByCell('symbol', () => parseSymbol(text('symbol')));
  const getQuantityCell = memoizeByCell('quantity', () => parseQuantity(text('quantity')));
  const getFees = memoizeByCell('fees', () => parseCost('fees'));
  const getCommission = memoizeByCell('commission', () => parseCost('commission'));

  function parseDate(dateText: string) {
    if (isPlainDay(dateText)) return { resolveClock: createClockResolver(dateText, zone), timeText: '' };
    const parts = splitDate(dateText) ?? reject('date');
    return { resolveClock: getClockResolver(day('date', parts.date)), timeText: parts.time };
  }

  function parseSymbol(symbolText: string): Contract {
    return symbols.parseSymbol(symbolText) ?? reject('symbol');
  }

  function parseQuantity(quantityText: string): Units {
    const quantity = abs(number('quantity', quantityText) ?? 0n);
    return quantity === 0n ? reject('quantity') : quantity;
  }

  /** A negative value is a rebate, unless the file writes every cost as negative. */
  function parseCost(field: 'fees' | 'commission'): Units {
    const value = number(field) ?? 0n;
    return value < 0n && cells.negativesAreCosts(field) ? -value : value;
  }

  /** Reads an option whose type, strike and expiry have their own columns. Null for a stock row. */
  function getOptionFromColumns(root: string): Contract | null {
    const type = word('optionType').toUpperCase();
    if (!/^(C|P|CALLS?|PUTS?)$/.test(type)) return number('strike') ? reject('optionType') : null;
    const expiry = day('expiry', splitDate(text('expiry'))?.date ?? '');
    return symbols.createOption(root, type, unitsText(requiredNumber('strike')), expiry) ?? reject('strike');
  }

  function getTime(dateText?: string): When {
    const date = dateText === undefined ? getDateCell() : parseDate(dateText);
    const timeText = text('time');
    if (timeText) {
      return date.resolveClock(
        readClock(timeText) ?? readClock(splitDate(timeText)?.time ?? '') ?? reject('time'),
      );
    }
    return date.resolveClock(date.timeText ? (readClock(date.timeText) ?? reject('date')) : null);
  }

  function getContract(symbolText?: string): Contract {
    let contract = symbolText === undefined ? getSymbolCell() : parseSymbol(symbolText);
    if (hasOptionTerms && contract.kind === 'stock')
      contract = getOptionFromColumns(contract.ticker) ?? contract;
    const multiplier = hasMultiplier && number('multiplier');
    return multiplier && multiplier !== sharesIn(ONE, contract)
      ? skipRow({ reason: 'otherAsset' })
      : contract;
  }

  return {
    ...cells,
    getAction: memoizeByCell('side', () => actionNamed(word('side')) ?? null),
    getTime,
    getContract,
    getQuantity({ kind }, quantityText) {
      const quantity = quantityText === undefined ? getQuantityCell() : parseQuantity(quantityText);
      return kind !== 'stock' && quantity % ONE !== 0n ? reject('quantity') : quantity;
    },
    // Prices rarely repeat, so a plain one is parsed without the column's cache.
    getPrice: () => normalizePlainDecimal(text('price')) ?? unitsText(abs(requiredNumber('price'))),
    getCosts: has('commission') ? () => getFees() + getCommission() : getFees,
    getOrderId() {
      const orderId = hasOrderId && text('order');
      // A spreadsheet rounds a long id to a value such as 4.2E+11, which many orders would share.
      return orderId && !/^[0-]*$|e\+/i.test(orderId) ? orderId : undefined;
    },
    getCorporateAction({ date, symbol } = {}) {
      try {
        const { ticker } = parseSymbol(symbol ?? text('symbol'));
        return { is: 'corporateAction', ticker, when: getTime(date) };
      } catch (thrown) {
        // The row of a split that removes the old shares identifies them by CUSIP, not by ticker.
        if (thrown instanceof RowSkipped) return 'corporateAction';
        throw thrown;
      }
    },
    isInDollars: memoizeByCell('currency', () => !text('currency') || word('currency') === 'usd'),
  };
}
