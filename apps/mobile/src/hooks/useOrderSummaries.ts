import { useEffect, useMemo } from 'react';

import type { OrderSummary } from '../storage/order-summary';
import { createOrderQuerySelector } from '../store/order-selectors';
import { loadIndexShards } from '../store/order-thunks';
import type { OrderQuery } from '../sync/view/order-query';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';
import { useStableValue } from './useStableValue';

interface LoadedSummaries {
  /** While `isLoading`, the start of the result. */
  summaries: OrderSummary[];
  isLoading: boolean;
}

/** The orders that match `query`, kept up to date by every save and pull. */
export function useOrderSummaries(query: OrderQuery): LoadedSummaries {
  const dispatch = useAppDispatch();
  const stableQuery = useStableValue(query);
  const selectResult = useMemo(() => createOrderQuerySelector(stableQuery), [stableQuery]);
  const { summaries, missingShardIds, isLoading } = useAppSelector(selectResult);
  useEffect(() => dispatch(loadIndexShards(missingShardIds)), [dispatch, missingShardIds]);
  return { summaries, isLoading };
}
