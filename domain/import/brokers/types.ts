import type { Units } from '../../money/decimal';
import type { ExecutionEvent, Leg } from '../../trades/schema';
import type { MatchableField, SkipReason } from '../problems';
import type { Row } from '../read/row';
import type { Contract } from '../read/symbols';
import type { When } from '../read/when';

export type BrokerName = 'tastytrade' | 'schwab' | 'robinhood' | 'ibkr' | 'sheet';

export interface Broker {
  /** Part of every source key, so it can never change. A fill closes only what the same broker opened. */
  name: BrokerName;
  /** The tables that its files can hold. The first one whose required columns are there reads the rows. */
  layouts: readonly Layout[];
  listsNewestFirst: boolean;
  /** It always writes 03/04/2026 for 4 March, so its users need not be asked. */
  writesMonthFirst: boolean;
  /** One file holds several tables, most of them not about trades. */
  hasSections: boolean;
}

export type Field =
  | MatchableField
  | 'asset'
  | 'cash'
  | 'codes'
  | 'currency'
  | 'description'
  | 'detail'
  | 'effect'
  | 'gross'
  | 'multiplier'
  | 'order'
  | 'rowType'
  | 'status'
  | 'subType'
  | 'type';

export interface Layout {
  /** Each field's column names, best first. Letter case, spaces and punctuation don't count. */
  columns: Partial<Record<Field, readonly string[]>>;
  required: readonly Field[];
  read(row: Row): Reading;
}

export type Reading = StatedFill | CorporateAction | Payout | SkipReason;

export interface Action {
  /** Null where a row removes an option without saying whether it was long or short. */
  side: Leg['side'] | null;
  /** `either` closes what it can and opens the rest. `reverse` does too, but is known to close something. */
  effect: 'open' | 'close' | 'either' | 'reverse';
  event?: ExecutionEvent;
}

/** A fill as its broker states it. */
export interface StatedFill {
  is: 'fill';
  when: When;
  contract: Contract;
  action: Action;
  quantity: Units;
  /** Per share, in the stored decimal format. `0` where only the cash is stated. */
  price: string;
  /** A rebate is negative. */
  fees: Units;
  /** What the account gained or lost, after fees, where the file says. */
  cash: Units | null;
  order?: string;
  /** It takes back an earlier row's fill. */
  isCancellation?: boolean;
}

export interface CorporateAction {
  is: 'corporateAction';
  when: When;
  ticker: string;
}

/** The money of a cash settlement, where another row removes the option. */
export interface Payout {
  is: 'payout';
  when: When;
  /** The underlying, where the row doesn't name the option. */
  contract: Contract;
  cash: Units;
}
