import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@/sync/types';

/** Call before anything listens to NetInfo, Bugsnag included: by default it probes a third party's address. */
export function probeOwnServer(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // Any answer shows a connection; a server in trouble is for the sync's backoff to handle.
    reachabilityTest: () => Promise.resolve(true),
    useNativeReachability: false,
  });
}

export function watchConnectivity(): Connectivity {
  const listeners = new Set<() => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both start as null, which only means that they haven't been found out yet.
    const next = isConnected !== false && isInternetReachable !== false;
    if (next === isOnline) return;
    isOnline = next;
    for (const listener of listeners) listener();
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
