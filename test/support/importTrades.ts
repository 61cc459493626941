import fc from 'fast-check';
import { unitsText } from '@domain/money/decimal';
import { DIRECTIONS } from '@domain/trades/schema';
import { close, leg, open, trade } from './trades';

const decimalArbitrary = fc.oneof(
  fc.bigInt({ min: 1n, max: 10n ** 19n }).map(unitsText),
  // Three decimals could be misread as a thousands group.
  fc.constantFrom('1.125', '100', '0.5'),
);

const characterArbitrary = fc.oneof(
  fc.constantFrom(',', ';', '"', "'", '\n', '\r', '\t', ' ', '=', '-', '@', '|', '1', 'a', '，', '\ufeff'),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
);

const executionFieldsArbitrary = fc.record(
  {
    fees: decimalArbitrary,
    event: fc.constantFrom('roll', 'expiry', 'assignment', 'exercise', 'settlement'),
    tradeDate: fc.constant('2026-03-02'),
    priceAllocated: fc.constant(true),
  },
  { requiredKeys: [] },
);

const legArbitrary = fc
  .record({
    side: fc.constantFrom('buy', 'sell'),
    kind: fc.constantFrom('stock', 'call', 'put'),
    strike: decimalArbitrary,
    shareCount: decimalArbitrary,
    contractCount: fc.integer({ min: 1, max: 5000 }),
    prices: fc.array(decimalArbitrary, { minLength: 1, maxLength: 4 }),
    executionFields: executionFieldsArbitrary,
  })
  .map(({ side, kind, strike, shareCount, contractCount, prices, executionFields }) => {
    const quantity = kind === 'stock' ? shareCount : contractCount;
    const executions = prices.map((price, index) =>
      (index % 2 === 0 ? open : close)(quantity, price, executionFields),
    );
    return leg(kind === 'stock' ? `${side} stock` : `${side} ${kind} ${strike}`, ...executions);
  });

/** Valid trades that use every stored field, with text that is difficult to write as CSV. */
export const tradeArbitrary = fc
  .record({
    legs: fc.array(legArbitrary, { minLength: 1, maxLength: 3 }),
    ticker: fc.constantFrom('AAPL', 'BRK.B', '$SPX', '/ES', 'EUR=X', '1E5', 'BF B'),
    strategy: fc.constantFrom('other', 'covered_call', 'long_put'),
    direction: fc.constantFrom(...DIRECTIONS),
    plannedStop: fc.option(decimalArbitrary),
    plannedTarget: fc.option(decimalArbitrary),
    notes: fc.string({ unit: characterArbitrary, maxLength: 12 }),
    tags: fc.array(
      fc.string({ unit: characterArbitrary, maxLength: 5 }).filter((tag) => tag.trim() !== ''),
      { maxLength: 3 },
    ),
    origin: fc.constantFrom('manual', 'import'),
    needsAttention: fc.constantFrom(true, undefined),
  })
  .map(({ legs, ...fields }) => trade(legs, fields));
