/** The CSV of executions. Without its id columns it still reads as a plain spreadsheet. */
export const EXECUTION_COLUMNS = {
  executedAt: 'Executed at',
  ticker: 'Ticker',
  kind: 'Type',
  strike: 'Strike',
  expiry: 'Expiry',
  side: 'Side',
  action: 'Open/Close',
  quantity: 'Quantity',
  price: 'Price',
  fees: 'Fees',
  cash: 'Net cash',
  event: 'Event',
  tradeDate: 'Counts on',
  priceAllocated: 'Price allocated',
  instrument: 'Asset',
  strategy: 'Strategy',
  direction: 'Direction',
  plannedStop: 'Planned stop',
  plannedTarget: 'Planned target',
  tags: 'Tags',
  notes: 'Notes',
  origin: 'Origin',
  needsAttention: 'Needs attention',
  tradeId: 'Trade ID',
  legId: 'Leg ID',
  executionId: 'Execution ID',
  sourceKey: 'Source key',
} as const;

/** The CSV of trades, which is for reading and can't be imported. */
export const TRADE_COLUMNS = {
  opened: 'Opened',
  closed: 'Closed',
  ticker: 'Ticker',
  strategy: 'Strategy',
  direction: 'Direction',
  legs: 'Legs',
  status: 'Status',
  outcome: 'Outcome',
  pnl: 'Net P&L',
  fees: 'Fees',
  costBasis: 'Cost basis',
  plannedStop: 'Planned stop',
  plannedTarget: 'Planned target',
  rMultiple: 'R-multiple',
  score: 'Score',
  tags: 'Tags',
  notes: 'Notes',
  tradeId: 'Trade ID',
} as const;

export type ExecutionColumn = keyof typeof EXECUTION_COLUMNS;
export type TradeColumn = keyof typeof TRADE_COLUMNS;

export const BACKUP_FORMAT = { format: 'tickquill-backup', version: 1 } as const;
