import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';

/** True once the icon font is loaded. */
export const IconFontContext = createContext(false);

export function IconFontProvider({ children }: PropsWithChildren): ReactElement {
  const [isLoaded, error] = useFonts(MaterialCommunityIcons.font);
  // On a slow connection the load times out, but the browser still applies the font on arrival.
  return <IconFontContext value={isLoaded || !!error}>{children}</IconFontContext>;
}
