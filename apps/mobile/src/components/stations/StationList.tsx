import type { ReactElement } from 'react';

import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { createStyles } from '../../theme/create-styles';
import { List } from '../common/List';
import { useExecution } from '../execution/execution-context';
import { StationCard } from './StationCard';
import { StationProgress } from './StationProgress';
import { useReadingTaps } from './useReadingTaps';

export function StationList({ footer }: { footer: ReactElement }): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { order, isEditable, stationEntries } = useExecution();
  const { unstoredReadings, saveReading } = useReadingTaps(order.id);
  const cards = stationEntries.map((entry) => ({
    ...entry,
    displayedReading: unstoredReadings.get(entry.station.id) ?? entry.reading,
    // A card that collapsed on its own reading would put the next station under a second tap.
    isExpanded: isEditable && (!entry.reading || unstoredReadings.has(entry.station.id)),
  }));

  return (
    <>
      {!isShortWindow && <StationProgress />}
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

const useStyles = createStyles(({ spacing }) => ({ footer: { gap: spacing.md } }));
