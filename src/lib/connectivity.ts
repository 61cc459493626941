import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '@/sync/types';

const isOnlineStore = createStore(() => true);

/** Call before anything subscribes to NetInfo, Bugsnag included: its default probe URL is a third party's. */
export function probeOwnServer(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Any HTTP status proves a connection; the sync's backoff handles server errors.
    async reachabilityTest() {
      // Android's own `isInternetReachable: false` reaches listeners despite `useNativeReachability`, and NetInfo
      // emits no event for a probe whose result is unchanged, so a successful probe has to set the state itself.
      isOnlineStore.setState(true);
      return true;
    },
  });
}

export function watchConnectivity(): Connectivity {
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both fields are null until they are known.
    isOnlineStore.setState(isConnected !== false && isInternetReachable !== false);
  });
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
