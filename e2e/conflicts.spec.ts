import type { Page } from '@playwright/test';
import { closedTrade } from '../test/support/serverClient';
import { expect, test } from './support/fixtures';
import {
  expectText,
  fillFields,
  getGroup,
  getTradeRows,
  launchApp,
  openTab,
  tapButton,
  waitUntilSynced,
} from './support/screen';
import { saveTrade } from './support/tradeForm';

async function editExitPrice(page: Page, price: string) {
  await getTradeRows(page).click();
  await tapButton(page, 'Edit trade');
  await fillFields(page, { 'Exit price': price });
  await saveTrade(page);
  await tapButton(page, 'Back');
}

async function reconnectDevice(page: Page) {
  await page.context().setOffline(false);
  await waitUntilSynced(page);
}

test.beforeEach(async ({ page, user }) => {
  await user.saveAll([closedTrade()]);
  await launchApp(page);
});

test.describe('after concurrent edits to exit prices of 56 and, later, 57', () => {
  test.beforeEach(async ({ page, addDevice }) => {
    await page.context().setOffline(true);
    await editExitPrice(page, '56');
    const secondDevice = await addDevice();
    await launchApp(secondDevice);
    await editExitPrice(secondDevice, '57');
    await waitUntilSynced(secondDevice);
    await reconnectDevice(page);
  });

  test('the Journal shows the newer edit, flagged as a conflict', async ({ page }) => {
    await openTab(page, 'Journal');

    await expect(getTradeRows(page)).toHaveAccessibleName(/\+\$698\.00.*Has a conflict$/);
  });

  test('the older edit can be chosen offline, and the choice syncs', async ({ page, user }) => {
    await tapButton(page, 'Compare');
    await page.context().setOffline(true);
    const otherVersion = getGroup(page, 'The other version');
    await expect(otherVersion).toContainText('Sell 100 shares @ 56.00');

    await tapButton(otherVersion, 'Keep this version');
    await reconnectDevice(page);

    expect((await user.pull()).trades).toMatchObject([{ realizedPnl: '598' }]);
  });

  test('both edits can be kept as two trades', async ({ page }) => {
    await tapButton(page, 'Compare');

    await tapButton(page, 'Keep both as two trades');

    await expect(getTradeRows(page)).toHaveCount(2);
  });
});

test('an edit that lost to a delete can be restored', async ({ page, addDevice }) => {
  await page.context().setOffline(true);
  await editExitPrice(page, '56');
  const secondDevice = await addDevice();
  await launchApp(secondDevice);
  await getTradeRows(secondDevice).click();
  await tapButton(secondDevice, 'Delete trade');
  await tapButton(secondDevice, 'Delete');
  await waitUntilSynced(secondDevice);
  await reconnectDevice(page);

  await tapButton(page, 'Compare');
  await expectText(page, 'edited on one device and deleted on another');
  await tapButton(page, 'Keep this version');

  await expect(getTradeRows(page)).toHaveAccessibleName(/\+\$598\.00/);
});

test('consecutive edits on two devices cause no conflict', async ({ page, addDevice, user }) => {
  await editExitPrice(page, '56');
  await waitUntilSynced(page);
  const secondDevice = await addDevice();
  await launchApp(secondDevice);

  await editExitPrice(secondDevice, '57');
  await waitUntilSynced(secondDevice);

  expect(await user.pull()).toMatchObject({ trades: [{ realizedPnl: '698' }], conflicts: [] });
});
