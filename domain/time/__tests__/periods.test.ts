import { periodAfter, periodAround, periodBefore, periodsBackTo, withinDays } from '../periods';

describe('periods', () => {
  test.each([
    ['week', '2026-06-21', '2026-06-15', '2026-06-21'],
    ['week', '2026-06-22', '2026-06-22', '2026-06-28'],
    ['week', '2027-01-01', '2026-12-28', '2027-01-03'],
    ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
    ['quarter', '2026-11-01', '2026-10-01', '2026-12-31'],
    ['year', '2026-12-31', '2026-01-01', '2026-12-31'],
  ])('the %s of %s runs from %s to %s', (period, day, from, to) => {
    expect(periodAround(period, day)).toEqual({ from, to });
  });

  test('December and January are adjacent', () => {
    const december = { from: '2026-12-01', to: '2026-12-31' };
    const january = { from: '2027-01-01', to: '2027-01-31' };
    expect([periodBefore('month', january), periodAfter('month', december)]).toEqual([december, january]);
  });

  test('a range includes both of its ends', () => {
    const rows = ['2026-03-09', '2026-03-08', '2026-03-02', '2026-03-01'].map((day) => ({ day }));
    expect(withinDays(rows, { from: '2026-03-02', to: '2026-03-08' })).toEqual(rows.slice(1, 3));
  });
});

describe('the list of reviews', () => {
  const getStartDays = (period, firstDay) =>
    periodsBackTo(period, firstDay, '2027-01-08').map(({ from }) => from);

  test("runs back to the first trade's period", () => {
    expect(getStartDays('month', '2026-10-01')).toEqual([
      '2027-01-01',
      '2026-12-01',
      '2026-11-01',
      '2026-10-01',
    ]);
  });

  test.each([undefined, '2027-01-08'])(
    'holds the current and the previous week when the first day is %s',
    (firstDay) => {
      expect(getStartDays('week', firstDay)).toEqual(['2027-01-04', '2026-12-28']);
    },
  );
});
