import { test as baseTest, expect, type Page } from '@playwright/test';
import { newUser } from '../../test/support/serverClient';
import { createDevice, type DeviceOptions } from './browser';
import { startServers, type Servers } from './servers';

interface TestFixtures {
  /** A new account, with an HTTP client for seeding and inspecting it. */
  user: Awaited<ReturnType<typeof newUser>>;
  /** Adds a device that is signed in as `user`, unless the options say otherwise. */
  addDevice(options?: DeviceOptions): Promise<Page>;
}

/** `page` is the user's first device. An uncaught error on any device fails the test. */
export const test = baseTest.extend<TestFixtures, { servers: Servers }>({
  servers: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const servers = await startServers();
      await provide(servers);
      await servers.close();
    },
    { scope: 'worker' },
  ],

  user: async ({ servers }, provide) => provide(await newUser(servers.api)),

  addDevice: async ({ browser, servers, user }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (options) => {
      const page = await createDevice(browser, servers, { user, ...options });
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(uncaughtErrors).toEqual([]);
  },

  page: async ({ addDevice }, provide) => provide(await addDevice()),
});

export { expect };
