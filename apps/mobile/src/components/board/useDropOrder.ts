import { findDoubleBooking } from '@suindara/shared/rules/double-booking';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useConfirm } from '../../hooks/useConfirm';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { useDescribeDoubleBooking } from '../orders/useDescribeDoubleBooking';
import { useMoveOrder } from '../orders/useMoveOrder';
import type { BoardSlot } from './drag-controller';

/** Returns a stable function that moves an order to a slot, asking first about a double booking. */
export function useDropOrder(
  weekSummaries: OrderSummary[],
): (summary: OrderSummary, slot: BoardSlot) => void {
  const { t } = useTranslation('orders');
  const confirm = useConfirm();
  const moveOrder = useMoveOrder();
  const describeDoubleBooking = useDescribeDoubleBooking();

  return useActionHandler(async (summary: OrderSummary, slot: BoardSlot) => {
    const isSameSlot =
      summary.technicianId === slot.technicianId && summary.scheduledDate === slot.scheduledDate;
    if (isSameSlot) return;
    const target = { ...summary, ...slot };
    const doubleBooking = findDoubleBooking(target, weekSummaries);
    const isConfirmed =
      !doubleBooking ||
      (await confirm({
        ...describeDoubleBooking(doubleBooking),
        confirmLabel: t('booking.moveAnyway'),
      }));
    if (isConfirmed) await moveOrder(summary, target);
  });
}
