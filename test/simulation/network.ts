import { Agent } from 'node:http';
import type { AxiosResponse } from 'axios';
import { deliver, unreachable, type Request } from '../support/device';

/** A request that waits for the schedule to decide its fate. */
interface Flight {
  sender: number;
  request: Request;
  /** Set once the server has answered; the sender has yet to hear. */
  reply: Promise<AxiosResponse> | null;
  land(reply: Promise<AxiosResponse>): void;
}

export interface Network {
  flights: Flight[];
  /** Every push that left a device. Any of them may reach the server later, for the first time or again. */
  pushes: Request[];
  /** Holds a request until it is told what becomes of it, or its sender gives up. */
  carry(sender: number, request: Request): Promise<AxiosResponse>;
  toServer(request: Request): Promise<AxiosResponse>;
  closeConnections(): void;
}

export function createNetwork(beforeServer: (request: Request) => Promise<Request>): Network {
  const httpAgent = new Agent({ keepAlive: true });

  const network: Network = {
    flights: [],
    pushes: [],
    carry: (sender, request) =>
      new Promise((resolve, reject) => {
        const flight: Flight = {
          sender,
          request,
          reply: null,
          land(reply) {
            network.flights = network.flights.filter((other) => other !== flight);
            reply.then(resolve, reject);
          },
        };
        network.flights.push(flight);
        if (request.url === '/sync/push') network.pushes.push(request);
        request.signal?.addEventListener?.('abort', () => flight.land(unreachable()));
      }),
    toServer: async (request) => deliver({ ...(await beforeServer(request)), signal: undefined, httpAgent }),
    closeConnections: () => httpAgent.destroy(),
  };
  return network;
}
