import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';

import {
  DEMO_EQUIPMENT_TYPES,
  DEMO_PRODUCTS,
  type EquipmentKey,
  PEST_QUERIES,
  type PestKey,
  type ProductKey,
  SERVICE_QUERIES,
  type ServiceKey,
} from './demo-catalog';
import { type ClientKey, DEMO_CLIENTS, DEMO_SITES, type SiteKey } from './demo-clients';
import type { DemoDevice } from './demo-device';
import { STATION_LOCATIONS } from './demo-stations';
import { mapValues } from './map-values';

/** Ids of the rows that orders refer to. */
export interface ReferenceIds {
  services: Record<ServiceKey, string>;
  pests: Record<PestKey, string>;
  products: Record<ProductKey, string>;
  equipmentTypes: Record<EquipmentKey, string>;
  clients: Record<ClientKey, string>;
  sites: Record<SiteKey, string>;
  stations: string[];
}

function findIdByName(rows: { id: string; name: string }[], query: string): string {
  const matchesQuery = createSearchMatcher(query);
  const row = rows.find(({ name }) => matchesQuery(normalizeSearchText(name)));
  if (!row) throw new Error(`no pre-filled catalog row matches query "${query}"`);
  return row.id;
}

export async function seedReferenceRows(admin: DemoDevice): Promise<ReferenceIds> {
  const { changes } = await admin.api.sync.pullChanges(null);
  const services = mapValues(SERVICE_QUERIES, (query) => findIdByName(changes.serviceTypes, query));
  const pests = mapValues(PEST_QUERIES, (query) => findIdByName(changes.pests, query));
  const products = mapValues(DEMO_PRODUCTS, (fields) => admin.queueUpsert('products', fields));
  const equipmentTypes = mapValues(DEMO_EQUIPMENT_TYPES, (fields) =>
    admin.queueUpsert('equipmentTypes', fields),
  );
  const clients = mapValues(DEMO_CLIENTS, ({ contact, ...fields }) =>
    admin.queueUpsert('clients', {
      ...fields,
      contacts: contact ? [{ ...contact, phone: fields.phone, email: null }] : [],
    }),
  );
  const sites = mapValues(DEMO_SITES, ({ client, ...fields }) =>
    admin.queueUpsert('clientSites', { ...fields, clientId: clients[client] }),
  );
  const stations = STATION_LOCATIONS.map((location, index) =>
    admin.queueUpsert('monitoringStations', {
      clientId: clients.foodFactory,
      clientSiteId: sites.distributionCenter,
      number: index + 1,
      equipmentTypeId: equipmentTypes.baitStation,
      location,
    }),
  );
  await admin.flushQueue();
  return { services, pests, products, equipmentTypes, clients, sites, stations };
}
