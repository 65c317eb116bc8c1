import { useCallback } from 'react';

import { type ScheduleFields, scheduleFieldsSchema } from '@suindara/shared/schemas/service-order';

import { loadOrders } from '../store/order-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useSaveOperations } from './useSaveOperations';

type UpdateSchedule = (orderIds: string[], changes: Partial<ScheduleFields>) => Promise<void>;

/** Saves `changes` over the current schedule group. The technician's fields are never sent. */
export function useUpdateSchedule(): UpdateSchedule {
  const dispatch = useAppDispatch();
  const saveOperations = useSaveOperations();

  return useCallback(
    async (orderIds, changes) => {
      const orders = await dispatch(loadOrders(orderIds));
      await saveOperations(
        orders.map((order) => {
          const fields = scheduleFieldsSchema.parse({ ...order, ...changes });
          const assistantIds = fields.assistantIds.filter((id) => id !== fields.technicianId);
          const payload = { ...fields, assistantIds };
          return { table: 'serviceOrders', rowId: order.id, op: 'upsert', payload };
        }),
      );
    },
    [dispatch, saveOperations],
  );
}
