import { getLocalDate } from '@suindara/shared/formats/time-zone';

import { DEMO_EQUIPMENT_TYPES, DEMO_PRODUCTS } from '../../../../dev/demo/demo-catalog';
import { DemoDevice } from '../../../../dev/demo/demo-device';
import { createMemoryServer } from '../../../../dev/memory-server';

// The in-memory server checks only the file signature.
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);
export const PNG_BYTES = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

export const TECHNICIAN_EMAIL = 'technician@example.com';

/** An in-memory server whose company can issue certificates and has one order today. */
export async function seedVisit() {
  const server = createMemoryServer();
  const adminSession = server.signIn('admin@example.com');
  const api = server.api.createSessionApi(adminSession.token);
  const { company, member } = await api.companies.createCompany({
    name: 'Dedetizadora Teste',
    taxId: '11.222.333/0001-81',
    license: 'CEVS 123',
    phone: '(11) 3456-7890',
    memberName: 'Ana',
  });
  const { code } = await api.invites.createInvite('technician');
  const { member: technician } = await server.api
    .createSessionApi(server.signIn(TECHNICIAN_EMAIL).token)
    .invites.redeemInvite({ code, memberName: 'Bruno' });
  const pullRows = async () => (await api.sync.pullChanges(null)).changes;
  const service = (await pullRows()).serviceTypes.find(({ name }) => name === 'Desinsetização');

  const admin = new DemoDevice({ ...adminSession, member }, api);
  const queueSignature = () => admin.queueUpload('signatures', Promise.resolve(PNG_BYTES));
  admin.queueUpsert(
    'companies',
    { repSignaturePath: queueSignature(), techSignaturePath: queueSignature() },
    company.id,
  );
  admin.queueUpsert('products', DEMO_PRODUCTS.deltamethrin);
  admin.queueUpsert('products', DEMO_PRODUCTS.brodifacoum);
  admin.queueUpsert('equipmentTypes', DEMO_EQUIPMENT_TYPES.glueBoard);
  admin.queueUpsert('serviceOrders', {
    clientId: admin.queueUpsert('clients', { name: 'Padaria Central', address: 'Rua A, 10' }),
    technicianId: technician.id,
    serviceTypeIds: [service!.id],
    scheduledDate: getLocalDate(new Date(), company.timeZone),
    scheduledTime: '09:00',
  });
  await admin.flushQueue();

  return { server, officeApi: api, pullRows };
}
