import type { Member } from '../schemas/member';
import type { ServiceOrder } from '../schemas/service-order';
import type { RootRow, RootTable } from '../schemas/tables';
import { hasPermission } from './permissions';

/**
 * Which of the company's rows a member receives: all, none, the orders assigned to the member,
 * or the rows of those orders' clients.
 */
export type VisibilityScope = 'all' | 'none' | 'assignedOrders' | 'assignedClients';

const TECHNICIAN_SCOPES: Record<RootTable, VisibilityScope> = {
  members: 'all',
  serviceTypes: 'all',
  pests: 'all',
  products: 'all',
  equipmentTypes: 'all',
  clients: 'assignedClients',
  clientSites: 'assignedClients',
  monitoringStations: 'assignedClients',
  servicePlans: 'none',
  serviceOrders: 'assignedOrders',
  heldWork: 'none',
};

export type Viewer = Pick<Member, 'id' | 'role'>;

export function getVisibilityScope(viewer: Viewer, table: RootTable): VisibilityScope {
  return hasPermission(viewer.role, 'viewAllOrders') ? 'all' : TECHNICIAN_SCOPES[table];
}

export function isOrderVisible(viewer: Viewer, order: Pick<ServiceOrder, 'technicianId'>): boolean {
  return getVisibilityScope(viewer, 'serviceOrders') === 'all' || order.technicianId === viewer.id;
}

/** `assignedClientIds` holds the `clientId` of each order that is visible to `viewer`. */
export function isRowVisible(
  viewer: Viewer,
  table: RootTable,
  row: RootRow,
  assignedClientIds: ReadonlySet<string>,
): boolean {
  switch (getVisibilityScope(viewer, table)) {
    case 'all':
      return true;
    case 'none':
      return false;
    case 'assignedOrders':
      return 'technicianId' in row && isOrderVisible(viewer, row);
    case 'assignedClients':
      return assignedClientIds.has('clientId' in row ? row.clientId : row.id);
  }
}
