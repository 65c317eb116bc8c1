import type { z } from 'zod';

import {
  equipmentTypeFieldsSchema,
  pestFieldsSchema,
  productFieldsSchema,
  serviceTypeFieldsSchema,
} from '../../schemas/catalog';
import { clientFieldsSchema, clientSiteFieldsSchema } from '../../schemas/client';
import { monitoringStationFieldsSchema } from '../../schemas/monitoring-station';
import { servicePlanFieldsSchema } from '../../schemas/service-plan';
import type { Payload, SyncOperation } from '../../schemas/sync';
import type { RootTable } from '../../schemas/tables';
import { canExecuteOrder, hasPermission } from '../permissions';
import {
  createAppliedEffect,
  type OperationContext,
  type OperationEffect,
  OperationRejection,
  type RowChange,
  SUPERSEDED_EFFECT,
} from './effects';
import { assertProtectedFields, assertRowId, parseFields } from './payload';
import { assertReferences, findOwnRow } from './references';
import { resolveStamp } from './stamps';

/** Tables whose whole row is one conflict group. */
type SingleGroupTable = Exclude<RootTable, 'members' | 'serviceOrders'>;
type UpsertTable = Exclude<SingleGroupTable, 'heldWork'>;

const TABLE_DEFINITIONS: Record<UpsertTable, { schema: z.ZodObject; defaults: Payload }> = {
  serviceTypes: {
    schema: serviceTypeFieldsSchema,
    defaults: { category: 'pest_control', defaultInstructions: null, cleaningIntervalMonths: null },
  },
  pests: { schema: pestFieldsSchema, defaults: { scientificName: null, defaultWarrantyDays: 30 } },
  products: { schema: productFieldsSchema, defaults: {} },
  equipmentTypes: {
    schema: equipmentTypeFieldsSchema,
    defaults: {
      valueLabel: null,
      category: 'pest_control',
      readingKind: 'text',
      readingOptions: [],
    },
  },
  clients: {
    schema: clientFieldsSchema,
    defaults: {
      document: null,
      phone: null,
      email: null,
      accessNotes: null,
      notes: null,
      contacts: [],
    },
  },
  clientSites: { schema: clientSiteFieldsSchema, defaults: { accessNotes: null } },
  monitoringStations: {
    schema: monitoringStationFieldsSchema,
    defaults: { clientSiteId: null, location: '' },
  },
  servicePlans: {
    schema: servicePlanFieldsSchema,
    defaults: { clientSiteId: null, assistantIds: [], notes: null, endDate: null },
  },
};

/** A technician edits the stations of a client by naming one of their orders in `payload.orderId`. */
function assertStationAccess(station: object, payload: Payload, context: OperationContext): void {
  if (hasPermission(context.actor.role, 'manageClients')) return;
  const order = findOwnRow('serviceOrders', payload.orderId, context);
  const isSameClient = 'clientId' in station && station.clientId === order?.clientId;
  if (!order || !isSameClient || !canExecuteOrder(context.actor, order)) {
    throw new OperationRejection(
      'forbidden',
      "orderId must name an assigned order of the station's client",
    );
  }
}

export function deleteRootRow(
  table: SingleGroupTable,
  { rowId, payload }: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const currentRow = findOwnRow(table, rowId, context);
  if (!currentRow) return createAppliedEffect();
  if (table === 'monitoringStations') assertStationAccess(currentRow, payload, context);
  if (currentRow.deletedAt) return createAppliedEffect();

  const { stamp, isStale } = resolveStamp(payload, currentRow.updatedAt, context.now);
  if (isStale) return SUPERSEDED_EFFECT;
  const row = { ...currentRow, deletedAt: stamp, updatedAt: stamp };
  return createAppliedEffect({ table, row } as RowChange);
}

export function upsertRootRow(
  table: UpsertTable,
  { rowId, payload }: SyncOperation,
  context: OperationContext,
): OperationEffect {
  const currentRow = findOwnRow(table, rowId, context);
  const identity = { id: rowId, companyId: context.company.id };
  assertRowId(rowId);
  assertProtectedFields(payload, identity);
  // Technicians receive these rows by client, so a moved row would stay on their devices.
  if (currentRow && 'clientId' in currentRow && table !== 'servicePlans') {
    assertProtectedFields(payload, { clientId: currentRow.clientId });
  }
  const { schema, defaults } = TABLE_DEFINITIONS[table];
  const fields = parseFields(schema, { ...defaults, ...currentRow, ...payload });
  const { stamp, isStale } = resolveStamp(payload, currentRow?.updatedAt, context.now);
  assertReferences(fields, currentRow, stamp, context);
  if (table === 'monitoringStations') assertStationAccess(fields, payload, context);

  if (isStale) return SUPERSEDED_EFFECT;
  const deletedAt = currentRow?.deletedAt ?? (payload.deletedAt ? stamp : null);
  const row = { ...identity, ...fields, deletedAt, updatedAt: stamp };
  return createAppliedEffect({ table, row } as RowChange);
}
