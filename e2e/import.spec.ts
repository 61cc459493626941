import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import Papa from 'papaparse';
import { buildSheet, readFixture } from '../test/support/importJournal';
import { newUser, save } from '../test/support/serverClient';
import { close, leg, open, trade } from '../test/support/trades';
import { expectAccessibleScreen } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getSheet,
  getTradeRows,
  launchApp,
  openTab,
  selectRadio,
  tapButton,
  toggleCheckbox,
  waitUntilSynced,
} from './support/screen';
import { expectResult } from './support/tradeForm';

const BUY = '2026-03-02,09:31:27,F,Buy,100,10,';
const SELL = '2026-03-03,10:00:00,F,Sell,100,11,';

async function pickFile(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name: 'history.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function previewFile(page: Page, text: string) {
  await page.goto('/import');
  await pickFile(page, text);
}

async function confirmImport(page: Page) {
  await tapButton(page, /^Import \d+ trades?$/);
  await expectText(page, /^\d+ trades? imported$/);
}

async function importFile(page: Page, text: string) {
  await previewFile(page, text);
  await confirmImport(page);
  await tapButton(page, 'Open the Journal');
}

async function shareExport(page: Page, buttonLabel: string) {
  const download = page.waitForEvent('download');
  await tapButton(page, buttonLabel);
  return readFile(await (await download).path(), 'utf8');
}

test.describe('import', () => {
  test('the preview shows the totals and every skipped row', async ({ page }) => {
    await previewFile(page, readFixture('tastytrade.csv'));
    await expectText(page, '+$172.86');
    await expectStats(page, { New: '3', Extended: '0', 'Already in': '0' });
    await expectAccessibleScreen(page);

    await selectRadio(page, 'Left out · 3');
    for (const text of ['Futures · 1', 'Line 7', 'Line 13', 'Line 16']) await expectText(page, text);
    await expectAccessibleScreen(page);
  });

  test('a tastytrade file reaches the Journal, the reviews and a second device', async ({
    page,
    addDevice,
  }) => {
    await importFile(page, readFixture('tastytrade.csv'));
    await expect(getTradeRows(page)).toHaveCount(3);

    await openTab(page, 'Dashboard');
    await waitUntilSynced(page);
    await page.goto('/review/month/2026-03-01');
    await expectText(page, '+$172.86');

    const tablet = await addDevice();
    await launchApp(tablet);
    await expect(getButton(tablet, /^SPX, Vertical spread.*−\$208\.44/)).toBeVisible();
  });

  test('a file imports with no connection', async ({ page }) => {
    await page.goto('/import');
    await expect(getButton(page, 'Choose a file')).toBeVisible();
    await expectAccessibleScreen(page);
    await page.context().setOffline(true);
    await pickFile(page, buildSheet(BUY, SELL));
    await confirmImport(page);
    await tapButton(page, 'Open the Journal');
    await expect(getButton(page, /^F, .*\+\$100\.00/)).toBeVisible();
  });

  test('a New York time is shown in the time zone of the device', async ({ addDevice }) => {
    const phone = await addDevice({ timezoneId: 'Europe/Rome' });
    await importFile(phone, 'Symbol,DateTime,Quantity,TradePrice\nAAPL,20260918;085905,10,200');
    await getTradeRows(phone, 'AAPL').click();
    await expectText(phone, /14:59/);
  });

  test('an unknown layout imports once its columns are matched', async ({ page }) => {
    await previewFile(page, readFixture('unknown-layout.csv'));
    await tapButton(page, 'Preview');
    await expectText(page, 'No column is matched to: Date, Symbol, Quantity, Price.');
    await expectAccessibleScreen(page);

    const columnsByField = {
      Date: 'Handelstag · 13.03.2026',
      Symbol: 'Wertpapier · MSFT',
      Quantity: 'Stück · 10',
      Price: 'Kurs · 400,50',
      Fees: 'Gebühr · 1,00',
    };
    for (const [field, column] of Object.entries(columnsByField)) {
      await tapButton(page, new RegExp(`^${field}: `));
      await selectRadio(getSheet(page, field), column);
      await expect(getSheet(page, field)).toBeHidden();
    }
    await tapButton(page, 'Preview');
    await expectText(page, '+$93.00');
  });

  test('an ambiguous date is read as the user answers', async ({ page }) => {
    await previewFile(page, buildSheet('03/04/2025,,F,Buy,100,10,'));
    await expectText(page, 'Is the day or the month first?');
    await expectAccessibleScreen(page);
    await tapButton(page, /^Day first/);
    await expectText(page, 'Long stock · Open · Apr 3, 2025');
  });

  test('a file that is not a trade history is refused', async ({ page }) => {
    await previewFile(page, 'Name,Email,City\nAda,ada@example.com,London');
    await expectText(page, /It isn't a trade history/);
    await expectAccessibleScreen(page);
  });

  test('the preview says that a deleted trade stays deleted', async ({ page }) => {
    await importFile(page, buildSheet(BUY, SELL));
    await getTradeRows(page, 'F').click();
    await tapButton(page, 'Delete trade');
    await tapButton(page.getByRole('dialog'), 'Delete');
    await expect(getButton(page, 'Undo')).toBeVisible();

    await previewFile(page, buildSheet(BUY, SELL));
    await expectText(page, '2 rows belong to trades that you deleted. They stay deleted.');
    await expectText(page, 'Nothing new to import');
  });

  test('an import is undone after a restart, and its file then imports afresh', async ({ page }) => {
    await importFile(page, readFixture('tastytrade.csv'));
    await page.goto('/import');
    await tapButton(page, 'Undo this import');
    await tapButton(page, 'Undo import');
    await expectText(page, 'The import was undone');
    await expect(getButton(page, 'Undo this import')).toBeHidden();

    await pickFile(page, readFixture('tastytrade.csv'));
    await expectStats(page, { New: '3', 'Already in': '0' });
  });

  test('notes that arrive by sync during the preview survive the import', async ({ page, user }) => {
    const position = trade([leg('buy stock', open(100, 10))], { ticker: 'F' });
    const firstVersion = save(position);
    await user.push(firstVersion);
    await launchApp(page);
    await previewFile(page, buildSheet(SELL));
    await expectStats(page, { Extended: '1' });

    const pullWithNotes = page.waitForResponse(
      async (response) =>
        response.url().includes('/sync/pull') && (await response.text()).includes('From the tablet'),
    );
    await user.push(save({ ...position, notes: 'From the tablet' }, firstVersion.id));
    await pullWithNotes;
    await confirmImport(page);
    await page.goto(`/trade/${position.id}`);
    await expectResult(page, 'Closed · Win', '+$100.00');
    await expectText(page, 'From the tablet');
  });
});

test.describe('export', () => {
  const createWin = (ticker: string) =>
    trade([leg('buy stock', open(100, 50), close(100, 55))], { ticker, notes: 'Clean breakout' });

  test.beforeEach(async ({ page, user }) => {
    await user.push(save(createWin('AAPL')), save(createWin('MSFT')));
    await launchApp(page);
  });

  test("the export from a filtered Journal holds only the filter's trades", async ({ page }) => {
    await openTab(page, 'Journal');
    await tapButton(page, 'Filters');
    await fillFields(page, { Ticker: 'msft' });
    await tapButton(page, 'Dismiss');
    await tapButton(page, /^Export/);
    await selectRadio(page, /^Trades \(CSV\)/);
    await expectAccessibleScreen(page);

    const text = await shareExport(page, 'Share 1 trade');
    expect(Papa.parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
      { Ticker: 'MSFT', 'Net P&L': '500' },
    ]);
  });

  test('a backup restores into an empty account', async ({ page, addDevice, servers }) => {
    await page.goto('/export');
    await selectRadio(page, /^Backup/);
    const backup = await shareExport(page, 'Share 2 trades');

    const otherAccount = await addDevice({ user: await newUser(servers.api) });
    await importFile(otherAccount, backup);
    await expect(getTradeRows(otherAccount)).toHaveCount(2);
    await getTradeRows(otherAccount, 'MSFT').click();
    await expectText(otherAccount, 'Clean breakout');
  });
});

