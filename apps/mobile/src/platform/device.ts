export interface ConnectivityMonitor {
  /** Calls `listener` with the current state, then at each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** Cryptographically secure. */
export interface RandomSource {
  createId: () => string;
  getRandomBytes: (byteCount: number) => Uint8Array;
}

export interface LinkOpener {
  openUrl(url: string): Promise<void>;
  openMaps(address: string): Promise<void>;
  /** Null in a browser, where a page cannot open the permission settings. */
  openSettings: (() => Promise<void>) | null;
}

export interface Haptics {
  triggerFeedback(type: 'selection' | 'success' | 'warning' | 'error'): void;
}

export interface KeyboardShortcuts {
  /** Listens for Ctrl+`key` and Cmd+`key`. Returns the unsubscribe function. */
  subscribe(key: string, listener: () => void): () => void;
}
