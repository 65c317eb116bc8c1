import { type ReactElement, useState } from 'react';
import { Animated, ScrollView, type ScrollViewProps, View } from 'react-native';

import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { BoardCardContent } from './BoardCardContent';
import { DragContext, DragController, type DragState } from './drag-controller';
import { useDropOrder } from './useDropOrder';

const PREVIEW_WIDTH = 168;
const SCROLL_EVENT_INTERVAL_MS = 1;

interface DragAreaProps extends ScrollViewProps {
  weekSummaries: OrderSummary[];
}

/** A scroll view in which a BoardCard can be dragged onto a DropTarget. */
export function DragArea({
  weekSummaries,
  children,
  ...scrollViewProps
}: DragAreaProps): ReactElement {
  const styles = useStyles();
  const [dragState, setDragState] = useState<DragState | null>(null);
  const onDrop = useDropOrder(weekSummaries);
  const [controller] = useState(() => new DragController({ onChange: setDragState, onDrop }));
  const frame = dragState?.targetFrame;

  return (
    <View ref={controller.viewportRef} collapsable={false} style={styles.viewport}>
      <ScrollView
        {...scrollViewProps}
        ref={controller.scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={(event) => controller.setScrollOffset(event.nativeEvent.contentOffset.y)}
      >
        <DragContext value={controller}>{children}</DragContext>
        {frame && (
          <View
            style={[
              styles.highlight,
              { left: frame.x, top: frame.y, width: frame.width, height: frame.height },
            ]}
          />
        )}
      </ScrollView>
      {dragState && (
        <Animated.View
          style={[
            styles.preview,
            { transform: controller.pointerPosition.getTranslateTransform() },
          ]}
        >
          <BoardCardContent summary={dragState.summary} />
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing, radii, shadows }) => ({
  viewport: { flex: 1 },
  highlight: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: spacing.xxs,
    borderStyle: 'dashed',
    borderRadius: radii.control,
    borderColor: tones.primary.color,
  },
  preview: {
    position: 'absolute',
    pointerEvents: 'none',
    // Below the pointer, so that it does not cover a small target.
    top: spacing.lg,
    left: -PREVIEW_WIDTH / 2,
    width: PREVIEW_WIDTH,
    opacity: 0.9,
    borderRadius: radii.control,
    boxShadow: shadows.raised,
  },
}));
