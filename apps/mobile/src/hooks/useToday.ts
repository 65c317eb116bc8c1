import { lruMemoize } from '@reduxjs/toolkit';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { selectCompany } from '../store/session-selectors';
import { useAppSelector } from './useAppSelector';
import { useClock } from './useClock';

const MINUTE_MS = 60_000;

// Every order card calls the hook, so they share one timer and one formatted date.
const listeners = new Set<() => void>();
let stopTimer: (() => void) | undefined;

const getDateOfMinute = lruMemoize((minute: number, timeZone: string) =>
  getLocalDate(new Date(minute * MINUTE_MS), timeZone),
);

function startTimer(): () => void {
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, MINUTE_MS);
  const subscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToTime(listener: () => void): () => void {
  if (listeners.size === 0) stopTimer = startTimer();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTimer?.();
  };
}

/** Today's date (YYYY-MM-DD) in the company's time zone. It changes at midnight. */
export function useToday(): string {
  const clock = useClock();
  const timeZone = useAppSelector((state) => selectCompany(state).timeZone);
  return useSyncExternalStore(subscribeToTime, () =>
    getDateOfMinute(Math.floor(clock.getNow().getTime() / MINUTE_MS), timeZone),
  );
}
