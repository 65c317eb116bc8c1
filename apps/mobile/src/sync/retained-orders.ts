import type { RootRowChange } from '@suindara/shared/rules/operations/effects';
import { isOrderVisible } from '@suindara/shared/rules/visibility';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { LocalDatabase } from '../storage/local-database';
import { readPulledOrders } from '../storage/pulled-rows';
import type { RetainedOrder } from '../storage/records';
import type { SyncContext } from './sync-context';
import type { Tables, WorkingSet } from './view/working-set';

const CLIENT_TABLES = ['clients', 'clientSites', 'monitoringStations'] as const;

function listClientRows(tables: Tables, clientId: string): RootRowChange[] {
  return CLIENT_TABLES.flatMap((table) =>
    [...tables[table].values()]
      .filter((row) => ('clientId' in row ? row.clientId : row.id) === clientId)
      .map((row) => ({ table, row }) as RootRowChange),
  );
}

function getRetentionReason(
  confirmedOrder: ServiceOrder,
  isRemoved: boolean,
  { member, localOrders }: WorkingSet,
): RetainedOrder['reason'] | null {
  if (!isOrderVisible(member, confirmedOrder)) return null;
  // A completed order is never reassigned or reopened, unless the database was restored.
  if (confirmedOrder.finishedAt) return 'missingOnServer';
  const { startedAt, finishedAt, technicianId } =
    localOrders.get(confirmedOrder.id) ?? confirmedOrder;
  const isOwnWork = finishedAt !== null || (startedAt !== null && technicianId === member.id);
  return isRemoved && isOwnWork ? 'reassigned' : null;
}

/** Before a pull removes or overwrites orders, copies those that the device must not lose. */
export async function retainOrders(
  { database, getWorkingSet }: SyncContext,
  pulledOrders: readonly ServiceOrder[],
  removedIds: readonly string[],
): Promise<void> {
  const unfinishedIds = pulledOrders.filter((order) => !order.finishedAt).map(({ id }) => id);
  const confirmedOrders = await readPulledOrders(
    database,
    [...removedIds, ...unfinishedIds].filter((id) => !database.retainedOrders.records.has(id)),
  );
  const removedIdSet = new Set(removedIds);
  const workingSet = getWorkingSet();
  await database.retainedOrders.writeRecords(
    confirmedOrders.flatMap((order) => {
      const reason = getRetentionReason(order, removedIdSet.has(order.id), workingSet);
      if (!reason) return [];
      const clientRows = listClientRows(workingSet.tables, order.clientId);
      return [[order.id, { reason, order, clientRows }] as const];
    }),
  );
}

/** Drops the retained copy of each order that the server sends again, unless that would reopen it. */
export function releaseOrders(
  database: LocalDatabase,
  pulledOrders: readonly ServiceOrder[],
): Promise<void> {
  const releasedOrders = pulledOrders.filter(({ id, finishedAt }) => {
    const retained = database.retainedOrders.records.get(id);
    return retained && (finishedAt !== null || retained.reason === 'reassigned');
  });
  return database.retainedOrders.removeRecords(releasedOrders.map(({ id }) => id));
}

/** Operations that were saved on the order stay queued: the server accepts a former assignee's. */
export function dismissReassignedOrder(database: LocalDatabase, orderId: string): Promise<void> {
  return database.runExclusive('queue', async () => {
    if (database.retainedOrders.records.get(orderId)?.reason !== 'reassigned') return;
    await database.retainedOrders.removeRecords([orderId]);
  });
}
