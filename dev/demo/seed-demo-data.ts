import type { ClientKey } from './demo-clients';
import type { DemoSession } from './demo-device';
import type { MemberKey } from './demo-logins';
import type { OrderKey } from './demo-visits';
import { mapValues } from './map-values';
import { seedMainOrders, seedSecondCompanyOrder } from './seed-orders';
import { seedReferenceRows } from './seed-reference-rows';
import { createDemoCompany, inviteDemoMember, type SeedOptions } from './seed-team';

export interface DemoData {
  companyId: string;
  sessions: Record<MemberKey, DemoSession>;
  clientIds: Record<ClientKey, string>;
  /** `missingSignature` belongs to the company of `secondAdmin`. */
  orderIds: Record<OrderKey | 'missingSignature', string>;
}

/** Creates both demo companies through the public API, with dates relative to `options.now`. */
export async function seedDemoData(options: SeedOptions): Promise<DemoData> {
  const { now } = options;
  const [admin, secondAdmin] = await Promise.all([
    createDemoCompany('admin', options),
    createDemoCompany('secondAdmin', options),
  ]);
  const [attendant, technicianA, technicianB, mainIds, secondIds] = await Promise.all([
    inviteDemoMember(admin, 'attendant', options),
    inviteDemoMember(admin, 'technicianA', options),
    inviteDemoMember(admin, 'technicianB', options),
    seedReferenceRows(admin),
    seedReferenceRows(secondAdmin),
  ]);
  const devices = { admin, attendant, technicianA, technicianB, secondAdmin };
  const [orderIds, missingSignature] = await Promise.all([
    seedMainOrders({ devices, ids: mainIds, now }),
    seedSecondCompanyOrder({ devices, ids: secondIds, now }),
  ]);
  return {
    companyId: admin.session.member.companyId,
    sessions: mapValues(devices, ({ session }) => session),
    clientIds: mainIds.clients,
    orderIds: { ...orderIds, missingSignature },
  };
}
