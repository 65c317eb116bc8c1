import { isHeldWorkEmpty } from '../../rules/held-work-content';
import { findChildRow } from '../../rules/operations/child-rows';
import { buildHeldWorkId, type HeldWork } from '../../schemas/held-work';
import { CHILD_TABLES } from '../../schemas/order-children';
import type { ServiceOrder } from '../../schemas/service-order';
import type { UnitOfWork } from '../unit-of-work';

function countChildRows(heldWork: HeldWork): number {
  return CHILD_TABLES.reduce((rowCount, table) => rowCount + heldWork[table].length, 0);
}

/**
 * Removes from a member's HeldWork the rows that a retry or a Finish has now put on the order. A
 * photo takes its `remoteKey` along, because its bytes are not uploaded a second time.
 * `previousOrders` holds each order that the member's push changed, as it was before that push.
 */
export function releaseHeldRows(
  previousOrders: ReadonlyMap<string, ServiceOrder | undefined>,
  memberId: string,
  unitOfWork: UnitOfWork,
  now: string,
): void {
  for (const [orderId, previousOrder] of previousOrders) {
    const order = unitOfWork.getRow('serviceOrders', orderId);
    const heldWork = unitOfWork.getRow('heldWork', buildHeldWorkId(orderId, memberId));
    if (!order || !heldWork || heldWork.finishedAt) continue;

    const remainingEntries = CHILD_TABLES.map((table) => {
      const isReleased = (id: string): boolean =>
        Boolean(findChildRow(order, table, id)) &&
        !(previousOrder && findChildRow(previousOrder, table, id));
      return [table, heldWork[table].filter(({ id }) => !isReleased(id))] as const;
    });
    const remainingWork = { ...heldWork, ...Object.fromEntries(remainingEntries), updatedAt: now };
    if (countChildRows(remainingWork) === countChildRows(heldWork)) continue;

    const deletedAt = heldWork.deletedAt ?? (isHeldWorkEmpty(remainingWork) ? now : null);
    unitOfWork.applyChange({ table: 'heldWork', row: { ...remainingWork, deletedAt } });

    const remoteKeysById = new Map(heldWork.photos.map(({ id, remoteKey }) => [id, remoteKey]));
    const photos = order.photos.map((photo) => ({
      ...photo,
      remoteKey: photo.remoteKey ?? remoteKeysById.get(photo.id) ?? null,
    }));
    unitOfWork.applyChange({ table: 'serviceOrders', row: { ...order, photos } });
  }
}
