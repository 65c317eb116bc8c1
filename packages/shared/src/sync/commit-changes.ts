import { ROOT_TABLES } from '../schemas/tables';
import type { ClientAssignment, OperationReceipt, SyncTransaction } from './sync-store';
import type { WorkingSet } from './working-set';

/** Numbers the new orders in the order of their creation, and returns the last number. */
function assignOrderNumbers(workingSet: WorkingSet, lastOrderNumber: number): number {
  let number = lastOrderNumber;
  for (const { row } of workingSet.listChangedRows('serviceOrders')) {
    if (row.number !== null) continue;
    number += 1;
    workingSet.applyChange({ table: 'serviceOrders', row: { ...row, number } });
  }
  return number;
}

function listChangedAssignments(workingSet: WorkingSet): ClientAssignment[] {
  const assignments = new Map<string, ClientAssignment>();
  for (const { row, storedRow } of workingSet.listChangedRows('serviceOrders')) {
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
  workingSet: WorkingSet,
  transaction: SyncTransaction,
  operationReceipts: OperationReceipt[] = [],
): Promise<void> {
  const lastOrderNumber = assignOrderNumbers(workingSet, transaction.lastOrderNumber);
  return transaction.store.writeChanges({
    company: workingSet.company === transaction.company ? null : workingSet.company,
    lastOrderNumber,
    rows: Object.fromEntries(
      ROOT_TABLES.map((table) => [table, workingSet.listChangedRows(table).map(({ row }) => row)]),
    ),
    orderKeys: workingSet.newOrderKeys,
    mediaOwners: [...workingSet.newMediaOwners.values()],
    clientAssignments: listChangedAssignments(workingSet),
    operationReceipts,
  });
}
