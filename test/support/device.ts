import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosAdapter, type AxiosResponse } from 'axios';
import { createAccount } from '@/account/account';
import type { Account, Session } from '@/account/types';
import type { NewId } from '@domain/ids';
import { createManualClock, type ManualClock } from './deviceClock';
import { createDisk, type AppRun, type Disk } from './deviceDisk';
import type { TestServer } from './server';

export type Request = Parameters<AxiosAdapter>[0];

/** A phone that runs the app's own account, storage and sync code. Its timers fire only through `clock`. */
export interface Device {
  disk: Disk;
  reports: { error: unknown; during: string }[];
  /** Carries each request. Replace it to drop, hold or change what passes. */
  network: AxiosAdapter;
  /** These belong to the current run of the app. */
  readonly account: Account;
  readonly run: AppRun;
  readonly clock: ManualClock;
  readonly session: Session;
  readonly journal: Session['journal'];
  setOnline(isOnline: boolean): void;
  /** Kills the app and starts it again. `killAfter` cuts that start short too. */
  restart(killAfter?: number): Promise<void>;
  signIn(email: string): Promise<void>;
  /** Rejects when the sync doesn't get through. */
  sync(): Promise<void>;
}

interface DeviceOptions {
  disk?: Disk;
  now?(): number;
  newId?: NewId;
}

type Server = Pick<TestServer, 'url' | 'inbox'>;

export function createDevice(server: Server, options: DeviceOptions = {}): Device {
  const { disk = createDisk(), now, newId = randomUUID } = options;
  let isOnline = true;
  let app = launch();

  function launch() {
    const run = disk.launch();
    const clock = createManualClock(now);
    const listeners = new Set<() => void>();
    const account = createAccount({
      apiUrl: server.url,
      storage: run.storage,
      vault: run.vault,
      newId,
      clock,
      crashes: { report: (error, during) => run.isKilled() || device.reports.push({ error, during }) },
      adapter: (request) => (run.isKilled() ? unreachable() : device.network(request)),
      connectivity: {
        isOnline: () => isOnline,
        subscribe(listener) {
          listeners.add(listener);
          return () => listeners.delete(listener);
        },
      },
    });
    return { run, clock, listeners, account };
  }

  const device: Device = {
    disk,
    reports: [],
    network: deliver,
    get account() {
      return app.account;
    },
    get run() {
      return app.run;
    },
    get clock() {
      return app.clock;
    },
    get session() {
      const state = app.account.state();
      if (state.phase !== 'signedIn') throw new Error(`The device is ${state.phase}`);
      return state.session;
    },
    get journal() {
      return device.session.journal;
    },
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      app.listeners.forEach((listener) => listener());
    },
    restart(killAfter = Infinity) {
      app.run.killAfter(0);
      app = launch();
      app.run.killAfter(killAfter);
      return app.account.restore();
    },
    async signIn(email) {
      await app.account.restore();
      await app.account.requestCode(email);
      await app.account.signIn(email, server.inbox.latest(email)?.code ?? '');
    },
    async sync() {
      if (await device.session.sync.syncNow()) return;
      throw new Error("The sync didn't get through", { cause: device.reports.at(-1)?.error });
    },
  };
  return device;
}

/** A device that has signed in and synced once. */
export async function signedInDevice(
  server: Server,
  email: string,
  options?: DeviceOptions,
): Promise<Device> {
  const device = createDevice(server, options);
  await device.signIn(email);
  await device.clock.advance(0);
  return device;
}

export const deliver: AxiosAdapter = (request) => axios.getAdapter('http')({ ...request, proxy: false });

export function unreachable(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

/** A reply that comes from something between the device and the server. */
export async function replyWith(config: Request, status: number, data: unknown): Promise<AxiosResponse> {
  const response = { config, status, statusText: '', headers: {}, data };
  if (status >= 300) throw new AxiosError('Refused', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  return response;
}