test.describe('merge and split', () => {
  const shortPut = leg('sell put 100', open(1, 3), close(1, 1));
  const longPut = leg('buy put 95', open(1, 1), close(1, 0.5));

  async function openRegroup(page: Page, user, trades) {
    await user.push(...trades.map((each) => save(each)));
    await launchApp(page);
    await page.goto(`/trade/${trades[0].id}`);
    await tapButton(page, 'Merge or split');
  }

  async function mergePuts(page: Page, user) {
    await openRegroup(page, user, [trade([shortPut]), trade([longPut])]);
    await toggleCheckbox(page, /Long 95 put/);
    await expectText(page, 'Becomes: Vertical spread');
    await expectAccessibleScreen(page);
    await tapButton(page, 'Merge 1 trade into this one');
    await expectResult(page, 'Closed · Win', '+$150.00');
  }

  test('two puts merge into one spread', async ({ page, user }) => {
    await mergePuts(page, user);
    await page.goto('/journal');
    await expect(getTradeRows(page)).toHaveCount(1);
  });

  test('a merge can be undone', async ({ page, user }) => {
    await mergePuts(page, user);
    await tapButton(page, 'Undo');
    await expectResult(page, 'Closed · Win', '+$200.00');
    await page.goto('/journal');
    await expect(getTradeRows(page)).toHaveCount(2);
  });

  test('a leg splits off after a warning that the stop is cleared', async ({ page, user }) => {
    await openRegroup(page, user, [trade([shortPut, longPut], { plannedStop: '4' })]);
    await selectRadio(page, 'Split');
    await toggleCheckbox(page, /95 put/);
    await expectAccessibleScreen(page);
    await tapButton(page, 'Split off 1 leg');
    await expectText(page, /stop and target no longer fit/);
    await tapButton(page, 'Split');
    await expectResult(page, 'Closed · Win', '+$200.00');

    await page.goto('/journal');
    await expect(getButton(page, /^AAPL, Long put.*−\$50\.00/)).toBeVisible();
  });
});
