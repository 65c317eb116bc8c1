import type { RowChange } from '../../rules/operations/effects';
import type { RowReader } from '../../rules/row-set';
import { isSameLocation, type ServiceLocation } from '../../schemas/client';
import type { SyncStore } from '../sync-store';
import type { UnitOfWork } from '../unit-of-work';

export interface AddressChange extends ServiceLocation {
  oldAddress: string;
  newAddress: string;
}

/** Call it before `change` is applied to `rows`. */
export function listAddressChanges({ table, row }: RowChange, rows: RowReader): AddressChange[] {
  if (table !== 'clients' && table !== 'clientSites') return [];
  const oldAddress = rows.getRow(table, row.id)?.address ?? row.address;
  if (oldAddress === row.address) return [];
  const location =
    table === 'clients'
      ? { clientId: row.id, clientSiteId: null }
      : { clientId: row.clientId, clientSiteId: row.id };
  return [{ ...location, oldAddress, newAddress: row.address }];
}

function resolveAddress(
  row: ServiceLocation & { address: string },
  changes: readonly AddressChange[],
): string {
  let { address } = row;
  for (const change of changes) {
    if (isSameLocation(change, row) && address === change.oldAddress) address = change.newAddress;
  }
  return address;
}

/**
 * Gives the edited address of a client or site to the plans and unstarted orders that still have
 * the old one. Their stamps stay, so that this supersedes nobody's offline edit.
 */
export async function propagateAddresses(
  changes: readonly AddressChange[],
  unitOfWork: UnitOfWork,
  store: SyncStore,
): Promise<void> {
  if (changes.length === 0) return;
  const clientIds = changes.map(({ clientId }) => clientId);
  unitOfWork.addStoredRows(await store.loadRows({ kind: 'clientPlans', clientIds }));
  unitOfWork.addStoredRows(await store.loadRows({ kind: 'openOrders', locations: changes }));

  for (const table of ['servicePlans', 'serviceOrders'] as const) {
    for (const row of unitOfWork.listOwnRows(table)) {
      if (row.deletedAt || ('status' in row && row.status !== 'scheduled')) continue;
      const address = resolveAddress(row, changes);
      if (address !== row.address) {
        unitOfWork.applyChange({ table, row: { ...row, address } } as RowChange);
      }
    }
  }
}
