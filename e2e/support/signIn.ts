import { expect, type Page } from '@playwright/test';
import type { SentCode } from '../../dev/api/inbox';
import { call } from '../../test/support/serverClient';
import { fillFields, getField, tapButton, waitUntilSynced } from './screen';
import type { Servers } from './servers';

/** Goes from the Sign-in screen to the code field. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await tapButton(page, 'Sign in');
  await fillFields(page, { 'E-mail address': email });
  await tapButton(page, 'Send code');
}

export async function signIn(page: Page, servers: Servers, email: string): Promise<void> {
  await requestCode(page, email);
  await expect(getField(page, 'Code')).toBeVisible();
  const { body } = await call<SentCode>(servers.api.url, `GET /dev/inbox?${new URLSearchParams({ email })}`);
  await fillFields(page, { Code: body.code });
  await waitUntilSynced(page);
}
