import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { findNextOrder } from '@suindara/shared/rules/execution/next-order';
import { OPEN_ORDER_STATUSES } from '@suindara/shared/rules/order-status';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMember } from '../../hooks/useMember';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { preloadOrder } from '../../store/preload-thunks';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { PrimaryAction } from '../common/PrimaryAction';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ContactButtons } from './ContactButtons';
import { ElapsedTime } from './ElapsedTime';
import { useStartOrder } from './useStartOrder';
import { useVisitContact } from './useVisitContact';

const MIN_ACTION_WIDTH = 150;

/** The member's order in progress or next order of today, if there is one. */
export function NextOrderCard(): ReactElement | null {
  const today = useToday();
  const { summaries } = useOrderSummaries({
    technicianId: useMember().id,
    statuses: OPEN_ORDER_STATUSES,
    // A night service is still in progress after midnight.
    fromDate: addDays(today, -1),
    toDate: today,
  });
  const nextOrder = findNextOrder(summaries, today);
  return nextOrder ? <NextOrderContent summary={nextOrder} /> : null;
}

function NextOrderContent({ summary }: { summary: OrderSummary }): ReactElement {
  const { t } = useTranslation(['execution', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { tones, sizes } = useTheme();
  const { navigate } = useAppNavigation();
  const readOnlyReason = useReadOnlyReason();
  const { clientName, accessNotes } = useVisitContact(summary);
  const { id, address, scheduledTime, startedAt, status } = summary;
  const startOrder = useStartOrder(summary);
  const { tone } = ORDER_STATUS_APPEARANCE[status];
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(preloadOrder(id)), [dispatch, id]);
  const openOrder = (): void => navigate('OrderDetail', { orderId: id });

  return (
    <Card
      role="region"
      aria-label={t('nextOrder.next')}
      style={[styles.card, { borderColor: tones[tone].color }]}
    >
      <Touchable onPress={openOrder} style={styles.summary}>
        <View style={styles.statusLine}>
          <Text variant="label" color={tone}>
            {t(startedAt ? 'common:statuses.in_progress' : 'nextOrder.next')}
          </Text>
          {startedAt ? (
            <ElapsedTime startedAt={startedAt} />
          ) : (
            <Text variant="button" color={tone}>
              {scheduledTime}
            </Text>
          )}
        </View>
        <Text variant="title" numberOfLines={2}>
          {clientName}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {address}
        </Text>
        {!startedAt && !!accessNotes && (
          <View style={styles.accessNotes}>
            <Icon name="key-outline" size={sizes.smallIcon} />
            <Text variant="small" numberOfLines={2} style={styles.fill}>
              {accessNotes}
            </Text>
          </View>
        )}
      </Touchable>
      <View style={styles.actions}>
        <ContactButtons visit={summary} />
        <View style={[styles.mainAction, { flexBasis: MIN_ACTION_WIDTH * fontScale }]}>
          {startedAt ? (
            <PrimaryAction label={t('order.resume')} tone={tone} onPress={openOrder} />
          ) : (
            <PrimaryAction
              icon="play"
              label={t('order.start')}
              disabledReason={readOnlyReason}
              onPress={() => startOrder().then(openOrder)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden', borderWidth: 2 },
  summary: {
    gap: spacing.xxs,
    padding: spacing.card,
    paddingBottom: spacing.sm,
    outlineOffset: -spacing.xxs,
  },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  accessNotes: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  actions: {
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.card,
    paddingTop: spacing.xs,
  },
  mainAction: { flexGrow: 1, flexShrink: 1 },
  fill: { flex: 1 },
}));
