import { ROOT_TABLES } from '../schemas/tables';
import type { ClientAssignment, OperationReceipt, SyncTransaction } from './sync-store';
import type { UnitOfWork } from './unit-of-work';

/** Numbers the new orders in the order of their creation, and returns the last number. */
function assignOrderNumbers(unitOfWork: UnitOfWork, lastOrderNumber: number): number {
  let number = lastOrderNumber;
  for (const { row } of unitOfWork.listChangedRows('serviceOrders')) {
    if (row.number !== null) continue;
    number += 1;
    unitOfWork.applyChange({ table: 'serviceOrders', row: { ...row, number } });
  }
  return number;
}

function listChangedAssignments(unitOfWork: UnitOfWork): ClientAssignment[] {
  const assignments = new Map<string, ClientAssignment>();
  for (const { row, storedRow } of unitOfWork.listChangedRows('serviceOrders')) {
    if (row.technicianId === storedRow?.technicianId && row.clientId === storedRow.clientId) {
      continue;
    }
    for (const { technicianId, clientId } of [row, storedRow ?? row]) {
      assignments.set(`${technicianId}:${clientId}`, { technicianId, clientId });
    }
  }
  return [...assignments.values()];
}

/** The last step of every transaction on synced rows. */
export function commitChanges(
  unitOfWork: UnitOfWork,
  transaction: SyncTransaction,
  operationReceipts: OperationReceipt[] = [],
): Promise<void> {
  const lastOrderNumber = assignOrderNumbers(unitOfWork, transaction.lastOrderNumber);
  return transaction.store.writeChanges({
    company: unitOfWork.company === transaction.company ? null : unitOfWork.company,
    lastOrderNumber,
    rows: Object.fromEntries(
      ROOT_TABLES.map((table) => [table, unitOfWork.listChangedRows(table).map(({ row }) => row)]),
    ),
    orderKeys: unitOfWork.newOrderKeys,
    mediaOwners: [...unitOfWork.newMediaOwners.values()],
    clientAssignments: listChangedAssignments(unitOfWork),
    operationReceipts,
  });
}
