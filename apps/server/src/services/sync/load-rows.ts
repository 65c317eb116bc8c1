import type { ReadSet } from '@suindara/shared/rules/operations/read-set';
import type { ServiceLocation } from '@suindara/shared/schemas/client';
import { ROOT_TABLES, type RowsByTable } from '@suindara/shared/schemas/tables';
import type {
  LoadedReadSet,
  OperationReceipt,
  OrderKey,
  ReceiptQuery,
  RowQuery,
} from '@suindara/shared/sync/sync-store';

import { markAsPrepared } from '../../models/prepared-statements';
import { type BindValue, getRowJson, OPEN_ORDER_CONDITION, runSql, type SqlContext } from './sql';

interface LoadedRows extends RowsByTable {
  orderKeys: OrderKey[];
  operationReceipts: OperationReceipt[];
}

type TableFilter = [table: keyof LoadedRows, buildCondition: (bindValue: BindValue) => string];

/** Reads any number of tables in one round trip. */
async function loadTables(
  context: SqlContext,
  filters: TableFilter[],
): Promise<Partial<LoadedRows>> {
  if (filters.length === 0) return {};
  const [rows = {}] = await runSql<Partial<LoadedRows>>(context, (bindValue) => {
    const subqueries = filters.map(
      ([table, buildCondition]) => `(
        SELECT coalesce(json_agg(${getRowJson(context.database, table)}), '[]')
        FROM "${table}" stored WHERE ${buildCondition(bindValue)}
      ) AS "${table}"`,
    );
    return markAsPrepared(`SELECT ${subqueries.join(', ')}`);
  });
  return rows;
}

function filterByValues(table: TableFilter[0], column: string, values: Set<string>): TableFilter[] {
  if (values.size === 0) return [];
  return [[table, (bindValue) => `"${column}" = ANY(${bindValue([...values])})`]];
}

function filterReceipts({ memberIds, operationIds }: ReceiptQuery): TableFilter {
  return [
    'operationReceipts',
    (bindValue) =>
      `"operationId" = ANY(${bindValue(operationIds)}) AND "memberId" = ANY(${bindValue(memberIds)})`,
  ];
}

export async function loadReadSet(
  context: SqlContext,
  { rowIds, orderKeys: keys }: ReadSet,
  receiptQuery?: ReceiptQuery,
): Promise<LoadedReadSet> {
  const {
    orderKeys = [],
    operationReceipts = [],
    ...rows
  } = await loadTables(context, [
    ...ROOT_TABLES.flatMap((table) => filterByValues(table, 'id', rowIds[table])),
    ...filterByValues('heldWork', 'orderId', rowIds.serviceOrders),
    ...filterByValues('orderKeys', 'key', keys),
    ...(receiptQuery ? [filterReceipts(receiptQuery)] : []),
  ]);
  return { rows, orderKeys, operationReceipts };
}

function matchLocations(locations: readonly ServiceLocation[], bindValue: BindValue): string {
  const clientIds = new Set(locations.map(({ clientId }) => clientId));
  const locationIds = new Set(
    locations.map(({ clientId, clientSiteId }) => clientSiteId ?? clientId),
  );
  return `"clientId" = ANY(${bindValue([...clientIds])})
    AND coalesce("clientSiteId", "clientId") = ANY(${bindValue([...locationIds])})`;
}

function selectLastCompletedOrderIds(condition: string): string {
  return `ARRAY(
    SELECT DISTINCT ON ("clientId", "clientSiteId") id FROM "serviceOrders"
    WHERE ${condition} AND status = 'completed'
    ORDER BY "clientId", "clientSiteId", "finishedAt" DESC, id DESC)`;
}

function buildQueryCondition(query: RowQuery, companyId: string, bindValue: BindValue): string {
  const selectFromOpenOrders = (column: string, condition: string): string => `ARRAY(
    SELECT "${column}" FROM "serviceOrders" WHERE ${condition}
      AND "companyId" = ${bindValue(companyId)} AND ${OPEN_ORDER_CONDITION} AND "deletedAt" IS NULL)`;

  switch (query.kind) {
    case 'openOrders':
      return `id = ANY(${selectFromOpenOrders('id', matchLocations(query.locations, bindValue))})`;
    case 'lastCompletedOrders':
      return `id = ANY(${selectLastCompletedOrderIds(matchLocations(query.locations, bindValue))})`;
    case 'subsequentOrders': {
      const [firstFinishedAt] = query.orders.map(({ finishedAt }) => finishedAt).sort();
      const condition = `${matchLocations(query.orders, bindValue)}
        AND id <> ALL(${bindValue(query.orders.map(({ id }) => id))})`;
      const completedCondition = `"clientId" = ANY(${selectFromOpenOrders('clientId', condition)})
        AND "finishedAt" >= ${bindValue(firstFinishedAt)}`;
      return `id = ANY(${selectFromOpenOrders('id', condition)}
        || ${selectLastCompletedOrderIds(completedCondition)})`;
    }
    case 'clientPlans':
      return `"clientId" = ANY(${bindValue(query.clientIds)}) AND "deletedAt" IS NULL`;
    case 'activePlans':
      return `"companyId" = ${bindValue(companyId)} AND "deletedAt" IS NULL
        AND ("endDate" IS NULL OR "endDate" >= ${bindValue(query.fromDate)})`;
    case 'planOrders':
      return `"servicePlanId" = ANY(${bindValue(query.planIds)})
        AND "planOccurrenceDate" >= ${bindValue(query.fromDate)}`;
  }
}

export function loadRows(
  context: SqlContext,
  companyId: string,
  query: RowQuery,
): Promise<Partial<RowsByTable>> {
  const isPlanQuery = query.kind === 'clientPlans' || query.kind === 'activePlans';
  return loadTables(context, [
    [
      isPlanQuery ? 'servicePlans' : 'serviceOrders',
      (bindValue) => buildQueryCondition(query, companyId, bindValue),
    ],
  ]);
}
