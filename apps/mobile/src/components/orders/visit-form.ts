import type { z } from 'zod';

import { timeSchema } from '@suindara/shared/schemas/fields';
import { visitDetailsSchema } from '@suindara/shared/schemas/service-order';

import { useRow } from '../../hooks/useRow';
import { useRows } from '../../hooks/useRows';
import type { OrderEditParams } from '../../types/routes';
import { useFieldMembers } from './useFieldMembers';

export const visitFormSchema = visitDetailsSchema.extend({
  serviceTypeIds: visitDetailsSchema.shape.serviceTypeIds.min(1),
});
export type VisitFormValues = z.input<typeof visitFormSchema>;

/** Initial values of a new visit. `params` may come from a URL, so unknown ids are dropped. */
export function useVisitDefaults(params: OrderEditParams): VisitFormValues {
  const client = useRow('clients', params.clientId ?? null);
  const requestedSite = useRow('clientSites', params.clientSiteId ?? null);
  const site = requestedSite?.clientId === client?.id ? requestedSite : undefined;
  const requestedTechnician = useRow('members', params.technicianId ?? null);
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
