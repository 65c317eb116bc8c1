import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { OrderSummary } from '../../storage/order-summary';

/** The fields that a whole order and its summary share, so that office actions accept either. */
export type ManagedOrder = Pick<OrderSummary, keyof OrderSummary & keyof ServiceOrder>;

export interface OrderSheetProps {
  order: ManagedOrder;
  onClose: () => void;
}
