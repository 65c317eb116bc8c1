import { useCallback } from 'react';

import { selectWorkingSet } from '../store/session-selectors';
import { storeValue } from '../store/sync-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

/**
 * A small JSON value that stays on this device, in the user's namespace. It changes once the write
 * has succeeded; null removes it.
 */
export function useStoredValue<Value>(
  key: string,
): [value: Value | null, setValue: (value: Value | null) => Promise<void>] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectWorkingSet(state).values.get(key) ?? null);
  const setValue = useCallback(
    (nextValue: Value | null) => dispatch(storeValue(key, nextValue)),
    [dispatch, key],
  );
  return [value as Value | null, setValue];
}
