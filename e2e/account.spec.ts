import type { Page } from '@playwright/test';
import { closedTrade, newAddress } from '../test/support/serverClient';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getTradeRows,
  launchApp,
  openTab,
  selectRadio,
  tapButton,
} from './support/screen';
import { requestCode, signIn } from './support/signIn';
import { logStockTrade } from './support/tradeForm';

async function logTradeOffline(page: Page) {
  await launchApp(page);
  await page.context().setOffline(true);
  await logStockTrade(page);
  await tapButton(page, 'Back');
}

test('a wrong code is refused with a message', async ({ addDevice }) => {
  const page = await addDevice({ user: undefined });
  await page.goto('/');
  await requestCode(page, newAddress());

  await fillFields(page, { Code: '00000000' });

  await expectText(page, 'That code is wrong or has expired.');
});

test('an unreachable server is reported on Sign-in', async ({ addDevice }) => {
  const page = await addDevice({ user: undefined });
  await page.route('**/auth/code', (route) => route.abort());
  await page.goto('/');

  await requestCode(page, newAddress());

  await expectText(page, "The server can't be reached.");
});

test('signing out with an unsynced change asks before discarding it', async ({ page }) => {
  await logTradeOffline(page);
  await tapButton(page, 'Settings');

  await tapButton(page, 'Sign out');

  await expectText(page, "1 change hasn't synced");
  await tapButton(page, 'Stay signed in');
  await expectStats(page, { 'Changes waiting': '1' });
});

test('signing out returns to Sign-in', async ({ page, user }) => {
  await user.saveAll([closedTrade()]);
  await launchApp(page);
  await tapButton(page, 'Settings');

  await tapButton(page, 'Sign out');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test.describe('after the session is revoked with a trade in the outbox', () => {
  test.beforeEach(async ({ page, user }) => {
    await logTradeOffline(page);
    await user.send('DELETE /auth/session');
    await tapButton(page, 'Offline');
    await page.context().setOffline(false);
    await expectText(page, 'Your session has ended.');
  });

  test('the same user signs in again and the trade syncs', async ({ page, servers, user }) => {
    await signIn(page, servers, user.email);

    await expect(getTradeRows(page)).toHaveAccessibleName(/Not analyzed$/);
  });

  test('another user sees an empty journal', async ({ page, servers }) => {
    await signIn(page, servers, newAddress());
    await openTab(page, 'Journal');

    await expectText(page, 'No trades yet');
  });
});

test('a deleted account starts empty at the next sign-in', async ({ page, servers, user }) => {
  await user.saveAll([closedTrade()]);
  await launchApp(page);
  await tapButton(page, 'Settings');

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete everything');

  await expectText(page, 'Your account and everything in it were deleted.');
  await signIn(page, servers, user.email);
  await expectText(page, 'Bring your history');
});

test('the theme applies after a restart without the server', async ({ page, servers }) => {
  await page.route(`${servers.api.url}/**`, (route) => route.abort());
  await page.goto('/settings');
  await selectRadio(page, 'Adventurer');
  await expectText(page, 'Import quests');

  await page.goto('/');

  await expect(getButton(page, 'Log quest')).toBeVisible();
});

test('the theme and the currency symbol sync to a second device', async ({ page, addDevice, user }) => {
  await user.saveAll([closedTrade()]);
  await page.goto('/settings');
  await selectRadio(page, 'Adventurer');
  await tapButton(page, /^Currency symbol/);
  await tapButton(page, '€');
  await expect.poll(async () => (await user.pull()).profile.currencySymbol).toBe('€');

  const secondDevice = await addDevice();
  await launchApp(secondDevice);

  await expectText(secondDevice, 'Recent quests');
  await expectText(secondDevice, '+€498.00');
});

test('the contact e-mail is stored on the profile', async ({ page, user }) => {
  await page.goto('/settings');

  await tapButton(page, /^Contact e-mail/);
  await fillFields(page, { 'E-mail address': 'contact@example.com' });
  await tapButton(page, 'Save');

  await expect.poll(async () => (await user.pull()).profile.contactEmail).toBe('contact@example.com');
});
