import Bugsnag from '@bugsnag/expo';
import * as SecureStore from 'expo-secure-store';
import { DAY_MS } from '@domain/time/zone';
import { ApiError } from '@/services/apiError';
import { MAX_BACKOFF_MS } from '@/sync/backoff';
import { createMemoryServer } from '../../../dev/api/memoryServer';
import { createDevice, replyWith } from '../../../test/support/device';
import { leg, open, trade } from '../../../test/support/trades';
import { startCrashReports } from '../crashReports';

jest.mock('expo-secure-store');
// In development mode the client also logs each unhandled rejection.
jest.spyOn(console, 'warn').mockImplementation();

const API_KEY = '0'.repeat(32);
const CONFIG = { apiUrl: 'https://api.invalid', version: '1.2.3', build: '45' };
const USER_TEXT = 'NVDA';
const INSTALLATION_ID = '5B1D0C52-7E0A-4F0E-9C41-0D6A3C1B7A11';
const IOS_BUNDLE = `/var/containers/Bundle/Application/${INSTALLATION_ID}/Tickquill.app/main.jsbundle`;

const defaultErrorHandler = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fetch.mockResolvedValue({ ok: true, text: async () => '' });
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker: jest.fn() };
});

async function startClient() {
  const crashes = startCrashReports(API_KEY, CONFIG);
  // The client queues events on disk until NetInfo has answered.
  await jest.advanceTimersByTimeAsync(0);
  return crashes;
}

async function getSentEvents() {
  await jest.advanceTimersByTimeAsync(0);
  return fetch.mock.calls.flatMap(([, { body }]) => JSON.parse(body).events);
}

/** Returns the URL, headers and body of the only request. */
async function getRequestText() {
  expect(await getSentEvents()).toHaveLength(1);
  return JSON.stringify(fetch.mock.calls);
}

/** Returns an error whose stack has the format of a Hermes release build. */
function createHermesError(message, bundlePath = 'index.android.bundle') {
  const stack = `TypeError: ${message}\n    at saveTrade (address at ${bundlePath}:1:4321)`;
  return Object.assign(new TypeError(message), { stack });
}

function throwUnhandled(value) {
  ErrorUtils.getGlobalHandler()(value, true);
}

function rejectUnhandled(value) {
  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, value);
}

describe('a failed sync', () => {
  const email = 'trader@example.com';
  const { token, userId } = createMemoryServer().signIn(email);

  beforeEach(async () => {
    const crashes = await startClient();
    const device = createDevice({ url: CONFIG.apiUrl });
    device.disk.secret = JSON.stringify({ token, userId });
    // The reply echoes the request, as some proxies do.
    device.network = (request) => replyWith(request, 502, request.data);
    await device.account.restore();
    await device.journal.changeSettings({ contactEmail: email });
    await device.journal.commit({
      save: [trade([leg('buy stock', open(1, 50))], { ticker: USER_TEXT, notes: 'Chased the gap' })],
    });
    await device.session.sync.syncNow();
    for (const { error, during } of device.reports) crashes.report(error, during);
  });

  test('is sent as a warning with its cause, the version and the build', async () => {
    expect(await getSentEvents()).toMatchObject([
      {
        context: 'sync',
        severity: 'warning',
        exceptions: [{ errorClass: 'ApiError', message: 'Request failed: unavailable (502)' }],
        app: { version: '1.2.3' },
        metaData: { app: { build: '45' } },
      },
    ]);
  });

  test.each([
    ['notes', 'Chased the gap'],
    ['ticker', USER_TEXT],
    ['e-mail address', email],
    ['token', token],
    ['user id', userId],
  ])('is sent without the %s', async (_name, value) => {
    expect(await getRequestText()).not.toContain(value);
  });

  test('is sent without the device id that the client generates', async () => {
    const [, deviceId] = SecureStore.setItem.mock.lastCall;

    expect(await getRequestText()).not.toContain(deviceId);
  });

  test("tells Bugsnag not to record the sender's IP address", async () => {
    expect(await getSentEvents()).toMatchObject([{ request: { clientIp: '[REDACTED]' } }]);
  });
});

describe.each([
  ['an unhandled error', throwUnhandled],
  ['an unhandled rejection', rejectUnhandled],
])('%s', (_name, raise) => {
  beforeEach(startClient);

  test('is sent with its stack, the version and the build', async () => {
    raise(createHermesError('undefined is not a function'));

    expect(await getSentEvents()).toMatchObject([
      {
        unhandled: true,
        exceptions: [
          {
            errorClass: 'TypeError',
            stacktrace: [{ method: 'saveTrade', file: 'index.android.bundle', columnNumber: 4321 }],
          },
        ],
        app: { version: '1.2.3' },
        metaData: { app: { build: '45' } },
      },
    ]);
  });

  test.each([
    ['a message', createHermesError(`Cannot parse ${USER_TEXT}`)],
    ['a message line that parses as a frame', createHermesError(`Sold\n at the open (${USER_TEXT}) 9:30`)],
    [
      'a stack with no frames',
      Object.assign(new Error(USER_TEXT), { stack: `Error: ${USER_TEXT}\n${USER_TEXT}` }),
    ],
    ['a property', Object.assign(new Error('Failed'), { config: { data: USER_TEXT } })],
    ['an Error cause', new Error('Failed', { cause: new Error(USER_TEXT) })],
    ['an object cause', new Error('Failed', { cause: { ticker: USER_TEXT } })],
    ['a thrown string', USER_TEXT],
    ['a thrown object', { ticker: USER_TEXT }],
  ])('is sent without user text in %s', async (_location, value) => {
    raise(value);

    expect(await getRequestText()).not.toContain(USER_TEXT);
  });

  test("is sent without the installation id in iOS's bundle path", async () => {
    raise(createHermesError('Failed', IOS_BUNDLE));

    expect(await getRequestText()).toContain('main.jsbundle');
    expect(await getRequestText()).not.toContain(INSTALLATION_ID);
  });

  test('is sent once when it repeats', async () => {
    for (let count = 0; count < 100; count++) raise(createHermesError('Failed'));

    expect(await getSentEvents()).toHaveLength(1);
  });
});

test("every unhandled error reaches React Native's handler, sent or not", async () => {
  await startClient();
  throwUnhandled(createHermesError('Failed'));
  throwUnhandled(createHermesError('Failed'));
  await getSentEvents();

  expect(defaultErrorHandler).toHaveBeenCalledTimes(2);
});

test('different errors are each sent, without breadcrumbs', async () => {
  const crashes = await startClient();
  crashes.report(new TypeError('First'), 'render');
  crashes.report(new TypeError('Second'), 'render');

  expect(await getSentEvents()).toMatchObject([{ breadcrumbs: [] }, { breadcrumbs: [] }]);
});

test('an outage of 7 days sends 8 events', async () => {
  const crashes = await startClient();
  for (let elapsedMs = 0; elapsedMs < 7 * DAY_MS; elapsedMs += MAX_BACKOFF_MS) {
    crashes.report(new ApiError('unavailable', 503), 'sync');
    jest.advanceTimersByTime(MAX_BACKOFF_MS);
  }

  expect(await getSentEvents()).toHaveLength(8);
});

test.each([undefined, ''])('Bugsnag does not start with the key %p', async (apiKey) => {
  const createClient = jest.spyOn(Bugsnag, 'createClient');
  startCrashReports(apiKey, CONFIG).report(new Error('Failed'), 'render');

  expect(createClient).not.toHaveBeenCalled();
  expect(await getSentEvents()).toEqual([]);
});
