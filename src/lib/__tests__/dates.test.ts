import { formatDay, formatMoment, formatPeriod, formatPeriodWithoutYear, formatWeekday } from '../dates';

beforeAll(() => jest.useFakeTimers({ now: new Date(2027, 0, 8) }));
afterAll(() => jest.useRealTimers());

describe('dates', () => {
  const executedAt = new Date(2027, 0, 5, 9, 31, 27).toISOString();

  test('show their year only when it is not the current one', () => {
    expect(['2027-01-15', '2025-10-07'].map(formatDay)).toEqual(['Jan 15', 'Oct 7, 2025']);
  });

  test('a fill shows its local time', () => {
    expect(formatMoment({ executedAt })).toBe('Jan 5, 09:31');
  });

  test('a fill that has only a date shows that date and no time', () => {
    expect(formatMoment({ executedAt, tradeDate: '2027-01-04' })).toBe('Jan 4');
  });

  test('weekdays run from Monday to Sunday', () => {
    expect([formatWeekday(0), formatWeekday(6)]).toEqual(['Monday', 'Sunday']);
  });

  test.each([
    ['week', '2026-12-21', '2026-12-27', 'Dec 21 – 27, 2026', 'Dec 21 – 27'],
    ['week', '2026-12-28', '2027-01-03', 'Dec 28 – Jan 3', 'Dec 28 – Jan 3'],
    ['month', '2026-12-01', '2026-12-31', 'December 2026', 'December'],
  ])('the %s from %s to %s is "%s", or "%s" without its year', (period, from, to, title, shortTitle) => {
    expect(formatPeriod(period, { from, to })).toBe(title);
    expect(formatPeriodWithoutYear(period, { from, to })).toBe(shortTitle);
  });
});
