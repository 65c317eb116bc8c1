import { z } from 'zod';

import { dateSchema, type RowMetadata } from './fields';
import { visitDetailsSchema } from './service-order';

export const INTERVAL_UNITS = ['week', 'month'] as const;

/** Recurring visits: one order every `intervalCount` units from `startDate` to `endDate`. */
export const servicePlanFieldsSchema = visitDetailsSchema.extend({
  intervalUnit: z.enum(INTERVAL_UNITS),
  intervalCount: z.int().min(1).max(52),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});
export interface ServicePlan extends z.infer<typeof servicePlanFieldsSchema>, RowMetadata {}
