import type { OrderLoader } from '../sync/view/order-loader';
import type { OrderQuery } from '../sync/view/order-query';
import type { AppThunk } from './app-store';

/** An unreadable record must not block other work: the screen that needs it reports the error. */
function runPreload(preload: (orderLoader: OrderLoader) => Promise<void>): AppThunk<void> {
  return (_dispatch, _getState, { engine }) => {
    if (engine) void Promise.allSettled([preload(engine.context.orderLoader)]);
  };
}

/** The returned function cancels it. */
export function preloadOrderIndex(shardIds: ReadonlySet<string>): AppThunk<() => void> {
  return (dispatch) => {
    const controller = new AbortController();
    dispatch(runPreload((orderLoader) => orderLoader.preloadIndex(shardIds, controller.signal)));
    return () => controller.abort();
  };
}

export function preloadOrder(orderId: string): AppThunk<void> {
  return runPreload((orderLoader) => orderLoader.preloadOrders([orderId]));
}

export function preloadMatchingOrders(query: OrderQuery): AppThunk<void> {
  return runPreload(async (orderLoader) => {
    const summaries = await orderLoader.querySummaries(query);
    await orderLoader.preloadOrders(summaries.map(({ id }) => id));
  });
}
