import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import type { ConnectivityMonitor } from '../device';

export function createConnectivityMonitor(apiUrl: string): ConnectivityMonitor {
  // `configure` drops existing listeners, so it precedes every subscription.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.headers.has(PROTOCOL_HEADER)),
    // Android's own verdict is about Google's hosts, and is false on a network that has only ours.
    useNativeReachability: false,
  });
  // A suspended app receives no network events.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh();
  });
  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // null means not known yet, and only a request can tell.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        if (isOnline === wasOnline) return;
        wasOnline = isOnline;
        listener(isOnline);
      });
    },
  };
}
