import isDeepEqual from 'fast-deep-equal';

import { isCompletedOrder, isOpenOrder } from '../rules/order-status';
import { buildPreviousVisit } from '../rules/previous-visit';
import type { ServiceLocation } from '../schemas/client';
import type { CompletedOrder, ServiceOrder } from '../schemas/service-order';
import type { SyncStore } from './sync-store';
import type { ChangedRow, WorkingSet } from './working-set';

function getLocationKey({ clientId, clientSiteId }: ServiceLocation): string {
  return `${clientId}:${clientSiteId}`;
}

function canAffectPreviousVisit({ row, storedRow }: ChangedRow<ServiceOrder>): boolean {
  return (
    !storedRow ||
    getLocationKey(row) !== getLocationKey(storedRow) ||
    row.finishedAt !== storedRow.finishedAt ||
    row.cancelledAt !== storedRow.cancelledAt ||
    row.deletedAt !== storedRow.deletedAt ||
    row.orderCorrections.length !== storedRow.orderCorrections.length
  );
}

function listClientIds(orders: readonly ServiceOrder[]): string[] {
  return [...new Set(orders.map(({ clientId }) => clientId))];
}

/** The id breaks a tie, as it does in a store's `lastCompletedOrders` query. */
function findLastOrdersByLocation(orders: readonly CompletedOrder[]): Map<string, CompletedOrder> {
  const getSortKey = ({ finishedAt, id }: CompletedOrder): string => finishedAt + id;
  const lastOrders = new Map<string, CompletedOrder>();
  for (const order of orders) {
    const lastOrder = lastOrders.get(getLocationKey(order));
    if (!lastOrder || getSortKey(order) > getSortKey(lastOrder)) {
      lastOrders.set(getLocationKey(order), order);
    }
  }
  return lastOrders;
}

/** Keeps `previousVisit` of each open order equal to the last completed order at its location. */
export async function refreshPreviousVisits(
  workingSet: WorkingSet,
  store: SyncStore,
): Promise<void> {
  const changedOrders = workingSet
    .listChangedRows('serviceOrders')
    .filter(canAffectPreviousVisit)
    .map(({ row }) => row);
  if (changedOrders.length === 0) return;
  workingSet.addStoredRows(
    await store.loadRows({ kind: 'openOrders', clientIds: listClientIds(changedOrders) }),
  );

  const locationKeys = new Set(changedOrders.map(getLocationKey));
  const openOrders = workingSet
    .listOwnRows('serviceOrders')
    .filter((row) => isOpenOrder(row) && !row.deletedAt && locationKeys.has(getLocationKey(row)));
  if (openOrders.length === 0) return;
  workingSet.addStoredRows(
    await store.loadRows({ kind: 'lastCompletedOrders', clientIds: listClientIds(openOrders) }),
  );

  const lastOrders = findLastOrdersByLocation(
    workingSet.listOwnRows('serviceOrders').filter(isCompletedOrder),
  );
  for (const order of openOrders) {
    const lastOrder = lastOrders.get(getLocationKey(order));
    const previousVisit = lastOrder ? buildPreviousVisit(lastOrder) : null;
    if (isDeepEqual(previousVisit, order.previousVisit)) continue;
    workingSet.applyChange({ table: 'serviceOrders', row: { ...order, previousVisit } });
  }
}
