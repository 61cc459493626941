import { DeviceEventEmitter, NativeModules } from 'react-native';
import { probeOwnServer, watchConnectivity } from '../connectivity';

// The real library over a mock of its native module.
jest.unmock('@react-native-community/netinfo');
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
jest.useFakeTimers();

probeOwnServer('https://api.invalid');
const connectivity = watchConnectivity();

async function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', ...state });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  fetch.mockResolvedValue({ status: 200 });
  await emitNetworkState({ isConnected: true });
});

test("only the API's /health is probed", () => {
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set(['https://api.invalid/health']));
});

test('subscribers are notified once per change', async () => {
  const states = [];
  const unsubscribe = connectivity.subscribe(() => states.push(connectivity.isOnline()));
  await emitNetworkState({ isConnected: false });
  await emitNetworkState({ isConnected: true });
  unsubscribe();

  expect(states).toEqual([false, true]);
});

test('an HTTP error status counts as online', async () => {
  fetch.mockResolvedValue({ status: 503 });
  await emitNetworkState({ isConnected: true });

  expect(connectivity.isOnline()).toBe(true);
});

test('a network that drops requests is offline until a probe succeeds', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  await emitNetworkState({ isConnected: true });
  expect(connectivity.isOnline()).toBe(false);

  await jest.advanceTimersByTimeAsync(5000);
  expect(connectivity.isOnline()).toBe(true);
});

test("a network that fails Android's internet validation is online if it reaches the API", async () => {
  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});
