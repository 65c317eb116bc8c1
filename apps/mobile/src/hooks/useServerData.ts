import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsOnline } from './useIsOnline';

interface ServerData<Data> {
  /** The last successful result, which a later failure keeps. */
  data?: Data;
  error?: unknown;
  reload: () => Promise<void>;
}

/**
 * Data that is not synced to the device. `load` must be stable; it runs again when `reloadKey` or
 * the connection changes.
 */
export function useServerData<Data>(
  load: () => Promise<Data>,
  reloadKey?: unknown,
): ServerData<Data> {
  const isOnline = useIsOnline();
  const [result, setResult] = useState<Omit<ServerData<Data>, 'reload'>>({});
  const lastRequestId = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++lastRequestId.current;
    const change = await load().then(
      (data) => ({ data, error: undefined }),
      (error: unknown) => ({ error }),
    );
    if (requestId === lastRequestId.current) setResult((current) => ({ ...current, ...change }));
  }, [load]);

  useEffect(() => void reload(), [reload, reloadKey, isOnline]);

  return { ...result, reload };
}
