import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getGroup(scope: Scope, name: Name): Locator {
  return scope.getByRole('group', { name, exact: true });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title, exact: true });
}

/** Matches only text on the current screen: the navigator keeps earlier screens mounted and aria-hidden. */
function getText(page: Page, text: Name): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden=true] *)'));
}

/** A list row, whose accessible name is "ticker, strategy · status, P&L, score, flag". */
export function getTradeRows(page: Page, tickerPattern = '[A-Z.]+'): Locator {
  return getButton(page, new RegExp(`^${tickerPattern}, `));
}

export async function tapButton(scope: Scope, name: Name): Promise<void> {
  await getButton(scope, name).click();
}

export async function selectRadio(scope: Scope, name: string): Promise<void> {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function toggleCheckbox(scope: Scope, name: Name): Promise<void> {
  await scope.getByRole('checkbox', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function fillFields(scope: Scope, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

/** `value` is `yyyy-MM-dd`, or `yyyy-MM-ddTHH:mm` for a timestamp. */
export async function pickDate(page: Page, label: string, value: string, scope: Scope = page): Promise<void> {
  await tapButton(scope, new RegExp(`^${label}: `));
  const sheet = getSheet(page, label);
  await sheet.locator('input').fill(value);
  await tapButton(sheet, 'Done');
  await expect(sheet).toBeHidden();
}

export async function expectStats(page: Page, expectedByLabel: Record<string, string>): Promise<void> {
  for (const [label, expected] of Object.entries(expectedByLabel)) {
    await expect(getGroup(page, `${label}: ${expected}`)).toBeVisible();
  }
}

export async function expectText(page: Page, text: Name): Promise<void> {
  await expect(getText(page, text).first()).toBeVisible();
}

/** Starts the app on the Dashboard and waits until a pull has been applied. */
export async function launchApp(page: Page): Promise<void> {
  const pull = page.waitForResponse(/\/sync\/pull/);
  await page.goto('/');
  await pull;
  await waitUntilSynced(page);
}

/** The Dashboard must be the current screen. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect(getButton(page, 'Synced')).toBeVisible({ timeout: 30_000 });
}
