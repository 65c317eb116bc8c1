import { type ReactElement, useCallback, useRef, useState } from 'react';

import type { ReadingValue, StationEntry } from '@suindara/shared/rules/execution/station-readings';

import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { translateError } from '../../i18n/translate-error';
import { createStyles } from '../../theme/create-styles';
import { List } from '../common/List';
import { useExecution } from '../execution/execution-context';
import { useOrderWriter } from '../execution/useOrderWriter';
import { buildReadingWrite } from './reading-writes';
import { StationCard } from './StationCard';
import { StationProgress } from './StationProgress';

export function StationList({ footer }: { footer: ReactElement }): ReactElement {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { random } = useServices();
  const { order, isEditable, stationEntries } = useExecution();
  const { saveRows } = useOrderWriter(order.id);
  // A card that collapsed on its own reading would put the next station under a second tap.
  const [tappedStationIds, setTappedStationIds] = useState<ReadonlySet<string>>(new Set());
  // Taps that arrive before a station's first reading is stored must write the same row.
  const newRowIdsByStationId = useRef(new Map<string, string>());

  const saveReading = useCallback(
    (entry: StationEntry, reading: ReadingValue) => {
      const stationId = entry.station.id;
      const newRowIds = newRowIdsByStationId.current;
      const newRowId = newRowIds.get(stationId) ?? random.createId();
      newRowIds.set(stationId, newRowId);
      setTappedStationIds((ids) => (ids.has(stationId) ? ids : new Set(ids).add(stationId)));
      void saveRows([buildReadingWrite(entry, reading, newRowId)])
        .catch((error: unknown) => showSnackbar(translateError(error), { isError: true }))
        .finally(() => newRowIds.delete(stationId));
    },
    [random, saveRows, showSnackbar],
  );

  return (
    <>
      <StationProgress />
      <List
        variant="cards"
        data={stationEntries.map((entry) => ({
          ...entry,
          isExpanded: isEditable && (!entry.reading || tappedStationIds.has(entry.station.id)),
        }))}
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
