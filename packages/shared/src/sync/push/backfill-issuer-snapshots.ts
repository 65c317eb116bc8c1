import { buildIssuerSnapshot, isIssuerComplete } from '../../rules/issuer-snapshot';
import type { SyncStore } from '../sync-store';
import type { WorkingSet } from '../working-set';

/** Gives the company block to the orders that were finished while it blocked the certificate. */
export async function backfillIssuerSnapshots(
  workingSet: WorkingSet,
  store: SyncStore,
): Promise<void> {
  const issuerSnapshot = buildIssuerSnapshot(workingSet.company);
  await store.replaceIncompleteIssuers(issuerSnapshot);
  for (const order of workingSet.listOwnRows('serviceOrders')) {
    if (!order.issuerSnapshot || isIssuerComplete(order.issuerSnapshot)) continue;
    workingSet.applyChange({ table: 'serviceOrders', row: { ...order, issuerSnapshot } });
  }
}
