import { close, createJournal, leg, open, trade } from '../../../test/support/trades';
import { expiringOf, openPositions } from '../openPositions';

const MARKET_CLOSE = '2026-03-20T20:00:00.000Z';
const shortPut = trade([leg('sell put 50 2026-03-20', open(1, 2))], { ticker: 'NEAR' });

describe('open positions', () => {
  test('are listed by nearest open expiry, with shares last', () => {
    const journal = createJournal([
      trade([leg('buy stock', open(1, 1))], { ticker: 'SHARES' }),
      trade([leg('buy stock', open(1, 1), close(1, 2))], { ticker: 'CLOSED' }),
      trade(
        [leg('sell call 50 2026-03-06', open(1, 1), close(1, 0)), leg('buy call 50 2026-04-17', open(1, 2))],
        { ticker: 'FAR' },
      ),
      shortPut,
    ]);
    expect(openPositions(journal, MARKET_CLOSE).map(({ entry }) => entry.trade.ticker)).toEqual([
      'NEAR',
      'FAR',
      'SHARES',
    ]);
  });

  test('are past expiry from 16:00 in New York', () => {
    expect(expiringOf(shortPut, '2026-03-20T19:59:59.999Z').isPastExpiry).toBe(false);
    expect(expiringOf(shortPut, MARKET_CLOSE).isPastExpiry).toBe(true);
  });

  test('are never past expiry after a corporate action', () => {
    expect(expiringOf({ ...shortPut, needsAttention: true }, MARKET_CLOSE).isPastExpiry).toBe(false);
  });
});
