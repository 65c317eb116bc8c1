import type { EquipmentType, Pest, Product, ServiceType } from './catalog';
import type { Client, ClientSite } from './client';
import type { HeldWork } from './held-work';
import type { Member } from './member';
import type { MonitoringStation } from './monitoring-station';
import { CHILD_TABLES } from './order-children';
import type { ServiceOrder } from './service-order';
import type { ServicePlan } from './service-plan';

/** Row type by table, for the tables that a pull lists. An order nests its child rows. */
export interface RootRows {
  members: Member;
  serviceTypes: ServiceType;
  pests: Pest;
  products: Product;
  equipmentTypes: EquipmentType;
  clients: Client;
  clientSites: ClientSite;
  monitoringStations: MonitoringStation;
  servicePlans: ServicePlan;
  serviceOrders: ServiceOrder;
  heldWork: HeldWork;
}
export type RootTable = keyof RootRows;
export type RootRow = RootRows[RootTable];

/** In dependency order: a table refers only to itself and to tables before it. */
export const ROOT_TABLES = [
  'members',
  'serviceTypes',
  'pests',
  'products',
  'equipmentTypes',
  'clients',
  'clientSites',
  'monitoringStations',
  'servicePlans',
  'serviceOrders',
  'heldWork',
] as const satisfies RootTable[];

/** Tables whose rows are stored inside their order. */
const NESTED_TABLES = [...CHILD_TABLES, 'visitAttempts', 'orderCorrections'] as const;

export const SYNC_TABLES = ['companies', ...ROOT_TABLES, ...NESTED_TABLES] as const;
export type SyncTable = (typeof SYNC_TABLES)[number];

export type RowsByTable = { [Table in RootTable]: RootRows[Table][] };
