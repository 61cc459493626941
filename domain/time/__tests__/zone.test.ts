import fc from 'fast-check';
import { PROPERTY_OPTIONS, TIME_ZONES } from '../../../test/support/arbitraries';
import { namedZone } from '../zone';

describe('the local date and hour', () => {
  test.each([
    ['Europe/Paris', '2026-06-21T21:59:59.999Z', '2026-06-21', 23],
    ['Europe/Paris', '2026-06-21T22:00:00.000Z', '2026-06-22', 0],
    ['America/New_York', '2026-03-08T06:59:59.999Z', '2026-03-08', 1],
    ['America/New_York', '2026-03-08T07:00:00.000Z', '2026-03-08', 3],
    ['America/New_York', '2026-11-01T06:00:00.000Z', '2026-11-01', 1],
    ['America/New_York', '2026-11-02T04:59:59.999Z', '2026-11-01', 23],
    ['Asia/Kathmandu', '2026-12-31T18:15:00.000Z', '2027-01-01', 0],
  ])('in %s at %s are %s and %i', (timeZone, instant, day, hour) => {
    const zone = namedZone(timeZone);
    expect([zone.dayOf(instant), zone.hourOf(instant)]).toEqual([day, hour]);
  });

  test.each(TIME_ZONES)('agree with Intl at any instant in %s', (timeZone) => {
    const zone = namedZone(timeZone);
    const reference = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const dateArbitrary = fc.date({
      min: new Date('2000-01-01'),
      max: new Date('2037-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.noBias(dateArbitrary), (date) => {
        const [day, time] = reference.format(date).split(' ');
        expect([zone.dayOf(date.toISOString()), zone.hourOf(date.toISOString())]).toEqual([
          day,
          parseInt(time, 10),
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a wall-clock time', () => {
  test.each([
    ['America/New_York', '2026-09-18', '08:59:05', '2026-09-18T12:59:05.000Z'],
    ['America/New_York', '2026-03-08', '03:00:00', '2026-03-08T07:00:00.000Z'],
    ['America/New_York', '2026-11-01', '02:00:00', '2026-11-01T07:00:00.000Z'],
    ['Pacific/Auckland', '2026-09-26', '23:00:00', '2026-09-26T11:00:00.000Z'],
  ])('in %s on %s at %s is %s', (timeZone, day, time, instant) => {
    expect(namedZone(timeZone).instantAt(day, time)).toBe(instant);
  });

  test.each([
    ['America/New_York', '2026-03-08', '02:30:00', '2026-03-08T07:30:00.000Z'],
    ['Europe/Paris', '2026-03-29', '02:30:00', '2026-03-29T01:30:00.000Z'],
    ['America/Asuncion', '2023-10-01', '00:00:00', '2023-10-01T04:00:00.000Z'],
  ])('that %s skips on %s moves forward', (timeZone, day, time, instant) => {
    expect(namedZone(timeZone).instantAt(day, time)).toBe(instant);
  });

  test.each([
    ['America/New_York', '2026-11-01', '01:30:00', '2026-11-01T05:30:00.000Z'],
    ['Europe/Paris', '2026-10-25', '02:30:00', '2026-10-25T00:30:00.000Z'],
  ])('that %s repeats on %s is its first occurrence', (timeZone, day, time, instant) => {
    expect(namedZone(timeZone).instantAt(day, time)).toBe(instant);
  });
});
