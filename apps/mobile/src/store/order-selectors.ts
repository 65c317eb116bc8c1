import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';

import type { OrderSummary } from '../storage/order-summary';
import { type OrderQuery, type OrderQueryResult, runOrderQuery } from '../sync/view/order-query';
import type { RootState } from './app-store';
import { selectWorkingSet } from './session-selectors';

interface LiveQueryResult extends OrderQueryResult {
  isLoading: boolean;
}

/**
 * A selector that follows `query`. Once it has had a whole result, it keeps that one while the
 * shards that a pull added are loading, so that a list on screen never empties in between.
 */
export function createOrderQuerySelector(query: OrderQuery): (state: RootState) => LiveQueryResult {
  let completeSummaries: OrderSummary[] | null = null;
  return createSelector(
    [
      (state: RootState) => selectWorkingSet(state).indexShardIds,
      (state: RootState) => selectWorkingSet(state).indexShards,
      (state: RootState) => selectWorkingSet(state).localSummaries,
      (state: RootState) => (query.search ? selectWorkingSet(state).tables.clients : undefined),
    ],
    (indexShardIds, indexShards, localSummaries, clients): LiveQueryResult => {
      const source = { indexShardIds, indexShards, localSummaries };
      const { summaries, missingShardIds } = runOrderQuery(source, query, clients);
      if (missingShardIds.length === 0 && !isDeepEqual(summaries, completeSummaries)) {
        completeSummaries = summaries;
      }
      return {
        summaries: completeSummaries ?? summaries,
        missingShardIds,
        isLoading: completeSummaries === null,
      };
    },
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: isDeepEqual } },
  );
}
