import { getLocalDate } from '../formats/time-zone';
import { createReadSet } from '../rules/operations/read-set';
import { listPlanOrderChanges } from '../rules/plan-orders';
import { getReadOnlySince } from '../rules/subscription';
import type { ServiceOrder } from '../schemas/service-order';
import type { ServicePlan } from '../schemas/service-plan';
import { commitChanges } from './commit-changes';
import { refreshPreviousVisits } from './refresh-previous-visits';
import type { SyncTransaction } from './sync-store';
import { WorkingSet } from './working-set';

/** A plan ends with its client or site. */
function getPlanDeletionTime(plan: ServicePlan, workingSet: WorkingSet): string | null {
  return (
    plan.deletedAt ??
    workingSet.getRow('clients', plan.clientId)?.deletedAt ??
    workingSet.getRow('clientSites', plan.clientSiteId ?? '')?.deletedAt ??
    null
  );
}

/** Reconciles every plan in `workingSet` with its orders. A read-only company gets no new orders. */
async function reconcileLoadedPlans(
  workingSet: WorkingSet,
  transaction: SyncTransaction,
): Promise<void> {
  const { store, now } = transaction;
  const plans = workingSet.listOwnRows('servicePlans');
  if (plans.length === 0 || getReadOnlySince(workingSet.company, now) !== null) return;
  const today = getLocalDate(now, workingSet.company.timeZone);

  const readSet = createReadSet();
  for (const { clientId, clientSiteId } of plans) {
    readSet.rowIds.clients.add(clientId);
    if (clientSiteId) readSet.rowIds.clientSites.add(clientSiteId);
  }
  const planIds = plans.map(({ id }) => id);
  workingSet.addStoredRows((await store.loadReadSet(readSet)).rows);
  workingSet.addStoredRows(await store.loadRows({ kind: 'planOrders', planIds, fromDate: today }));

  const ordersByPlanId = new Map<string | null, ServiceOrder[]>(planIds.map((id) => [id, []]));
  for (const order of workingSet.listOwnRows('serviceOrders')) {
    const isUpcoming = order.planOccurrenceDate !== null && order.planOccurrenceDate >= today;
    if (isUpcoming) ordersByPlanId.get(order.servicePlanId)?.push(order);
  }
  for (const plan of plans) {
    const changedOrders = listPlanOrderChanges(
      { ...plan, deletedAt: getPlanDeletionTime(plan, workingSet) },
      ordersByPlanId.get(plan.id) ?? [],
      { ...transaction, today },
    );
    for (const row of changedOrders) workingSet.applyChange({ table: 'serviceOrders', row });
  }
}

/**
 * Reconciles the plans that a push edited, whose client or site it deleted, or of which it closed
 * a visit, since that may have been the only upcoming one.
 */
export async function reconcileAffectedPlans(
  workingSet: WorkingSet,
  transaction: SyncTransaction,
): Promise<void> {
  const clientIds = [
    ...workingSet.listChangedRows('clients').flatMap(({ row }) => (row.deletedAt ? row.id : [])),
    ...workingSet
      .listChangedRows('clientSites')
      .flatMap(({ row }) => (row.deletedAt ? row.clientId : [])),
  ];
  const readSet = createReadSet();
  for (const { row } of workingSet.listChangedRows('serviceOrders')) {
    const isClosed = Boolean(row.finishedAt ?? row.cancelledAt ?? row.deletedAt);
    if (row.servicePlanId && isClosed) readSet.rowIds.servicePlans.add(row.servicePlanId);
  }
  workingSet.addStoredRows((await transaction.store.loadReadSet(readSet)).rows);
  if (clientIds.length > 0) {
    workingSet.addStoredRows(await transaction.store.loadRows({ kind: 'clientPlans', clientIds }));
  }
  await reconcileLoadedPlans(workingSet, transaction);
}

/** Creates the visits that have come within the horizon. Running it again changes nothing. */
export async function extendPlans(transaction: SyncTransaction): Promise<void> {
  const { store, company, now } = transaction;
  const workingSet = new WorkingSet(company, null);
  const fromDate = getLocalDate(now, company.timeZone);
  workingSet.addStoredRows(await store.loadRows({ kind: 'activePlans', fromDate }));
  await reconcileLoadedPlans(workingSet, transaction);
  await refreshPreviousVisits(workingSet, store);
  await commitChanges(workingSet, transaction);
}
