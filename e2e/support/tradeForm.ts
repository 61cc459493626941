import { expect, type Page } from '@playwright/test';
import { fillFields, getButton, getGroup, getSheet, pickDate, selectRadio, tapButton } from './screen';

interface StockInput {
  ticker?: string;
  shares?: string;
  entryPrice?: string;
  exitPrice?: string;
  fees?: string;
}

interface OptionInput {
  ticker?: string;
  strategy: string;
  expiry: string;
  openedAt?: string;
  contracts?: string;
  strikes: string[];
  prices?: string[];
}

/** Opens the form from a tab and types a stock trade: by default 100 AAPL from 50 to 55. */
export async function fillStockTrade(page: Page, input: StockInput = {}): Promise<void> {
  const { ticker = 'AAPL', shares = '100', entryPrice = '50', exitPrice = '55', fees = '' } = input;
  await tapButton(page, /^New (trade|quest)$/);
  await fillFields(page, { Ticker: ticker });
  await fillFields(getGroup(page, 'Entry'), { Shares: shares, 'Entry price': entryPrice, Fees: fees });
  await fillFields(page, { 'Exit price': exitPrice });
}

/** Opens the form from a tab and types an option position's entry. */
export async function fillOptionTrade(page: Page, input: OptionInput): Promise<void> {
  await tapButton(page, /^New (trade|quest)$/);
  await fillFields(page, { Ticker: input.ticker ?? 'SPY' });
  await tapButton(page, /^Strategy: /);
  await selectRadio(page, input.strategy);
  await pickDate(page, 'Expiry', input.expiry);
  if (input.openedAt) await pickDate(page, 'Opened', input.openedAt);
  if (input.contracts) await fillFields(page, { Contracts: input.contracts });
  for (const [index, strike] of input.strikes.entries()) {
    await fillFields(page, { [`Leg ${index + 1} strike`]: strike });
  }
  for (const [index, price] of (input.prices ?? []).entries()) {
    await fillFields(page, { [`Leg ${index + 1} price`]: price });
  }
}

/** Saves the form and waits for the trade's detail. */
export async function saveTrade(page: Page): Promise<void> {
  await tapButton(page, 'Save');
  await expect(getButton(page, /^Edit (trade|quest)$/)).toBeVisible();
}

export async function logStockTrade(page: Page, input?: StockInput): Promise<void> {
  await fillStockTrade(page, input);
  await saveTrade(page);
}

export async function logOptionTrade(page: Page, input: OptionInput): Promise<void> {
  await fillOptionTrade(page, input);
  await saveTrade(page);
}

export async function saveSheet(page: Page, title: string): Promise<void> {
  const sheet = getSheet(page, title);
  await tapButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

/** Checks the headline of a trade's detail, such as `Closed · Win` and `+$498.00`. */
export async function expectResult(page: Page, status: string, pnl: string): Promise<void> {
  const label = status === 'Open' ? 'Realized so far' : 'Realized P&L';
  await expect(getGroup(page, `${label}: ${pnl}, ${status}`)).toBeVisible();
}
