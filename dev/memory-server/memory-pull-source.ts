import { isOpenOrder } from '@suindara/shared/rules/order-status';
import { isOrderVisible, isRowVisible } from '@suindara/shared/rules/visibility';
import type { Member } from '@suindara/shared/schemas/member';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';
import type { RootRow } from '@suindara/shared/schemas/tables';
import type { PullSource, RowKey, SectionQuery } from '@suindara/shared/sync/pull/pull-source';
import type { PullTier } from '@suindara/shared/sync/pull/sections';

import type { MemoryDatabase } from './memory-database';

function isOrder(row: RootRow): row is ServiceOrder {
  return 'formerTechnicianIds' in row;
}

function listClientIds(orders: ServiceOrder[]): Set<string> {
  return new Set(orders.map(({ clientId }) => clientId));
}

function compareKeys(key: RowKey, otherKey: RowKey): number {
  return key.syncVersion - otherKey.syncVersion || key.id.localeCompare(otherKey.id);
}

function createRowPredicate(
  database: MemoryDatabase,
  member: Member,
  visibleOrders: ServiceOrder[],
  { table, selection, sinceVersion, untilVersion, today }: SectionQuery,
): (row: RootRow) => boolean {
  const isInRange = (version = -1): boolean =>
    version > (sinceVersion ?? -1) && version <= untilVersion;
  const ordersInRange = visibleOrders.filter((order) => isInRange(database.getRowVersion(order)));
  const assignedClientIds = listClientIds(visibleOrders);
  const todayClientIds = listClientIds(
    ordersInRange.filter((order) => order.scheduledDate === today),
  );
  const openClientIds = listClientIds(ordersInRange.filter(isOpenOrder));

  function getTier(row: RootRow, clientId: string): PullTier {
    if (isOrder(row) ? row.scheduledDate === today : todayClientIds.has(clientId)) return 'today';
    return (isOrder(row) ? isOpenOrder(row) : openClientIds.has(clientId)) ? 'open' : 'remaining';
  }

  return (row) => {
    const version = database.getRowVersion(row);
    const clientId = 'clientId' in row ? row.clientId : row.id;
    const isVisible = isRowVisible(member, table, row, assignedClientIds);
    const isReassigned = isInRange(database.assignmentVersions.get(`${member.id}:${clientId}`));
    switch (selection) {
      case 'changed':
        return isVisible && isInRange(version);
      case 'granted':
        return isVisible && isReassigned && version <= (sinceVersion ?? -1);
      case 'revoked':
        return isOrder(row)
          ? isInRange(version) && row.formerTechnicianIds.includes(member.id)
          : isReassigned && !isVisible;
      default:
        return isVisible && isInRange(version) && getTier(row, clientId) === selection;
    }
  };
}

export function createMemoryPullSource(database: MemoryDatabase, member: Member): PullSource {
  const visibleOrders = database
    .listCompanyRows('serviceOrders', member.companyId)
    .filter((order) => isOrderVisible(member, order));

  return {
    syncVersion: database.getCompany(member.companyId).syncVersion,
    countOrders: () => Promise.resolve(visibleOrders.length),

    readSection(query) {
      const direction = query.sinceVersion === null ? -1 : 1;
      const entries = database
        .listCompanyRows(query.table, member.companyId)
        .filter(createRowPredicate(database, member, visibleOrders, query))
        .map((row) => ({ row, key: { syncVersion: database.getRowVersion(row), id: row.id } }))
        .filter(({ key }) => !query.lastKey || direction * compareKeys(key, query.lastKey) > 0)
        .sort((entry, otherEntry) => direction * compareKeys(entry.key, otherEntry.key))
        .slice(0, query.maxRowCount);

      const values: string[] = [];
      let byteCount = 0;
      for (const { row } of entries) {
        if (byteCount >= query.maxByteCount) break;
        const json = JSON.stringify(query.selection === 'revoked' ? row.id : row);
        values.push(json);
        byteCount += Buffer.byteLength(json);
      }
      const lastKey = entries[values.length - 1]?.key;
      return Promise.resolve(lastKey ? { values, byteCount, lastKey } : null);
    },
  };
}
