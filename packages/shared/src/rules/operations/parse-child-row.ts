import { z } from 'zod';

import { positiveDecimalSchema, shortTextSchema } from '../../schemas/fields';
import { buildMediaKey } from '../../schemas/media';
import {
  buildOrderPestId,
  CHILD_TABLES,
  type ChildMetadata,
  type ChildRow,
  type ChildTable,
  equipmentInstallFieldsSchema,
  type OrderChildren,
  orderPestFieldsSchema,
  photoFieldsSchema,
  productApplicationFieldsSchema,
  signatureFieldsSchema,
} from '../../schemas/order-children';
import type { Payload } from '../../schemas/sync';
import { assertRowCount, findChildRow } from './child-rows';
import { type OperationContext, OperationRejection } from './effects';
import { assertProtectedFields, assertRowId, mergeFields, parseFields } from './payload';
import { assertKeyAvailable, findOwnRow } from './references';

interface ChildDefinition {
  schema: z.ZodObject;
  /** A snapshot in the payload wins over these: it is what the technician saw and printed. */
  getDefaults: (fields: Payload, metadata: ChildMetadata, context: OperationContext) => Payload;
}

/** For a numeric value that rows hold as text. */
function allowNumber(schema: z.ZodType): z.ZodType {
  return z.preprocess((value) => (typeof value === 'number' ? String(value) : value), schema);
}

/** For an integer that a client sends as text, like a decimal. */
function allowDigits(schema: z.ZodType): z.ZodType {
  return z.preprocess(
    (value) => (typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value),
    schema,
  );
}

const CHILD_DEFINITIONS: Record<ChildTable, ChildDefinition> = {
  orderPests: {
    schema: orderPestFieldsSchema,
    getDefaults(_fields, { id }, context) {
      const [, pestId] = id.split(':');
      const pest = findOwnRow('pests', pestId, context);
      return {
        pestId,
        pestName: pest?.name,
        scientificName: pest?.scientificName ?? null,
        warrantyDays: pest?.defaultWarrantyDays,
      };
    },
  },
  productApplications: {
    schema: productApplicationFieldsSchema.extend({ quantity: allowNumber(positiveDecimalSchema) }),
    getDefaults: ({ productId }, _metadata, context) => ({
      productSnapshot: findOwnRow('products', productId, context),
      appliedConcentration: null,
    }),
  },
  equipmentInstalls: {
    schema: equipmentInstallFieldsSchema.extend({
      quantity: allowDigits(equipmentInstallFieldsSchema.shape.quantity),
      value: allowNumber(shortTextSchema),
    }),
    getDefaults: ({ equipmentTypeId, stationId }, _metadata, context) => ({
      equipmentSnapshot: findOwnRow('equipmentTypes', equipmentTypeId, context),
      location: '',
      value: '',
      stationId: null,
      stationNumber: findOwnRow('monitoringStations', stationId, context)?.number ?? null,
      activity: null,
    }),
  },
  photos: { schema: photoFieldsSchema, getDefaults: () => ({ caption: null }) },
  signatures: {
    schema: signatureFieldsSchema,
    getDefaults: (_fields, { id, updatedAt }) => ({
      imagePath: buildMediaKey('signatures', id),
      signedAt: updatedAt,
    }),
  },
};

/** A field that is copied from the row that an id names, and is outdated once that id changes. */
const COPIED_FIELDS = [
  ['productId', 'productSnapshot'],
  ['productId', 'appliedConcentration'],
  ['equipmentTypeId', 'equipmentSnapshot'],
  ['stationId', 'stationNumber'],
] as const;

const SNAPSHOT_FIELDS = ['productSnapshot', 'equipmentSnapshot'];

const nestedRowsSchema = z.array(
  z.looseObject({ id: z.string().optional(), pestId: z.string().optional() }),
);

function omitOutdatedCopies(currentRow: ChildRow, payload: Payload): Payload {
  const fields: Payload = { ...currentRow };
  for (const [idField, copiedField] of COPIED_FIELDS) {
    if (idField in payload && payload[idField] !== fields[idField]) delete fields[copiedField];
  }
  return fields;
}

/** Snapshots merge field by field too, so that a partial or null one keeps the other values. */
function mergeRowFields(fields: Payload, overrides: Payload): Payload {
  const mergedFields = mergeFields(fields, overrides);
  for (const field of SNAPSHOT_FIELDS) {
    const snapshot = overrides[field];
    if (typeof snapshot !== 'object') continue;
    mergedFields[field] = mergeFields(fields[field] ?? {}, snapshot ?? {});
  }
  return mergedFields;
}

/** Validates `payload` over the stored row of the same id; absent snapshots come from the catalogs. */
export function parseChildRow(
  table: ChildTable,
  payload: Payload,
  metadata: ChildMetadata,
  children: OrderChildren,
  context: OperationContext,
): ChildRow {
  const { id, orderId } = metadata;
  assertProtectedFields(payload, { id, orderId, companyId: context.company.id });
  const { schema, getDefaults } = CHILD_DEFINITIONS[table];
  const currentRow = findChildRow(children, table, id);
  const fields = currentRow
    ? mergeRowFields(omitOutdatedCopies(currentRow, payload), payload)
    : payload;
  const row = mergeFields(
    metadata,
    parseFields(schema, mergeRowFields(getDefaults(fields, metadata, context), fields)),
  ) as ChildRow & Payload;

  if (table === 'orderPests') {
    assertProtectedFields({ id }, { id: buildOrderPestId(orderId, row.pestId as string) });
    return row;
  }
  assertRowId(id);
  assertKeyAvailable(id, orderId, context);
  if (table === 'signatures') assertKeyAvailable(row.imagePath as string, orderId, context);
  if (table !== 'photos') return row;

  // Only an upload sets remoteKey, and a device's copy of it may be out of date.
  if (payload.remoteKey) assertProtectedFields(payload, { remoteKey: buildMediaKey('photos', id) });
  const remoteKey = children.photos.find((photo) => photo.id === id)?.remoteKey ?? null;
  return mergeFields(row, { remoteKey });
}

/** The child tables that a Finish payload nests; an absent table is absent from the result. */
export function parseNestedChildren(
  payload: Payload,
  { orderId, updatedAt }: Omit<ChildMetadata, 'id'>,
  children: OrderChildren,
  context: OperationContext,
): Partial<OrderChildren> {
  const entries = CHILD_TABLES.filter((table) => table in payload).map((table) => {
    const nestedRows = payload[table];
    if (Array.isArray(nestedRows)) assertRowCount(table, nestedRows.length);
    const rows = parseFields(nestedRowsSchema, nestedRows).map((row) => {
      const id = (row.id ?? buildOrderPestId(orderId, row.pestId ?? '')).toLowerCase();
      return parseChildRow(table, row, { id, orderId, updatedAt }, children, context);
    });
    if (new Set(rows.map((row) => row.id)).size < rows.length) {
      throw new OperationRejection('duplicate_id', `${table} contains one id twice`);
    }
    return [table, rows] as const;
  });
  return Object.fromEntries(entries);
}
