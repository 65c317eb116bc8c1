import { isUuid } from '../../schemas/fields';
import { MAX_CHILD_ROWS_PER_TABLE, MAX_LIST_LENGTH } from '../../schemas/limits';
import { buildMediaKey } from '../../schemas/media';
import { CHILD_TABLES } from '../../schemas/order-children';
import { scheduleFieldsSchema } from '../../schemas/service-order';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { ROOT_TABLES, type RootTable, type SyncTable } from '../../schemas/tables';
import type { RowReader } from '../row-set';
import { hasAnyField } from './payload';
import { REFERENCE_FIELDS } from './references';
import { isFinishPayload } from './target-order';

const ORDER_KEY_FIELDS = new Set(['id', 'imagePath', 'documentCode']);
const ORDER_KEY_PATTERN = /^[\w./-]{1,100}$/;

/** What a RowReader must hold for `applyOperation` to evaluate a list of operations. */
export interface ReadSet {
  /** Well-formed UUIDs only. HeldWork is read by order: load it for each order of the set. */
  rowIds: Record<RootTable, Set<string>>;
  /** Arguments of `findOrderByKey`. */
  orderKeys: Set<string>;
}

function findRootTable(table: SyncTable): RootTable | undefined {
  return ROOT_TABLES.find((name) => name === table);
}

function addRowId({ rowIds }: ReadSet, table: RootTable, id: unknown): void {
  if (typeof id !== 'string' || rowIds[table].has(id)) return;
  if (isUuid(id)) rowIds[table].add(id.toLowerCase());
}

function addRowReferences(readSet: ReadSet, row: Payload): void {
  for (const field in row) {
    const value = row[field];
    const table = REFERENCE_FIELDS.get(field);
    if (table) {
      const ids = Array.isArray(value) ? value.slice(0, MAX_LIST_LENGTH) : [value];
      for (const id of ids) addRowId(readSet, table, id);
    } else if (ORDER_KEY_FIELDS.has(field) && typeof value === 'string') {
      if (ORDER_KEY_PATTERN.test(value)) readSet.orderKeys.add(value).add(value.toLowerCase());
    }
  }
}

function addChildReferences(readSet: ReadSet, table: SyncTable, row: Payload): void {
  addRowReferences(readSet, row);
  if (table === 'signatures' && typeof row.id === 'string') {
    addRowReferences(readSet, { imagePath: buildMediaKey('signatures', row.id) });
  }
}

export function createReadSet(): ReadSet {
  return {
    rowIds: Object.fromEntries(ROOT_TABLES.map((table) => [table, new Set()])) as ReadSet['rowIds'],
    orderKeys: new Set(),
  };
}

/** Lists the rows that `operations` name; payloads are not validated yet. */
export function collectReadSet(operations: readonly SyncOperation[]): ReadSet {
  const readSet = createReadSet();
  for (const { table, rowId, payload } of operations) {
    // The ids of orderPests and heldWork start with their order's id.
    const [leadingId, trailingId] = rowId.split(':');
    const isKeyedByOrder = table === 'orderPests' || table === 'heldWork';
    const rootTable = isKeyedByOrder ? 'serviceOrders' : findRootTable(table);
    if (rootTable) addRowId(readSet, rootTable, leadingId);
    if (table === 'orderPests') addRowId(readSet, 'pests', trailingId);
    addChildReferences(readSet, table, { ...payload, id: rootTable ? null : rowId });
    for (const childTable of CHILD_TABLES) {
      const childRows: unknown = payload[childTable];
      if (!Array.isArray(childRows)) continue;
      for (const childRow of childRows.slice(0, MAX_CHILD_ROWS_PER_TABLE) as (Payload | null)[]) {
        if (!childRow) continue;
        addChildReferences(readSet, childTable, childRow);
        if (childTable === 'orderPests' && typeof childRow.id === 'string') {
          addRowId(readSet, 'pests', childRow.id.split(':')[1]);
        }
      }
    }
  }
  return readSet;
}

/**
 * Adds what `operation` reads through its stored row: the site, which must match the client, the
 * plan of a rescheduled visit, and for a Finish the client, services and team of the snapshot.
 */
export function addStoredReferences(
  readSet: ReadSet,
  { table, rowId, payload }: SyncOperation,
  rows: RowReader,
): void {
  const rootTable = findRootTable(table);
  const storedRow: Payload = { ...(rootTable && rows.getRow(rootTable, rowId)) };
  const { clientId, clientSiteId, technicianId, assistantIds, serviceTypeIds } = storedRow;
  addRowId(readSet, 'clientSites', clientSiteId);
  if (hasAnyField(payload, scheduleFieldsSchema)) {
    addRowId(readSet, 'servicePlans', storedRow.servicePlanId);
  }
  if (table === 'serviceOrders' && isFinishPayload(payload)) {
    addRowReferences(readSet, { clientId, technicianId, assistantIds, serviceTypeIds });
    const order = rows.getRow(table, rowId);
    for (const id of order?.formerTechnicianIds ?? []) addRowId(readSet, 'members', id);
    for (const location of order?.formerLocations ?? []) addRowReferences(readSet, location);
  }
}
