import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import which from 'which';
import { API_URL_KEY, SESSION_KEY } from '../../dev/web/localStorageKeys';
import type { Servers } from './servers';

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts the device signed in as this user. */
  user?: { token: string; userId: string };
}

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) => which.sync(command, { nothrow: true }) ?? [])[0],
};

/** Creates a page with storage of its own, like a phone with a fresh install. The caller navigates it. */
export async function createDevice(
  browser: Browser,
  servers: Servers,
  { user, ...contextOptions }: DeviceOptions = {},
): Promise<Page> {
  const localStorage = [{ name: API_URL_KEY, value: servers.api.url }];
  if (user) {
    localStorage.push({
      name: SESSION_KEY,
      value: JSON.stringify({ token: user.token, userId: user.userId }),
    });
  }
  const context = await browser.newContext({
    baseURL: servers.webUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: servers.webUrl, localStorage }] },
    ...contextOptions,
  });
  return context.newPage();
}
