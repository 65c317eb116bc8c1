import { z } from 'zod';

import { allowBlank, dateSchema, longTextSchema, timeSchema, timestampSchema } from './fields';
import type { ChildMetadata } from './order-children';

export const VISIT_ATTEMPT_REASONS = [
  'client_absent',
  'no_access',
  'refused',
  'weather',
  'other',
] as const;

export const visitAttemptFieldsSchema = z.object({
  reason: z.enum(VISIT_ATTEMPT_REASONS),
  notes: allowBlank(longTextSchema),
  attemptedAt: timestampSchema,
  /** The appointment that was attempted, as the technician's device knew it. */
  scheduledDate: dateSchema,
  scheduledTime: timeSchema,
});

/** An append-only record of a visit that was not performed. */
export interface VisitAttempt extends z.infer<typeof visitAttemptFieldsSchema>, ChildMetadata {
  memberName: string;
}
