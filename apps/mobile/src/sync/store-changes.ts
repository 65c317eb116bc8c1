import type { RootTable, RowsByTable } from '@suindara/shared/schemas/tables';

import { writePulledOrders, writePulledRows } from '../storage/pulled-rows';
import { RESIDENT_TABLES } from '../storage/records';
import { releaseOrders, retainOrders } from './retained-orders';
import type { SyncContext } from './sync-context';

interface ServerChanges {
  changes: Partial<RowsByTable>;
  removals: Partial<Record<RootTable, string[]>>;
}

/**
 * Updates the confirmed rows. It can be repeated after a kill, and at no point does an order lack
 * its client: other rows are added before the orders change, and removed after.
 */
export async function storeChanges(
  context: SyncContext,
  { changes, removals }: ServerChanges,
  generation: string,
): Promise<void> {
  const { database } = context;
  for (const table of RESIDENT_TABLES) {
    const rows = changes[table] ?? [];
    await writePulledRows(database, table, { rows, removedIds: [], generation });
  }

  const orders = changes.serviceOrders ?? [];
  const removedOrderIds = removals.serviceOrders ?? [];
  await retainOrders(context, orders, removedOrderIds);
  await writePulledOrders(database, { rows: orders, removedIds: removedOrderIds, generation });
  await releaseOrders(database, orders);

  for (const table of RESIDENT_TABLES) {
    const removedIds = removals[table] ?? [];
    await writePulledRows(database, table, { rows: [], removedIds, generation });
  }
}
