import { getLocalDate } from '../formats/time-zone';
import { createReadSet } from '../rules/operations/read-set';
import { listPlanOrderChanges } from '../rules/plan-orders';
import { getReadOnlySince } from '../rules/subscription';
import type { ServiceOrder } from '../schemas/service-order';
import type { ServicePlan } from '../schemas/service-plan';
import { commitChanges } from './commit-changes';
import { refreshPreviousVisits } from './refresh-previous-visits';
import type { SyncTransaction } from './sync-store';
import { UnitOfWork } from './unit-of-work';

/** A plan ends with its client or site. */
function getPlanDeletionTime(plan: ServicePlan, unitOfWork: UnitOfWork): string | null {
  return (
    plan.deletedAt ??
    unitOfWork.getRow('clients', plan.clientId)?.deletedAt ??
    unitOfWork.getRow('clientSites', plan.clientSiteId ?? '')?.deletedAt ??
    null
  );
}

/** Reconciles every plan in `unitOfWork` with its orders. A read-only company gets no new orders. */
async function reconcileLoadedPlans(
  unitOfWork: UnitOfWork,
  transaction: SyncTransaction,
): Promise<void> {
  const { store, now } = transaction;
  const plans = unitOfWork.listOwnRows('servicePlans');
  if (plans.length === 0 || getReadOnlySince(unitOfWork.company, now) !== null) return;
  const today = getLocalDate(now, unitOfWork.company.timeZone);

  const readSet = createReadSet();
  for (const { clientId, clientSiteId } of plans) {
    readSet.rowIds.clients.add(clientId);
    if (clientSiteId) readSet.rowIds.clientSites.add(clientSiteId);
  }
  const planIds = plans.map(({ id }) => id);
  unitOfWork.addStoredRows((await store.loadReadSet(readSet)).rows);
  unitOfWork.addStoredRows(await store.loadRows({ kind: 'planOrders', planIds, fromDate: today }));

  const ordersByPlanId = new Map<string | null, ServiceOrder[]>(planIds.map((id) => [id, []]));
  for (const order of unitOfWork.listOwnRows('serviceOrders')) {
    const isUpcoming = order.planOccurrenceDate !== null && order.planOccurrenceDate >= today;
    if (isUpcoming) ordersByPlanId.get(order.servicePlanId)?.push(order);
  }
  for (const plan of plans) {
    const changedOrders = listPlanOrderChanges(
      { ...plan, deletedAt: getPlanDeletionTime(plan, unitOfWork) },
      ordersByPlanId.get(plan.id) ?? [],
      { ...transaction, today },
    );
    for (const row of changedOrders) unitOfWork.applyChange({ table: 'serviceOrders', row });
  }
}

/**
 * Reconciles the plans that a push edited, whose client or site it deleted, or of which it closed
 * a visit, since that may have been the only upcoming one.
 */
export async function reconcileAffectedPlans(
  unitOfWork: UnitOfWork,
  transaction: SyncTransaction,
): Promise<void> {
  const clientIds = [
    ...unitOfWork.listChangedRows('clients').flatMap(({ row }) => (row.deletedAt ? row.id : [])),
    ...unitOfWork
      .listChangedRows('clientSites')
      .flatMap(({ row }) => (row.deletedAt ? row.clientId : [])),
  ];
  const readSet = createReadSet();
  for (const { row } of unitOfWork.listChangedRows('serviceOrders')) {
    const isClosed = Boolean(row.finishedAt ?? row.cancelledAt ?? row.deletedAt);
    if (row.servicePlanId && isClosed) readSet.rowIds.servicePlans.add(row.servicePlanId);
  }
  unitOfWork.addStoredRows((await transaction.store.loadReadSet(readSet)).rows);
  if (clientIds.length > 0) {
    unitOfWork.addStoredRows(await transaction.store.loadRows({ kind: 'clientPlans', clientIds }));
  }
  await reconcileLoadedPlans(unitOfWork, transaction);
}

/** Creates the visits that have come within the horizon. Running it again changes nothing. */
export async function extendPlans(transaction: SyncTransaction): Promise<void> {
  const { store, company, now } = transaction;
  const unitOfWork = new UnitOfWork(company);
  const fromDate = getLocalDate(now, company.timeZone);
  unitOfWork.addStoredRows(await store.loadRows({ kind: 'activePlans', fromDate }));
  await reconcileLoadedPlans(unitOfWork, transaction);
  await refreshPreviousVisits(unitOfWork, store);
  await commitChanges(unitOfWork, transaction);
}
