import { type DataType, DataTypes, type Sequelize } from 'sequelize';

import type { RowMetadata } from '@suindara/shared/schemas/fields';
import type { RootRows, RootTable } from '@suindara/shared/schemas/tables';

import type { TableModel } from './table-model';

const { BIGINT, BOOLEAN, DATE, DATEONLY, INTEGER, JSON, TEXT, UUID } = DataTypes;
const UUID_ARRAY = DataTypes.ARRAY(UUID);

/** The root tables that a push writes. */
type SyncedTable = Exclude<RootTable, 'members'>;

export type SyncedModels = {
  [Table in SyncedTable]: TableModel<RootRows[Table] & { syncVersion: number }>;
};

const LOCATION_COLUMNS = { clientId: UUID, clientSiteId: UUID };

const VISIT_COLUMNS = {
  ...LOCATION_COLUMNS,
  address: TEXT,
  technicianId: UUID,
  assistantIds: UUID_ARRAY,
  scheduledTime: TEXT,
  serviceTypeIds: UUID_ARRAY,
  notes: TEXT,
};

const FIELD_WORK_COLUMNS = {
  startedAt: DATE,
  finishedAt: DATE,
  clientInstructions: TEXT,
  technicianNotes: TEXT,
  completionSnapshot: JSON,
  visitAttempts: JSON,
  orderPests: JSON,
  productApplications: JSON,
  equipmentInstalls: JSON,
  photos: JSON,
  signatures: JSON,
};

/** Typed by the shared rows, so that a field without a column does not compile. */
const COLUMNS_BY_TABLE: {
  [Table in SyncedTable]: Record<Exclude<keyof RootRows[Table], keyof RowMetadata>, DataType>;
} = {
  serviceTypes: {
    name: TEXT,
    category: TEXT,
    defaultInstructions: TEXT,
    cleaningIntervalMonths: INTEGER,
  },
  pests: { name: TEXT, scientificName: TEXT, defaultWarrantyDays: INTEGER },
  products: {
    name: TEXT,
    activeIngredient: TEXT,
    registrationNumber: TEXT,
    chemicalGroup: TEXT,
    antidote: TEXT,
    concentration: TEXT,
  },
  equipmentTypes: {
    name: TEXT,
    valueLabel: TEXT,
    category: TEXT,
    readingKind: TEXT,
    readingOptions: JSON,
  },
  clients: {
    name: TEXT,
    document: TEXT,
    phone: TEXT,
    email: TEXT,
    address: TEXT,
    accessNotes: TEXT,
    notes: TEXT,
    contacts: JSON,
  },
  clientSites: { clientId: UUID, name: TEXT, address: TEXT, accessNotes: TEXT },
  monitoringStations: {
    ...LOCATION_COLUMNS,
    number: INTEGER,
    equipmentTypeId: UUID,
    location: TEXT,
  },
  servicePlans: {
    ...VISIT_COLUMNS,
    intervalUnit: TEXT,
    intervalCount: INTEGER,
    startDate: DATEONLY,
    endDate: DATEONLY,
  },
  serviceOrders: {
    number: INTEGER,
    temporaryNumber: TEXT,
    documentCode: TEXT,
    status: TEXT,
    ...VISIT_COLUMNS,
    scheduledDate: DATEONLY,
    parentOrderId: UUID,
    cancelledAt: DATE,
    cancellationReason: TEXT,
    scheduleUpdatedAt: DATE,
    executionUpdatedAt: DATE,
    formerTechnicianIds: UUID_ARRAY,
    formerLocations: JSON,
    servicePlanId: UUID,
    planOccurrenceDate: DATEONLY,
    isDetachedFromPlan: BOOLEAN,
    ...FIELD_WORK_COLUMNS,
    childTombstones: JSON,
    previousVisit: JSON,
    issuerSnapshot: JSON,
    completionConflicts: JSON,
    orderCorrections: JSON,
  },
  heldWork: { orderId: UUID, memberId: UUID, reason: TEXT, ...FIELD_WORK_COLUMNS },
};

export function defineSyncedModels(sequelize: Sequelize): SyncedModels {
  const entries = Object.entries<Record<string, DataType>>(COLUMNS_BY_TABLE).map(
    ([table, columns]) => [
      table,
      sequelize.define(table, {
        id: { type: table === 'heldWork' ? TEXT : UUID, primaryKey: true },
        companyId: UUID,
        ...columns,
        updatedAt: DATE,
        deletedAt: DATE,
        syncVersion: BIGINT,
      }),
    ],
  );
  return Object.fromEntries(entries) as SyncedModels;
}
