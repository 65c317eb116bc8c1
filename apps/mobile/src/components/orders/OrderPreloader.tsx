import { useEffect } from 'react';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useMember } from '../../hooks/useMember';
import { useRecentOrders } from '../../hooks/useRecentOrders';
import { preloadOrderIndex } from '../../store/order-thunks';
import { selectWorkingSet } from '../../store/session-selectors';

/**
 * Reads ahead what a tap would otherwise wait for: the order index, with each shard that a pull adds,
 * and the orders from which the member's usage defaults come.
 */
export function OrderPreloader(): null {
  const dispatch = useAppDispatch();
  const shardIds = useAppSelector((state) => selectWorkingSet(state).indexShardIds);
  useEffect(() => dispatch(preloadOrderIndex(shardIds)), [dispatch, shardIds]);
  useRecentOrders(useMember().id);
  return null;
}
