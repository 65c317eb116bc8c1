import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './components/common/AppFrame';
import { SessionSwitch } from './navigation/SessionSwitch';
import type { AppServices } from './platform/app-services';
import { type AppSlots, AppSlotsContext } from './providers/app-slots';
import { DataProvider } from './providers/DataProvider';
import { FeedbackProvider } from './providers/FeedbackProvider';
import { PreferencesProvider } from './providers/PreferencesProvider';
import { ThemeProvider } from './providers/ThemeProvider';
import { InsecureContextScreen } from './screens/system/InsecureContextScreen';

interface AppProps {
  services: AppServices;
  slots?: AppSlots;
}

export function App({ services, slots }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PreferencesProvider store={services.keyValueStore}>
          <ThemeProvider>
            <FeedbackProvider>
              {globalThis.isSecureContext === false ? (
                <AppFrame>
                  <InsecureContextScreen />
                </AppFrame>
              ) : (
                <DataProvider services={services}>
                  <AppSlotsContext value={slots}>
                    <AppFrame>
                      <SessionSwitch />
                    </AppFrame>
                  </AppSlotsContext>
                </DataProvider>
              )}
            </FeedbackProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
