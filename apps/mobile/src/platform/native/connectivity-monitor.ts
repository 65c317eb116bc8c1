import NetInfo from '@react-native-community/netinfo';

import { PROTOCOL_HEADER } from '@suindara/shared/schemas/protocol';

import type { ConnectivityMonitor } from '../device';

export function createConnectivityMonitor(apiUrl: string): ConnectivityMonitor {
  // `configure` drops existing listeners, so it precedes every subscription. It replaces the
  // third-party host that NetInfo probes on iOS; Android reports reachability itself.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.headers.has(PROTOCOL_HEADER)),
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
