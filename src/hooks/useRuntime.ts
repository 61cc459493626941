import { use, useSyncExternalStore } from 'react';
import type { Ports } from '@/lib/ports';
import { RuntimeContext, type Runtime } from '@/providers/runtime';

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app was started without a runtime');
  return runtime;
}

export function usePorts(): Ports {
  return useRuntime().ports;
}

export function useIsOnline(): boolean {
  const { connectivity } = useRuntime();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
