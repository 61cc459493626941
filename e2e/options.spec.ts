import { leg, open, trade } from '../test/support/trades';
import { expect, test } from './support/fixtures';
import {
  expectStats,
  expectText,
  fillFields,
  getButton,
  getGroup,
  getTradeRows,
  launchApp,
  openTab,
  pickDate,
  tapButton,
  toggleCheckbox,
} from './support/screen';
import { expectResult, fillOptionTrade, logOptionTrade, saveSheet, saveTrade } from './support/tradeForm';

const PAST_DATES = { openedAt: '2026-03-02T10:00', expiry: '2026-03-20' };
const SHORT_PUT = { ...PAST_DATES, strategy: 'Cash-secured put', strikes: ['50'], prices: ['2'] };
const CONDOR = {
  strategy: 'Iron condor',
  expiry: '2030-01-18',
  contracts: '2',
  strikes: ['570', '575', '600', '605'],
};

test.beforeEach(({ page }) => launchApp(page));

test('a condor closed on the call side realizes 70, and 170 once the puts expire', async ({ page }) => {
  await logOptionTrade(page, {
    ...PAST_DATES,
    strategy: 'Iron condor',
    strikes: ['170', '175', '210', '215'],
    prices: ['1', '2', '2', '1'],
  });

  await tapButton(page, 'Close position');
  await toggleCheckbox(page, /^Long 170 put/);
  await toggleCheckbox(page, /^Short 175 put/);
  await fillFields(page, { 'Exit price, Short 210 call': '0.50', 'Exit price, Long 215 call': '0.20' });
  await saveSheet(page, 'Close position');
  await expectResult(page, 'Open', '+$70.00');

  await tapButton(page, 'Expired');
  await saveSheet(page, 'Expired');
  await expectResult(page, 'Closed · Win', '+$170.00');
});

test('adding a tag to an expired put leaves its 48.78 unchanged', async ({ page }) => {
  await fillOptionTrade(page, { ...SHORT_PUT, prices: ['0.50'] });
  await fillFields(page, { Fees: '1.22' });
  await saveTrade(page);
  await tapButton(page, 'Expired');
  await saveSheet(page, 'Expired');
  await expectResult(page, 'Closed · Win', '+$48.78');

  await tapButton(page, 'Edit trade');
  await tapButton(page, 'Stop, target, tags and notes');
  await fillFields(page, { 'Setup tags': 'premium' });
  await saveTrade(page);

  await expectText(page, /^premium$/);
  await expectResult(page, 'Closed · Win', '+$48.78');
});

test('two long calls that expire lose 300 on the expiry date', async ({ page }) => {
  await logOptionTrade(page, {
    ...PAST_DATES,
    strategy: 'Long call',
    contracts: '2',
    strikes: ['100'],
    prices: ['1.50'],
  });

  await tapButton(page, 'Expired');
  await saveSheet(page, 'Expired');

  await expectResult(page, 'Closed · Loss', '−$300.00');
  await tapButton(page, 'Back');
  await openTab(page, 'Journal');
  await expectText(page, 'Friday, Mar 20, 2026');
});

test('a wheel from a 50 put to a 52 call is one trade of +500', async ({ page }) => {
  await logOptionTrade(page, SHORT_PUT);
  await tapButton(page, 'Assigned or exercised');
  await saveSheet(page, 'Assigned or exercised');

  await tapButton(page, 'Add leg');
  await pickDate(page, 'Expiry', '2026-04-17');
  await fillFields(page, { Strike: '52', 'Entry price': '1' });
  await saveSheet(page, 'Add leg');
  await expectStats(page, { 'Break-even per share, after premiums': '47.00' });

  await tapButton(page, 'Assigned or exercised');
  await saveSheet(page, 'Assigned or exercised');
  await expectResult(page, 'Closed · Win', '+$500.00');
});

test('a 5000 put sold at 10 and settled at 4985 loses 500', async ({ page }) => {
  await logOptionTrade(page, { ...SHORT_PUT, ticker: 'SPX', strikes: ['5000'], prices: ['10'] });

  await tapButton(page, 'Cash settled');
  await fillFields(page, { 'Settlement price': '4985' });
  await expectStats(page, { 'Realized P&L': '−$500.00' });
  await saveSheet(page, 'Cash settled');

  await expectResult(page, 'Closed · Loss', '−$500.00');
});

