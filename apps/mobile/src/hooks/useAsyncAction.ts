import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { translateError } from '../i18n/translate-error';
import { useSnackbar } from './useSnackbar';

interface AsyncAction<Parameters extends unknown[]> {
  /** Stable across renders. A call made while an earlier one is pending is ignored. */
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** Wraps an event handler that may return a promise, and shows a rejection in a snackbar. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const showSnackbar = useSnackbar();
  const [isRunning, setIsRunning] = useState(false);
  // Both taps of a double tap can arrive before the render that sets isRunning.
  const isLocked = useRef(false);
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  const run = useCallback(
    (...parameters: Parameters) => {
      if (isLocked.current) return;
      const result = latestAction.current(...parameters);
      if (!(result instanceof Promise)) return;

      isLocked.current = true;
      setIsRunning(true);
      void result
        .catch((error: unknown) => showSnackbar(translateError(error), { isError: true }))
        .finally(() => {
          isLocked.current = false;
          setIsRunning(false);
        });
    },
    [showSnackbar],
  );

  return { run, isRunning };
}
