import { screen } from '@testing-library/react-native';
import { launchSignedInApp } from '../../../../test/support/app';
import { openRoute, pressControl } from '../../../../test/support/appActions';
import { buildSheet } from '../../../../test/support/importJournal';

const CLOSED_TRADE_CSV = buildSheet('2026-03-02,,F,Buy,100,10,', '2026-03-03,,F,Sell,100,11,');

/** Opens the import screen and picks a file whose content comes from `readText`. */
async function pickFile(readText) {
  const app = await launchSignedInApp();
  app.files.pick.mockResolvedValue({ name: 'history.csv', size: 100, text: readText });
  await openRoute('/import');
  await pressControl('Choose a file');
  return app;
}

test('a file that cannot be read is refused with advice', async () => {
  await pickFile(() => Promise.reject(new Error('No such file')));
  expect(screen.getByText(/If it is in cloud storage/)).toBeVisible();
});

test('an exception in the importer is reported and shown as an app error', async () => {
  const { crashes } = await pickFile(async () => undefined);
  expect(screen.getByText(/Tickquill hit an error/)).toBeVisible();
  expect(crashes.report).toHaveBeenCalledWith(expect.any(TypeError), 'import');
});

test('Back returns from the preview to the first step', async () => {
  await pickFile(async () => CLOSED_TRADE_CSV);
  await pressControl('Back');
  expect(screen.getByText("Choose your broker's file")).toBeVisible();
});

test('an import that fails on a full disk shows the error and can be retried', async () => {
  const { disk } = await pickFile(async () => CLOSED_TRADE_CSV);
  disk.refuses = (call) => call === 'write';
  await pressControl('Import 1 trade');
  expect(screen.getByText(/Free some storage/)).toBeVisible();

  disk.refuses = () => false;
  await pressControl('Import 1 trade');
  expect(screen.getByText('1 trade imported')).toBeVisible();
});
