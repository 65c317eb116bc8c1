import { z } from 'zod';

import { MAX_CHILD_ROWS_PER_TABLE, MAX_PHOTOS_PER_ORDER } from '../../schemas/limits';
import { buildMediaKey } from '../../schemas/media';
import {
  buildOrderPestId,
  CHILD_TABLES,
  type ChildMetadata,
  type ChildRow,
  type ChildRows,
  type ChildTable,
  equipmentInstallFieldsSchema,
  type OrderChildren,
  orderPestFieldsSchema,
  photoFieldsSchema,
  productApplicationFieldsSchema,
  signatureFieldsSchema,
} from '../../schemas/order-children';
import type { Payload } from '../../schemas/sync';
import { type OperationContext, OperationRejection } from './effects';
import { assertProtectedFields, assertRowId, parseFields } from './payload';
import { assertKeyAvailable, findOwnRow } from './references';

type ChildParser<Row> = (
  fields: Payload,
  metadata: ChildMetadata,
  context: OperationContext,
) => Row;

// A snapshot in the payload wins over the catalog: it is what the technician saw and printed.
const CHILD_PARSERS: { [Table in ChildTable]: ChildParser<ChildRows[Table]> } = {
  orderPests(fields, metadata, context) {
    const pestId = metadata.id.slice(buildOrderPestId(metadata.orderId, '').length);
    assertProtectedFields(
      { ...fields, id: metadata.id },
      { pestId, id: buildOrderPestId(metadata.orderId, pestId) },
    );
    const pest = findOwnRow('pests', pestId, context);
    const defaults = {
      pestId,
      pestName: pest?.name,
      scientificName: pest?.scientificName ?? null,
      warrantyDays: pest?.defaultWarrantyDays,
    };
    return { ...metadata, ...parseFields(orderPestFieldsSchema, { ...defaults, ...fields }) };
  },
  productApplications(fields, metadata, context) {
    const defaults = {
      productSnapshot: findOwnRow('products', fields.productId, context),
      appliedConcentration: null,
    };
    return {
      ...metadata,
      ...parseFields(productApplicationFieldsSchema, { ...defaults, ...fields }),
    };
  },
  equipmentInstalls(fields, metadata, context) {
    const defaults = {
      equipmentSnapshot: findOwnRow('equipmentTypes', fields.equipmentTypeId, context),
      location: '',
      value: '',
      stationId: null,
      stationNumber: findOwnRow('monitoringStations', fields.stationId, context)?.number ?? null,
      activity: null,
    };
    return {
      ...metadata,
      ...parseFields(equipmentInstallFieldsSchema, { ...defaults, ...fields }),
    };
  },
  photos(fields, metadata) {
    const remoteKey = typeof fields.remoteKey === 'string' ? fields.remoteKey : null;
    return {
      ...metadata,
      ...parseFields(photoFieldsSchema, { caption: null, ...fields }),
      remoteKey,
    };
  },
  signatures(fields, metadata, context) {
    const defaults = {
      imagePath: buildMediaKey('signatures', metadata.id),
      signedAt: metadata.updatedAt,
    };
    const signature = parseFields(signatureFieldsSchema, { ...defaults, ...fields });
    assertKeyAvailable(signature.imagePath, metadata.orderId, context);
    return { ...metadata, ...signature };
  },
};

/** A field that is copied from the row that an id names, and is outdated once that id changes. */
const COPIED_FIELDS = [
  ['productId', 'productSnapshot'],
  ['productId', 'appliedConcentration'],
  ['equipmentTypeId', 'equipmentSnapshot'],
  ['stationId', 'stationNumber'],
] as const;

const nestedRowsSchema = z.array(
  z.looseObject({ id: z.string().toLowerCase().optional(), pestId: z.string().optional() }),
);

export function createEmptyChildren(): OrderChildren {
  return {
    orderPests: [],
    productApplications: [],
    equipmentInstalls: [],
    photos: [],
    signatures: [],
  };
}

export function findChildRow(
  children: OrderChildren,
  table: ChildTable,
  id: string,
): ChildRow | undefined {
  return children[table].find((row) => row.id === id);
}

/** Replaces the row with the same id in place, or appends `row`. */
export function setChildRow<Parent extends OrderChildren>(
  parent: Parent,
  table: ChildTable,
  row: ChildRow,
): Parent {
  const rows = findChildRow(parent, table, row.id)
    ? parent[table].map((currentRow) => (currentRow.id === row.id ? row : currentRow))
    : [...parent[table], row];
  return { ...parent, [table]: rows };
}

export function removeChildRow<Parent extends OrderChildren>(
  parent: Parent,
  table: ChildTable,
  id: string,
): Parent {
  return { ...parent, [table]: parent[table].filter((row) => row.id !== id) };
}

export function assertRowCount(table: ChildTable, rowCount: number): void {
  if (rowCount > MAX_CHILD_ROWS_PER_TABLE) {
    throw new OperationRejection(
      'row_limit_exceeded',
      `${table} length ${rowCount} exceeds MAX_CHILD_ROWS_PER_TABLE (${MAX_CHILD_ROWS_PER_TABLE})`,
    );
  }
}

export function assertPhotoCount({ photos }: OrderChildren): void {
  if (photos.length > MAX_PHOTOS_PER_ORDER) {
    throw new OperationRejection(
      'photo_limit_exceeded',
      `photos length ${photos.length} exceeds MAX_PHOTOS_PER_ORDER (${MAX_PHOTOS_PER_ORDER})`,
    );
  }
}

/** Validates `payload` over the stored row of the same id, filling absent snapshots from the catalogs. */
export function parseChildRow(
  table: ChildTable,
  payload: Payload,
  metadata: ChildMetadata,
  children: OrderChildren,
  context: OperationContext,
): ChildRow {
  const { id, orderId } = metadata;
  assertProtectedFields(payload, { id, orderId, companyId: context.company.id });
  if (payload.remoteKey && table === 'photos') {
    assertProtectedFields(payload, { remoteKey: buildMediaKey('photos', id) });
  }
  if (table !== 'orderPests') {
    assertRowId(id);
    assertKeyAvailable(id, orderId, context);
  }
  const currentFields: Payload = { ...findChildRow(children, table, id) };
  for (const [idField, copiedField] of COPIED_FIELDS) {
    if (idField in payload && payload[idField] !== currentFields[idField]) {
      delete currentFields[copiedField];
    }
  }
  // Only an upload sets remoteKey, and a device's copy of it may be out of date.
  const fields = { ...currentFields, ...payload, remoteKey: currentFields.remoteKey };
  return CHILD_PARSERS[table](fields, metadata, context);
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
      const id = row.id ?? buildOrderPestId(orderId, row.pestId ?? '');
      return parseChildRow(table, row, { id, orderId, updatedAt }, children, context);
    });
    if (new Set(rows.map((row) => row.id)).size < rows.length) {
      throw new OperationRejection('duplicate_id', `${table} contains one id twice`);
    }
    return [table, rows] as const;
  });
  return Object.fromEntries(entries);
}
