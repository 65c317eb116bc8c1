import { z } from 'zod';

import { timestampSchema } from '../../schemas/fields';
import {
  executionFieldsSchema,
  ORDER_STATUSES,
  scheduleFieldsSchema,
  type ServiceOrder,
} from '../../schemas/service-order';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { hasPermission } from '../permissions';
import type { OperationContext } from './effects';
import { hasEditedFields, omitFields, parseFields } from './payload';
import { resolveStamp } from './stamps';
import { isFinishPayload } from './target-order';

const STAMP_FIELDS = ['updatedAt', 'scheduleUpdatedAt', 'executionUpdatedAt'] as const;
const WHOLE_ROW_FIELDS = ['clientId', 'technicianId', 'scheduledDate'];

const metadataSchema = z.object({
  status: z.enum(ORDER_STATUSES).optional(),
  updatedAt: timestampSchema.nullish(),
  scheduleUpdatedAt: timestampSchema.nullish(),
  executionUpdatedAt: timestampSchema.nullish(),
});
type Metadata = z.infer<typeof metadataSchema>;

/** A whole row repeats the stored stamps, so the edit's own is the latest one that differs. */
function getEditTime(metadata: Metadata, order: ServiceOrder | undefined): string | undefined {
  const stamps = STAMP_FIELDS.flatMap((field) => metadata[field] ?? []);
  const newStamps = STAMP_FIELDS.flatMap((field) =>
    metadata[field] === order?.[field] ? [] : (metadata[field] ?? []),
  );
  return (newStamps.length > 0 ? newStamps : stamps).sort().at(-1);
}

/** Status is derived, so a pushed `status` becomes the matching timestamp. */
function getStatusFields(
  status: Metadata['status'],
  payload: Payload,
  order: ServiceOrder | undefined,
  stamp: string,
): Payload {
  switch (status) {
    case 'scheduled': {
      const cancelledAt = order?.cancelledAt;
      const isReopened = cancelledAt && (payload.cancelledAt ?? cancelledAt) === cancelledAt;
      return isReopened ? { cancelledAt: null, cancellationReason: null } : {};
    }
    case 'in_progress':
      return { startedAt: payload.startedAt ?? order?.startedAt ?? stamp };
    case 'completed':
      return { finishedAt: payload.finishedAt ?? stamp };
    case 'cancelled':
      return { cancelledAt: payload.cancelledAt ?? order?.cancelledAt ?? stamp };
    case undefined:
      return {};
  }
}

/**
 * A whole row carries both conflict groups. When both differ from the order, one of them may be
 * only an outdated copy, which must not undo the other side's edit.
 */
function omitOutdatedGroup(
  payload: Payload,
  { scheduleUpdatedAt, executionUpdatedAt }: Metadata,
  order: ServiceOrder,
  { actor }: OperationContext,
): Payload {
  const differsInBothGroups =
    WHOLE_ROW_FIELDS.every((field) => field in payload) &&
    hasEditedFields(order, payload, scheduleFieldsSchema) &&
    hasEditedFields(order, payload, executionFieldsSchema);
  if (!differsInBothGroups || isFinishPayload(payload)) return payload;

  const canSchedule = hasPermission(actor.role, 'scheduleOrders');
  const isExecutionOutdated =
    executionUpdatedAt !== undefined &&
    (executionUpdatedAt ?? '') < (order.executionUpdatedAt ?? '');
  if (canSchedule && isExecutionOutdated) return omitFields(payload, executionFieldsSchema);
  const isScheduleOutdated = scheduleUpdatedAt
    ? scheduleUpdatedAt < order.scheduleUpdatedAt
    : !canSchedule;
  return isScheduleOutdated ? omitFields(payload, scheduleFieldsSchema) : payload;
}

/**
 * Rewrites every accepted form of an order operation (one group, a whole row, a `status`, a
 * delete) as the fields to write, with the time of the edit in `updatedAt`.
 */
export function normalizeOrderPayload(
  { op, payload }: SyncOperation,
  order: ServiceOrder | undefined,
  context: OperationContext,
): Payload {
  const metadata = parseFields(metadataSchema, payload);
  const updatedAt = getEditTime(metadata, order);
  const { stamp } = resolveStamp({ updatedAt }, order?.updatedAt, context.now);
  if (op === 'delete') return { updatedAt, deletedAt: stamp };

  const fields = {
    ...payload,
    // Only a VisitAttempt takes back a start.
    ...(payload.startedAt === null && { startedAt: order?.startedAt ?? null }),
    ...getStatusFields(metadata.status, payload, order, stamp),
    updatedAt,
  };
  return order ? omitOutdatedGroup(fields, metadata, order, context) : fields;
}
