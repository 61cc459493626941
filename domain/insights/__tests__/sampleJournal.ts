import { close, createJournal, leg, open, trade } from '../../../test/support/trades';

/** `localTime` is `MM-DDTHH:mm` in New York, in the winter of 2026. */
const atTime = (localTime, fields = {}) => ({ executedAt: `2026-${localTime}:00-05:00`, ...fields });
const onDate = (monthDay) => atTime(`${monthDay}T16:00`, { tradeDate: `2026-${monthDay}` });

/** In closing order the results are +498, −202, −300, +5, +199 and −50. The last trade is open, with 250 realized. */
export const SAMPLE_JOURNAL = createJournal(
  [
    trade(
      [
        leg(
          'buy stock',
          open(100, 50, atTime('02-02T09:45')),
          close(100, 55, atTime('02-02T10:15', { fees: '2' })),
        ),
      ],
      {
        ticker: 'AAPL',
        plannedStop: '48',
        tags: ['breakout', 'trend'],
        notes: 'Waited for the Retest',
      },
    ),
    trade(
      [
        leg(
          'buy stock',
          open(100, 60, atTime('02-03T09:30')),
          close(100, 58, atTime('02-03T10:30', { fees: '2' })),
        ),
      ],
      {
        ticker: 'AAPL',
        plannedStop: '58',
        tags: ['breakout'],
      },
    ),
    trade(
      [
        leg(
          'buy call 600 2026-02-03',
          open(2, 2, atTime('02-03T11:00')),
          close(2, 0.5, atTime('02-03T15:00')),
        ),
      ],
      {
        ticker: 'SPY',
        strategy: 'long_call',
      },
    ),
    trade([leg('buy stock', open(100, 50, onDate('02-04')), close(100, 50.05, onDate('02-06')))], {
      ticker: 'A',
    }),
    trade(
      [
        leg(
          'sell put 50 2026-02-20',
          open(1, 2, atTime('02-02T14:00', { fees: '1' })),
          close(1, 0, onDate('02-20')),
        ),
      ],
      {
        ticker: 'KO',
        strategy: 'cash_secured_put',
      },
    ),
    trade([leg('sell stock', open(10, 100, atTime('01-05T11:30')), close(10, 105, atTime('03-02T12:00')))], {
      ticker: 'AMD',
      strategy: 'short_stock',
    }),
    trade([leg('buy stock', open(100, 10, atTime('03-03T10:00')), close(50, 15, atTime('03-05T10:00')))], {
      ticker: 'NVDA',
      plannedStop: '9',
      tags: ['swing'],
    }),
  ],
  'America/New_York',
);
