import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Makes a browser ask before it reloads or closes the page. */
export function useUnloadWarning(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'web') return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isEnabled]);
}
