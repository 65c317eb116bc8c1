import { isSameLocation } from '../../schemas/client';
import { timestampSchema } from '../../schemas/fields';
import type { Member } from '../../schemas/member';
import {
  type CompletionConflict,
  scheduleFieldsSchema,
  type ServiceOrder,
} from '../../schemas/service-order';
import type { Payload } from '../../schemas/sync';
import { assignOrder } from '../assign-order';

/** The schedule as the finishing device knew it. An invalid one is no reason to reject the work. */
const baseScheduleSchema = scheduleFieldsSchema
  .pick({ clientId: true, clientSiteId: true, address: true, scheduledDate: true })
  .extend({ scheduleUpdatedAt: timestampSchema })
  .partial()
  .catch({});

/**
 * Returns `order` to the technician who did the work and to the location at which it was done,
 * and lists what the office had changed in the meantime.
 */
export function resolveFinishConflicts(
  order: ServiceOrder,
  payload: Payload,
  actor: Member,
): ServiceOrder {
  // A whole row has the fields of `baseSchedule` at its top level.
  const {
    scheduleUpdatedAt,
    scheduledDate = order.scheduledDate,
    clientId = order.clientId,
    clientSiteId = clientId === order.clientId ? order.clientSiteId : null,
    address = order.address,
  } = baseScheduleSchema.parse(payload.baseSchedule ?? payload);

  // A former assignee did the work, unless this is the office finishing it for the current one.
  const isReassigned =
    order.formerTechnicianIds.includes(actor.id) &&
    (actor.role === 'technician' || scheduleUpdatedAt !== order.scheduleUpdatedAt);
  const isRescheduled = scheduleUpdatedAt
    ? scheduleUpdatedAt < order.scheduleUpdatedAt
    : scheduledDate !== order.scheduledDate;
  // Only a recorded location counts, because a technician receives the client of each order.
  const formerLocation = order.formerLocations.find((location) =>
    isSameLocation(location, { clientId, clientSiteId }),
  );

  const completionConflicts: CompletionConflict[] = [];
  if (order.cancelledAt) completionConflicts.push('cancelled');
  if (order.deletedAt) completionConflicts.push('deleted');
  if (isReassigned) completionConflicts.push('reassigned');
  if (completionConflicts.length === 0 && (isRescheduled || formerLocation)) {
    completionConflicts.push('rescheduled');
  }
  return {
    ...(isReassigned ? assignOrder(order, actor.id) : order),
    ...(formerLocation && { ...formerLocation, address }),
    formerLocations: [],
    deletedAt: null,
    completionConflicts,
  };
}
