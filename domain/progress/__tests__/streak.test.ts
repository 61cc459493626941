import { earnsStreakBonus, streaksOf } from '../streak';

const MONDAY_TO_WEDNESDAY = ['2027-01-04', '2027-01-05', '2027-01-06'];

describe('a streak', () => {
  test.each([
    ['Wednesday', 3, '2027-01-06'],
    ['Thursday', 3, '2027-01-07'],
    ['Friday', 0, '2027-01-08'],
  ])('of saves from Monday to Wednesday shows on %s as %i, longest 3', (_, current, today) => {
    expect(streaksOf(MONDAY_TO_WEDNESDAY, today)).toEqual({ current, longest: 3 });
  });

  test('is 0 before the first save', () => {
    expect(streaksOf([], '2027-01-08')).toEqual({ current: 0, longest: 0 });
  });

  test('restarts at 1 after a missed day', () => {
    expect(streaksOf([...MONDAY_TO_WEDNESDAY, '2027-01-08'], '2027-01-08')).toEqual({
      current: 1,
      longest: 3,
    });
  });

  test('counts the dates of two devices once, in any order', () => {
    expect(streaksOf(['2027-01-06', '2027-01-05', ...MONDAY_TO_WEDNESDAY], '2027-01-06').current).toBe(3);
  });

  test('survives a move to a time zone where it is still the day before', () => {
    expect(streaksOf(MONDAY_TO_WEDNESDAY, '2027-01-05').current).toBe(3);
  });

  test('ignores a date far in the future', () => {
    expect(streaksOf([...MONDAY_TO_WEDNESDAY, '2030-01-01'], '2027-01-06').current).toBe(3);
  });
});

describe('the streak bonus', () => {
  const fifteenDays = Array.from({ length: 15 }, (_, index) => `2027-01-${11 + index}`);
  const getBonusDays = (journalDays) => fifteenDays.filter((day) => earnsStreakBonus(journalDays, day));

  test('is earned on the 7th and 14th day', () => {
    expect(getBonusDays(fifteenDays)).toEqual(['2027-01-17', '2027-01-24']);
  });

  test('counts from the day after a missed one', () => {
    expect(getBonusDays(fifteenDays.filter((day) => day !== '2027-01-13'))).toEqual(['2027-01-20']);
  });
});
