import type { ConnectivityMonitor } from '../device';

/**
 * NetInfo is not used here: where `navigator.connection` exists it ignores these two events, and it
 * would poll the server from every open tab.
 */
export const connectivityMonitor: ConnectivityMonitor = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};
