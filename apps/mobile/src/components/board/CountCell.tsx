import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { MAX_FIXED_FONT_SCALE } from '../agenda/font-scale';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import { countWorkload } from '../orders/summary-groups';
import type { BoardCell } from './board-layout';
import { DropTarget } from './DropTarget';
import { useCellActions } from './useCellActions';

interface CountCellProps {
  cell: BoardCell;
  isExpanded: boolean;
  onExpand: () => void;
}

export function CountCell({ cell, isExpanded, onExpand }: CountCellProps): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const { fillStyles, tintStyles, sizes } = useTheme();
  const { label, scheduleLabel, scheduleOrder } = useCellActions(cell);
  const count = countWorkload(cell.entries.map(({ summary }) => summary));
  const flag = cell.entries.find((entry) => entry.flag)?.flag;
  const tone = flag ? ORDER_FLAG_APPEARANCE[flag].tone : 'primary';
  const color = isExpanded ? 'onFill' : tone;

  return (
    <DropTarget technicianId={cell.technicianId} scheduledDate={cell.date} style={styles.cell}>
      {cell.entries.length === 0 ? (
        <Touchable aria-label={scheduleLabel} onPress={scheduleOrder} style={styles.target}>
          <View style={[styles.tile, styles.freeTile]}>
            <Icon name="plus" size={sizes.smallIcon} />
          </View>
        </Touchable>
      ) : (
        <Touchable
          aria-label={`${label}, ${t('count', { count })}`}
          aria-expanded={isExpanded}
          onPress={onExpand}
          style={styles.target}
        >
          <View style={[styles.tile, (isExpanded ? fillStyles : tintStyles)[tone]]}>
            <Text variant="button" color={color} maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
              {count}
            </Text>
            {flag && (
              <Icon name={ORDER_FLAG_APPEARANCE[flag].icon} color={color} size={sizes.smallIcon} />
            )}
          </View>
        </Touchable>
      )}
    </DropTarget>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  cell: { flex: 1 },
  target: { padding: spacing.xxs, borderRadius: radii.cell },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.cell,
  },
  freeTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
}));
