import { createContext } from 'react';
import type { EdgeInsets } from 'react-native-safe-area-context';

/** The insets of the whole window, for modals. A screen's own insets exclude the bars around it. */
export const WindowInsetsContext = createContext<EdgeInsets>({
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
});
