import { type ScheduleFields, scheduleFieldsSchema } from '@suindara/shared/schemas/service-order';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRowWriter } from '../../hooks/useRowWriter';
import { loadOrders } from '../../store/order-thunks';

type UpdateSchedule = (orderId: string, changes: Partial<ScheduleFields>) => Promise<void>;

/** Saves `changes` over the current schedule group. The technician's fields are never sent. */
export function useUpdateSchedule(): UpdateSchedule {
  const dispatch = useAppDispatch();
  const { saveRow } = useRowWriter('serviceOrders');

  return async (orderId, changes) => {
    const [order] = await dispatch(loadOrders([orderId]));
    const fields = scheduleFieldsSchema.parse({ ...order, ...changes });
    const assistantIds = fields.assistantIds.filter((id) => id !== fields.technicianId);
    await saveRow(orderId, { ...fields, assistantIds });
  };
}
