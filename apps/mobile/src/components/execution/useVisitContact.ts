import type { ServiceLocation } from '@suindara/shared/schemas/client';

import { useRow } from '../../hooks/useRow';

interface VisitContact {
  clientName: string | undefined;
  phone: string | null;
  accessNotes: string | null;
}

/** Whom a technician asks for at an address, and how to get in. */
export function useVisitContact({ clientId, clientSiteId }: ServiceLocation): VisitContact {
  const client = useRow('clients', clientId);
  const site = useRow('clientSites', clientSiteId);
  return {
    clientName: client?.name,
    phone: client?.phone ?? client?.contacts.find((contact) => contact.phone)?.phone ?? null,
    accessNotes: (clientSiteId ? site : client)?.accessNotes ?? null,
  };
}
