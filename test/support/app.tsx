import { randomUUID } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import type { Trade } from '@domain/trades/schema';
import { DatePicker } from '@/native/DatePicker';
import { startApp } from '@/start';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { useOverlayStore } from '@/stores/overlayStore';
import { useSessionStore } from '@/stores/sessionStore';
import { createMemoryServer, type MemoryServer } from '../../dev/api/memoryServer';
import { advanceTime } from './appActions';
import { replyWith } from './device';
import { createDisk } from './deviceDisk';

/** Wednesday, 4 March 2026, at noon in the local time zone. */
export const START_TIME = new Date(2026, 2, 4, 12);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
});
afterEach(() => jest.clearAllTimers());

/** Renders the component that the last `startApp` call registered, and waits for its first sync. */
export async function renderRegisteredApp(): Promise<void> {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
}

/** Starts the whole app on `disk`, with `server` behind the HTTP client. */
export async function launchApp({ server = createMemoryServer(), disk = createDisk() } = {}) {
  for (const store of [useAppearanceStore, useOverlayStore, useSessionStore]) {
    store.setState(store.getInitialState(), true);
  }
  routeRequestsTo(server);
  const { storage, vault } = disk.launch();
  const crashes = { report: jest.fn() };
  const files = { pick: jest.fn(), share: jest.fn().mockResolvedValue(undefined) };
  const config = { apiUrl: 'https://api.invalid', version: '1.2.3', build: '45' };
  startApp({ config, storage, vault, crashes, files, DatePicker });
  await renderRegisteredApp();
  return { server, disk, crashes, files };
}

/** Starts the app with a stored session of a user who has `trades` on the server. */
export async function launchSignedInApp(trades: Trade[] = []) {
  const server = createMemoryServer();
  const user = server.signIn();
  user.push(
    trades.map((payload) => ({
      id: randomUUID(),
      entity: 'trade',
      entityId: payload.id,
      op: 'upsert',
      payload,
    })),
  );
  const disk = createDisk();
  disk.secret = JSON.stringify({ token: user.token, userId: user.userId });
  return { ...(await launchApp({ server, disk })), user };
}

/** Simulates process death: the screens and timers go, and the disk stays. */
export function killApp(): void {
  screen.unmount();
  jest.clearAllTimers();
}

function routeRequestsTo(server: MemoryServer): void {
  axios.defaults.adapter = async (request) => {
    const { status, body } = await server.handle(request.method!, request.url!, {
      query: request.params,
      body: request.data && JSON.parse(request.data),
      token: String(request.headers.Authorization).replace('Bearer ', ''),
    });
    return replyWith(request, status, body);
  };
}
