import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';

/** True below another screen or tab. Unlike `useIsFocused`, it crosses independent navigators. */
export const IsCoveredContext = createContext(false);

export function CoverageProvider({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  const isParentCovered = use(IsCoveredContext);
  return <IsCoveredContext value={isParentCovered || !isFocused}>{children}</IsCoveredContext>;
}
