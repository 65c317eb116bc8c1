import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ServiceLocation } from '@suindara/shared/schemas/client';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { DetailItem } from '../../common/DetailItem';
import { Icon } from '../../common/Icon';
import { Sheet } from '../../common/Sheet';
import { StatusChip } from '../../common/StatusChip';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { ContactButtons } from '../ContactButtons';
import { ElapsedTime } from '../ElapsedTime';
import { OrderFacts } from './OrderFacts';

interface OrderHeaderProps {
  order: ServiceLocation & Pick<ServiceOrder, 'address' | 'status' | 'startedAt'>;
  /** True below the title bar; false inside padded content that scrolls. */
  isFixed: boolean;
}

/** Status, timer and address, with call and directions. A press opens the rest of the facts. */
export function OrderHeader({ order, isFixed }: OrderHeaderProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isInProgress = order.status === 'in_progress';

  return (
    <View
      style={[
        styles.header,
        isFixed && !isDesktop ? styles.bar : styles.card,
        isFixed && isDesktop && styles.desktopMargins,
      ]}
    >
      <Touchable
        aria-haspopup="dialog"
        accessibilityHint={t('details.title')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}
      >
        <View style={styles.statusLine}>
          <StatusChip status={order.status} />
          {isInProgress && order.startedAt && <ElapsedTime startedAt={order.startedAt} />}
          <Icon name="chevron-down" />
        </View>
        <Text variant="small" numberOfLines={isInProgress ? 1 : 3}>
          {order.address}
        </Text>
      </Touchable>
      <ContactButtons visit={order} />
      {isSheetOpen && (
        <Sheet title={t('details.title')} onClose={() => setIsSheetOpen(false)}>
          <DetailItem
            icon="map-marker-outline"
            label={t('details.address')}
            value={order.address}
          />
          <OrderFacts />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    backgroundColor: colors.surface,
  },
  // The negative margin covers the title bar's divider, so that both read as one block.
  bar: {
    marginTop: -1,
    paddingRight: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  desktopMargins: { marginTop: spacing.md, marginHorizontal: spacing.xxl },
  card: {
    paddingRight: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    gap: spacing.xxs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -spacing.xxs,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
}));