test('a rolled put is one trade of +200', async ({ page }) => {
  await logOptionTrade(page, SHORT_PUT);

  await tapButton(page, 'Roll');
  await fillFields(page, { 'Exit price': '3', 'New price for Short 50 put': '3.50' });
  await pickDate(page, 'New expiry', '2030-01-18');
  await saveSheet(page, 'Roll');
  await tapButton(page, 'Close position');
  await fillFields(page, { 'Exit price': '0.50' });
  await saveSheet(page, 'Close position');

  await expectResult(page, 'Closed · Win', '+$200.00');
  await expectText(page, /^Rolled$/);
});

test('an expired position is settled in three taps from the Dashboard', async ({ page, user }) => {
  await user.saveAll([trade([leg('sell call 100 2026-03-20', open(2, 1.5))])]);
  await launchApp(page);

  await tapButton(page, '1 expired position to settle');
  await tapButton(page, 'Expired');
  await tapButton(page, 'Save');

  await expectResult(page, 'Closed · Win', '+$300.00');
});

test('an expiry can be undone after it has synced, without a conflict', async ({ page, user }) => {
  await logOptionTrade(page, SHORT_PUT);
  await tapButton(page, 'Expired');
  await saveSheet(page, 'Expired');
  await expect
    .poll(() => user.pull(), { intervals: [100] })
    .toMatchObject({ trades: [{ status: 'closed' }] });

  await tapButton(page, 'Undo');

  await expectResult(page, 'Open', '$0.00');
  await expect.poll(() => user.pull()).toMatchObject({ trades: [{ status: 'open' }], conflicts: [] });
});

test('the form shows the payoff of two condors sold for 1.50', async ({ page }) => {
  await fillOptionTrade(page, { ...CONDOR, prices: ['0.85', '1.65', '1.30', '0.60'] });

  await expectStats(page, {
    'Net credit': '1.50 · $300.00',
    'Max profit': '+$300',
    'Max loss': '−$700',
    Breakevens: '573.50 · 601.50',
  });
});

test('a spread is entered and closed by its net price alone', async ({ page }) => {
  await fillOptionTrade(page, CONDOR);
  await toggleCheckbox(page, 'Net price only');
  await fillFields(page, { 'Net price': '1.50' });
  await saveTrade(page);

  await tapButton(page, 'Close position');
  await fillFields(page, { 'Net price': '0.75' });
  await saveSheet(page, 'Close position');

  await expectResult(page, 'Closed · Win', '+$150.00');
});

test('a calendar spread gets an explanation instead of a payoff diagram', async ({ page, user }) => {
  const legs = [leg('sell call 100 2030-01-18', open(1, 2)), leg('buy call 100 2030-02-15', open(1, 3))];
  await user.saveAll([trade(legs, { strategy: 'calendar' })]);
  await launchApp(page);

  await getTradeRows(page).click();

  await expectText(page, "the payoff depends on the later option's value");
  await expect(getGroup(page, /^Max profit/)).toHaveCount(0);
});

test('the form offers the strategy that the legs make', async ({ page }) => {
  await fillOptionTrade(page, {
    strategy: 'Strangle',
    expiry: '2030-01-18',
    strikes: ['100', '100'],
    prices: ['2', '2'],
  });

  await tapButton(page, 'Use Straddle');

  await expect(getButton(page, 'Strategy: Straddle')).toBeVisible();
});

test('open positions are listed by nearest expiry', async ({ page, user }) => {
  await user.saveAll([
    trade([leg('buy stock', open(10, 50))], { ticker: 'KO' }),
    trade([leg('buy call 100 2030-02-15', open(1, 2))], { ticker: 'MSFT' }),
    trade([leg('buy call 100 2030-01-18', open(1, 2))], { ticker: 'SPY' }),
  ]);

  await launchApp(page);

  await expect(getTradeRows(page)).toContainText(['SPY', 'MSFT', 'KO']);
});
