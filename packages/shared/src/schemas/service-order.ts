import { z } from 'zod';

import { type ServiceLocation, serviceLocationSchema } from './client';
import {
  addressSchema,
  allowBlank,
  dateSchema,
  idSchema,
  longTextSchema,
  type RowMetadata,
  timeSchema,
  timestampSchema,
} from './fields';
import { MAX_LIST_LENGTH } from './limits';
import type { OrderChildren } from './order-children';
import type { OrderCorrection } from './order-correction';
import type { CompletionSnapshot, IssuerSnapshot, PreviousVisit } from './order-snapshots';
import type { VisitAttempt } from './visit-attempt';

export const ORDER_STATUSES = ['scheduled', 'in_progress', 'completed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** What an order has in common with the ServicePlan that can generate it. */
export const visitDetailsSchema = serviceLocationSchema.extend({
  address: addressSchema.min(1),
  technicianId: idSchema,
  assistantIds: z.array(idSchema).max(MAX_LIST_LENGTH),
  scheduledTime: timeSchema,
  serviceTypeIds: z.array(idSchema).max(MAX_LIST_LENGTH),
  notes: allowBlank(longTextSchema),
});

/** The office's conflict group, stamped by `scheduleUpdatedAt`. */
export const scheduleFieldsSchema = visitDetailsSchema.extend({
  scheduledDate: dateSchema,
  /** The order whose warranty this visit honors. */
  parentOrderId: idSchema.nullable(),
  cancelledAt: timestampSchema.nullable(),
  cancellationReason: allowBlank(longTextSchema),
});
export type ScheduleFields = z.infer<typeof scheduleFieldsSchema>;

/** The technician's conflict group, stamped by `executionUpdatedAt`. */
export const executionFieldsSchema = z.object({
  startedAt: timestampSchema.nullable(),
  finishedAt: timestampSchema.nullable(),
  /** Guidance printed for the client. Null until edited; Finish then takes the services' default. */
  clientInstructions: allowBlank(longTextSchema),
  technicianNotes: allowBlank(longTextSchema),
});
export type ExecutionFields = z.infer<typeof executionFieldsSchema>;

/** Fields that a device sets when it creates the order and that never change. */
export const orderIdentitySchema = z.object({
  documentCode: z.string().regex(/^[\w-]{14,64}$/),
  temporaryNumber: z
    .string()
    .regex(/^T-\d{1,9}$/)
    .nullable(),
});

/** What the office had done to an order before a Finish that was recorded offline arrived. */
export type CompletionConflict = 'cancelled' | 'deleted' | 'reassigned' | 'rescheduled';

export interface ServiceOrder
  extends
    RowMetadata,
    z.infer<typeof orderIdentitySchema>,
    ScheduleFields,
    ExecutionFields,
    OrderChildren {
  /** Sequential per company; null until the server has the order. */
  number: number | null;
  status: OrderStatus;
  scheduleUpdatedAt: string;
  executionUpdatedAt: string | null;
  formerTechnicianIds: string[];
  /** Where the order was before the office changed its client or site. Empty once completed. */
  formerLocations: ServiceLocation[];
  /** Deletion time by child row id. The child arrays hold live rows only. */
  childTombstones: Record<string, string>;
  visitAttempts: VisitAttempt[];
  previousVisit: PreviousVisit | null;
  completionSnapshot: CompletionSnapshot | null;
  issuerSnapshot: IssuerSnapshot | null;
  completionConflicts: CompletionConflict[];
  orderCorrections: OrderCorrection[];
  servicePlanId: string | null;
  planOccurrenceDate: string | null;
  /** True while an edit makes a generated order differ from its plan; plan edits then skip it. */
  isDetachedFromPlan: boolean;
}

export interface CompletedOrder extends ServiceOrder {
  startedAt: string;
  finishedAt: string;
  completionSnapshot: CompletionSnapshot;
  issuerSnapshot: IssuerSnapshot;
}
