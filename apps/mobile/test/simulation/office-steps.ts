import {
  buildSchedule,
  createClient,
  deleteRow,
  setCompanySignature,
  updateOrder,
  upsertRow,
} from '../device/user-actions';
import { pickOpenOrderId, pickRow, type StepContext, type StepTable } from './step-context';

function pickVisit(context: StepContext) {
  const client = pickRow(context, 'clients');
  const technicianId = pickRow(context, 'members').id;
  return buildSchedule({ clientId: client.id, address: client.address, technicianId });
}

async function updateOpenOrder(context: StepContext, payload: Record<string, unknown>) {
  return updateOrder(context.device, await pickOpenOrderId(context), payload);
}

const NAMED_TABLES = [
  'clients',
  'clientSites',
  'serviceTypes',
  'pests',
  'products',
  'equipmentTypes',
] as const;

export const OFFICE_STEPS: StepTable = {
  createClient: [2, ({ device, label }) => createClient(device, label)],
  createOrder: [8, (context) => upsertRow(context.device, 'serviceOrders', pickVisit(context))],
  reassignOrder: [
    8,
    (context) => updateOpenOrder(context, { technicianId: pickRow(context, 'members').id }),
  ],
  rescheduleOrder: [
    2,
    (context) =>
      updateOpenOrder(context, { scheduledDate: context.pickItem(['2027-03-08', '2027-03-09']) }),
  ],
  changeOrderClient: [2, (context) => updateOpenOrder(context, pickVisit(context))],
  cancelOrder: [1, (context) => updateOpenOrder(context, { cancelledAt: context.device.getNow() })],
  deleteOrder: [
    1,
    async (context) => deleteRow(context.device, 'serviceOrders', await pickOpenOrderId(context)),
  ],
  createSite: [
    1,
    (context) =>
      upsertRow(context.device, 'clientSites', {
        clientId: pickRow(context, 'clients').id,
        name: context.label,
        address: context.label,
      }),
  ],
  createPlan: [
    1,
    (context) =>
      upsertRow(context.device, 'servicePlans', {
        ...pickVisit(context),
        intervalUnit: 'month',
        intervalCount: 1,
        startDate: '2027-03-31',
      }),
  ],
  renameRow: [
    3,
    (context) => {
      const table = context.pickItem(NAMED_TABLES);
      return upsertRow(context.device, table, { name: context.label }, pickRow(context, table).id);
    },
  ],
  deleteRow: [
    2,
    (context) => {
      const table = context.pickItem([...NAMED_TABLES, 'servicePlans'] as const);
      return deleteRow(context.device, table, pickRow(context, table).id);
    },
  ],
  reviewHeldWork: [
    2,
    (context) => deleteRow(context.device, 'heldWork', pickRow(context, 'heldWork').id),
  ],
  setCompanySignature: [
    2,
    ({ device, pickItem }) =>
      setCompanySignature(device, pickItem(['repSignaturePath', 'techSignaturePath'])),
  ],
  correctOrder: [
    2,
    async ({ device, label, pickItem }) =>
      upsertRow(device, 'orderCorrections', {
        orderId: pickItem(await device.listOrderIds({ statuses: ['completed'] })),
        reason: label,
        values: { clientInstructions: label },
      }),
  ],
};
