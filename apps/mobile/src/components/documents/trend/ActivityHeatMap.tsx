import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatEquipmentName, joinValues } from '@suindara/shared/documents/printed-values';
import {
  ACTIVITY_LEVELS,
  type ActivityTrend,
  getReadingSymbol,
  selectMostActiveStations,
  type TrendReading,
  type TrendStation,
} from '@suindara/shared/rules/activity-trend';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { Button } from '../../common/Button';
import { Text } from '../../common/Text';
import { useDocumentLanguage } from '../useDocumentLanguage';
import { useLevelStyles } from './level-styles';
import { TrendRow } from './TrendRow';

/** Bounds the views that the client page mounts; a site can have hundreds of stations. */
const COLLAPSED_STATION_COUNT = 8;

function ReadingCell(reading: TrendReading): ReactElement {
  const styles = useStyles();
  const levelStyles = useLevelStyles();
  return (
    <Text
      variant="captionStrong"
      align="center"
      allowFontScaling={false}
      style={[styles.cell, levelStyles[reading.level]]}
    >
      {getReadingSymbol(reading)}
    </Text>
  );
}

function StationRow({ latestInstall, readings }: TrendStation): ReactElement {
  const language = useDocumentLanguage();
  const name = formatEquipmentName(latestInstall, language);
  const descriptions = readings.map(
    ({ level, captureCount }) => captureCount ?? language.texts.activity.levels[level],
  );
  return (
    <TrendRow
      accessible
      role="img"
      aria-label={`${joinValues(name, latestInstall.location)}: ${descriptions.join(', ')}`}
      heading={
        <Text variant="caption" color="secondary" numberOfLines={1}>
          <Text variant="captionStrong">{name}</Text> {latestInstall.location}
        </Text>
      }
    >
      {readings.map((reading, visitIndex) => (
        <ReadingCell key={visitIndex} {...reading} />
      ))}
    </TrendRow>
  );
}

export function ActivityHeatMap({ trend: { stations } }: { trend: ActivityTrend }): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { heatMap, levels } = useDocumentLanguage().texts.activity;
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_STATION_COUNT);
  const isCollapsed = stations.length > visibleCount;
  return (
    <>
      <Text variant="label">{isCollapsed ? t('trend.mostActive') : heatMap}</Text>
      <View style={styles.rows}>
        {selectMostActiveStations(stations, visibleCount).map((station) => (
          <StationRow key={station.id} {...station} />
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {ACTIVITY_LEVELS.map((level) => (
          <View key={level} style={styles.legendItem}>
            <View style={styles.swatch}>
              <ReadingCell level={level} captureCount={null} />
            </View>
            <Text variant="caption" color="secondary">
              {levels[level]}
            </Text>
          </View>
        ))}
      </View>
      {isCollapsed && (
        <Button
          label={t('trend.showAll', { count: stations.length })}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  rows: { gap: spacing.xxs },
  cell: {
    flex: 1,
    height: spacing.xl,
    lineHeight: spacing.xl,
    overflow: 'hidden',
    borderRadius: spacing.xs,
  },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { flexDirection: 'row', width: spacing.xl },
}));
