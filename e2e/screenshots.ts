import { chromium, type Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { nextFriday } from 'date-fns/nextFriday';
import { THEME_NAMES } from '@domain/settings';
import { seedDemoAccount } from '../dev/seedDemoAccount';
import { item, newUser } from '../test/support/serverClient';
import { createDevice, LAUNCH_OPTIONS } from './support/browser';
import { getButton, launchApp, openTab, selectRadio, tapButton } from './support/screen';
import { startServers } from './support/servers';
import { fillOptionTrade } from './support/tradeForm';
import { exportWebBundle } from './support/webBundle';

const RENDER_DELAY_MS = 800;

/** Regenerates the README's screenshots from the demo journal. */
async function captureAllThemes() {
  await exportWebBundle();
  const servers = await startServers();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const theme of THEME_NAMES) {
    const user = await newUser(servers.api);
    await seedDemoAccount(servers.api, user.email);
    await user.push(item('profile', 'upsert', user.userId, { theme, updatedAt: new Date().toISOString() }));
    await captureScreens(await createDevice(browser, servers, { user }), theme);
  }
  await browser.close();
  await servers.close();
}

async function captureScreens(page: Page, theme: string) {
  async function saveScreenshot(name: string) {
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `docs/screenshots/${theme}-${name}.png` });
  }

  await launchApp(page);
  await saveScreenshot('dashboard');

  await getButton(page, /Score \d/)
    .first()
    .click();
  await saveScreenshot('detail');
  await tapButton(page, 'Back');

  await openTab(page, 'Journal');
  await selectRadio(page, 'Calendar');
  await tapButton(page, 'Earlier');
  await saveScreenshot('calendar');

  await fillOptionTrade(page, {
    strategy: 'Iron condor',
    expiry: format(nextFriday(new Date()), 'yyyy-MM-dd'),
    contracts: '2',
    strikes: ['570', '575', '600', '605'],
    prices: ['0.85', '1.65', '1.30', '0.60'],
  });
  await saveScreenshot('form');
}

void captureAllThemes();
