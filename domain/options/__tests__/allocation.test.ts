import fc from 'fast-check';
import { positiveUnitsArbitrary, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { min, sum, toUnits, unitsText } from '../../money/decimal';
import { allocateFees, allocateNetPrice } from '../allocation';

/** A negative `contractCount` is sold. */
const createPart = (contractCount) => ({
  isBought: contractCount > 0,
  shares: toUnits(String(Math.abs(contractCount) * 100)),
});

const partsArbitrary = fc.array(fc.integer({ min: -12, max: 12 }).filter(Boolean).map(createPart), {
  minLength: 2,
  maxLength: 5,
});

describe('a net price', () => {
  test.each([
    ['a credit goes on the legs sold', '-1.55', [2, -2, -2, 2], ['0', '0.77', '0.78', '0']],
    ['a debit goes on the leg bought', '2', [1, -1], ['2', '0']],
    ['a credit is halved on a leg of twice the size', '-0.5', [1, -2], ['0', '0.25']],
    ['even money puts 0 on every leg', '0', [1, -1], ['0', '0']],
  ])('%s', (_, netPrice, contractCounts, expected) => {
    expect(allocateNetPrice(toUnits(netPrice), contractCounts.map(createPart)).map(unitsText)).toEqual(
      expected,
    );
  });

  test('cannot be a credit when every leg is bought', () => {
    expect(allocateNetPrice(toUnits('-1'), [1, 1].map(createPart))).toBeNull();
  });

  test('is split into non-negative leg prices that total exactly', () => {
    fc.assert(
      fc.property(partsArbitrary, positiveUnitsArbitrary, (parts, price) => {
        const netPrice = parts[0].isBought ? price : -price;
        const prices = allocateNetPrice(netPrice, parts);
        const costs = parts.map(
          ({ isBought, shares }, index) => (isBought ? shares : -shares) * prices[index],
        );
        expect(sum(costs)).toBe(netPrice * parts.map(({ shares }) => shares).reduce(min));
        expect(prices.reduce(min)).toBeGreaterThanOrEqual(0n);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a fee total', () => {
  test('is split by size', () => {
    expect(allocateFees(toUnits('2.6'), [1, -2, 1].map(createPart)).map(unitsText)).toEqual([
      '0.65',
      '1.3',
      '0.65',
    ]);
  });

  test('is split into non-negative fees that total exactly', () => {
    fc.assert(
      fc.property(partsArbitrary, positiveUnitsArbitrary, (parts, total) => {
        const fees = allocateFees(total, parts);
        expect(sum(fees)).toBe(total);
        expect(fees.reduce(min)).toBeGreaterThanOrEqual(0n);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
