/** What one request or trade may hold. The form and the server both enforce these. */
export const LIMITS = {
  tickerLength: 10,
  notesLength: 4000,
  tags: 20,
  tagLength: 40,
  legs: 100,
  executions: 1000,
  integerDigits: 12,
  decimals: 8,
  sourceKeyLength: 200,
  currencySymbolLength: 4,
  itemsPerPush: 200,
  bodyBytes: 5_000_000,
  /** How far ahead of the server's clock a device's fills may be. */
  clockSkewMs: 5 * 60_000,
} as const;
