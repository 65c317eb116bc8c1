import type { Company } from '../schemas/company';
import { CHILD_TABLES } from '../schemas/order-children';
import type { ServiceOrder } from '../schemas/service-order';
import type { Payload } from '../schemas/sync';
import {
  buildCompletionSnapshot,
  buildDefaultInstructions,
  listOrderServices,
} from './completion-snapshot';
import { buildIssuerSnapshot } from './issuer-snapshot';
import type { RowLookup } from './row-set';

/**
 * The payload of the single operation that finishes `order`. It carries every printed value, so
 * the server's documents equal the ones that the device issued offline.
 */
export function buildFinishPayload(
  order: ServiceOrder,
  company: Company,
  rows: RowLookup,
  finishedAt: string,
): Payload {
  const { scheduleUpdatedAt, clientId, clientSiteId, address } = order;
  return {
    startedAt: order.startedAt ?? finishedAt,
    finishedAt,
    clientInstructions:
      order.clientInstructions ?? buildDefaultInstructions(listOrderServices(order, rows)),
    technicianNotes: order.technicianNotes,
    completionSnapshot: buildCompletionSnapshot(order, rows),
    issuerSnapshot: buildIssuerSnapshot(company),
    baseSchedule: { scheduleUpdatedAt, clientId, clientSiteId, address },
    ...Object.fromEntries(CHILD_TABLES.map((table) => [table, order[table]])),
  };
}
