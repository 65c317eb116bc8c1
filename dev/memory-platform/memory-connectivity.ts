import type { ConnectivityMonitor } from '@suindara/mobile/src/platform/device';

export interface MemoryConnectivity extends ConnectivityMonitor {
  /** Changes what the monitor reports. It does not block requests. */
  setOnline(isOnline: boolean): void;
}

export function createMemoryConnectivity(): MemoryConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
