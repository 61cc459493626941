import { close, leg, open, trade } from '../test/support/trades';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getField,
  getGroup,
  getTradeRows,
  launchApp,
  pickDate,
  selectRadio,
  tapButton,
  waitUntilSynced,
} from './support/screen';
import {
  expectResult,
  fillOptionTrade,
  fillStockTrade,
  logOptionTrade,
  logStockTrade,
  saveTrade,
} from './support/tradeForm';

const LONG_CALL = { strategy: 'Long call', expiry: '2030-01-18', strikes: ['100'], prices: ['2'] };

test('the form shows the P&L before saving', async ({ page }) => {
  await launchApp(page);

  await fillStockTrade(page, { fees: '2' });

  await expectStats(page, { 'Realized P&L': '+$498.00' });
});

test('the "next" key moves through the fields in reading order', async ({ page }) => {
  await page.goto('/trade/new');

  await getField(page, 'Ticker').press('Enter');
  await expect(getField(getGroup(page, 'Entry'), 'Shares')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Entry price')).toBeFocused();
});

test('saving an incomplete form focuses the first invalid field', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page, { entryPrice: '' });

  await tapButton(page, 'Save');

  await expectText(page, 'Enter a price');
  await expect(getField(page, 'Entry price')).toBeFocused();
});

test('a double tap on Save stores one trade', async ({ page, user }) => {
  await launchApp(page);
  await fillStockTrade(page);

  await getButton(page, 'Save').dblclick();

  await expect.poll(async () => (await user.pull()).profile.xp).toBe(20);
  expect(await user.pull()).toMatchObject({ trades: [{ ticker: 'AAPL' }], conflicts: [] });
});

test('a German keypad types decimals with a comma', async ({ addDevice }) => {
  const page = await addDevice({ locale: 'de-DE' });
  await launchApp(page);

  await logStockTrade(page, { shares: '1000', entryPrice: '10,5', exitPrice: '12,25' });

  await expectResult(page, 'Closed · Win', '+$1.750,00');
});

test('leaving a changed form asks first, and "Keep editing" keeps the input', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page);

  await tapButton(page, 'Close');
  await tapButton(page, 'Keep editing');

  await expect(getField(page, 'Ticker')).toHaveValue('AAPL');
});

test('a discarded form opens blank the next time', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page);

  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Log trade');

  await expect(getField(page, 'Ticker')).toHaveValue('');
});

test('a draft survives a restart', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page, { exitPrice: '57.25' });

  const restartedPage = await page.context().newPage();

  await expect(async () => {
    await restartedPage.goto('/trade/new');
    await expect(getField(restartedPage, 'Exit price')).toHaveValue('57.25', { timeout: 5000 });
  }).toPass();
});

test('editing the stop leaves the executions unchanged, seconds included', async ({ page, user }) => {
  const original = trade([
    leg('buy stock', open(100, 50, { executedAt: '2026-03-02T14:31:27Z' }), close(100, 55, { fees: '2' })),
  ]);
  await user.saveAll([original]);
  await launchApp(page);
  await getTradeRows(page).click();

  await tapButton(page, 'Edit trade');
  await tapButton(page, 'Stop, target, tags and notes');
  await fillFields(page, { 'Planned stop': '48' });
  await saveTrade(page);

  await expectStats(page, { 'R-multiple': '+2.49R' });
  await expect
    .poll(async () => (await user.pull()).trades)
    .toMatchObject([{ plannedStop: '48', legs: original.legs }]);
});

test('an expiry typed in Los Angeles is the same date in Tokyo', async ({ addDevice }) => {
  const losAngeles = await addDevice({ timezoneId: 'America/Los_Angeles' });
  await launchApp(losAngeles);
  await logOptionTrade(losAngeles, { ...LONG_CALL, openedAt: '2025-10-01T10:00', expiry: '2025-10-07' });
  await tapButton(losAngeles, 'Back');
  await waitUntilSynced(losAngeles);

  const tokyo = await addDevice({ timezoneId: 'Asia/Tokyo' });
  await launchApp(tokyo);
  await getTradeRows(tokyo).click();

  await expectText(tokyo, '1 open · Oct 7, 2025');
});

test('an exit dated before the entry is refused', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page);

  await pickDate(page, 'Closed', '2026-03-02T10:00');
  await tapButton(page, 'Save');

  await expect(getGroup(page, 'Exit').getByRole('alert')).toContainText('before');
});

test('the expiry picker offers the coming Fridays', async ({ page }) => {
  await page.clock.setSystemTime('2026-03-03T17:00:00Z');
  await page.goto('/trade/new');
  await selectRadio(page, 'Option');

  await tapButton(page, 'Expiry: Choose');
  await tapButton(page, 'Mar 13');

  await expect(getButton(page, 'Expiry: Mar 13')).toBeVisible();
});

test('the last fee per contract is offered for the next trade', async ({ page, user }) => {
  await user.saveAll([trade([leg('buy call 100', open(2, 1, { fees: '1.3' }))])]);
  await launchApp(page);
  await fillOptionTrade(page, { ...LONG_CALL, contracts: '3' });

  await tapButton(page, 'Fees 1.95 · 0.65 a contract');

  await expect(getField(page, 'Fees')).toHaveValue('1.95');
});

test('"Log again" copies the ticker and leaves the price blank', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page, { ticker: 'MSFT' });

  await tapButton(page, 'Log again');

  await expect(getField(page, 'Ticker')).toHaveValue('MSFT');
  await expect(getField(page, 'Entry price')).toHaveValue('');
});

test('a confirmed delete removes the trade and keeps its XP', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page);

  await tapButton(page, 'Delete trade');
  await tapButton(page, 'Delete');

  await expectText(page, 'No trades this week');
  await expectText(page, '· 20 / 200 XP');
});

test('a delete can be undone', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page);
  await tapButton(page, 'Delete trade');
  await tapButton(page, 'Delete');
  await expectText(page, 'No trades this week');

  await tapButton(page, 'Undo');

  await expect(getTradeRows(page, 'AAPL')).toBeVisible();
});

test('deleting from a changed edit form returns to the Dashboard', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page);
  await tapButton(page, 'Edit trade');
  await fillFields(page, { 'Exit price': '60' });

  await tapButton(page, 'Delete trade');
  await tapButton(page, 'Delete');

  await expectText(page, 'No trades this week');
});
