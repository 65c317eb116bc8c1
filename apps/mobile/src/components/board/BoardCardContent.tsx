import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRow } from '../../hooks/useRow';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import type { BoardEntry } from './board-layout';

export function BoardCardContent({ summary, flag }: BoardEntry): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const { tones, sizes } = useTheme();
  const client = useRow('clients', summary.clientId);
  const { tone, icon } = flag
    ? ORDER_FLAG_APPEARANCE[flag]
    : ORDER_STATUS_APPEARANCE[summary.status];

  return (
    <View style={[styles.card, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.statusBar, { backgroundColor: tones[tone].color }]} />
      <View style={styles.header}>
        <Text variant="label">{summary.scheduledTime}</Text>
        <Icon name={icon} color={tone} size={sizes.smallIcon} />
      </View>
      <Text
        variant="small"
        numberOfLines={2}
        style={summary.status === 'cancelled' && styles.cancelled}
      >
        {client?.name}
      </Text>
      {flag && (
        <Text variant="captionStrong" color={tone}>
          {t(`flags.${flag}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  card: {
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingRight: spacing.xxs,
    paddingLeft: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  statusBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  cancelled: { textDecorationLine: 'line-through' },
}));
