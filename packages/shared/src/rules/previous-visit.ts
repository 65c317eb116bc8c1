import type { PreviousVisit } from '../schemas/order-snapshots';
import type { CompletedOrder } from '../schemas/service-order';
import { applyCorrections } from './corrections';

/** What the next technician may see of `order`: no id, readings, photos or signature image. */
export function buildPreviousVisit(order: CompletedOrder): PreviousVisit {
  const { finishedAt, signatures, orderPests, productApplications, equipmentInstalls } =
    applyCorrections(order);
  return {
    finishedAt,
    signerName: signatures.at(-1)?.signerName ?? null,
    orderPests: orderPests.map(({ pestId, warrantyDays }) => ({ pestId, warrantyDays })),
    productApplications: productApplications.map(
      ({ id, orderId, updatedAt, productSnapshot, ...fields }) => fields,
    ),
    equipmentInstalls: equipmentInstalls
      .filter(({ stationId }) => stationId === null)
      .map(({ equipmentTypeId, quantity, location }) => ({ equipmentTypeId, quantity, location })),
  };
}
