import { buildMediaKey } from '../schemas/media';
import type { OrderChildren } from '../schemas/order-children';
import type { ServiceOrder } from '../schemas/service-order';

export function listMediaKeys(children: Pick<OrderChildren, 'photos' | 'signatures'>): string[] {
  return [
    ...children.photos.map((photo) => buildMediaKey('photos', photo.id)),
    ...children.signatures.map((signature) => signature.imagePath),
  ];
}

/**
 * The values besides `id` that identify exactly one order. OrderPest ids are left out because
 * they contain the order id.
 */
export function listOrderKeys(order: ServiceOrder): string[] {
  const { productApplications, equipmentInstalls, photos, signatures } = order;
  return [
    order.documentCode,
    ...[...productApplications, ...equipmentInstalls, ...photos, ...signatures].map(({ id }) => id),
    ...signatures.map((signature) => signature.imagePath),
  ];
}
