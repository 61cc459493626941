import fc from 'fast-check';
import { positiveUnitsArbitrary, PROPERTY_OPTIONS } from '../../../test/support/arbitraries';
import { unitsText } from '../decimal';
import { readTypedNumber } from '../typed';

describe('on a device with a decimal point', () => {
  test.each([
    ['50', '50'],
    [' $ 1,234.50 ', '1234.50'],
    ['.5', '0.5'],
    ['5.', '5'],
    ['1.125', '1.125'],
    ['1,125', '1125'],
    ['₹12,34,567.5', '1234567.5'],
    ['1’234.5', '1234.5'],
    ['-$3', '-3'],
    ['$−3', '-3'],
    ['١٬٢٣٤٫٥', '1234.5'],
    ['۱۲٫۵', '12.5'],
  ])('"%s" is %s', (text, value) => {
    expect(readTypedNumber(text, '.')).toEqual({ value });
  });

  test.each(['1,5', '0,125', '1.234,5'])('"%s" is ambiguous', (text) => {
    expect(readTypedNumber(text, '.')).toEqual({ value: null, fault: 'ambiguous' });
  });
});

describe('on a device with a decimal comma', () => {
  test.each([
    ['1,5', '1.5'],
    ['1,125', '1.125'],
    ['1.234,56 €', '1234.56'],
    ['1\u202f234,5', '1234.5'],
    ['1.234.567', '1234567'],
    ['1.5', '1.5'],
    ['0.125', '0.125'],
    ['$1,234.50', '1234.50'],
  ])('"%s" is %s', (text, value) => {
    expect(readTypedNumber(text, ',')).toEqual({ value });
  });

  test('"1.125" is ambiguous, since brokers write prices with a point', () => {
    expect(readTypedNumber('1.125', ',')).toEqual({ value: null, fault: 'ambiguous' });
  });
});

describe.each(['.', ','])('with the decimal mark "%s"', (decimalMark) => {
  test.each([
    '',
    '$',
    '.',
    'abc',
    '1e3',
    '0x10',
    '1.2.3',
    '12 34',
    '--1',
    '5k',
    '50¢',
    '1/2',
    '9'.repeat(65),
  ])('"%s" is not a number', (text) => {
    expect(readTypedNumber(text, decimalMark)).toEqual({ value: null, fault: 'notANumber' });
  });

  test("any decimal can be typed with the keypad's own mark", () => {
    fc.assert(
      fc.property(positiveUnitsArbitrary.map(unitsText), (value) => {
        expect(readTypedNumber(value.replace('.', decimalMark), decimalMark)).toEqual({ value });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
