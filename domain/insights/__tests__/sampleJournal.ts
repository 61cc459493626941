import { close, createJournal, leg, open, trade } from '../../../test/support/trades';

/** `localTime` is `MM-DDTHH:mm` in New York, in the winter of 2026. */
const createTimeFields = (localTime, fields = {}) => ({
  executedAt: `2026-${localTime}:00-05:00`,
  ...fields,
});
const createDateFields = (monthDay) =>
  createTimeFields(`${monthDay}T16:00`, { tradeDate: `2026-${monthDay}` });

/** In closing order the results are +498, −202, −300, +5, +199 and −50. The last trade is open, with 250 realized. */
export const SAMPLE_JOURNAL = createJournal(
  [
    trade(
      [
        leg(
          'buy stock',
          open(100, 50, createTimeFields('02-02T09:45')),
          close(100, 55, createTimeFields('02-02T10:15', { fees: '2' })),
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
          open(100, 60, createTimeFields('02-03T09:30')),
          close(100, 58, createTimeFields('02-03T10:30', { fees: '2' })),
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
          open(2, 2, createTimeFields('02-03T11:00')),
          close(2, 0.5, createTimeFields('02-03T15:00')),
        ),
      ],
      {
        ticker: 'SPY',
        strategy: 'long_call',
      },
    ),
    trade(
      [
        leg(
          'buy stock',
          open(100, 50, createDateFields('02-04')),
          close(100, 50.05, createDateFields('02-06')),
        ),
      ],
      {
        ticker: 'A',
      },
    ),
    trade(
      [
        leg(
          'sell put 50 2026-02-20',
          open(1, 2, createTimeFields('02-02T14:00', { fees: '1' })),
          close(1, 0, createDateFields('02-20')),
        ),
      ],
      {
        ticker: 'KO',
        strategy: 'cash_secured_put',
      },
    ),
    trade(
      [
        leg(
          'sell stock',
          open(10, 100, createTimeFields('01-05T11:30')),
          close(10, 105, createTimeFields('03-02T12:00')),
        ),
      ],
      {
        ticker: 'AMD',
        strategy: 'short_stock',
      },
    ),
    trade(
      [
        leg(
          'buy stock',
          open(100, 10, createTimeFields('03-03T10:00')),
          close(50, 15, createTimeFields('03-05T10:00')),
        ),
      ],
      {
        ticker: 'NVDA',
        plannedStop: '9',
        tags: ['swing'],
      },
    ),
  ],
  'America/New_York',
);
