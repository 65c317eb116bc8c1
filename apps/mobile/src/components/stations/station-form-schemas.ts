import { z } from 'zod';

import {
  findNumberInUse,
  type StationEntry,
} from '@suindara/shared/rules/execution/station-readings';
import { shortTextSchema } from '@suindara/shared/schemas/fields';
import { MAX_STATION_NUMBER } from '@suindara/shared/schemas/limits';
import { monitoringStationFieldsSchema } from '@suindara/shared/schemas/monitoring-station';

import { i18n } from '../../i18n/i18n';

export const MAX_NEW_STATION_COUNT = 200;

const stationSchema = monitoringStationFieldsSchema.pick({
  equipmentTypeId: true,
  number: true,
  location: true,
});
const editSchema = stationSchema.extend({ value: shortTextSchema });
const creationSchema = stationSchema.extend({
  stationCount: z.int().min(1).max(MAX_NEW_STATION_COUNT),
});

function checkNumbers(
  otherEntries: readonly StationEntry[],
  { number, stationCount = 1 }: { number: number; stationCount?: number },
  context: z.RefinementCtx,
): void {
  const numberInUse = findNumberInUse(otherEntries, number, stationCount);
  const maximum = MAX_STATION_NUMBER - stationCount + 1;
  if (numberInUse !== undefined) {
    const message = i18n.t('stations:numberInUse', { number: numberInUse });
    context.addIssue({ code: 'custom', path: ['number'], message });
  } else if (number > maximum) {
    context.addIssue({ code: 'too_big', path: ['number'], origin: 'number', maximum });
  }
}

export function createStationEditSchema(otherEntries: readonly StationEntry[]): typeof editSchema {
  return editSchema.superRefine((values, context) => checkNumbers(otherEntries, values, context));
}

export function createStationCreationSchema(
  entries: readonly StationEntry[],
): typeof creationSchema {
  return creationSchema.superRefine((values, context) => checkNumbers(entries, values, context));
}
