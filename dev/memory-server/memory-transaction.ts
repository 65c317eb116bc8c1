import { randomBytes, randomUUID } from 'node:crypto';

import { createDocumentCode } from '@suindara/shared/formats/document-code';
import { isIssuerComplete } from '@suindara/shared/rules/issuer-snapshot';
import { ROOT_TABLES } from '@suindara/shared/schemas/tables';
import type { SyncStore, SyncTransaction } from '@suindara/shared/sync/sync-store';

import { type MemoryDatabase, type StoredCompany, toCompany } from './memory-database';

function createMemoryStore(database: MemoryDatabase, company: StoredCompany): SyncStore {
  const { rows, operationReceipts } = database;
  return {
    loadReadSet({ rowIds, orderKeys }, receiptQuery) {
      const entries = ROOT_TABLES.map(
        (table) =>
          [table, [...rowIds[table]].flatMap((id) => rows.getRow(table, id) ?? [])] as const,
      );
      const heldWork = rows
        .listRows('heldWork')
        .filter(({ orderId }) => rowIds.serviceOrders.has(orderId));
      return Promise.resolve({
        rows: { ...Object.fromEntries(entries), heldWork },
        orderKeys: [...orderKeys].flatMap((key) => {
          const order = rows.findOrderByKey(key);
          return order ? { key, orderId: order.id } : [];
        }),
        operationReceipts:
          receiptQuery?.memberIds.flatMap((memberId) =>
            receiptQuery.operationIds.flatMap(
              (id) => operationReceipts.get(`${memberId}:${id}`) ?? [],
            ),
          ) ?? [],
      });
    },

    loadRows({ kind }) {
      const table =
        kind === 'clientPlans' || kind === 'activePlans' ? 'servicePlans' : 'serviceOrders';
      return Promise.resolve({ [table]: database.listCompanyRows(table, company.row.id) });
    },

    replaceIncompleteIssuers(issuerSnapshot) {
      const orders = database
        .listCompanyRows('serviceOrders', company.row.id)
        .filter((order) => order.issuerSnapshot && !isIssuerComplete(order.issuerSnapshot))
        .map((order) => ({ ...order, issuerSnapshot }));
      return Promise.resolve(database.saveRows('serviceOrders', orders));
    },

    writeChanges(changeSet) {
      company.row = changeSet.company ?? company.row;
      company.lastOrderNumber = changeSet.lastOrderNumber;
      for (const table of ROOT_TABLES) database.saveRows(table, changeSet.rows[table] ?? []);
      for (const { key, orderId } of changeSet.orderKeys) rows.setOrderKey(key, orderId);
      for (const owner of changeSet.mediaOwners) {
        if (!company.mediaOwners.has(owner.mediaKey)) {
          company.mediaOwners.set(owner.mediaKey, owner);
        }
      }
      for (const { technicianId, clientId } of changeSet.clientAssignments) {
        database.assignmentVersions.set(`${technicianId}:${clientId}`, company.syncVersion);
      }
      for (const receipt of changeSet.operationReceipts) {
        operationReceipts.set(`${receipt.memberId}:${receipt.operationId}`, receipt);
      }
      return Promise.resolve();
    },
  };
}

export function createMemoryTransaction(
  database: MemoryDatabase,
  company: StoredCompany,
  now: string,
): SyncTransaction {
  return {
    store: createMemoryStore(database, company),
    company: toCompany(company, now),
    lastOrderNumber: company.lastOrderNumber,
    now,
    createId: () => randomUUID(),
    createDocumentCode: () => createDocumentCode(randomBytes),
  };
}
