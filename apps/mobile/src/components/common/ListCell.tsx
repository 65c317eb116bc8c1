import { createContext, type ReactElement, use, useLayoutEffect, useRef } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { TAB_ORDER_CELL_PROPS } from '../../hooks/useListTabOrder';

/** Styles the cell at `index`, so that an item needs no view of its own for spacing or borders. */
export const CellStyleContext = createContext<(index: number) => StyleProp<ViewStyle>>(() => null);

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after a keystroke has
 * shortened the data, and the handler that FlashList gave the cell before then throws on its index.
 */
export function ListCell({
  index,
  style,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const getCellStyle = use(CellStyleContext);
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
      style={[style, getCellStyle(index)]}
      onLayout={(event) => currentHandler.current?.(event)}
    />
  );
}
