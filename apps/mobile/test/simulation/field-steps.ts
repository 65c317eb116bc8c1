import { buildOrderPestId, CHILD_TABLES } from '@suindara/shared/schemas/order-children';

import {
  discardOperation,
  dismissReassignedOrder,
  retryOperation,
} from '../../src/store/sync-thunks';
import {
  addPhoto,
  addProduct,
  addSignature,
  deleteRow,
  finishOrder,
  getMemberId,
  startOrder,
  updateOrder,
  upsertRow,
} from '../device/user-actions';
import { pickOpenOrderId, pickRow, type StepContext, type StepTable } from './step-context';

type OrderAction = (context: StepContext, orderId: string) => unknown;

function createOrderStep(weight: number, runAction: OrderAction): StepTable[string] {
  return [weight, async (context) => runAction(context, await pickOpenOrderId(context))];
}

export const FIELD_STEPS: StepTable = {
  startOrder: createOrderStep(6, ({ device }, orderId) => startOrder(device, orderId)),
  addProduct: createOrderStep(2, ({ device }, orderId) => addProduct(device, orderId)),
  addPhoto: createOrderStep(4, ({ device }, orderId) => addPhoto(device, orderId)),
  writeNotes: createOrderStep(1, ({ device, label }, orderId) =>
    updateOrder(device, orderId, { technicianNotes: label }),
  ),
  markPest: createOrderStep(2, (context, orderId) => {
    const rowId = buildOrderPestId(orderId, pickRow(context, 'pests').id);
    return upsertRow(context.device, 'orderPests', { orderId }, rowId);
  }),
  readNewStation: createOrderStep(2, async (context, orderId) => {
    const { device } = context;
    const { clientId } = await device.getOrder(orderId);
    const fields = { orderId, equipmentTypeId: pickRow(context, 'equipmentTypes').id };
    const stationId = await upsertRow(device, 'monitoringStations', {
      ...fields,
      clientId,
      number: 1,
    });
    await upsertRow(device, 'equipmentInstalls', { ...fields, stationId, quantity: 1 });
  }),
  deleteEntry: createOrderStep(2, async ({ device, pickItem }, orderId) => {
    const order = await device.getOrder(orderId);
    const { table, id } = pickItem(
      CHILD_TABLES.flatMap((table) => order[table].map(({ id }) => ({ table, id }))),
    );
    await deleteRow(device, table, id, { orderId });
  }),
  recordAttempt: createOrderStep(1, ({ device }, orderId) =>
    upsertRow(device, 'visitAttempts', { orderId, reason: 'client_absent' }),
  ),
  finishOrder: createOrderStep(8, async ({ device, environment }, orderId) => {
    await addProduct(device, orderId);
    await addSignature(device, orderId);
    const payload = await finishOrder(device, orderId);
    environment.savedFinishes.push({ orderId, memberId: getMemberId(device), payload });
  }),
  resolveRefusedOperation: [
    2,
    ({ device, pickItem }) => {
      const item = pickItem(device.listSyncItems().filter(({ state }) => state === 'rejected'));
      return device.dispatch(pickItem([retryOperation, discardOperation])(item.id));
    },
  ],
  dismissOrder: [
    1,
    ({ device, pickItem }) =>
      device.dispatch(
        dismissReassignedOrder(pickItem([...device.getWorkingSet().retainedOrders.keys()])),
      ),
  ],
};
