import { close, leg, open } from '../../../test/support/trades';
import { recognizeStrategy } from '../strategy';

/** One contract or 100 shares for each comma-separated leg. */
const createLegs = (description) =>
  description.split(', ').map((terms) => leg(terms, open(terms.endsWith('stock') ? 100 : 1, 1)));

describe('strategy recognition', () => {
  test.each([
    ['buy stock', 'long_stock', 'long'],
    ['sell stock', 'short_stock', 'short'],
    ['buy call 100', 'long_call', 'long'],
    ['buy put 100', 'long_put', 'short'],
    ['sell put 100', 'cash_secured_put', 'long'],
    ['sell call 100', 'covered_call', 'long'],
    ['buy stock, sell call 105', 'covered_call', 'long'],
    ['buy call 100, sell call 105', 'vertical_spread', 'long'],
    ['sell call 100, buy call 105', 'vertical_spread', 'short'],
    ['buy put 95, sell put 100', 'vertical_spread', 'long'],
    ['sell put 95, buy put 100', 'vertical_spread', 'short'],
    ['buy put 100, buy call 100', 'straddle', 'neutral'],
    ['sell put 95, sell call 105', 'strangle', 'neutral'],
    ['sell call 100, buy call 100 2026-04-17', 'calendar', 'neutral'],
    ['buy put 90, sell put 95, sell call 105, buy call 110', 'iron_condor', 'neutral'],
    ['buy put 90, sell put 100, sell call 100, buy call 110', 'iron_condor', 'neutral'],
    ['buy put 90, sell put 95, sell call 105, buy call 110 2026-04-17', 'other', 'neutral'],
    ['sell call 105, buy call 100 2026-04-17', 'other', 'neutral'],
    ['sell put 95, buy call 105', 'other', 'neutral'],
    ['buy stock, buy put 95', 'other', 'neutral'],
  ])('"%s" is %s, %s, in either leg order', (description, strategy, direction) => {
    expect(recognizeStrategy(createLegs(description))).toEqual({ strategy, direction });
    expect(recognizeStrategy(createLegs(description).reverse())).toEqual({ strategy, direction });
  });

  test('a ratio spread is not a vertical spread', () => {
    const legs = [leg('buy call 100', open(1, 3)), leg('sell call 105', open(2, 1))];
    expect(recognizeStrategy(legs).strategy).toBe('other');
  });

  test('more calls than the shares cover are not a covered call', () => {
    const legs = [leg('buy stock', open(100, 50)), leg('sell call 55', open(2, 1))];
    expect(recognizeStrategy(legs).strategy).toBe('other');
  });

  test('an assignment does not rename the trade', () => {
    const assignment = { event: 'assignment', executedAt: '2026-03-20T20:00:00Z' };
    const legs = [
      leg('sell put 50', open(1, 2), close(1, 0, assignment)),
      leg('buy stock', open(100, 50, assignment)),
    ];
    expect(recognizeStrategy(legs).strategy).toBe('cash_secured_put');
  });
});
