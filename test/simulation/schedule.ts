import { DAY_MS } from '@domain/time/zone';
import { seededRandom } from '../../dev/random';
import { createDevice, unreachable, type Request } from '../support/device';
import { startTestServer, type TestServer } from '../support/server';
import { clientFor, newAddress } from '../support/serverClient';
import { checkDevice, checkHistory, type Breach } from './checks';
import * as faults from './faultSteps';
import { createNetwork } from './network';
import * as user from './userSteps';
import { comeToRest, type Trader, type World } from './world';

interface Outcome {
  breaches: Breach[];
  /** How often each thing happened, to show that the schedule tried what it claims to. */
  counts: Record<string, number>;
}

/** Breaks something on purpose, just before each request reaches the server. */
export type Sabotage = (request: Request, server: TestServer) => Promise<Request>;

export interface Simulator {
  run(seed: number, sabotage?: Sabotage): Promise<Outcome>;
  close(): Promise<void>;
}

export const STEPS_PER_SCHEDULE = 300;

const START_MS = Date.parse('2026-06-01T12:00:00Z');

const WEIGHTED_STEPS: [weight: number, step: user.Step][] = [
  [190, faults.carryOn],
  [24, faults.startSync],
  [8, faults.replayPush],
  [7, faults.scheduleKill],
  [5, faults.goOffline],
  [3, faults.fillDisk],
  [2, faults.resetClock],
  [2, faults.sleepADay],
  [1, faults.restartServer],
  [7, user.logTrade],
  [20, user.editTrade],
  [12, user.openOrSaveForm],
  [6, user.deleteTrade],
  [6, user.mergeTrades],
  [8, user.settleConflict],
  [2, user.changeTheme],
];
const STEPS = WEIGHTED_STEPS.flatMap(([weight, step]) => Array<user.Step>(weight).fill(step));

/** The real server on a database of its own and a simulated clock. It runs one schedule at a time. */
export async function startSimulator(): Promise<Simulator> {
  const time = { ms: START_MS };
  const server = await startTestServer({ clock: () => new Date(time.ms) });

  async function run(seed: number, sabotage: Sabotage = async (request) => request): Promise<Outcome> {
    time.ms = START_MS;
    const email = newAddress();
    const counts: Outcome['counts'] = {};
    const world: World = {
      random: seededRandom(seed),
      time,
      server,
      network: createNetwork((request) => sabotage(request, server)),
      traders: [],
      history: { versions: new Map(), discarded: new Set(), xpCauses: new Set(), days: new Set() },
      count: (event) => void (counts[event] = (counts[event] ?? 0) + 1),
    };
    try {
      for (const days of [0, 1, -1]) await addTrader(world, email, days * DAY_MS);
      for (let step = 0; step < STEPS_PER_SCHEDULE; step++) {
        time.ms += world.random.between(1, 5000);
        await (step < 2 ? user.logTrade : world.random.pick(STEPS))(world, world.random.pick(world.traders));
        await comeToRest(world);
      }
      return { breaches: await healAndCheck(world, email), counts };
    } finally {
      world.network.closeConnections();
    }
  }

  return { run, close: server.close };
}

async function addTrader(world: World, email: string, clockOffsetMs: number): Promise<void> {
  const { server, time, random, network, traders } = world;
  const now = () => time.ms + trader.clockOffsetMs;
  const device = createDevice(server, { now, newId: seededRandom(random.between(0, 2 ** 31)).id });
  const trader: Trader = { device, clockOffsetMs, form: null };
  const index = traders.push(trader) - 1;

  device.network = network.toServer;
  await device.signIn(email);
  device.network = (request) => network.carry(index, request);
}

async function healAndCheck(world: World, email: string): Promise<Breach[]> {
  const { network, server, history } = world;
  const devices = world.traders.map(({ device }) => device);
  // Long enough for every fill that a fast clock dated to be in the past.
  world.time.ms += 2 * DAY_MS;
  for (const device of devices) {
    device.run.killAfter(Infinity);
    device.disk.refuses = () => false;
    device.network = unreachable;
  }
  for (const flight of network.flights) flight.land(unreachable());
  await comeToRest(world);

  for (const device of [...devices, ...devices]) {
    device.network = network.toServer;
    device.setOnline(true);
    await device.sync();
  }

  const held = await clientFor(server.url, await server.signIn(email)).pull();
  held.conflicts.forEach(() => world.count('conflicts left open'));
  const breaches = checkHistory(history, held);
  for (const device of devices) {
    breaches.push(...checkDevice(device.journal, held));
    await device.restart();
    await device.journal.load();
    breaches.push(...checkDevice(device.journal, held));
  }
  return breaches;
}
