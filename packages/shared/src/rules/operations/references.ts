import isDeepEqual from 'fast-deep-equal';

import type { ServiceOrder } from '../../schemas/service-order';
import type { Payload } from '../../schemas/sync';
import type { RootRow, RootRows, RootTable } from '../../schemas/tables';
import { type OperationContext, OperationRejection } from './effects';

/** The table that each foreign key field points to, in any row. */
export const REFERENCE_FIELDS: ReadonlyMap<string, RootTable> = new Map([
  ['orderId', 'serviceOrders'],
  ['parentOrderId', 'serviceOrders'],
  ['clientId', 'clients'],
  ['clientSiteId', 'clientSites'],
  ['technicianId', 'members'],
  ['assistantIds', 'members'],
  ['serviceTypeIds', 'serviceTypes'],
  ['pestId', 'pests'],
  ['productId', 'products'],
  ['equipmentTypeId', 'equipmentTypes'],
  ['stationId', 'monitoringStations'],
]);

/** The strings in a field that holds one id or a list of ids. */
export function listStrings(value: unknown): string[] {
  return (Array.isArray(value) ? value : [value]).filter((item) => typeof item === 'string');
}

/** Reads a row of the actor's company, and rejects the operation if `id` is another company's. */
export function findOwnRow<Table extends RootTable>(
  table: Table,
  id: unknown,
  context: OperationContext,
): RootRows[Table] | undefined {
  const row = typeof id === 'string' ? context.rows.getRow(table, id.toLowerCase()) : undefined;
  if (row && row.companyId !== context.company.id) {
    throw new OperationRejection('forbidden', `${table} id ${row.id} is not accessible`);
  }
  return row;
}

/** An edit made offline before the member was removed still stands. */
function isAssignable(row: RootRow, stamp: string): boolean {
  return !('removedAt' in row) || row.removedAt === null || stamp < row.removedAt;
}

/** Requires a target for each foreign key of `fields` that differs from `currentRow`. */
export function assertReferences(
  fields: Payload,
  currentRow: object | undefined,
  stamp: string,
  context: OperationContext,
): void {
  const currentFields: Payload = { ...currentRow };
  for (const [field, table] of REFERENCE_FIELDS) {
    if (isDeepEqual(fields[field], currentFields[field])) continue;
    for (const id of listStrings(fields[field])) {
      const row = findOwnRow(table, id, context);
      if (!row || (field === 'technicianId' && !isAssignable(row, stamp))) {
        throw new OperationRejection(
          'reference_not_found',
          `${field} ${id} matches no active row of ${table}`,
        );
      }
    }
  }
  const site = findOwnRow('clientSites', fields.clientSiteId, context);
  if (site && site.clientId !== fields.clientId) {
    throw new OperationRejection('invalid_payload', 'clientSiteId belongs to another client');
  }
}

export function assertKeyAvailable(
  key: string,
  orderId: ServiceOrder['id'],
  context: OperationContext,
): void {
  const keyOwner = context.rows.findOrderByKey(key);
  if (keyOwner && keyOwner.id !== orderId) {
    throw new OperationRejection(
      'duplicate_id',
      'a row id, imagePath or documentCode belongs to another order',
    );
  }
}
