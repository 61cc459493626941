import { SESSION_MINUTES } from './marketCalendar';
import type { Scenario } from './scenario';

const LONG_STOCK = {
  tickers: ['NVDA', 'AMD', 'TSLA', 'AAPL', 'META', 'AMZN', 'UBER', 'MSFT'],
  legs: [{ side: 'buy', kind: 'stock' }],
  stopRatio: 0.98,
  targetRatio: 1.04,
} satisfies Partial<Scenario>;

const SHORT_STOCK = {
  tickers: ['TSLA', 'AMD', 'UBER'],
  legs: [{ side: 'sell', kind: 'stock' }],
  stopRatio: 1.02,
  targetRatio: 0.97,
  tags: ['gap fade'],
} satisfies Partial<Scenario>;

export const STOCK_SCENARIOS = {
  breakoutWin: {
    ...LONG_STOCK,
    tradeCount: 9,
    steps: [
      { action: 'trim', delayMinutes: 150, movePercent: 2.2 },
      { action: 'close', delayMinutes: 2 * SESSION_MINUTES, movePercent: 2.2 },
    ],
    tags: ['breakout'],
    notes: [
      'Three weeks of tight range, then a break on real volume. Half off at 1R, trailed the rest.',
      'Waited for the retest instead of chasing the first candle. It held and never looked back.',
      'Strongest name on a red morning. Paid myself early and let the runner work.',
    ],
  },
  pullbackWin: {
    ...LONG_STOCK,
    tradeCount: 7,
    notional: 7000,
    steps: [
      { action: 'add', delayMinutes: 200, movePercent: 0.9 },
      { action: 'trim', delayMinutes: 2 * SESSION_MINUTES, movePercent: 2.2 },
      { action: 'close', delayMinutes: 3 * SESSION_MINUTES, movePercent: 1.8 },
    ],
    tags: ['pullback', 'trend'],
    notes: [
      'Starter at the 20-day, added once it turned up. Adding to a winner felt calm for once.',
      'Quiet dip in a clean uptrend. Half size first, the rest on confirmation, out in two pieces.',
    ],
  },
  stoppedOut: {
    ...LONG_STOCK,
    tradeCount: 8,
    steps: [{ action: 'close', delayMinutes: 70, movePercent: -1.6 }],
    tags: ['breakout'],
    notes: [
      'Fell straight back into the range. Out ahead of the stop, no argument.',
      'Volume never showed up. Fine setup, wrong day.',
      'The whole market rolled over and took this with it. Would take it again.',
    ],
  },
  breakeven: {
    ...LONG_STOCK,
    tradeCount: 4,
    steps: [{ action: 'close', delayMinutes: 110, movePercent: 0.1 }],
    tags: ['pullback'],
    notes: ['Went nowhere, so I scratched it.', ''],
  },
  earlyProfit: {
    ...LONG_STOCK,
    tradeCount: 7,
    steps: [{ action: 'close', delayMinutes: 40, movePercent: 1 }],
    tags: ['pullback'],
    notes: [
      'Saw green and grabbed it. Nothing on the chart said sell.',
      'Had a meeting coming up and did not trust the stop. It hit my target without me.',
    ],
  },
  ignoredStop: {
    ...LONG_STOCK,
    tradeCount: 3,
    steps: [{ action: 'close', delayMinutes: 260, movePercent: -3.4 }],
    tags: ['breakout', 'broke rules'],
    notes: [
      'Pulled the stop to give it room. It used all of the room.',
      'Mental stop, and I froze when it got there. Hard stops only from now on.',
    ],
  },
  averagedDown: {
    ...LONG_STOCK,
    tradeCount: 5,
    notional: 7000,
    steps: [
      { action: 'add', delayMinutes: 120, movePercent: -1.7 },
      { action: 'close', delayMinutes: SESSION_MINUTES, movePercent: -1.9 },
    ],
    tags: ['pullback', 'broke rules'],
    notes: [
      'Doubled up where I should have been getting out. A better average on a worse idea.',
      'Told myself it was cheaper now. It was cheaper again the next day.',
    ],
  },
  oversized: {
    ...LONG_STOCK,
    tradeCount: 7,
    notional: 50_000,
    steps: [{ action: 'close', delayMinutes: 45, movePercent: -0.7 }],
    tags: ['news'],
    notes: [
      'Felt like a sure thing, so I went in huge. Could not sit through a normal wiggle.',
      'Way too big. Watched the P&L instead of the chart and bailed at the low.',
    ],
  },
  shortWin: {
    ...SHORT_STOCK,
    tradeCount: 5,
    steps: [
      { action: 'trim', delayMinutes: 45, movePercent: -1.8 },
      { action: 'close', delayMinutes: 100, movePercent: -1.4 },
    ],
    notes: [
      'Gapped into resistance on no news and lost VWAP. Covered the last half at the gap fill.',
      'Lower high after the spike. Patient entry, easy trade.',
    ],
  },
  shortLoss: {
    ...SHORT_STOCK,
    tradeCount: 3,
    steps: [{ action: 'close', delayMinutes: 35, movePercent: 1.6 }],
    notes: ['Too early. Buyers were not done, covered on the new high.'],
  },
} satisfies Record<string, Scenario>;

/** Starts a few minutes after another trade's loss. */
export const REENTRY_SCENARIO: Scenario = {
  tradeCount: 5,
  tickers: ['TSLA', 'NVDA', 'AMD'],
  legs: LONG_STOCK.legs,
  steps: [{ action: 'close', delayMinutes: 25, movePercent: -1.1 }],
  tags: ['broke rules'],
  notes: [
    'Wanted the last loss back. No setup, no stop. Go for a walk next time.',
    'Still annoyed and jumped on the first thing that moved.',
  ],
};
