import { memo, type ReactElement, use } from 'react';
import { Platform } from 'react-native';

import { IsCoveredContext } from './Scene';

const Freeze = memo(
  ({ isFrozen, children }: { isFrozen: boolean; children: ReactElement }) => !isFrozen && children,
  (_previousProps, { isFrozen }) => isFrozen,
);

/**
 * In a browser, neither mounts nor updates `children` in a covered Scene. FlashList measures its
 * cells at each render, and there each measurement would force a layout of its own.
 */
export function FreezeWhileCovered({ children }: { children: ReactElement }): ReactElement {
  return <Freeze isFrozen={use(IsCoveredContext) && Platform.OS === 'web'}>{children}</Freeze>;
}
