import isDeepEqual from 'fast-deep-equal';

import { isCompletedOrder, isOpenOrder } from '../rules/order-status';
import { buildPreviousVisit } from '../rules/previous-visit';
import type { ServiceLocation } from '../schemas/client';
import type { CompletedOrder, ServiceOrder } from '../schemas/service-order';
import type { SyncStore } from './sync-store';
import type { ChangedRow, UnitOfWork } from './unit-of-work';

function getLocationKey({ clientId, clientSiteId }: ServiceLocation): string {
  return `${clientId}:${clientSiteId}`;
}

function hasNewRecord({ row, storedRow }: ChangedRow<ServiceOrder>): boolean {
  return !storedRow?.finishedAt || row.orderCorrections.length > storedRow.orderCorrections.length;
}

function isAwaitingVisit(order: ServiceOrder): boolean {
  return isOpenOrder(order) && !order.deletedAt;
}

/** A new, moved or reopened order. */
function hasOutdatedPreviousVisit({ row, storedRow }: ChangedRow<ServiceOrder>): boolean {
  return (
    !storedRow || !isAwaitingVisit(storedRow) || getLocationKey(row) !== getLocationKey(storedRow)
  );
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
  unitOfWork: UnitOfWork,
  store: SyncStore,
): Promise<void> {
  const changes = unitOfWork.listChangedRows('serviceOrders');
  const recordedOrders = changes
    .filter(hasNewRecord)
    .map(({ row }) => row)
    .filter(isCompletedOrder);
  if (recordedOrders.length > 0) {
    unitOfWork.addStoredRows(
      await store.loadRows({ kind: 'subsequentOrders', orders: recordedOrders }),
    );
  }

  const outdatedOrders = changes
    .filter(hasOutdatedPreviousVisit)
    .map(({ row }) => row)
    .filter(isAwaitingVisit);
  if (outdatedOrders.length > 0) {
    unitOfWork.addStoredRows(
      await store.loadRows({ kind: 'lastCompletedOrders', locations: outdatedOrders }),
    );
  }

  const locationKeys = new Set([...recordedOrders, ...outdatedOrders].map(getLocationKey));
  const openOrders = unitOfWork
    .listOwnRows('serviceOrders')
    .filter((order) => isAwaitingVisit(order) && locationKeys.has(getLocationKey(order)));
  const lastOrders = findLastOrdersByLocation(
    unitOfWork.listOwnRows('serviceOrders').filter(isCompletedOrder),
  );
  for (const order of openOrders) {
    const lastOrder = lastOrders.get(getLocationKey(order));
    const previousVisit = lastOrder ? buildPreviousVisit(lastOrder) : null;
    if (isDeepEqual(previousVisit, order.previousVisit)) continue;
    unitOfWork.applyChange({ table: 'serviceOrders', row: { ...order, previousVisit } });
  }
}
