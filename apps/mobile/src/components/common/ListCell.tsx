import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { TAB_ORDER_CELL_PROPS } from '../../hooks/useListTabOrder';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after a keystroke has
 * shortened the data, and the handler that FlashList gave the cell before then throws on its index.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const currentHandler = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return (
    <View
      {...viewProps}
      {...TAB_ORDER_CELL_PROPS}
      onLayout={(event) => currentHandler.current?.(event)}
    />
  );
}
