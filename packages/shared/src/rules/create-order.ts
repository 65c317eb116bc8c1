import type { ScheduleFields, ServiceOrder } from '../schemas/service-order';
import { createEmptyChildren } from './operations/child-rows';
import { getOrderStatus } from './order-status';

export const SCHEDULE_DEFAULTS = {
  clientSiteId: null,
  assistantIds: [],
  notes: null,
  parentOrderId: null,
  cancelledAt: null,
  cancellationReason: null,
} satisfies Partial<ScheduleFields>;

type OrderIdentity = Pick<ServiceOrder, 'id' | 'companyId' | 'documentCode' | 'temporaryNumber'>;

/** A new order with no field work and no number. */
export function createOrder(
  identity: OrderIdentity,
  schedule: ScheduleFields,
  stamp: string,
): ServiceOrder {
  return {
    number: null,
    status: getOrderStatus({
      startedAt: null,
      finishedAt: null,
      cancelledAt: schedule.cancelledAt,
    }),
    startedAt: null,
    finishedAt: null,
    clientInstructions: null,
    technicianNotes: null,
    updatedAt: stamp,
    scheduleUpdatedAt: stamp,
    executionUpdatedAt: null,
    deletedAt: null,
    formerTechnicianIds: [],
    formerLocations: [],
    childTombstones: {},
    visitAttempts: [],
    previousVisit: null,
    completionSnapshot: null,
    issuerSnapshot: null,
    completionConflicts: [],
    orderCorrections: [],
    servicePlanId: null,
    planOccurrenceDate: null,
    isDetachedFromPlan: false,
    ...createEmptyChildren(),
    ...identity,
    ...schedule,
  };
}
