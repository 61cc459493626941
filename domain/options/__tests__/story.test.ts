import { close, createCondorLegs, leg, open } from '../../../test/support/trades';
import { amountText } from '../../money/decimal';
import { DAY_MS, MINUTE_MS } from '../../time/zone';
import { storyOf, timeBetween } from '../story';

const describeSteps = (legs) =>
  storyOf(legs).map(({ kind, cash, runningCash }) => [kind, amountText(cash), amountText(runningCash)]);

describe('the timeline', () => {
  test('names each step of a scaled trade, with the running debit or credit', () => {
    expect(
      describeSteps([leg('buy stock', open(50, 10), open(50, 12), close(40, 13), close(60, 14))]),
    ).toEqual([
      ['opened', '-500', '-500'],
      ['added', '-600', '-1100'],
      ['trimmed', '520', '-580'],
      ['closed', '840', '260'],
    ]);
  });

  test('shows the legs of one order as one step', () => {
    expect(describeSteps(createCondorLegs([0.2, 0.6, 0.5, 0.15]))).toEqual([
      ['opened', '300', '300'],
      ['closed', '-150', '150'],
    ]);
  });

  test('shows both sides of a roll as one step', () => {
    const roll = { event: 'roll', executedAt: '2026-03-10T15:00:00Z' };
    const legs = [
      leg('sell put 50', open(1, 2), close(1, 3, roll)),
      leg(
        'sell put 50 2026-04-17',
        open(1, 3.5, roll),
        close(1, 0.5, { executedAt: '2026-04-01T15:00:00Z' }),
      ),
    ];
    expect(describeSteps(legs)).toEqual([
      ['opened', '200', '200'],
      ['rolled', '50', '250'],
      ['closed', '-50', '200'],
    ]);
  });

  test.each([
    ['expiry', 'expired'],
    ['assignment', 'assigned'],
    ['exercise', 'exercised'],
    ['settlement', 'settled'],
  ])('names an %s event "%s"', (event, kind) => {
    expect(storyOf([leg('sell put 50', open(1, 2), close(1, 0, { event }))])[1].kind).toBe(kind);
  });

  test('puts the entry first when entry and exit share an instant', () => {
    const sameTime = { executedAt: '2026-03-02T15:00:00Z' };
    const steps = storyOf([leg('buy stock', close(1, 11, sameTime), open(1, 10, sameTime))]);
    expect(steps.map(({ kind }) => kind)).toEqual(['opened', 'closed']);
  });
});

describe('time held', () => {
  const opened = { executedAt: '2026-03-02T15:00:00.000Z' };

  test('is exact between two timed fills', () => {
    expect(timeBetween(opened, { executedAt: '2026-03-02T15:42:00.000Z' })).toEqual({
      ms: 42 * MINUTE_MS,
      isExact: true,
    });
  });

  test('is whole days when a fill has only a date', () => {
    const expired = { executedAt: '2026-03-20T20:00:00.000Z', tradeDate: '2026-03-20' };
    expect(timeBetween(opened, expired)).toEqual({ ms: 18 * DAY_MS, isExact: false });
  });
});
