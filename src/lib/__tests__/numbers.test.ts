import { toAmount, toUnits } from '@domain/money/decimal';

function loadNumbers(decimalSeparator) {
  jest.resetModules();
  jest.doMock('expo-localization', () => ({ getLocales: () => [{ decimalSeparator }] }));
  return jest.requireActual('../numbers');
}

describe('on a device with a decimal point', () => {
  const { formatCompact, formatPercent, formatPnl, formatPrice, formatR, toneOf } = loadNumbers('.');

  test.each([
    ['498', '+$498.00', 'gain'],
    ['-1234567.895', '−$1,234,567.90', 'loss'],
    ['0.005', '+$0.01', 'gain'],
    ['-0.004', '$0.00', 'text'],
    ['999999999999999.99', '+$999,999,999,999,999.99', 'gain'],
  ])('a P&L of %s shows as %s, in the %s colour', (amount, text, tone) => {
    expect([formatPnl(toAmount(amount), '$'), toneOf(toAmount(amount))]).toEqual([text, tone]);
  });

  test.each([
    ['0', '0'],
    ['-999.49', '−999'],
    ['999.5', '+1.0k'],
    ['1150', '+1.2k'],
    ['9949', '+9.9k'],
    ['9950', '+10k'],
    ['999499', '+999k'],
    ['999500', '+1.0M'],
    ['-25400000000', '−25B'],
  ])('%s shows in a calendar cell as %s', (amount, text) => {
    expect(formatCompact(toAmount(amount))).toBe(text);
  });

  test.each([
    ['11', '11.00'],
    ['0.4005', '0.4005'],
    ['1010.00666667', '1,010.0067'],
  ])('a price of %s shows as %s', (price, text) => {
    expect(formatPrice(toUnits(price))).toBe(text);
  });

  test.each([
    [2.49, '+2.49R'],
    [-201 / 200, '−1.01R'],
    [-0.004, '0.00R'],
    [null, '—'],
  ])('an R-multiple of %s shows as %s', (multiple, text) => {
    expect(formatR(multiple)).toBe(text);
  });

  test.each([
    [2 / 3, '67%'],
    [23 / 40, '58%'],
    [null, '—'],
  ])('a win rate of %s shows as %s', (winRate, text) => {
    expect(formatPercent(winRate)).toBe(text);
  });
});

test('on a device with a decimal comma, amounts use its separators', () => {
  expect(loadNumbers(',').formatPnl(toAmount('-1234.5'), '€')).toBe('−€1.234,50');
});
