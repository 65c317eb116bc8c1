import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import type { OrderSummary } from '../storage/order-summary';
import type { OrderQuery } from '../sync/view/order-query';
import type { AppThunk } from './app-store';
import { reportStorageError } from './session-lifecycle';

/** The existing orders among `orderIds`, in that order. They do not enter the working set. */
export function loadOrders(orderIds: readonly string[]): AppThunk<Promise<ServiceOrder[]>> {
  return async (_dispatch, _getState, runtime) =>
    runtime.requireEngine().context.orderLoader.readOrders(orderIds);
}

export function queryOrderSummaries(query: OrderQuery): AppThunk<Promise<OrderSummary[]>> {
  return async (_dispatch, _getState, runtime) =>
    runtime.requireEngine().context.orderLoader.querySummaries(query);
}

/** Holds the orders in the working set until the returned function is called. */
export function watchOrders(orderIds: readonly string[]): AppThunk<(() => void) | undefined> {
  return (dispatch, _getState, { engine }) => {
    const unpinOrders = engine?.context.orderLoader.pinOrders(orderIds);
    engine?.context.database.orders
      .loadRecords(orderIds)
      .catch((error) => dispatch(reportStorageError(error)));
    return unpinOrders;
  };
}

export function loadIndexShards(shardIds: readonly string[]): AppThunk<void> {
  return (dispatch, _getState, { engine }) => {
    engine?.context.database.orderIndex
      .loadRecords(shardIds)
      .catch((error) => dispatch(reportStorageError(error)));
  };
}
