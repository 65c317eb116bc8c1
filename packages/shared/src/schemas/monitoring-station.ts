import { z } from 'zod';

import { serviceLocationSchema } from './client';
import { idSchema, type RowMetadata, shortTextSchema } from './fields';
import { MAX_STATION_NUMBER } from './limits';

export const stationNumberSchema = z.int().min(1).max(MAX_STATION_NUMBER);

/** A bait station or trap that stays at an address between visits. `deletedAt` retires it. */
export const monitoringStationFieldsSchema = serviceLocationSchema.extend({
  number: stationNumberSchema,
  equipmentTypeId: idSchema,
  location: shortTextSchema,
});
export interface MonitoringStation
  extends z.infer<typeof monitoringStationFieldsSchema>, RowMetadata {}
