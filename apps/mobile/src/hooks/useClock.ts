import { useMemo } from 'react';

import type { Clock } from '@suindara/shared/formats/clock';

import { getCorrectedTime } from '../store/sync-thunks';
import { useAppDispatch } from './useAppDispatch';

/** The device's clock, corrected by the server's. */
export function useClock(): Clock {
  const dispatch = useAppDispatch();
  return useMemo(() => ({ getNow: () => dispatch(getCorrectedTime()) }), [dispatch]);
}
