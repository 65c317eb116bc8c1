import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOrders } from '../../../hooks/useOrders';
import { useStoredDraft } from './editor-context';

/**
 * For the home screen: opens the order whose editor was in use when the app was last closed,
 * unless a link opened another screen or `visibleOrderId` is already that order.
 */
export function DraftRecovery({ visibleOrderId }: { visibleOrderId?: string }): null {
  const { navigate } = useAppNavigation();
  const isFocused = useIsFocused();
  const [draft] = useStoredDraft();
  const [orderIds, setOrderIds] = useState(
    draft && isFocused && draft.orderId !== visibleOrderId ? [draft.orderId] : [],
  );
  const { orders, isLoading } = useOrders(orderIds);

  useEffect(() => {
    if (orderIds.length === 0 || isLoading) return;
    setOrderIds([]);
    const [order] = orders;
    if (order && !order.finishedAt && !order.deletedAt)
      navigate('OrderDetail', { orderId: order.id });
  }, [orderIds, orders, isLoading, navigate]);

  return null;
}
