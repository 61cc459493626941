import { DAY_MS } from '@domain/time/zone';
import { unreachable } from '../support/device';
import type { Step } from './userSteps';

/** Moves one request to the server, or one reply back to its device. */
export const carryOn: Step = async ({ network, random, count }) => {
  if (network.flights.length === 0) return;
  const flight = random.pick(network.flights);
  if (random.next() < 0.12) {
    count(flight.reply ? 'lost replies' : 'dropped requests');
    return flight.land(unreachable());
  }
  if (flight.reply) return flight.land(flight.reply);
  flight.reply = network.toServer(flight.request);
  await flight.reply;
};

export const replayPush: Step = async ({ network, random, count }) => {
  if (network.pushes.length === 0) return;
  count('replays');
  await network.toServer(random.pick(network.pushes));
};

export const startSync: Step = (_world, { device }) => {
  device.setOnline(true);
  void device.session.sync.syncNow();
};

export const goOffline: Step = (_world, { device }) => device.setOnline(false);

/** The kill lands a few storage calls on, in whatever the app is doing by then. */
export const scheduleKill: Step = ({ random }, { device }) => device.run.killAfter(random.between(0, 12));

export const fillDisk: Step = ({ random, count }, { device }) => {
  let refusals = random.between(1, 4);
  count('full disks');
  device.disk.refuses = (call) => call === 'write' && refusals-- > 0;
};

export const restartServer: Step = async ({ network, server, count }) => {
  count('server restarts');
  for (const flight of network.flights) flight.land(unreachable());
  network.closeConnections();
  await server.restart();
};

export const resetClock: Step = ({ random }, trader) => {
  trader.clockOffsetMs = random.between(-1, 1) * DAY_MS;
};

export const sleepADay: Step = ({ time }) => {
  time.ms += DAY_MS;
};
