import type { PushItem } from '@domain/sync/contract';
import { deliver, signedInDevice, type Device, type Request } from './device';
import { NOW } from './deviceCopy';
import { startTestServer, type TestServer } from './server';
import { newAddress } from './serverClient';

/** Runs the real server for one test file, on a clock that it shares with its devices. */
export function serverForDevices() {
  const time = { ms: Date.parse(NOW) };
  const now = () => time.ms++;
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer({ clock: () => new Date(now()) });
  });
  afterAll(() => server.close());

  const device = async (email = newAddress(), clockOffsetMs = 0) =>
    Object.assign(await signedInDevice(server, email, { now: () => now() + clockOffsetMs }), { email });

  return { time, device, server: () => server };
}

/** Keeps the requests that a device makes from now on. */
export function watchRequests(device: Device, carry: Device['network'] = deliver) {
  const requests: Request[] = [];
  device.network = (request) => {
    requests.push(request);
    return carry(request);
  };
  const pushes = () =>
    requests.flatMap(({ url, data }) => (url === '/sync/push' ? [JSON.parse(data).items as PushItem[]] : []));
  return { requests, pushes, urls: () => requests.map(({ url }) => url) };
}

export function notesOn({ journal }: Device): string[] {
  return journal
    .snapshot()
    .entries.map(({ trade }) => trade.notes)
    .sort();
}
