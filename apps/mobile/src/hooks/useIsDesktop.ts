import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { SIZES } from '../theme/metrics';

function subscribeToDimensions(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Unlike `useWindowDimensions`, re-renders only when the width crosses the breakpoint. */
export function useIsDesktop(): boolean {
  return useSyncExternalStore(
    subscribeToDimensions,
    () => Dimensions.get('window').width >= SIZES.desktopMinWidth,
  );
}
