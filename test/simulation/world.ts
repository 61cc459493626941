import { setImmediate } from 'node:timers/promises';
import type { Trade } from '@domain/trades/schema';
import type { Random } from '../../dev/random';
import { unreachable, type Device } from '../support/device';
import type { TestServer } from '../support/server';
import type { Network } from './network';

/** A confirmed save or delete, known by the marker that it wrote into the trade's notes. */
export interface Version {
  tradeId: string;
  deleted: boolean;
  /** What the form showed when it was opened; empty for a new trade. */
  editOf: string;
  /** The version shown at the time of the save, if the same device wrote that too. */
  alsoReplaces: string;
  /** Part of a merge, which loses as a whole, or a draft, which can't name its version. */
  mayClashWithBase: boolean;
  authors: Set<Trader>;
  /** It can reach the server as two versions, by being chosen in a conflict or by arriving after its refusal. */
  mayRecur: boolean;
}

/** What the people did and saw. It knows nothing of revisions, outboxes or cursors. */
export interface History {
  versions: Map<string, Version>;
  discarded: Set<string>;
  xpCauses: Set<string>;
  days: Set<string>;
}

export interface Trader {
  device: Device;
  clockOffsetMs: number;
  /** A trade that is open for editing. After a restart it is a draft. */
  form: { trade: Trade; isDraft: boolean } | null;
}

export interface World {
  random: Random;
  time: { ms: number };
  server: TestServer;
  network: Network;
  traders: Trader[];
  history: History;
  count(event: string): void;
}

/** Waits until every device has done all it can without the network, and restarts those that were killed. */
export async function comeToRest(world: World): Promise<void> {
  const { network, random } = world;
  for (const [index, trader] of world.traders.entries()) {
    const { device } = trader;
    const ownFlights = () => network.flights.filter(({ sender }) => sender === index);
    const isBusy = () => device.session.sync.status().phase === 'syncing' && ownFlights().length === 0;
    do await setImmediate();
    while (!device.run.isKilled() && isBusy());

    while (device.run.isKilled()) {
      world.count('kills');
      for (const flight of ownFlights()) flight.land(unreachable());
      if (trader.form) trader.form.isDraft = true;
      await device.restart(random.next() < 0.15 ? random.between(1, 25) : Infinity);
      if (!device.run.isKilled()) await device.journal.load().catch(() => undefined);
    }
  }
}
