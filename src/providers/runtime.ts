import { notifyManager, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext } from 'react';
import { createAccount } from '@/account/account';
import { watchConnectivity } from '@/lib/connectivity';
import type { Ports } from '@/lib/ports';

export type Runtime = ReturnType<typeof createRuntime>;

export const RuntimeContext = createContext<Runtime | null>(null);

/** Made once per process, not per mount: Android can mount the app again, and a journal has one writer. */
export function createRuntime(ports: Ports) {
  const { config, storage, vault, crashes } = ports;
  const connectivity = watchConnectivity();
  const account = createAccount({
    apiUrl: config.apiUrl,
    storage,
    vault,
    crashes,
    connectivity,
    newId: randomUUID,
  });
  // With the default scheduler, setTimeout, a second tap can arrive before isPending has disabled a button.
  notifyManager.setScheduler(queueMicrotask);
  // Journal reads and writes are local, so they must not pause while offline.
  const defaults = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const queries = new QueryClient({ defaultOptions: { queries: defaults, mutations: defaults } });
  return { ports, connectivity, account, queries };
}
