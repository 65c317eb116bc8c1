import type { ListRenderItemInfo } from '@shopify/flash-list';
import { createContext, type ReactElement, use, useCallback } from 'react';
import { Platform, ScrollView, View, type ViewProps, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStyles } from '../../theme/create-styles';
import { SIZES, SPACING } from '../../theme/metrics';
import { FreezeWhileCovered } from './FreezeWhileCovered';
import { ListCell } from './ListCell';
import { VirtualList, type VirtualListProps } from './VirtualList';

const FAB_CLEARANCE = SIZES.fab + 2 * SPACING.lg;

/** The width and alignment of the enclosing Screen's content. */
export const ListColumnContext = createContext<ViewStyle>({});

interface ListProps<Item> extends Omit<
  VirtualListProps<Item>,
  'ListEmptyComponent' | 'ListHeaderComponent'
> {
  data: readonly Item[];
  renderItem: (info: ListRenderItemInfo<Item>) => ReactElement | null;
  /** `rows` joins ListRow items into one card; `cards` puts a gap between the items. */
  variant?: 'rows' | 'cards';
  /** Scrolls with the items, and stays above `emptyState`. */
  header?: ReactElement | null;
  emptyState?: ReactElement | null;
}

/** A virtualized list that fills a Screen that does not scroll itself, with the page's padding. */
export function List<Item>({
  variant = 'rows',
  renderItem,
  header,
  emptyState,
  ...listProps
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentStyle = {
    ...use(ListColumnContext),
    paddingHorizontal: usePagePadding(),
    paddingTop: SPACING.md,
    paddingBottom: FAB_CLEARANCE + insets.bottom,
  };
  const headerView = header && <View style={styles.header}>{header}</View>;
  const lastIndex = listProps.data.length - 1;
  // The border is not on the cell, because FlashList leaves borders out of a cell's height.
  const renderRow = useCallback(
    (info: ListRenderItemInfo<Item>) => (
      <View
        style={[
          styles.rowItem,
          info.index === 0 && styles.firstRowItem,
          info.index === lastIndex && styles.lastRowItem,
        ]}
      >
        {renderItem(info)}
      </View>
    ),
    [styles, lastIndex, renderItem],
  );

  if (lastIndex < 0) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.emptyContent, contentStyle]}
      >
        {headerView}
        {emptyState}
      </ScrollView>
    );
  }

  return (
    <FreezeWhileCovered>
      <VirtualList
        CellRendererComponent={variant === 'cards' ? CardCell : ListCell}
        renderItem={variant === 'cards' ? renderItem : renderRow}
        // A list without an enabled control could not otherwise be scrolled from the keyboard.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={headerView}
        {...listProps}
      />
    </FreezeWhileCovered>
  );
}

function CardCell({ style, ...cellProps }: ViewProps): ReactElement {
  return <ListCell {...cellProps} style={[style, useStyles().cardItem]} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  emptyContent: { flexGrow: 1 },
  cardItem: { paddingBottom: spacing.md },
  rowItem: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  firstRowItem: {
    borderTopWidth: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRowItem: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
