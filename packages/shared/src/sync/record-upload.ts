import type { MediaOwner } from '../rules/media-access';
import { createReadSet } from '../rules/operations/read-set';
import { listMediaKeys } from '../rules/order-keys';
import { buildMediaKey } from '../schemas/media';
import type { OrderChildren } from '../schemas/order-children';
import { commitChanges } from './commit-changes';
import type { SyncTransaction } from './sync-store';
import { UnitOfWork } from './unit-of-work';

function setRemoteKey<Parent extends OrderChildren>(parent: Parent, mediaKey: string): Parent {
  const photos = parent.photos.map((photo) =>
    buildMediaKey('photos', photo.id) === mediaKey ? { ...photo, remoteKey: mediaKey } : photo,
  );
  return { ...parent, photos };
}

/** Stamps the rows that refer to an uploaded file, so that other devices learn that it exists. */
export async function recordUpload(
  { mediaKey, orderId }: MediaOwner,
  transaction: SyncTransaction,
): Promise<void> {
  if (orderId === null) return;
  const readSet = createReadSet();
  readSet.rowIds.serviceOrders.add(orderId);
  const unitOfWork = new UnitOfWork(transaction.company);
  unitOfWork.addStoredRows((await transaction.store.loadReadSet(readSet)).rows);

  const hasReference = (row: OrderChildren): boolean => listMediaKeys(row).includes(mediaKey);
  for (const row of unitOfWork.listOwnRows('serviceOrders').filter(hasReference)) {
    unitOfWork.applyChange({ table: 'serviceOrders', row: setRemoteKey(row, mediaKey) });
  }
  for (const row of unitOfWork.listOwnRows('heldWork').filter(hasReference)) {
    unitOfWork.applyChange({ table: 'heldWork', row: setRemoteKey(row, mediaKey) });
  }
  await commitChanges(unitOfWork, transaction);
}
