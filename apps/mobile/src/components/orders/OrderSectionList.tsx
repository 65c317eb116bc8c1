import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { List } from '../common/List';
import { Text } from '../common/Text';
import { OrderCard, type OrderCardProps } from './OrderCard';

export interface OrderSection extends Pick<OrderCardProps, 'showDate' | 'showTechnician'> {
  key: string;
  title: string;
  summaries: readonly OrderSummary[];
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A section's first item includes its heading, so that any cell can be recycled for any item. */
interface ListItem {
  section: OrderSection;
  summary: OrderSummary;
}

interface OrderSectionListProps {
  /** Sections without orders are skipped. */
  sections: OrderSection[];
  /** The list returns to the top when this value changes. */
  scrollResetKey: unknown;
  selectedOrderId?: string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  onEndReached?: () => void;
}

/** Opens an order as a screen on phones, and as the route's `orderId` parameter on desktop. */
export function OrderSectionList({
  sections,
  scrollResetKey,
  selectedOrderId,
  footer,
  emptyState,
  ...listProps
}: OrderSectionListProps): ReactElement {
  const isDesktop = useIsDesktop();
  const { navigate, setParams } = useAppNavigation<'Agenda' | 'Orders'>();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = sections.flatMap((section): ListItem[] =>
    section.summaries.map((summary) => ({ section, summary })),
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const openOrder = useCallback(
    (orderId: string) =>
      isDesktop ? setParams({ orderId }) : navigate('OrderDetail', { orderId }),
    [isDesktop, navigate, setParams],
  );

  return (
    <List
      {...listProps}
      ref={listRef}
      variant="cards"
      data={items}
      keyExtractor={({ section, summary }) => `${section.key}:${summary.id}`}
      ListFooterComponent={footer}
      emptyState={
        <>
          {emptyState}
          {footer}
        </>
      }
      renderItem={({ item: { section, summary } }) => (
        <>
          {summary === section.summaries[0] && <SectionHeading section={section} />}
          <OrderCard
            summary={summary}
            isSelected={isDesktop && summary.id === selectedOrderId}
            showDate={section.showDate}
            showTechnician={section.showTechnician}
            onPress={openOrder}
          />
        </>
      )}
    />
  );
}

function SectionHeading({ section }: { section: OrderSection }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {section.leading}
      <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
        {section.title}
      </Text>
      {section.trailing && <View style={styles.trailing}>{section.trailing}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  trailing: { marginVertical: -spacing.md },
}));
