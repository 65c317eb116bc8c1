import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { useTheme } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import type { BoardEntry } from './board-layout';

/** Below this window width a column holds about one word per line. */
const NARROW_WINDOW_WIDTH = 1280;

/** Low, so that several technicians fit the window: only an exceptional state has its own line. */
export function BoardCardContent({ summary, flag }: BoardEntry): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const { fillStyles, tintStyles, sizes } = useTheme();
  const { status, clientId, scheduledTime } = summary;
  const client = useRow('clients', clientId);
  const { tone, icon } = flag ? ORDER_FLAG_APPEARANCE[flag] : ORDER_STATUS_APPEARANCE[status];
  const stateIcon = <Icon name={icon} color={tone} size={sizes.smallIcon} />;
  const lineCount = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 3 : 2;
  const isExceptional = !!flag || status === 'in_progress' || status === 'cancelled';

  return (
    <View style={[styles.card, tintStyles[tone]]}>
      <View style={[styles.statusBar, fillStyles[tone]]} />
      <Text
        variant="small"
        numberOfLines={lineCount}
        style={status === 'cancelled' && styles.cancelled}
      >
        <Text variant="label">{scheduledTime}</Text> {client?.name}
      </Text>
      {status === 'completed' && <View style={styles.corner}>{stateIcon}</View>}
      {isExceptional && (
        <View style={styles.state}>
          {stateIcon}
          <Text variant="captionStrong" color={tone} style={styles.stateLabel}>
            {t(flag ? `flags.${flag}` : `common:statuses.${status}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  card: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    // Clears the menu button or the corner icon.
    paddingRight: spacing.xxl,
    paddingLeft: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
  },
  statusBar: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
  corner: { position: 'absolute', top: spacing.lg, right: spacing.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginRight: -spacing.xl },
  stateLabel: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
}));
