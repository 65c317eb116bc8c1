import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { usePagePadding } from '../../hooks/usePagePadding';
import { createStyles } from '../../theme/create-styles';
import { List } from '../common/List';
import { useExecution } from '../execution/execution-context';
import { StationCard } from './StationCard';
import { StationProgress } from './StationProgress';
import { useOptimisticReadings } from './useOptimisticReadings';

export function StationList({ footer }: { footer: ReactElement }): ReactElement {
  const styles = useStyles();
  const pagePadding = usePagePadding();
  const isShortWindow = useIsShortWindow();
  const { isEditable, stationEntries } = useExecution();
  const { pendingReadings, saveReading } = useOptimisticReadings();
  const cards = stationEntries.map(({ station, equipmentType, reading }) => {
    const latestReading = pendingReadings.get(station.id) ?? reading;
    return {
      station,
      equipmentType,
      reading: latestReading && { value: latestReading.value, activity: latestReading.activity },
      // A card that collapsed on its own reading would put the next station under a second tap.
      isExpanded: isEditable && (!reading || pendingReadings.has(station.id)),
    };
  });

  return (
    <>
      {!isShortWindow && (
        <View style={[styles.fixedProgress, { paddingHorizontal: pagePadding }]}>
          <StationProgress />
        </View>
      )}
      <List
        variant="cards"
        header={isShortWindow ? <StationProgress /> : null}
        data={cards}
        keyExtractor={({ station }) => station.id}
        getItemType={({ equipmentType, isExpanded }) =>
          isExpanded ? equipmentType.id : 'collapsed'
        }
        renderItem={({ item }) => (
          <StationCard {...item} isEditable={isEditable} onRead={saveReading} />
        )}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fixedProgress: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  footer: { gap: spacing.md },
}));
