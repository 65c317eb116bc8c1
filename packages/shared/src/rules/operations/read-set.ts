import { idSchema } from '../../schemas/fields';
import { MAX_CHILD_ROWS_PER_TABLE, MAX_LIST_LENGTH } from '../../schemas/limits';
import { CHILD_TABLES } from '../../schemas/order-children';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { ROOT_TABLES, type RootTable } from '../../schemas/tables';
import { listStrings, REFERENCE_FIELDS } from './references';

const ORDER_KEY_PATTERN = /^[\w./-]{1,100}$/;

/** What a RowReader must hold for `applyOperation` to evaluate a list of operations. */
export interface ReadSet {
  /** Well-formed UUIDs only. HeldWork is read by order: load it for each order of the set. */
  rowIds: Record<RootTable, Set<string>>;
  /** Arguments of `findOrderByKey`. */
  orderKeys: Set<string>;
}

function addRowId(readSet: ReadSet, table: RootTable, id: unknown): void {
  const parsedId = idSchema.safeParse(id);
  if (parsedId.success) readSet.rowIds[table].add(parsedId.data);
}

function addRowReferences(readSet: ReadSet, row: Payload): void {
  for (const [field, table] of REFERENCE_FIELDS) {
    if (!row[field]) continue;
    for (const id of listStrings(row[field]).slice(0, MAX_LIST_LENGTH))
      addRowId(readSet, table, id);
  }
  for (const key of listStrings([row.id, row.imagePath, row.documentCode])) {
    if (ORDER_KEY_PATTERN.test(key)) readSet.orderKeys.add(key).add(key.toLowerCase());
  }
}

/**
 * Lists the rows that `operations` name; payloads are not validated yet. A Finish also reads the
 * client, services and members of its stored order.
 */
export function collectReadSet(operations: readonly SyncOperation[]): ReadSet {
  const readSet: ReadSet = {
    rowIds: Object.fromEntries(ROOT_TABLES.map((table) => [table, new Set()])) as ReadSet['rowIds'],
    orderKeys: new Set(),
  };
  for (const { table, rowId, payload } of operations) {
    // The ids of orderPests and heldWork start with their order's id.
    const [leadingId, trailingId] = rowId.split(':');
    const rootTable = trailingId ? 'serviceOrders' : ROOT_TABLES.find((name) => name === table);
    if (rootTable) addRowId(readSet, rootTable, leadingId);
    addRowReferences(readSet, { ...payload, id: rootTable ? null : rowId });
    for (const childTable of CHILD_TABLES) {
      const childRows = payload[childTable];
      if (!Array.isArray(childRows)) continue;
      for (const childRow of childRows.slice(0, MAX_CHILD_ROWS_PER_TABLE)) {
        if (childRow) addRowReferences(readSet, childRow as Payload);
      }
    }
  }
  return readSet;
}
