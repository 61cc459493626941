import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { allocate, amountText, divide, ratio, toAmount, toCents, toUnits, unitsText } from '../decimal';

describe('exact decimals', () => {
  test.each([
    ['0', 0n],
    ['0.00000001', 1n],
    ['0.00000099', 99n],
    ['0.000001', 100n],
    ['1.005', 100_500_000n],
    ['-12.5', -1_250_000_000n],
    ['9999999.99999999', 999_999_999_999_999n],
    ['10000000.00000001', 1_000_000_000_000_001n],
    ['-999999999999.99999999', -99_999_999_999_999_999_999n],
  ])('%s is read and written without loss', (text, units) => {
    expect(toUnits(text)).toBe(units);
    expect(unitsText(units)).toBe(text);
  });

  test('any decimal of up to 20 digits survives a round trip', () => {
    const digitsArbitrary = fc.tuple(fc.stringMatching(/^\d{1,12}$/), fc.stringMatching(/^\d{7}[1-9]$/));
    fc.assert(
      fc.property(digitsArbitrary, ([whole, fraction]) => {
        const units = toUnits(`${whole}.${fraction}`);
        expect(units).toBe(BigInt(whole + fraction));
        expect(unitsText(units)).toBe(`${BigInt(whole)}.${fraction}`);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 3000 },
    );
  });

  test('a product keeps 16 decimals', () => {
    expect(amountText(toUnits('0.00000003') * toUnits('1.00000001'))).toBe('0.0000000300000003');
  });

  test.each([
    ['1.005', 101n],
    ['-1.005', -101n],
    ['1.0049999999999999', 100n],
    ['-0.004', 0n],
  ])('%s rounds half away from zero to %s cents', (text, cents) => {
    expect(toCents(toAmount(text))).toBe(cents);
  });

  test('a quotient takes the sign of both operands', () => {
    expect([divide(7n, -2n), divide(-7n, -2n), divide(-7n, 2n)]).toEqual([-4n, 4n, -4n]);
  });

  test('the last share of a split takes the remainder', () => {
    expect(allocate(100n, [1n, 1n, 1n])).toEqual([33n, 33n, 34n]);
  });

  test('a ratio over zero is undefined', () => {
    expect(ratio(5n, 0n)).toBeNull();
  });
});
