import { buildIssuerSnapshot, isIssuerComplete } from '../../rules/issuer-snapshot';
import type { SyncStore } from '../sync-store';
import type { UnitOfWork } from '../unit-of-work';

/** Gives the company block to the orders that were finished while it blocked the certificate. */
export async function backfillIssuerSnapshots(
  unitOfWork: UnitOfWork,
  store: SyncStore,
): Promise<void> {
  const issuerSnapshot = buildIssuerSnapshot(unitOfWork.company);
  await store.replaceIncompleteIssuers(issuerSnapshot);
  for (const order of unitOfWork.listOwnRows('serviceOrders')) {
    if (!order.issuerSnapshot || isIssuerComplete(order.issuerSnapshot)) continue;
    unitOfWork.applyChange({ table: 'serviceOrders', row: { ...order, issuerSnapshot } });
  }
}
