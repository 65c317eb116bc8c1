import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatDate } from '@suindara/shared/formats/calendar-date';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useLocale } from '../../hooks/useLocale';
import type { OrderSummary } from '../../storage/order-summary';
import { preloadOrder } from '../../store/preload-thunks';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { useTheme } from '../../theme/theme';
import { Card } from '../common/Card';
import { StatusChip } from '../common/StatusChip';
import { Text } from '../common/Text';
import { IconLine } from './IconLine';
import { OrderFlags } from './OrderFlags';
import { useOrderLabels } from './useOrderLabels';

export interface OrderCardProps {
  summary: OrderSummary;
  onPress: (orderId: string) => void;
  isSelected?: boolean;
  showDate?: boolean;
  showTechnician?: boolean;
}

export const OrderCard = memo(function OrderCard({
  summary,
  onPress,
  isSelected,
  showDate,
  showTechnician,
}: OrderCardProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { status, scheduledDate, scheduledTime, address } = summary;
  const { numberLabel, clientName, technicianName, serviceNames } = useOrderLabels(summary);
  const titleColor = status === 'cancelled' ? 'secondary' : 'text';

  return (
    <Card
      onPress={() => onPress(summary.id)}
      onPressIn={() => dispatch(preloadOrder(summary.id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <StatusEdge status={status} />
      <View style={styles.header}>
        <Text variant="small" color="secondary" style={styles.schedule}>
          <Text variant="heading" color={titleColor}>
            {scheduledTime}
          </Text>
          {'  '}
          {showDate ? formatDate(scheduledDate, locale) : numberLabel}
        </Text>
        <StatusChip status={status} />
      </View>
      <Text variant="heading" color={titleColor} numberOfLines={3}>
        {clientName}
      </Text>
      <IconLine icon="map-marker-outline" text={address} />
      <IconLine
        icon="clipboard-text-outline"
        text={showDate ? `${numberLabel} · ${serviceNames}` : serviceNames}
      />
      {showTechnician && <IconLine icon="account-outline" text={technicianName} />}
      <OrderFlags summary={summary} />
    </Card>
  );
});

const StatusEdge = memo(function StatusEdge({
  status,
}: Pick<OrderSummary, 'status'>): ReactElement {
  const styles = useStyles();
  const fillStyle = useTheme().fillStyles[ORDER_STATUS_APPEARANCE[status].tone];
  return (
    <>
      <View style={[styles.statusBar, fillStyle]} />
      {status === 'in_progress' && <View style={styles.activeBorder} />}
    </>
  );
});

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  card: { gap: spacing.xs, padding: spacing.card, paddingLeft: spacing.card + spacing.xs },
  selected: { backgroundColor: tones.primary.tint },
  statusBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
  activeBorder: {
    position: 'absolute',
    inset: 0,
    borderWidth: spacing.xxs,
    borderRadius: radii.card,
    borderColor: tones.warning.color,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  schedule: { flexGrow: 1, flexShrink: 1 },
}));
