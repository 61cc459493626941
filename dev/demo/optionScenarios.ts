import { SESSION_MINUTES } from './marketCalendar';
import type { LegTemplate, Scenario } from './scenario';

const LONG_CALL = {
  tickers: ['NVDA', 'AAPL', 'AMZN'],
  legs: [{ side: 'buy', kind: 'call', strikePercent: 3, daysToExpiry: 14, quantity: 2 }],
  stopRatio: 0.5,
  targetRatio: 1.7,
  tags: ['breakout'],
} satisfies Partial<Scenario>;

const LONG_PUT = {
  ...LONG_CALL,
  tickers: ['QQQ', 'SPY'],
  legs: [{ side: 'buy', kind: 'put', strikePercent: -1, daysToExpiry: 14 }],
  tags: ['hedge'],
} satisfies Partial<Scenario>;

const PUT_CREDIT_SPREAD = {
  tickers: ['SPY', 'QQQ', 'IWM'],
  legs: createCreditSpread({ kind: 'put', strikePercent: -2.5, daysToExpiry: 24, quantity: 2 }),
  stopRatio: 2,
  targetRatio: 0.5,
  tags: ['premium'],
} satisfies Partial<Scenario>;

const IRON_CONDOR = {
  ...PUT_CREDIT_SPREAD,
  tickers: ['SPY', 'QQQ'],
  legs: [
    ...createCreditSpread({ kind: 'put', strikePercent: -3.5, daysToExpiry: 21, quantity: 2 }),
    ...createCreditSpread({ kind: 'call', strikePercent: 3.5, daysToExpiry: 21, quantity: 2 }),
  ],
  tags: ['premium', 'high IV'],
} satisfies Partial<Scenario>;

const CASH_SECURED_PUT = {
  tickers: ['BAC', 'XOM', 'UBER'],
  legs: [{ side: 'sell', kind: 'put', strikePercent: -2, daysToExpiry: 16 }],
  tags: ['wheel'],
} satisfies Partial<Scenario>;

