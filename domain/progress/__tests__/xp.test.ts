import { levelOf, xpEventFor } from '../xp';

const NOW = '2027-01-08T12:00:00.000Z';

describe('experience points', () => {
  test.each([
    ['log_trade', 10],
    ['close_trade', 10],
    ['analysis', 15],
    ['review_read', 5],
    ['streak_bonus', 25],
  ])('%s earns %i', (reason, amount) => {
    expect(xpEventFor(reason, 'cause', NOW).amount).toBe(amount);
  });

  test('the same cause gives the same event id at any time', () => {
    expect(xpEventFor('log_trade', 'trade-1', '2027-02-01T00:00:00.000Z').id).toBe(
      xpEventFor('log_trade', 'trade-1', NOW).id,
    );
  });

  test('logging and closing one trade are separate events', () => {
    expect(xpEventFor('close_trade', 'trade-1', NOW).id).not.toBe(xpEventFor('log_trade', 'trade-1', NOW).id);
  });

  test.each([
    [0, 1, 0, 200],
    [199, 1, 199, 200],
    [200, 2, 0, 300],
    [499, 2, 299, 300],
    [500, 3, 0, 400],
    [900, 4, 0, 500],
  ])('%i XP is level %i with %i of %i toward the next', (xp, level, earned, needed) => {
    expect(levelOf(xp)).toEqual({ level, earned, needed });
  });
});
