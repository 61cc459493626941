import { inspect } from 'node:util';
import { fireEvent, screen } from '@testing-library/react-native';
import * as ExpoLinking from 'expo-linking';
import { BackHandler, Linking, Modal, Platform } from 'react-native';
import { groupParam } from '@/lib/navigation';
import { routes } from '@/routes';
import { launchApp, launchSignedInApp } from '../../test/support/app';
import {
  advanceTime,
  fillStockTrade,
  openRoute,
  pressControl,
  pressHardwareBack,
} from '../../test/support/appActions';
import { close, leg, open, trade } from '../../test/support/trades';

const spread = trade(
  [leg('buy call 100', open(1, 3), close(1, 4)), leg('sell call 105', open(1, 1), close(1, 1.5))],
  { ticker: 'SPY', strategy: 'vertical_spread' },
);
const openPut = trade([leg('sell put 95', open(1, 2))], { ticker: 'SPY', strategy: 'cash_secured_put' });

/** A route's file, a URL that opens it, and text that only its loaded content shows. */
const ROUTE_CASES = [
  ['(tabs)/index', '/', 'Recent trades'],
  ['(tabs)/journal', '/journal', /Cash-secured put/],
  ['(tabs)/reviews', '/reviews', 'Mar 2 – 8'],
  ['(tabs)/progress', '/progress', 'No XP yet'],
  ['trade/new', '/trade/new', 'Stop, target, tags and notes'],
  ['trade/[id]/index', `/trade/${spread.id}`, 'Legs and executions'],
  ['trade/[id]/edit', `/trade/${spread.id}/edit`, 'Edit trade'],
  ['review/[period]/[start]', '/review/week/2026-03-02', 'P&L by strategy'],
  ['insights/index', '/insights', 'Profit factor'],
  [
    'insights/trades',
    `/insights/trades?from=2026-03-01&to=2026-03-31&by=ticker&group=${groupParam('SPY')}`,
    /Vertical spread/,
  ],
  ['trade/[id]/regroup', `/trade/${spread.id}/regroup`, /Cash-secured put/],
  ['import', '/import', "Choose your broker's file"],
  ['export', '/export', 'Share 2 trades'],
  ['conflicts', '/conflicts', 'Nothing to settle'],
  ['settings', '/settings', 'Tickquill 1.2.3 (45)'],
  ['+not-found', '/unknown', "This page doesn't exist"],
];

describe('routes', () => {
  test('every route file has a test case', () => {
    const testedFiles = ['_layout', '(tabs)/_layout', '(auth)/sign-in', ...ROUTE_CASES.map(([file]) => file)];

    expect(routes.keys().sort()).toEqual(testedFiles.map((file) => `./${file}.tsx`).sort());
  });

  test.each(ROUTE_CASES)('%s renders', async (_file, url, expectedText) => {
    const { crashes } = await launchSignedInApp([spread, openPut]);
    await openRoute(url);

    expect(crashes.report).not.toHaveBeenCalled();
    expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
  });
});

test.each([
  ['equity curve', '/insights', /^Cumulative P&L/],
  ['strategy chart', '/review/week/2026-03-02', /^Vertical spread/],
  ['payoff diagram', `/trade/${spread.id}`, /^Payoff at expiry/],
])('the %s passes no NaN to a native view once it is laid out', async (_chart, url, name) => {
  await launchSignedInApp([spread]);
  await openRoute(url);
  fireEvent(screen.getByRole('img', { name }), 'layout', { nativeEvent: { layout: { width: 320 } } });
  await advanceTime();

  const views = screen.getByRole('img', { name }).findAll(({ type }) => typeof type === 'string');
  const geometry = inspect(
    views.map(({ props }) => [props.d, props.style]),
    { depth: null, maxArrayLength: null },
  );
  expect(geometry).toContain('320');
  expect(geometry).not.toMatch(/NaN|Infinity/);
});

describe('a launch by deep link', () => {
  beforeEach(() => {
    // The router calls the first on iOS and the second on Android.
    jest.spyOn(ExpoLinking, 'getLinkingURL').mockReturnValueOnce('tickquill://settings');
    Linking.getInitialURL.mockResolvedValueOnce('tickquill://settings');
  });

  test('opens the linked screen for a signed-in user', async () => {
    await launchSignedInApp();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('opens Sign-in for a signed-out user', async () => {
    await launchApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes a sheet and stays on its screen', async () => {
      await launchSignedInApp();
      await pressControl('Journal', 'tab');
      await pressControl('Filters');
      expect(screen.getByRole('heading', { name: 'Filters' })).toBeOnTheScreen();

      await pressHardwareBack();

      expect(screen.queryByRole('heading', { name: 'Filters' })).not.toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: 'Journal' })).toBeOnTheScreen();
    });

    test('leaves an unchanged form without asking', async () => {
      await launchSignedInApp();
      await pressControl('Log trade');
      await pressHardwareBack();

      expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
    });

    test('leaves a changed form once Discard is confirmed', async () => {
      await launchSignedInApp();
      await fillStockTrade();
      await pressHardwareBack();
      await pressControl('Discard');

      expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
    });

    test('cancels the discard dialog and keeps the input', async () => {
      await launchSignedInApp();
      await fillStockTrade();
      await pressHardwareBack();
      // While a Modal is open, Android delivers the back button to it instead of to BackHandler.
      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
      await advanceTime();

      expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Ticker')).toHaveDisplayValue('AAPL');
    });

    test('returns to the first step of Sign-in before it exits the app', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      await launchApp();
      await pressControl('Sign in');

      await pressHardwareBack();
      expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
      expect(exitApp).not.toHaveBeenCalled();

      await pressHardwareBack();
      expect(exitApp).toHaveBeenCalled();
    });
  });
}
