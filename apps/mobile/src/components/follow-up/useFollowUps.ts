import { useDeferredValue, useMemo } from 'react';

import { type FollowUp, listFollowUps } from '@suindara/shared/rules/follow-up';

import { useCompany } from '../../hooks/useCompany';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRowReader } from '../../hooks/useRowReader';
import { useToday } from '../../hooks/useToday';
import type { OrderSummary } from '../../storage/order-summary';

/** Null while the history is loading: a partial one would list warranties that were renewed. */
export function useFollowUps(): FollowUp<OrderSummary>[] | null {
  const today = useToday();
  const { timeZone } = useCompany();
  const rows = useRowReader();
  const { summaries, isLoading } = useOrderSummaries({});
  // The screen answers the tap before the whole history is searched.
  const history = useDeferredValue(isLoading ? null : summaries, null);
  return useMemo(
    () => history && listFollowUps(history, { today, timeZone, rows }),
    [history, today, timeZone, rows],
  );
}
