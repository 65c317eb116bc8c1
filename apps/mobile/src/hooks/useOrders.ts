import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { watchOrders } from '../store/order-thunks';
import { selectWorkingSet } from '../store/session-selectors';
import { getLoadedOrder } from '../sync/view/working-set';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useStableValue } from './useStableValue';

interface LoadedOrders {
  /** The existing orders, in the order of their ids. */
  orders: ServiceOrder[];
  isLoading: boolean;
}

export function useOrders(ids: readonly string[]): LoadedOrders {
  const dispatch = useAppDispatch();
  const orderIds = useStableValue(ids);
  useEffect(() => dispatch(watchOrders(orderIds)), [dispatch, orderIds]);
  const results = useAppSelector(
    (state) => orderIds.map((id) => getLoadedOrder(selectWorkingSet(state), id)),
    shallowEqual,
  );
  return useMemo(
    () => ({
      orders: results.flatMap((order) => order ?? []),
      isLoading: results.includes(undefined),
    }),
    [results],
  );
}
