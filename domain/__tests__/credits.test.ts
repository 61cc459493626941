import { addCredits, balanceAt, nextGrantAt } from '../credits';

const refreshedAt = '2027-01-06T12:00:00.000Z';

describe('the credit balance', () => {
  it.each([
    ['stays as it is until Monday 00:00 UTC', 3, '2027-01-10T23:59:59.999Z', 3],
    ['gains 10 at Monday 00:00 UTC', 3, '2027-01-11T00:00:00.000Z', 13],
    ['goes from 3 to 23 after two Mondays', 3, '2027-01-20T00:00:00.000Z', 23],
    ['goes from 25 to 30, not 35', 25, '2027-01-11T00:00:00.000Z', 30],
    ['loses nothing on a device whose clock is behind', 3, '2026-12-01T00:00:00.000Z', 3],
  ])('%s', (_title, balance, now, expected) => {
    expect(balanceAt({ balance, refreshedAt }, new Date(now))).toBe(expected);
  });

  it('stays at 30 when a refund follows a grant', () => {
    expect(addCredits(29, 2)).toBe(30);
  });

  it('is next granted a whole week after a grant', () => {
    expect(nextGrantAt(new Date(refreshedAt))).toEqual(new Date('2027-01-11T00:00:00Z'));
    expect(nextGrantAt(new Date('2027-01-11T00:00:00Z'))).toEqual(new Date('2027-01-18T00:00:00Z'));
  });
});
