import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { selectCompany } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';
import { useClock } from './useClock';

const DATE_CHECK_INTERVAL_MS = 30_000;

function subscribeToTime(listener: () => void): () => void {
  const timer = setInterval(listener, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Today's date (YYYY-MM-DD) in the company's time zone. It changes at midnight. */
export function useToday(): string {
  const clock = useClock();
  const timeZone = useAppSelector((state) => selectCompany(state).timeZone);
  return useSyncExternalStore(subscribeToTime, () => getLocalDate(clock.getNow(), timeZone));
}
