import { getLocalDate } from '@suindara/shared/formats/time-zone';
import type { Payload } from '@suindara/shared/schemas/sync';

import {
  buildUpsert,
  CLIENT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../../packages/shared/test/operations';
import { createTestCompany } from '../test-company';
import type { TestServer } from '../test-server';
import { SyncClient } from './sync-client';

/** A company with a client, a product and an equipment type, and a SyncClient per member. */
export async function createSyncCompany(server: Pick<TestServer, 'signInAsUser' | 'clock'>) {
  const { company, ...members } = await createTestCompany(server);
  const admin = new SyncClient(members.admin);
  const [clientId, productId, equipmentTypeId] = await admin.applyOperations(
    buildUpsert('clients', CLIENT_FIELDS),
    buildUpsert('products', PRODUCT_FIELDS),
    buildUpsert('equipmentTypes', { name: 'Porta-isca' }),
  );
  const today = getLocalDate(server.clock.getNow(), company.timeZone);
  const schedule = {
    clientId,
    address: CLIENT_FIELDS.address,
    technicianId: members.technicianA.member.id,
    scheduledDate: today,
    scheduledTime: '09:00',
    serviceTypeIds: [],
  };

  return {
    company,
    admin,
    attendant: new SyncClient(members.attendant),
    technicianA: new SyncClient(members.technicianA),
    technicianB: new SyncClient(members.technicianB),
    clientId,
    productId,
    equipmentTypeId,
    today,
    schedule,
    /** An order of `technicianA` for today. */
    buildOrder: (fields: Payload = {}) => buildUpsert('serviceOrders', { ...schedule, ...fields }),
    /** A weekly plan of `technicianA` from today. */
    buildPlan: (fields: Payload = {}) =>
      buildUpsert('servicePlans', {
        ...schedule,
        intervalUnit: 'week',
        intervalCount: 1,
        startDate: today,
        ...fields,
      }),
  };
}

export function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}
