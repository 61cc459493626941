import fc from 'fast-check';
import { ONE, unitsText } from '@domain/money/decimal';
import { HOUR_MS } from '@domain/time/zone';
import { close, leg, open, trade } from './trades';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

export const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/Paris',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

/** Positive `Units` up to 1,000, with 0, 2, 3 or 8 decimals. */
export const positiveUnitsArbitrary = fc
  .constantFrom(ONE, ONE / 100n, ONE / 1000n, 1n)
  .chain((step) => fc.noBias(fc.bigInt(1n, (1000n * ONE) / step)).map((stepCount) => stepCount * step));

const decimalArbitrary = fc.option(positiveUnitsArbitrary, { nil: 0n }).map(unitsText);

const fillTemplateArbitrary = fc.record({
  isClose: fc.boolean(),
  contractCount: fc.bigInt(1n, 3n),
  shares: fc.oneof(positiveUnitsArbitrary, fc.constantFrom(100n * ONE, 200n * ONE)),
  price: decimalArbitrary,
  fees: decimalArbitrary,
  delayHours: fc.constantFrom(0, 1, 30),
  isDateOnly: fc.constantFrom(false, false, false, true),
  event: fc.constantFrom(undefined, undefined, undefined, 'roll', 'assignment'),
  sourceKey: fc.constantFrom(undefined, 'broker-1'),
  priceAllocated: fc.constantFrom(undefined, undefined, true),
});

const legTemplateArbitrary = fc.record({
  side: fc.constantFrom('buy', 'sell'),
  kind: fc.constantFrom('stock', 'call', 'put'),
  strike: fc.constantFrom('4.125', '95', '100', '102.5', '570'),
  expiry: fc.constantFrom('2026-03-20', '2026-04-17'),
  fills: fc.array(fillTemplateArbitrary, { minLength: 1, maxLength: 5 }),
});

/** Valid trades from late 2025 to April 2026, with scaling, tied times, date-only fills and events. */
export function createTradeArbitrary(isClosedArbitrary = fc.boolean()) {
  return fc
    .record({
      legTemplates: fc.array(legTemplateArbitrary, { minLength: 1, maxLength: 4 }),
      startMs: fc.noBias(fc.integer({ min: Date.parse('2025-10-01'), max: Date.parse('2026-04-10') })),
      isClosed: isClosedArbitrary,
      ticker: fc.constantFrom('AAPL', 'SPY', 'BRK.B'),
      strategy: fc.constantFrom('other', 'covered_call'),
      tags: fc.subarray(['breakout', 'high IV']),
      notes: fc.string(),
      plannedStop: fc.option(decimalArbitrary),
      plannedTarget: fc.option(decimalArbitrary),
      origin: fc.constantFrom('manual', 'import'),
    })
    .map(({ legTemplates, startMs, isClosed, ...fields }) =>
      trade(
        legTemplates.map((template) => buildLeg(template, startMs, isClosed)),
        fields,
      ),
    );
}

function buildLeg({ side, kind, strike, expiry, fills }, startMs, isClosed) {
  let heldQuantity = 0n;
  let timeMs = startMs;
  const executions = fills.map(
    ({ isClose, contractCount, shares, price, delayHours, isDateOnly, ...fields }) => {
      const quantity = kind === 'stock' ? shares : contractCount * ONE;
      const canClose = isClose && quantity <= heldQuantity;
      heldQuantity += canClose ? -quantity : quantity;
      timeMs += delayHours * HOUR_MS;
      const executedAt = new Date(timeMs).toISOString();
      const tradeDate = isDateOnly ? executedAt.slice(0, 10) : undefined;
      return (canClose ? close : open)(unitsText(quantity), price, { ...fields, executedAt, tradeDate });
    },
  );
  if (isClosed && heldQuantity > 0n) {
    const executedAt = new Date(timeMs + HOUR_MS).toISOString();
    executions.push(close(unitsText(heldQuantity), '412.37', { executedAt }));
  }
  return leg(kind === 'stock' ? `${side} stock` : `${side} ${kind} ${strike} ${expiry}`, ...executions);
}
