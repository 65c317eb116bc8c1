import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { Provider } from 'react-redux';

import type { AppServices } from '../platform/app-services';
import { createAppStore } from '../store/app-store';
import { startSession } from '../store/session-thunks';
import { setForeground } from '../store/sync-thunks';
import { ServicesContext } from './services-context';

interface DataProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides the services and the store, opens the stored session and keeps it in sync. */
export function DataProvider({ services, children }: DataProviderProps): ReactElement {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    const reportAppState = (appState: AppStateStatus): void =>
      store.dispatch(setForeground(appState !== 'background'));
    reportAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', reportAppState);
    const stopSession = store.dispatch(startSession());
    return () => {
      subscription.remove();
      void stopSession();
    };
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
