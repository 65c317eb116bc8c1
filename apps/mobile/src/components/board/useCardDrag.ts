import { type RefObject, use, useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServices } from '../../hooks/useServices';
import type { OrderSummary } from '../../storage/order-summary';
import { DragContext } from './drag-controller';

const ACTIVATION_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 250;

interface CardDrag {
  gesture: PanGesture;
  isDragging: boolean;
  /** A browser fires a click at the end of a drag; this is still true when it does. */
  isPressSuppressed: RefObject<boolean>;
}

export function useCardDrag(summary: OrderSummary): CardDrag {
  const controller = use(DragContext);
  const { haptics } = useServices();
  const isEnabled = !useIsReadOnly() && summary.status === 'scheduled';
  const [isDragging, setIsDragging] = useState(false);
  const isPressSuppressed = useRef(false);

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .enabled(isEnabled)
      .activeCursor('grabbing')
      .onBegin(() => void controller?.measureTargets())
      .onStart(({ absoluteX, absoluteY }) => {
        isPressSuppressed.current = true;
        setIsDragging(true);
        haptics.triggerFeedback('selection');
        controller?.startDrag(summary, { x: absoluteX, y: absoluteY });
      })
      .onUpdate(({ absoluteX, absoluteY }) => controller?.moveDrag({ x: absoluteX, y: absoluteY }))
      .onEnd(({ absoluteX, absoluteY }, isDropped) => {
        setIsDragging(false);
        controller?.moveDrag({ x: absoluteX, y: absoluteY });
        controller?.endDrag(isDropped);
        setTimeout(() => (isPressSuppressed.current = false));
      });
    // On a phone an immediate pan would take over scrolling.
    return Platform.OS === 'web'
      ? pan.minDistance(ACTIVATION_DISTANCE)
      : pan.activateAfterLongPress(LONG_PRESS_DURATION_MS);
  }, [controller, haptics, isEnabled, summary]);

  // A pull can unmount the card in the middle of a drag, and the gesture then never ends.
  useEffect(
    () => (isDragging ? () => controller?.endDrag(false) : undefined),
    [controller, isDragging],
  );

  return { gesture, isDragging, isPressSuppressed };
}
