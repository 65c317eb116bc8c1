import type { ServiceType } from '../schemas/catalog';
import { longTextSchema } from '../schemas/fields';
import { MAX_LONG_TEXT_LENGTH } from '../schemas/limits';
import type { CompletionSnapshot } from '../schemas/order-snapshots';
import type { ScheduleFields } from '../schemas/service-order';
import type { RowLookup } from './row-set';

export function listOrderServices(
  order: Pick<ScheduleFields, 'serviceTypeIds'>,
  rows: RowLookup,
): ServiceType[] {
  return order.serviceTypeIds.flatMap((id) => rows.getRow('serviceTypes', id) ?? []);
}

export function buildDefaultInstructions(services: readonly ServiceType[]): string | null {
  const paragraphs = new Set(services.flatMap((service) => service.defaultInstructions ?? []));
  // Parsing drops the half of a surrogate pair that the cut may leave.
  return longTextSchema.parse([...paragraphs].join('\n').slice(0, MAX_LONG_TEXT_LENGTH)) || null;
}

export function buildCompletionSnapshot(
  order: ScheduleFields,
  rows: RowLookup,
): CompletionSnapshot {
  const client = rows.getRow('clients', order.clientId);
  const services = listOrderServices(order, rows);
  const cleaningIntervals = services
    .filter((service) => service.category === 'cleaning')
    .flatMap((service) => service.cleaningIntervalMonths ?? []);
  return {
    // A first pull that was interrupted can leave a device with an order but not its client.
    clientName: client?.name ?? '—',
    clientDocument: client?.document ?? null,
    address: order.address,
    serviceNames: services.map((service) => service.name),
    serviceCategories: [...new Set(services.map((service) => service.category))],
    cleaningIntervalMonths: cleaningIntervals.length > 0 ? Math.min(...cleaningIntervals) : null,
    teamNames: [...new Set([order.technicianId, ...order.assistantIds])].flatMap(
      (id) => rows.getRow('members', id)?.name ?? [],
    ),
  };
}
