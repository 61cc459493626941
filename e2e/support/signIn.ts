import { expect, type Page } from '@playwright/test';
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
  const response = await fetch(`${servers.api.url}/dev/inbox?${new URLSearchParams({ email })}`);
  const { code } = await response.json();
  await fillFields(page, { Code: code });
  await waitUntilSynced(page);
}
