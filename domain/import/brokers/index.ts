import { ibkrActivity } from './ibkrActivity';
import { ibkrFlex } from './ibkrFlex';
import { ibkrHistory } from './ibkrHistory';
import { robinhood } from './robinhood';
import { schwab } from './schwab';
import { spreadsheet } from './spreadsheet';
import { tastytrade } from './tastytrade';
import type { Broker } from './types';

/** The plain spreadsheet comes last, since several brokers' files also have its columns. */
export const BROKERS: readonly Broker[] = [
  tastytrade,
  schwab,
  robinhood,
  ibkrActivity,
  ibkrHistory,
  ibkrFlex,
  spreadsheet,
];
