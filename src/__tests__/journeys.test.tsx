import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, StatusBar, TextInput } from 'react-native';
import * as levelCard from '@/components/dashboard/LevelCard';
import { killApp, launchApp, launchSignedInApp, START_TIME } from '../../test/support/app';
import {
  advanceTime,
  fillFields,
  fillStockTrade,
  logStockTrade,
  openRoute,
  pressControl,
  setAppState,
} from '../../test/support/appActions';
import { close, leg, open, trade } from '../../test/support/trades';

jest.mock('expo-haptics');

const EMAIL = 'trader@example.com';

const createWinningTrade = () => trade([leg('buy stock', open(100, 50), close(100, 55))]);

describe('sign-in', () => {
  async function requestCode() {
    await pressControl('Sign in');
    await fillFields({ 'E-mail address': EMAIL });
    await pressControl('Send code');
  }

  test('the e-mailed code opens an empty Dashboard with 10 credits', async () => {
    const { server } = await launchApp();
    await requestCode();
    await fillFields({ Code: server.codeFor(EMAIL) });

    expect(screen.getByText('No trades this week')).toBeOnTheScreen();
    expect(screen.getByLabelText('Credits: 10')).toBeOnTheScreen();
  });

  test('a wrong code shows an error and stores no session', async () => {
    const { disk } = await launchApp();
    await requestCode();
    await fillFields({ Code: '00000000' });

    expect(screen.getByText(/That code is wrong/)).toBeOnTheScreen();
    expect(disk.secret).toBeNull();
  });

  test('signing out returns to Sign-in and empties the storage', async () => {
    const { disk } = await launchSignedInApp([createWinningTrade()]);
    await pressControl('Settings');
    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect([...disk.values.keys()]).toEqual([]);
  });
});

describe('trade form', () => {
  test('a saved trade shows its P&L and reaches the server', async () => {
    const { user } = await launchSignedInApp();
    await logStockTrade();

    expect(screen.getByText('Closed · Win')).toBeOnTheScreen();
    expect(screen.getAllByText('+$498.00')[0]).toBeOnTheScreen();
    expect(user.pull().trades).toMatchObject([{ ticker: 'AAPL', realizedPnl: '498' }]);
  });

  test('a spread is entered through the strategy and expiry sheets', async () => {
    const { user } = await launchSignedInApp();
    await pressControl('Log trade');
    await pressControl(/^Strategy/);
    await pressControl('Vertical spread', 'radio');
    await pressControl(/^Expiry/);
    await pressControl('Mar 20');
    await fillFields({
      Ticker: 'SPY',
      'Leg 1 strike': '100',
      'Leg 1 price': '3',
      'Leg 2 strike': '105',
      'Leg 2 price': '1',
    });
    await pressControl('Save');

    expect(user.pull().trades[0].legs).toMatchObject([
      { strike: '100', expiry: '2026-03-20' },
      { strike: '105', expiry: '2026-03-20' },
    ]);
  });

  test('the return key moves the focus to the next field', async () => {
    await launchSignedInApp();
    await pressControl('Log trade');
    fireEvent(screen.getByLabelText('Ticker'), 'submitEditing');

    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Shares');
  });

  test('a field error is announced to the screen reader', async () => {
    await launchSignedInApp();
    await pressControl('Log trade');
    await pressControl('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a ticker');
  });

  test('a full disk shows an error and keeps the input', async () => {
    const { disk } = await launchSignedInApp();
    disk.refuses = (call) => call === 'write';
    await logStockTrade();

    expect(screen.getByText(/couldn't be saved on your phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Exit price')).toHaveDisplayValue('55');
  });

  test('a save retried after a full disk stores one trade', async () => {
    const { disk, user } = await launchSignedInApp();
    disk.refuses = (call) => call === 'write';
    await logStockTrade();
    disk.refuses = () => false;
    await pressControl('Save');

    expect(user.pull().trades).toHaveLength(1);
  });

  test('unsaved input survives process death', async () => {
    const app = await launchSignedInApp();
    await fillStockTrade();
    await advanceTime(1000);
    killApp();
    await launchApp(app);
    await pressControl('Log trade');

    expect(screen.getByLabelText('Exit price')).toHaveDisplayValue('55');
  });
});

describe('analysis', () => {
  async function openClosedTrade() {
    const closedTrade = createWinningTrade();
    const app = await launchSignedInApp([closedTrade]);
    await openRoute(`/trade/${closedTrade.id}`);
    return app;
  }

  test('Analyze shows the critique and debits one credit', async () => {
    const { user } = await openClosedTrade();
    await pressControl('Analyze (1 credit)');

    expect(screen.getByText(user.pull().analyses[0].suggestions[0])).toBeOnTheScreen();
    expect(screen.getByText('9 credits left')).toBeOnTheScreen();
  });

  test('Analyze is disabled when NetInfo reports no connection', async () => {
    await openClosedTrade();
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    act(() => listener({ isConnected: false, isInternetReachable: false }));

    expect(screen.getByRole('button', { name: 'Analyze (1 credit)' })).toBeDisabled();
    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    act(() => listener({ isConnected: true, isInternetReachable: true }));
    await advanceTime();
    expect(screen.getByRole('button', { name: 'Analyze (1 credit)' })).toBeEnabled();
  });
});

