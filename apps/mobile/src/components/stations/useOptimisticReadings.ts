import { useRef, useState } from 'react';

import type { ReadingValue } from '@suindara/shared/rules/execution/station-readings';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { translateError } from '../../i18n/translate-error';
import { useExecution } from '../execution/execution-context';
import { useOrderWriter } from '../execution/useOrderWriter';
import { buildReadingWrite } from './reading-writes';

interface OptimisticReadings {
  /** Has each tapped station's id, with its latest reading until that one is stored, then null. */
  pendingReadings: ReadonlyMap<string, ReadingValue | null>;
  saveReading: (stationId: string, reading: ReadingValue) => void;
}

/** Saves every tap on a station, including taps on a stepper that outpace the storage. */
export function useOptimisticReadings(): OptimisticReadings {
  const showSnackbar = useSnackbar();
  const { random } = useServices();
  const { order, stationEntries } = useExecution();
  const { saveRows } = useOrderWriter(order.id);
  const [pendingReadings, setPendingReadings] = useState<OptimisticReadings['pendingReadings']>(
    new Map(),
  );
  // Taps that arrive before a station's first reading is stored must write the same row.
  const newRowIds = useRef(new Map<string, string>()).current;

  // The action returns no promise, because that would make it ignore taps until the save ends.
  const saveReading = useActionHandler((stationId: string, reading: ReadingValue) => {
    const entry = stationEntries.find(({ station }) => station.id === stationId);
    if (!entry) return;
    const newRowId = newRowIds.get(stationId) ?? random.createId();
    newRowIds.set(stationId, newRowId);
    setPendingReadings((readings) => new Map(readings).set(stationId, reading));
    void saveRows([buildReadingWrite(entry, reading, newRowId)])
      .catch((error: unknown) => showSnackbar(translateError(error), { isError: true }))
      .finally(() => {
        newRowIds.delete(stationId);
        setPendingReadings((readings) =>
          readings.get(stationId) === reading ? new Map(readings).set(stationId, null) : readings,
        );
      });
  });

  return { pendingReadings, saveReading };
}
