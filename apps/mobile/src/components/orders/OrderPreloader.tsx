import { useEffect } from 'react';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMember } from '../../hooks/useMember';
import { useToday } from '../../hooks/useToday';
import { preloadMatchingOrders, preloadOrderIndex } from '../../store/preload-thunks';
import { selectWorkingSet } from '../../store/session-selectors';
import { buildUsageQuery } from '../execution/useUsageDefaults';

/**
 * Reads ahead what a tap would otherwise wait for: the order index, with each shard that a pull adds,
 * and the orders from which the member's usage defaults come.
 */
export function OrderPreloader(): null {
  const dispatch = useAppDispatch();
  const shardIds = useAppSelector((state) => selectWorkingSet(state).indexShardIds);
  const memberId = useMember().id;
  const today = useToday();
  useEffect(
    () => dispatch(preloadMatchingOrders(buildUsageQuery(memberId, today))),
    [dispatch, memberId, today],
  );
  useEffect(() => dispatch(preloadOrderIndex(shardIds)), [dispatch, shardIds]);
  return null;
}
