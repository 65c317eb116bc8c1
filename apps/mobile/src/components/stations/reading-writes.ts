import type { ReadingValue, StationEntry } from '@suindara/shared/rules/execution/station-readings';

import { buildEquipmentTypeFields } from '../execution/equipment/equipment-fields';
import type { RowWrite } from '../execution/useOrderWriter';

/** Stores a reading as the station's one EquipmentInstall row on the order. */
export function buildReadingWrite(
  { station, equipmentType, reading }: StationEntry,
  { value, activity }: ReadingValue,
  newRowId?: string,
): RowWrite {
  return {
    table: 'equipmentInstalls',
    rowId: reading?.id ?? newRowId,
    fields: {
      ...buildEquipmentTypeFields(equipmentType),
      stationId: station.id,
      stationNumber: station.number,
      location: station.location,
      quantity: 1,
      value,
      activity,
    },
  };
}
