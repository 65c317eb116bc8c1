import { type Member, type Role, ROLES } from '../schemas/member';
import type { ServiceOrder } from '../schemas/service-order';
import type { SyncTable } from '../schemas/tables';

const ADMIN_ROLES: readonly Role[] = ['admin'];
const OFFICE_ROLES: readonly Role[] = ['admin', 'attendant'];

const ROLES_BY_PERMISSION = {
  executeOrders: ROLES,
  viewAllOrders: OFFICE_ROLES,
  scheduleOrders: OFFICE_ROLES,
  manageClients: OFFICE_ROLES,
  correctOrders: ADMIN_ROLES,
  manageCatalogs: ADMIN_ROLES,
  manageTeam: ADMIN_ROLES,
  manageCompany: ADMIN_ROLES,
  manageSubscription: ADMIN_ROLES,
  exportData: ADMIN_ROLES,
};
export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** Null marks a pull-only table. */
const WRITE_PERMISSION_BY_TABLE: Record<SyncTable, Permission | null> = {
  companies: 'manageCompany',
  members: null,
  serviceTypes: 'manageCatalogs',
  pests: 'manageCatalogs',
  products: 'manageCatalogs',
  equipmentTypes: 'manageCatalogs',
  clients: 'manageClients',
  clientSites: 'manageClients',
  monitoringStations: 'executeOrders',
  servicePlans: 'scheduleOrders',
  serviceOrders: 'executeOrders',
  heldWork: 'scheduleOrders',
  orderPests: 'executeOrders',
  productApplications: 'executeOrders',
  equipmentInstalls: 'executeOrders',
  photos: 'executeOrders',
  signatures: 'executeOrders',
  visitAttempts: 'executeOrders',
  orderCorrections: 'correctOrders',
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

export function canWriteTable(role: Role, table: SyncTable): boolean {
  const permission = WRITE_PERMISSION_BY_TABLE[table];
  return permission !== null && hasPermission(role, permission);
}

/** A former assignee may have worked offline before the reassignment reached their device. */
export function canExecuteOrder(
  member: Pick<Member, 'id' | 'role'>,
  order: Pick<ServiceOrder, 'technicianId' | 'formerTechnicianIds'>,
): boolean {
  return (
    hasPermission(member.role, 'scheduleOrders') ||
    order.technicianId === member.id ||
    order.formerTechnicianIds.includes(member.id)
  );
}
