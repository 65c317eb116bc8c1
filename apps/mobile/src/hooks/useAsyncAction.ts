import { useState } from 'react';

import { useActionHandler } from './useActionHandler';

interface AsyncAction<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** `useActionHandler` for a component that displays the pending state, and so renders with it. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  const run = useActionHandler((...parameters: Parameters) => {
    const result = action(...parameters);
    if (!(result instanceof Promise)) return;
    setIsRunning(true);
    return result.finally(() => setIsRunning(false));
  });
  return { run, isRunning };
}
