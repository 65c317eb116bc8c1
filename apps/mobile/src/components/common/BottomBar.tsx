import { createContext, type ReactElement, use, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { IsCoveredContext } from './Scene';

/** Adds `height` to the offset of the enclosing FeedbackHost's snackbar. */
export const SnackbarOffsetContext = createContext<((height: number) => void) | null>(null);

/** A view at the bottom of a screen or sheet that the snackbar must not cover. */
export function BottomBar(viewProps: ViewProps): ReactElement {
  const addOffset = use(SnackbarOffsetContext);
  const isCovered = use(IsCoveredContext);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (isCovered || height === 0) return;
    addOffset?.(height);
    return () => addOffset?.(-height);
  }, [addOffset, isCovered, height]);

  return (
    <View {...viewProps} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />
  );
}
