import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useState } from 'react';

import { recordInput } from '../../platform/input-priority';
import { ListCell } from './ListCell';

/**
 * FlashList renders twice the distance off screen. A search or a change of day replaces every item
 * and happens at the top of the list, so little is rendered ahead there. Each scroll event then
 * adds a step, which spreads the mounting of the further cells over several frames.
 */
const DRAW_DISTANCES = { atTop: 25, step: 25, maximum: 250 };
/** Cells in the pool stay mounted, and render again with every change of the data. */
const MAX_POOLED_CELLS = 2;
/** By default a new list mounts its visible cells two at a time, with a layout after each pair. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

export interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** FlashList with the settings that every list of the app shares. */
export function VirtualList<Item>(listProps: VirtualListProps<Item>): ReactElement {
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCES.atTop);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // Anchoring would keep the previous first item in view when a search or filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={drawDistance}
      maxItemsInRecyclePool={MAX_POOLED_CELLS}
      overrideProps={OVERRIDE_PROPS}
      {...listProps}
      onScroll={({ nativeEvent }) => {
        recordInput();
        const { atTop, step, maximum } = DRAW_DISTANCES;
        setDrawDistance(
          nativeEvent.contentOffset.y > 0 ? Math.min(drawDistance + step, maximum) : atTop,
        );
      }}
    />
  );
}
