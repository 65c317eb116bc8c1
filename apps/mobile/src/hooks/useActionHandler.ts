import { useCallback, useLayoutEffect, useRef } from 'react';

import { reportError } from '../i18n/translate-error';
import { useSnackbar } from './useSnackbar';

/**
 * Returns a stable event handler for an `action` that may return a promise. Calls are ignored while
 * the promise is pending, and a rejection shows in a snackbar.
 */
export function useActionHandler<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): (...parameters: Parameters) => void {
  const showSnackbar = useSnackbar();
  const isPending = useRef(false);
  const latestAction = useRef(action);
  useLayoutEffect(() => {
    latestAction.current = action;
  });

  return useCallback(
    (...parameters) => {
      if (isPending.current) return;
      const result = latestAction.current(...parameters);
      if (!(result instanceof Promise)) return;
      isPending.current = true;
      void result
        .catch((error: unknown) => showSnackbar(reportError(error), { isError: true }))
        .finally(() => (isPending.current = false));
    },
    [showSnackbar],
  );
}
