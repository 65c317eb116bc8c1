import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { countByStatus, countWorkload } from '../orders/summary-groups';
import { MAX_FIXED_FONT_SCALE } from './font-scale';

interface DayProgressProps {
  summaries: OrderSummary[];
  color?: 'onFill';
}

export function DayProgress({ summaries, color }: DayProgressProps): ReactElement | null {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const totalCount = countWorkload(summaries);
  if (totalCount === 0) return null;

  const completedCount = countByStatus(summaries, 'completed');
  const label = t('progress', { completedCount, totalCount });
  return (
    <View style={styles.progress}>
      <Text
        variant="small"
        color={color ?? 'secondary'}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </Text>
      <ProgressBar
        progress={completedCount / totalCount}
        label={label}
        color={color ?? 'success'}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ progress: { gap: spacing.xs } }));
