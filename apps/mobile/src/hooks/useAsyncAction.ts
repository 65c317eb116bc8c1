import { useState } from 'react';

import { useActionHandler } from './useActionHandler';

/** A spinner shown for a shorter action would only flicker. */
const SLOW_ACTION_MS = 200;

interface AsyncAction<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  /** True while the action is pending past SLOW_ACTION_MS. A faster action causes no render. */
  isSlow: boolean;
}

/** `useActionHandler` for a component that displays a spinner. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const [isSlow, setIsSlow] = useState(false);
  const run = useActionHandler((...parameters: Parameters) => {
    const result = action(...parameters);
    if (!(result instanceof Promise)) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_ACTION_MS);
    return result.finally(() => {
      clearTimeout(timer);
      setIsSlow(false);
    });
  });
  return { run, isSlow };
}
