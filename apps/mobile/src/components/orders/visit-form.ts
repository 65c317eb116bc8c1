import type { z } from 'zod';

import { timeSchema } from '@suindara/shared/schemas/fields';
import { visitDetailsSchema } from '@suindara/shared/schemas/service-order';

import { useClientRows } from '../../hooks/useClientRows';
import { useRow } from '../../hooks/useRow';
import { useRows } from '../../hooks/useRows';
import type { OrderEditParams } from '../../types/routes';
import type { ManagedOrder } from './managed-order';
import { useFieldMembers } from './useFieldMembers';

export const visitFormSchema = visitDetailsSchema.extend({
  serviceTypeIds: visitDetailsSchema.shape.serviceTypeIds.min(1),
});
export type VisitFormValues = z.input<typeof visitFormSchema>;

/** The parameters of a new order that repeats `order` on another date. */
export function buildRepeatParams(order: ManagedOrder): OrderEditParams {
  return {
    clientId: order.clientId,
    clientSiteId: order.clientSiteId ?? undefined,
    technicianId: order.technicianId,
    serviceTypeIds: order.serviceTypeIds.join(','),
    time: order.scheduledTime,
  };
}

/** Initial values of a new visit. Ids of unknown and deleted rows in `params` are dropped. */
export function useVisitDefaults(params: OrderEditParams): VisitFormValues {
  const requestedClient = useRow('clients', params.clientId);
  const client = requestedClient?.deletedAt ? undefined : requestedClient;
  const site = useClientRows('clientSites', client?.id).find(
    ({ id }) => id === params.clientSiteId,
  );
  const requestedTechnician = useRow('members', params.technicianId);
  const fieldMembers = useFieldMembers();
  const defaultTechnician = fieldMembers.length === 1 ? fieldMembers[0] : undefined;
  const requestedServiceIds = params.serviceTypeIds?.split(',') ?? [];
  return {
    clientId: client?.id ?? '',
    clientSiteId: site?.id ?? null,
    address: (site ?? client)?.address ?? '',
    technicianId: (requestedTechnician?.active ? requestedTechnician : defaultTechnician)?.id ?? '',
    assistantIds: [],
    scheduledTime: timeSchema.safeParse(params.time).data ?? '',
    serviceTypeIds: useRows('serviceTypes')
      .map(({ id }) => id)
      .filter((id) => requestedServiceIds.includes(id)),
    notes: null,
  };
}
