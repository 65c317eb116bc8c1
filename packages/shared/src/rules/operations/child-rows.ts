import { MAX_CHILD_ROWS_PER_TABLE, MAX_PHOTOS_PER_ORDER } from '../../schemas/limits';
import type { ChildRow, ChildTable, OrderChildren } from '../../schemas/order-children';
import { OperationRejection } from './effects';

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
