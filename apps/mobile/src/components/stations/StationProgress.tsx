import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  formatStationProgress,
  listUnreadStations,
} from '@suindara/shared/rules/execution/station-readings';

import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';
import { useExecution } from '../execution/execution-context';
import { type RowWrite, useOrderWriter } from '../execution/useOrderWriter';
import { MarkRestSheet } from './MarkRestSheet';

/** The count of read stations, with the action that marks the rest and the one that reverts it. */
export function StationProgress(): ReactElement {
  const { t } = useTranslation(['stations', 'common']);
  const styles = useStyles();
  const { order, isEditable, stationEntries } = useExecution();
  const { saveRows } = useOrderWriter(order.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [markedValuesByRowId, setMarkedValuesByRowId] = useState(new Map<string, unknown>());
  const unreadEntries = listUnreadStations(stationEntries);
  // Undo spares a reading that was changed after the marking.
  const markedReadings = order.equipmentInstalls.filter(
    ({ id, value }) => markedValuesByRowId.get(id) === value,
  );

  async function markStations(writes: RowWrite[]): Promise<void> {
    const rowIds = await saveRows(writes);
    setMarkedValuesByRowId(new Map(rowIds.map((id, index) => [id, writes[index]?.fields?.value])));
    if (writes.length === unreadEntries.length) setIsSheetOpen(false);
  }

  function undoMarking(): Promise<unknown> {
    return saveRows(
      markedReadings.map(({ id }) => ({ table: 'equipmentInstalls', rowId: id, fields: null })),
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {`${t('title')} ${formatStationProgress(stationEntries)}`}
        </Text>
        <ProgressBar
          label={t('progress')}
          progress={1 - unreadEntries.length / stationEntries.length}
          color={unreadEntries.length === 0 ? 'success' : 'primary'}
        />
      </View>
      {isEditable && unreadEntries.length > 0 && (
        <Button
          label={t('markRest.action')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.action}
        />
      )}
      {isEditable && unreadEntries.length === 0 && markedReadings.length > 0 && (
        <Button
          icon="undo"
          label={t('common:actions.undo')}
          onPress={undoMarking}
          style={styles.action}
        />
      )}
      {isSheetOpen && (
        <MarkRestSheet
          entries={unreadEntries}
          onMark={markStations}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  action: { maxWidth: '60%', paddingHorizontal: spacing.md },
}));
