import { Activity, memo, type ReactElement, use, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { IsCoveredContext } from '../../providers/CoverageProvider';

const Freeze = memo(
  ({ children }: { isFrozen: boolean; children: ReactElement }) => children,
  (_previousProps, { isFrozen }) => isFrozen,
);

/**
 * A browser lays out nothing in a covered screen. FlashList would measure each cell as 0 high and
 * mount every item to fill the viewport, so its effects are suspended meanwhile. In that state it
 * reads past the end of shorter data, so it gets new props only after its effects have run again.
 */
export function SuspendWhileCovered({ children }: { children: ReactElement }): ReactElement {
  const isCovered = use(IsCoveredContext) && Platform.OS === 'web';
  const [wasCovered, setWasCovered] = useState(isCovered);
  useEffect(() => setWasCovered(isCovered), [isCovered]);

  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <Freeze isFrozen={isCovered || wasCovered}>{children}</Freeze>
    </Activity>
  );
}
