import { execFileSync } from 'node:child_process';
import { TIME_ZONES } from '../../../test/support/arbitraries';

/** Both daylight-saving changes of each zone in `TIME_ZONES`, and a year's end. */
const BOUNDARY_DAYS = [
  { day: '2026-03-08', week: ['2026-03-02', '2026-03-08'], month: ['2026-03-01', '2026-03-31'] },
  { day: '2026-03-29', week: ['2026-03-23', '2026-03-29'], month: ['2026-03-01', '2026-03-31'] },
  { day: '2026-04-05', week: ['2026-03-30', '2026-04-05'], month: ['2026-04-01', '2026-04-30'] },
  { day: '2026-09-06', week: ['2026-08-31', '2026-09-06'], month: ['2026-09-01', '2026-09-30'] },
  { day: '2026-10-04', week: ['2026-09-28', '2026-10-04'], month: ['2026-10-01', '2026-10-31'] },
  { day: '2026-10-25', week: ['2026-10-19', '2026-10-25'], month: ['2026-10-01', '2026-10-31'] },
  { day: '2026-11-01', week: ['2026-10-26', '2026-11-01'], month: ['2026-11-01', '2026-11-30'] },
  { day: '2027-01-01', week: ['2026-12-28', '2027-01-03'], month: ['2027-01-01', '2027-01-31'] },
];

describe.each(TIME_ZONES)("on a device in %s, across clock changes and a year's end", (timeZone) => {
  let results;

  beforeAll(() => {
    const args = [
      '--import',
      'tsx',
      require.resolve('./printDeviceCalendar'),
      ...BOUNDARY_DAYS.map(({ day }) => day),
    ];
    results = JSON.parse(
      execFileSync(process.execPath, args, { encoding: 'utf8', env: { ...process.env, TZ: timeZone } }),
    );
  });

  test('weeks and months keep their boundaries', () => {
    expect(results).toMatchObject(BOUNDARY_DAYS);
  });

  test('saves on three consecutive days are a streak of 3 until a day is missed', () => {
    expect(results.map(({ streaks }) => streaks)).toEqual(BOUNDARY_DAYS.map(() => [3, 3, 0]));
  });
});
