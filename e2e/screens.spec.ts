import type { Page } from '@playwright/test';
import { item, newAddress, save } from '../test/support/serverClient';
import { expectAccessibleScreen } from './support/accessibility';
import { createExtremeJournal } from './support/extremeJournal';
import { expect, test } from './support/fixtures';
import { expectText, getField, launchApp, selectRadio, tapButton } from './support/screen';
import { requestCode } from './support/signIn';

interface ScreenCase {
  path: string;
  interact?(page: Page): Promise<void>;
  /** Text that shows once the screen has rendered. */
  expectedText: string | RegExp;
}

const SMALLEST_VIEWPORT = { width: 320, height: 568 };
const { win, loss, openCondor } = createExtremeJournal();
const CONDOR_PATH = `/trade/${openCondor.id}`;

const SCREENS: Record<string, ScreenCase> = {
  Dashboard: { path: '/', expectedText: 'Open positions' },
  Journal: { path: '/journal', expectedText: 'Monday, Mar 2' },
  Calendar: {
    path: '/journal',
    interact: (page) => selectRadio(page, 'Calendar'),
    expectedText: 'March 2026',
  },
  Filters: { path: '/journal', interact: (page) => tapButton(page, 'Filters'), expectedText: 'Setup tags' },
  Reviews: { path: '/reviews', expectedText: '50% won' },
  Review: { path: '/review/week/2026-03-02', expectedText: 'Best and worst' },
  Insights: { path: '/insights', expectedText: 'Profit factor' },
  Progress: { path: '/progress', expectedText: '+15 XP' },
  Settings: { path: '/settings', expectedText: 'Last sync' },
  Conflicts: { path: '/conflicts', expectedText: 'The other version' },
  'A closed trade': { path: `/trade/${win.id}`, expectedText: 'Strengths' },
  'An open trade': { path: CONDOR_PATH, expectedText: 'Max profit' },
  'The roll sheet': {
    path: CONDOR_PATH,
    interact: (page) => tapButton(page, 'Roll'),
    expectedText: 'New expiry',
  },
  'The delete dialog': {
    path: CONDOR_PATH,
    interact: (page) => tapButton(page, /^Delete/),
    expectedText: 'You keep the XP',
  },
  'The edit form': { path: `${CONDOR_PATH}/edit`, expectedText: 'Max profit' },
  'A form with errors': {
    path: '/trade/new',
    interact: (page) => tapButton(page, 'Save'),
    expectedText: 'Enter a price',
  },
};

for (const theme of ['trader', 'adventurer']) {
  for (const [name, { path, interact, expectedText }] of Object.entries(SCREENS)) {
    test(`${name} is accessible and fits the smallest phone in the ${theme} theme`, async ({
      addDevice,
      user,
    }) => {
      const conflictingEdit = save({ ...loss, notes: 'Edited on a second device' });
      const themeChange = item('profile', 'upsert', user.userId, { theme, updatedAt: win.updatedAt });
      await user.saveAll([win, loss, openCondor]);
      await user.push(conflictingEdit, themeChange);
      await user.analyze(win.id);
      const page = await addDevice({ viewport: SMALLEST_VIEWPORT });
      await page.clock.setSystemTime('2026-03-05T17:00:00Z');
      await launchApp(page);

      await page.goto(path);
      await interact?.(page);

      await expectText(page, expectedText);
      await expectAccessibleScreen(page);
    });
  }
}

test('each Sign-in step is accessible and fits the smallest phone', async ({ addDevice }) => {
  const page = await addDevice({ user: undefined, viewport: SMALLEST_VIEWPORT });

  await page.goto('/');
  await expectText(page, 'Right to the cent');
  await expectAccessibleScreen(page);

  await requestCode(page, newAddress());
  await expect(getField(page, 'Code')).toBeVisible();
  await expectAccessibleScreen(page);
});
