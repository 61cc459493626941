import { newAddress } from '../test/support/serverClient';
import { close, leg, open, trade } from '../test/support/trades';
import { setAiMode } from './support/ai';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getGroup,
  getTradeRows,
  launchApp,
  openTab,
  selectRadio,
  tapButton,
  toggleCheckbox,
} from './support/screen';
import { signIn } from './support/signIn';
import {
  expectResult,
  fillOptionTrade,
  fillStockTrade,
  logStockTrade,
  saveSheet,
  saveTrade,
} from './support/tradeForm';

test('1. a fresh install shows zero trades, 10 credits and "No trades this week"', async ({
  addDevice,
  servers,
}) => {
  const page = await addDevice({ user: undefined });
  await page.goto('/');

  await signIn(page, servers, newAddress());

  await expectStats(page, { Trades: '0', Credits: '10' });
  await expectText(page, 'No trades this week');
});

test('2. 100 shares from 50 to 55 with fees of 2 is a win of 498 and earns 20 XP', async ({ page }) => {
  await launchApp(page);

  await logStockTrade(page, { shares: '100', entryPrice: '50', exitPrice: '55', fees: '2' });

  await expectResult(page, 'Closed · Win', '+$498.00');
  await tapButton(page, 'Back');
  await expectText(page, '· 20 / 200 XP');
});

test('3. a 100/105 call vertical from 3.00/1.00 to 4.00/1.50 makes 50', async ({ page }) => {
  await launchApp(page);
  await fillOptionTrade(page, {
    strategy: 'Vertical spread',
    expiry: '2030-01-18',
    strikes: ['100', '105'],
    prices: ['3.00', '1.00'],
  });

  await tapButton(page, 'Add exit');
  await fillFields(page, { 'Exit price, Long 100 call': '4.00', 'Exit price, Short 105 call': '1.50' });
  await saveTrade(page);

  await expectResult(page, 'Closed · Win', '+$50.00');
});

test('4. scaling in at 10 and 12 and out at 13 averages 11 and makes 200', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page, { shares: '50', entryPrice: '10', exitPrice: '' });

  await tapButton(page, 'Add execution');
  await fillFields(page, { Shares: '50', 'Entry price': '12' });
  await saveSheet(page, 'Add execution');
  await tapButton(page, 'Close position');
  await fillFields(page, { 'Exit price': '13' });
  await saveSheet(page, 'Close position');

  await expectStats(page, { 'Avg entry': '11.00' });
  await expectResult(page, 'Closed · Win', '+$200.00');
});

test('5. closing 150 of 100 open shares is blocked', async ({ page }) => {
  await launchApp(page);
  await fillStockTrade(page, { shares: '100' });

  await fillFields(getGroup(page, 'Exit'), { Shares: '150' });
  await tapButton(page, 'Save');

  await expectText(page, 'Close exceeds open quantity');
  await expect(page).toHaveURL('/trade/new');
});

test('6. an analysis shows a score card and leaves 9 credits', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page);

  await tapButton(page, 'Analyze (1 credit)');

  await expect(page.getByRole('img', { name: /^Score \d+$/ })).toBeVisible();
  for (const heading of ['Strengths', 'Weaknesses', 'Suggestions']) await expectText(page, heading);
  await tapButton(page, 'Back');
  await expectStats(page, { Credits: '9' });
});

test('7. malformed AI output fails the analysis and leaves 10 credits', async ({ page, servers, user }) => {
  await setAiMode(servers, { mode: 'malformed', ticker: 'BADJSON' });
  await launchApp(page);
  await logStockTrade(page, { ticker: 'BADJSON' });

  await tapButton(page, 'Analyze (1 credit)');

  await expectText(page, 'Analysis failed.');
  await expectText(page, '10 credits left');
  expect(await user.balance()).toBe(10);
});

test('8. a trade logged offline is pending, then syncs to a second device', async ({ page, addDevice }) => {
  await launchApp(page);
  await page.context().setOffline(true);
  await logStockTrade(page);
  await tapButton(page, 'Back');
  await openTab(page, 'Journal');
  await expect(getTradeRows(page)).toHaveAccessibleName(/Waiting to sync$/);

  await page.context().setOffline(false);

  await expect(getTradeRows(page)).toHaveAccessibleName(/Not analyzed$/, { timeout: 30_000 });
  const secondDevice = await addDevice();
  await launchApp(secondDevice);
  await expect(getTradeRows(secondDevice, 'AAPL')).toBeVisible();
});

test('9. the filter "aapl" with outcome loss lists only AAPL losses', async ({ page, user }) => {
  await user.saveAll([
    trade([leg('buy stock', open(10, 50), close(10, 40))], { ticker: 'AAPL' }),
    trade([leg('buy stock', open(10, 50), close(10, 60))], { ticker: 'AAPL' }),
    trade([leg('buy stock', open(10, 50))], { ticker: 'AAPL' }),
    trade([leg('buy stock', open(10, 50), close(10, 30))], { ticker: 'MSFT' }),
  ]);
  await launchApp(page);
  await openTab(page, 'Journal');

  await tapButton(page, 'Filters');
  await fillFields(page, { Ticker: 'aapl' });
  await toggleCheckbox(page, 'Loss');
  await tapButton(page, 'Show 1 trade');

  await expect(getTradeRows(page)).toHaveAccessibleName('AAPL, Long stock · Closed, −$100.00, Not analyzed');
});

test('10. Adventurer relabels the Dashboard as Gold and Scrolls, with the same values', async ({ page }) => {
  await launchApp(page);
  await logStockTrade(page, { fees: '2' });
  await tapButton(page, 'Back');

  await tapButton(page, 'Settings');
  await selectRadio(page, 'Adventurer');
  await tapButton(page, 'Back');

  await expect(getGroup(page, /^Gold · .*: \+\$498\.00$/)).toBeVisible();
  await expectStats(page, { Scrolls: '10', Quests: '1', 'Win rate': '100%' });
});

test('11. three consecutive days give a streak of 3, and a skipped day resets it', async ({ page }) => {
  for (const day of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await page.clock.setSystemTime(`${day}T17:00:00Z`);
    await launchApp(page);
    await logStockTrade(page);
  }
  await tapButton(page, 'Back');
  await openTab(page, 'Progress');
  await expectStats(page, { 'Current streak': '3 days', 'Longest streak': '3 days' });

  await page.clock.setSystemTime('2026-03-06T17:00:00Z');
  await page.reload();

  await expectStats(page, { 'Current streak': '0 days', 'Longest streak': '3 days' });
});

test('12. the review of an empty month offers no summary', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Reviews');
  await selectRadio(page, 'Monthly');

  await getButton(page, /No trades$/)
    .first()
    .click();

  await expectText(page, 'No trades in this period');
  await expect(getButton(page, /summary/i)).toHaveCount(0);
});
