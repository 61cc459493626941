import { closedTrade } from '../test/support/serverClient';
import { setAiMode } from './support/ai';
import { expect, test } from './support/fixtures';
import { expectText, fillFields, getButton, getSheet, launchApp, tapButton } from './support/screen';
import { logStockTrade, saveTrade } from './support/tradeForm';

const ANALYZE = 'Analyze (1 credit)';
const REANALYZE = 'Re-analyze (1 credit)';
const SCORE_RING = { name: /^Score \d+$/ };

test.beforeEach(({ page }) => launchApp(page));

test('an open trade cannot be analyzed', async ({ page }) => {
  await logStockTrade(page, { exitPrice: '' });

  await expect(getButton(page, ANALYZE)).toBeDisabled();
});

test('offline, Analyze is disabled and says "Needs connection"', async ({ page }) => {
  await logStockTrade(page);

  await page.context().setOffline(true);

  await expect(getButton(page, ANALYZE)).toBeDisabled();
  await expectText(page, 'Needs connection');
});

test('without credits, Analyze is disabled', async ({ page, user }) => {
  const analyzedTrade = closedTrade();
  await user.saveAll([analyzedTrade]);
  for (let count = 0; count < 10; count += 1) await user.analyze(analyzedTrade.id);

  await logStockTrade(page);

  await expectText(page, 'Not enough credits.');
  await expect(getButton(page, ANALYZE)).toBeDisabled();
});

test('a double tap on Analyze costs one credit', async ({ page, user }) => {
  await logStockTrade(page);

  await getButton(page, ANALYZE).dblclick();

  await expect(getButton(page, REANALYZE)).toBeEnabled();
  expect(await user.balance()).toBe(9);
});

test('an app restarted during an analysis gets the result by pull', async ({ page, servers, user }) => {
  await setAiMode(servers, { mode: 'delay', delayMs: 1500, ticker: 'SLOW' });
  await logStockTrade(page, { ticker: 'SLOW' });
  const detailUrl = page.url();
  await tapButton(page, ANALYZE);
  await expect.poll(user.balance, { intervals: [50] }).toBe(9);

  await page.goto('about:blank');
  await expect.poll(async () => (await user.pull()).analyses).toMatchObject([{ status: 'done' }]);
  await page.goto(detailUrl);

  await expect(page.getByRole('img', SCORE_RING)).toBeVisible();
});

test('a failed re-analysis keeps the previous card', async ({ page, servers }) => {
  await logStockTrade(page, { ticker: 'FAILS' });
  await tapButton(page, ANALYZE);
  await expect(getButton(page, REANALYZE)).toBeEnabled();
  await setAiMode(servers, { mode: 'malformed', ticker: 'FAILS' });

  await tapButton(page, REANALYZE);

  await expectText(page, 'Analysis failed.');
  await expect(page.getByRole('img', SCORE_RING)).toBeVisible();
});

test('an earlier analysis stays readable after a re-analysis', async ({ page }) => {
  await logStockTrade(page);
  await tapButton(page, ANALYZE);
  await tapButton(page, REANALYZE);

  await tapButton(page, '1 earlier analysis');

  await expect(getSheet(page, '1 earlier analysis').getByRole('img', SCORE_RING)).toBeVisible();
});

test('changing an execution marks the analysis as out of date', async ({ page }) => {
  await logStockTrade(page);
  await tapButton(page, ANALYZE);
  await expect(getButton(page, REANALYZE)).toBeEnabled();

  await tapButton(page, 'Edit trade');
  await fillFields(page, { 'Exit price': '60' });
  await saveTrade(page);

  await expectText(page, 'This analysis is out of date');
});

test('a review summary costs 2 credits and stays readable without the server', async ({
  page,
  servers,
  user,
}) => {
  await user.saveAll([closedTrade()]);
  await page.goto('/review/month/2026-03-01');
  await tapButton(page, 'Write summary (2 credits)');
  await expectText(page, '8 credits left');
  const { reviews } = await user.pull();

  await page.route(`${servers.api.url}/**`, (route) => route.abort());
  await page.reload();

  await expectText(page, reviews[0].aiSummary);
});