export const OPTION_SCENARIOS = {
  callWin: {
    ...LONG_CALL,
    tradeCount: 4,
    steps: [
      { action: 'trim', delayMinutes: SESSION_MINUTES, movePercent: 2.6 },
      { action: 'close', delayMinutes: 2 * SESSION_MINUTES, movePercent: 2 },
    ],
    notes: ['Bought enough time to be early. Sold one into strength and kept one for the target.'],
  },
  callLoss: {
    ...LONG_CALL,
    tradeCount: 4,
    steps: [{ action: 'close', delayMinutes: 3 * SESSION_MINUTES, movePercent: -1 }],
    notes: [
      'The stock only drifted, but theta did the rest.',
      'No follow-through. Shares would have hurt less.',
    ],
  },
  putWin: {
    ...LONG_PUT,
    tradeCount: 2,
    steps: [{ action: 'close', delayMinutes: 2 * SESSION_MINUTES, movePercent: -1.7 }],
    notes: ['Breadth was fading for days. Sold into the flush.'],
  },
  putLoss: {
    ...LONG_PUT,
    tradeCount: 2,
    steps: [{ action: 'close', delayMinutes: 2 * SESSION_MINUTES, movePercent: 0.6 }],
    notes: ['Insurance for the inflation print. Did not need it.'],
  },
  spreadWin: {
    ...PUT_CREDIT_SPREAD,
    tradeCount: 8,
    steps: [{ action: 'close', delayMinutes: 7 * SESSION_MINUTES, movePercent: 1.6 }],
    notes: [
      'Sold below support after two red days. Took it off around half the credit.',
      'Boring, which is the point. The resting order filled while I was at lunch.',
    ],
  },
  spreadLoss: {
    ...PUT_CREDIT_SPREAD,
    tradeCount: 2,
    steps: [{ action: 'close', delayMinutes: 4 * SESSION_MINUTES, movePercent: -2.2 }],
    notes: ['Support broke, so the reason for the trade was gone.'],
  },
  spreadExpiry: {
    ...PUT_CREDIT_SPREAD,
    tradeCount: 3,
    legs: createCreditSpread({ kind: 'put', strikePercent: -1.5, daysToExpiry: 3, quantity: 2 }),
    steps: [{ action: 'expiry', movePercent: 0.8 }],
    notes: ['Weekly, well under the lows. Never threatened, so I let it expire.'],
  },
  cashSettlement: {
    tradeCount: 1,
    tickers: ['SPX'],
    legs: createCreditSpread({ kind: 'put', strikePercent: -0.8, daysToExpiry: 3 }),
    steps: [{ action: 'settlement', movePercent: -1.2 }],
    tags: ['premium'],
    notes: ['Safe until the last hour, then it settled through both strikes. Close these by noon.'],
  },
  condorWin: {
    ...IRON_CONDOR,
    tradeCount: 6,
    steps: [{ action: 'close', delayMinutes: 9 * SESSION_MINUTES, movePercent: 0.3 }],
    notes: [
      'Vol was rich after the Fed. Price sat in the middle and I left before gamma week.',
      'Short strikes outside the expected move. No adjustments needed.',
    ],
  },
  condorLoss: {
    ...IRON_CONDOR,
    tradeCount: 2,
    steps: [{ action: 'close', delayMinutes: 5 * SESSION_MINUTES, movePercent: 4 }],
    notes: ['The rally ran over my call side. Selling a range in a trend was the mistake.'],
  },
  putExpiry: {
    ...CASH_SECURED_PUT,
    tradeCount: 3,
    steps: [{ action: 'expiry', movePercent: 2 }],
    notes: ['Happy to own it at the strike. Kept the premium instead.'],
  },
  putRoll: {
    ...CASH_SECURED_PUT,
    tradeCount: 3,
    steps: [
      {
        action: 'roll',
        delayMinutes: 7 * SESSION_MINUTES,
        movePercent: -3.5,
        legs: [{ side: 'sell', kind: 'put', daysToExpiry: 30 }],
      },
      { action: 'close', delayMinutes: 12 * SESSION_MINUTES, movePercent: 4 },
    ],
    notes: ['Strike got tested. Rolled down and out, then bought it back on the bounce.'],
  },
  wheel: {
    ...CASH_SECURED_PUT,
    tradeCount: 2,
    steps: [
      { action: 'delivery', movePercent: -4 },
      {
        action: 'open',
        delayMinutes: 60,
        movePercent: 0.5,
        legs: [{ side: 'sell', kind: 'call', strikePercent: 3, daysToExpiry: 14 }],
      },
      { action: 'delivery', movePercent: 5 },
    ],
    notes: ['Assigned on the dip, sold a call above my cost and got called away. One full turn.'],
  },
  coveredCall: {
    tradeCount: 2,
    tickers: ['KO', 'BAC'],
    legs: [
      { side: 'buy', kind: 'stock', quantity: 100 },
      { side: 'sell', kind: 'call', strikePercent: 2.5, daysToExpiry: 21 },
    ],
    steps: [{ action: 'delivery', movePercent: 4.5 }],
    stopRatio: 0.95,
    tags: ['premium'],
    notes: ['Buy-write on a slow mover. Called away for the full profit.'],
  },
  straddle: {
    tradeCount: 2,
    tickers: ['UBER'],
    legs: [
      { side: 'buy', kind: 'put', daysToExpiry: 8 },
      { side: 'buy', kind: 'call', daysToExpiry: 8 },
    ],
    steps: [{ action: 'close', delayMinutes: 2 * SESSION_MINUTES, movePercent: 7.5 }],
    stopRatio: 0.6,
    targetRatio: 1.5,
    tags: ['news'],
    notes: ['Options looked cheap ahead of the announcement. The move beat what was priced in.'],
  },
  strangle: {
    ...IRON_CONDOR,
    tradeCount: 2,
    tickers: ['IWM', 'XOM'],
    legs: [
      { side: 'sell', kind: 'put', strikePercent: -6, daysToExpiry: 35 },
      { side: 'sell', kind: 'call', strikePercent: 6, daysToExpiry: 35 },
    ],
    steps: [{ action: 'close', delayMinutes: 12 * SESSION_MINUTES, movePercent: -0.7 }],
    notes: ['Wide strikes and a single lot, since the risk is open-ended.'],
  },
  calendar: {
    tradeCount: 2,
    tickers: ['AAPL', 'MSFT'],
    legs: [
      { side: 'sell', kind: 'call', daysToExpiry: 14 },
      { side: 'buy', kind: 'call', daysToExpiry: 42 },
    ],
    steps: [{ action: 'close', delayMinutes: 6 * SESSION_MINUTES, movePercent: 0.5 }],
    stopRatio: 0.6,
    targetRatio: 1.2,
    tags: ['premium'],
    notes: ['Expected it to sit at the strike, and it did. Out before the front month got jumpy.'],
  },
  butterfly: {
    tradeCount: 1,
    tickers: ['SPY'],
    legs: [
      { side: 'buy', kind: 'call', strikeOffset: -10, daysToExpiry: 10 },
      { side: 'sell', kind: 'call', daysToExpiry: 10, quantity: 2 },
      { side: 'buy', kind: 'call', strikeOffset: 10, daysToExpiry: 10 },
    ],
    steps: [{ action: 'close', delayMinutes: 4 * SESSION_MINUTES, movePercent: -2.8 }],
    tags: [],
    notes: ['Cheap butterfly for a quiet week. It was not a quiet week.'],
  },
} satisfies Record<string, Scenario>;

/** A five-point credit spread around the short leg's terms, lowest strike first. */
function createCreditSpread(terms: Omit<LegTemplate, 'side'>): LegTemplate[] {
  const shortLeg: LegTemplate = { ...terms, side: 'sell' };
  return terms.kind === 'put'
    ? [{ ...terms, side: 'buy', strikeOffset: -5 }, shortLeg]
    : [shortLeg, { ...terms, side: 'buy', strikeOffset: 5 }];
}