describe('files', () => {
  test('a picked CSV file is imported and reaches the server', async () => {
    const csv = 'Date,Symbol,Side,Quantity,Price\n2026-03-02,MSFT,Buy,10,400\n2026-03-03,MSFT,Sell,10,410\n';
    const { files, user } = await launchSignedInApp();
    files.pick.mockResolvedValue({ name: 'trades.csv', size: csv.length, text: async () => csv });
    await openRoute('/import');
    await pressControl('Choose a file');
    await pressControl('Import 1 trade');

    expect(screen.getByText('1 trade imported')).toBeOnTheScreen();
    expect(user.pull().trades).toMatchObject([{ ticker: 'MSFT', realizedPnl: '100' }]);
  });

  test('an export is passed to the share sheet', async () => {
    const { files } = await launchSignedInApp([createWinningTrade()]);
    await openRoute('/export');
    await pressControl('Share 1 trade');

    expect(files.share.mock.calls).toMatchObject([
      [{ mimeType: 'text/csv', text: expect.stringContaining('AAPL') }],
    ]);
  });

  test('Share stays enabled when the share sheet never settles, as after a cancelled target on iOS', async () => {
    const { files } = await launchSignedInApp([createWinningTrade()]);
    files.share.mockReturnValue(new Promise(() => {}));
    await openRoute('/export');
    await pressControl('Share 1 trade');

    expect(screen.getByRole('button', { name: 'Share 1 trade' })).toBeEnabled();
  });
});

describe('Adventurer theme', () => {
  async function selectAdventurer() {
    await pressControl('Settings');
    await pressControl('Adventurer', 'radio');
    await pressControl('Back');
  }

  test('the Dashboard changes its labels and keeps its values', async () => {
    await launchSignedInApp([createWinningTrade()]);
    await selectAdventurer();

    expect(screen.getByText(/^Gold/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quests: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scrolls: 10')).toBeOnTheScreen();
  });

  test('the status bar has dark content', async () => {
    await launchSignedInApp();
    await selectAdventurer();

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle).toBe('dark-content');
  });

  test('it applies after a restart while the server is unavailable', async () => {
    const app = await launchSignedInApp();
    await selectAdventurer();
    killApp();
    app.server.set({ fail: 'unavailable' });
    await launchApp(app);

    expect(screen.getByRole('button', { name: 'Log quest' })).toBeOnTheScreen();
  });
});

describe('XP feedback', () => {
  test('earned XP gives one haptic impact and an announcement', async () => {
    await launchSignedInApp();
    await logStockTrade();

    expect(impactAsync).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('+20 XP');
  });

  test('earned XP is listed in Progress', async () => {
    await launchSignedInApp();
    await logStockTrade();
    await pressControl('Back');
    await pressControl('Progress', 'tab');

    expect(screen.getByText('Closed a trade')).toBeOnTheScreen();
  });

  test('a new level gives a haptic notification', async () => {
    const closedTrade = createWinningTrade();
    const { server, user } = await launchSignedInApp([closedTrade]);
    user.setBalance(30);
    // 12 analyses earn 180 of the 200 XP that level 2 needs.
    for (let count = 0; count < 12; count++) {
      await server.handle('POST', `/trades/${closedTrade.id}/analyze`, user);
    }
    await setAppState('background');
    await setAppState('active');
    await logStockTrade();

    expect(notificationAsync).toHaveBeenCalledTimes(1);
    expect(screen.getByText(/Level 2 reached/)).toBeOnTheScreen();
  });
});

test('the week, streak and balance roll over on foreground without a sync', async () => {
  const { server } = await launchSignedInApp();
  await logStockTrade();
  await pressControl('Back');
  expect(screen.getByLabelText('Trades: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();

  await setAppState('background');
  server.set({ fail: 'unavailable' });
  jest.setSystemTime(addDays(START_TIME, 7));
  await setAppState('active');

  expect(screen.getByLabelText('Trades: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Current streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credits: 20')).toBeOnTheScreen();
});

describe('render error', () => {
  const error = new Error('Render failed');
  let componentSpy, consoleSpy;

  beforeEach(() => {
    consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    componentSpy = jest.spyOn(levelCard, 'LevelCard').mockImplementation(() => {
      throw error;
    });
  });
  afterEach(() => {
    componentSpy.mockRestore();
    consoleSpy.mockRestore();
  });

  test('it shows the recovery screen and is reported', async () => {
    const { crashes } = await launchSignedInApp();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
    expect(crashes.report).toHaveBeenCalledWith(error, 'render');
  });

  test('Try again returns to the Dashboard', async () => {
    await launchSignedInApp();
    componentSpy.mockRestore();
    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  });
});
