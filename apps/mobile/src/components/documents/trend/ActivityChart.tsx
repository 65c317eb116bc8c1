import type { ReactElement } from 'react';
import { View } from 'react-native';

import { splitVisitDate } from '@suindara/shared/documents/printed-values';
import { formatDate } from '@suindara/shared/formats/calendar-date';
import type { ActivityTrend } from '@suindara/shared/rules/activity-trend';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { Text } from '../../common/Text';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { useLevelStyles } from './level-styles';
import { TrendRow } from './TrendRow';

const MAX_BAR_HEIGHT = 88;

export function ActivityChart({ trend }: { trend: ActivityTrend }): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const levelStyles = useLevelStyles();
  const { locale, texts } = useDocumentLanguage();
  const stationHeight = MAX_BAR_HEIGHT / trend.maxActiveCount;

  return (
    <TrendRow heading={<Text variant="label">{texts.activity.chart}</Text>}>
      {trend.visits.map(({ order, date, activeCount, highCount, inspectedCount }) => (
        <View
          key={order.id}
          accessible
          role="img"
          aria-label={t('trend.visitSummary', {
            date: formatDate(date, locale),
            activeCount,
            inspectedCount,
          })}
          style={styles.column}
        >
          <Text variant="captionStrong" align="center" allowFontScaling={false}>
            {activeCount}
          </Text>
          <View style={styles.bar}>
            <View
              style={[levelStyles.low, { height: (activeCount - highCount) * stationHeight }]}
            />
            <View style={[levelStyles.high, { height: highCount * stationHeight }]} />
          </View>
          <Text
            variant="caption"
            color="secondary"
            align="center"
            allowFontScaling={false}
            style={styles.date}
          >
            {splitVisitDate(date, locale).slice(0, 2).join('\n')}
          </Text>
        </View>
      ))}
    </TrendRow>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  column: { flex: 1 },
  bar: {
    marginHorizontal: spacing.xxs,
    overflow: 'hidden',
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
  },
  date: {
    marginHorizontal: -spacing.xxs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
