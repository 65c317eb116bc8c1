import { type ReactElement, use, useEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { type BoardSlot, DragContext } from './drag-controller';

export function DropTarget({
  technicianId,
  scheduledDate,
  ...viewProps
}: ViewProps & BoardSlot): ReactElement {
  const controller = use(DragContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (!viewRef.current) return undefined;
    return controller?.registerTarget(viewRef.current, { technicianId, scheduledDate });
  }, [controller, technicianId, scheduledDate]);

  return <View {...viewProps} ref={viewRef} collapsable={false} />;
}
