import type { ServiceOrder } from '../../schemas/service-order';
import type { Payload, SyncOperation } from '../../schemas/sync';
import { getOrderStatus } from '../order-status';
import { canExecuteOrder } from '../permissions';
import type { RowReader } from '../row-set';
import { type OperationContext, OperationRejection, type RowChange } from './effects';
import { findOwnRow } from './references';
import { getLaterStamp } from './stamps';

/** The id of the order that an operation writes to or is performed under, if any. */
export function getTargetOrderId(
  { table, rowId, payload }: SyncOperation,
  rows?: RowReader,
): string | undefined {
  if (table === 'serviceOrders') return rowId;
  if (table === 'orderPests') return rowId.split(':')[0];
  return typeof payload.orderId === 'string'
    ? payload.orderId.toLowerCase()
    : rows?.findOrderByKey(rowId)?.id;
}

export function isFinishPayload(payload: Payload): boolean {
  return Boolean(payload.finishedAt) || payload.status === 'completed';
}

export function getExecutableOrder(
  operation: SyncOperation,
  context: OperationContext,
): ServiceOrder {
  const order = findOwnRow('serviceOrders', getTargetOrderId(operation, context.rows), context);
  if (!order) {
    throw new OperationRejection(
      'order_not_found',
      `${operation.table} operation matches no order`,
    );
  }
  if (!canExecuteOrder(context.actor, order)) {
    throw new OperationRejection(
      'order_not_assigned',
      `order ${order.id} is not assigned to the member`,
    );
  }
  return order;
}

export function assertNotCompleted(order: ServiceOrder): void {
  if (order.finishedAt) {
    throw new OperationRejection('order_completed', `order ${order.id} is completed`);
  }
}

/** Brings the order's derived fields up to date with an edit made at `stamp`. */
export function createOrderChange(order: ServiceOrder, stamp: string): RowChange {
  const row = {
    ...order,
    status: getOrderStatus(order),
    updatedAt: getLaterStamp(stamp, order.updatedAt),
  };
  return { table: 'serviceOrders', row };
}
