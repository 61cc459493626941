import { LIMITS } from '../limits';

/** Every way that a trade can be invalid. The wording uses no themed term, so it serves app and server. */
export const FAULTS = {
  tickerMissing: 'Enter a ticker',
  tickerInvalid: `Use 1 to ${LIMITS.tickerLength} letters or digits, as in AAPL or BRK.B`,
  notANumber: 'Enter a number',
  negative: "Can't be negative",
  notPositive: 'Must be more than 0',
  tooLarge: `Use at most ${LIMITS.integerDigits} digits before the decimal point`,
  tooPrecise: `Use at most ${LIMITS.decimals} decimals`,
  notesTooLong: `Notes hold at most ${LIMITS.notesLength} characters`,
  tagInvalid: `A tag holds 1 to ${LIMITS.tagLength} characters`,
  tooManyTags: `Use at most ${LIMITS.tags} tags`,
  noLegs: 'Add at least one leg',
  tooManyLegs: `Use at most ${LIMITS.legs} legs`,
  tooManyExecutions: `Use at most ${LIMITS.executions} executions`,
  spreadNeedsLegs: 'A spread needs at least 2 legs',
  strikeMissing: 'An option needs a strike above 0',
  expiryMissing: 'An option needs an expiry',
  stockHasOptionTerms: 'A stock leg has no strike or expiry',
  wrongMultiplier: 'The multiplier is 1 for stock and 100 for an option',
  contractsNotWhole: 'Contracts are whole numbers',
  noOpen: 'A leg needs an opening execution',
  inFuture: "The time can't be in the future",
  closeBeforeOpen: "A close can't come before the opening execution",
  overClose: 'Close exceeds open quantity',
  repeatedId: 'Each leg and execution needs its own id',
} as const;

export type FaultCode = keyof typeof FAULTS;

export interface Fault {
  code: FaultCode;
  /** Where in the trade, as in `['legs', 0, 'executions', 1, 'quantity']`. */
  path: (string | number)[];
}
