import { close, leg, open, trade } from '../test/support/trades';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getTradeRows,
  launchApp,
  openTab,
  pickDate,
  selectRadio,
  tapButton,
  toggleCheckbox,
} from './support/screen';
import { expectResult } from './support/tradeForm';

/** 10 shares bought at 100 and sold at `exitPrice` on `day`. */
function createDayTrade(day, exitPrice, fields) {
  const entry = open(10, 100, { executedAt: `${day}T15:00:00Z` });
  const exit = close(10, exitPrice, { executedAt: `${day}T18:00:00Z` });
  return trade([leg('buy stock', entry, exit)], fields);
}

test.beforeEach(async ({ page, user }) => {
  await user.saveAll([
    createDayTrade('2026-02-24', 105, { ticker: 'KO' }),
    createDayTrade('2026-03-02', 130, { ticker: 'AAPL', tags: ['breakout'] }),
    createDayTrade('2026-03-03', 90, { ticker: 'MSFT', plannedStop: '95', notes: 'Chased the gap' }),
    createDayTrade('2026-03-04', 110, { ticker: 'NVDA' }),
  ]);
  await page.clock.setSystemTime('2026-03-05T17:00:00Z');
  await launchApp(page);
});

test.describe('the Journal', () => {
  test.beforeEach(({ page }) => openTab(page, 'Journal'));

  test('totals the trades in a date range, both ends included', async ({ page }) => {
    await tapButton(page, 'Filters');

    await pickDate(page, 'From', '2026-03-02');
    await pickDate(page, 'To', '2026-03-03');
    await tapButton(page, 'Show 2 trades');

    await expectStats(page, { Trades: '2', 'Net P&L': '+$200.00', 'Win rate': '50%' });
  });

  test('filters by tag until the chip is removed', async ({ page }) => {
    await tapButton(page, 'Filters');
    await toggleCheckbox(page, 'breakout');
    await tapButton(page, 'Show 1 trade');
    await expect(getTradeRows(page)).toContainText('AAPL');

    await tapButton(page, 'Remove breakout');

    await expect(getTradeRows(page)).toHaveCount(4);
  });

  test('searches notes in any letter case', async ({ page }) => {
    await tapButton(page, 'Filters');

    await fillFields(page, { 'Search notes': 'CHASED' });
    await tapButton(page, 'Show 1 trade');

    await expect(getTradeRows(page)).toContainText('MSFT');
  });

  test('offers to clear a filter that matches nothing', async ({ page }) => {
    await tapButton(page, 'Filters');
    await toggleCheckbox(page, 'Iron condor');
    await tapButton(page, 'Show 0 trades');
    await expectText(page, 'No trades match these filters');

    await tapButton(page, 'Clear filters');

    await expect(getTradeRows(page)).toHaveCount(4);
  });

  test("lists a day's trades when its calendar cell is tapped", async ({ page }) => {
    await selectRadio(page, 'Calendar');

    await tapButton(page, 'Tuesday, Mar 3: −$100.00');

    await expect(getTradeRows(page)).toContainText('MSFT');
  });
});

test.describe('the weekly review', () => {
  test.beforeEach(({ page }) => tapButton(page, "This week's review"));

  test('shows the metrics and their change from the week before', async ({ page }) => {
    await expectStats(page, {
      'Net P&L · Weekly review': '+$300.00',
      Trades: '3, +2',
      'Win rate': '67%, −33 pts',
    });
    await expectText(page, '+$250.00 from the week before');
  });

  test('opens its worst trade', async ({ page }) => {
    await tapButton(page, /· Worst/);

    await expectResult(page, 'Closed · Loss', '−$100.00');
  });

  test('earns 5 XP once', async ({ page }) => {
    await tapButton(page, 'Back');
    await tapButton(page, "This week's review");
    await tapButton(page, 'Back');

    await expectText(page, '· 5 / 200 XP');
  });
});

test.describe('Insights', () => {
  test.beforeEach(({ page }) => tapButton(page, /^Insights/));

  test('shows the statistics of all time', async ({ page }) => {
    await selectRadio(page, 'All time');

    await expect(page.getByRole('group', { name: 'Profit factor: 4.50' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Expectancy: +$87.50' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Max drawdown: −$100.00' })).toBeVisible();
  });

  test('gives the equity curve a text alternative', async ({ page }) => {
    const name = 'Cumulative P&L over 3 trades: low $0.00, high +$300.00, ending at +$300.00';

    await expect(page.getByRole('img', { name })).toBeVisible();
  });

  test('lists the trades behind a habit', async ({ page }) => {
    await tapButton(page, /^Lost past the stop/);

    await expect(getTradeRows(page)).toContainText('MSFT');
  });

  test('lists the trades behind a breakdown row', async ({ page }) => {
    await toggleCheckbox(page, 'Tag');

    await getButton(page, /^breakout/).click();

    await expect(getTradeRows(page)).toContainText('AAPL');
  });
});
