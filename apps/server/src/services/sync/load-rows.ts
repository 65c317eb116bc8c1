import { REQUIRED_ISSUER_FIELDS } from '@suindara/shared/rules/issuer-snapshot';
import type { ReadSet } from '@suindara/shared/rules/operations/read-set';
import { ROOT_TABLES, type RowsByTable } from '@suindara/shared/schemas/tables';
import type { OperationReceipt, OrderKey, RowQuery } from '@suindara/shared/sync/sync-store';

import { type BindValue, buildRowJson, OPEN_ORDER_CONDITION, runSql, type SqlContext } from './sql';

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
        SELECT coalesce(json_agg(${buildRowJson(context.database, table)}), '[]')
        FROM "${table}" stored WHERE ${buildCondition(bindValue)}
      ) AS "${table}"`,
    );
    return `SELECT ${subqueries.join(', ')}`;
  });
  return rows;
}

function filterByValues(table: TableFilter[0], column: string, values: Set<string>): TableFilter[] {
  if (values.size === 0) return [];
  return [[table, (bindValue) => `"${column}" = ANY(${bindValue([...values])})`]];
}

export async function loadReadSet(
  context: SqlContext,
  { rowIds, orderKeys: keys }: ReadSet,
): Promise<{ rows: Partial<RowsByTable>; orderKeys: OrderKey[] }> {
  const { orderKeys = [], ...rows } = await loadTables(context, [
    ...ROOT_TABLES.flatMap((table) => filterByValues(table, 'id', rowIds[table])),
    ...filterByValues('heldWork', 'orderId', rowIds.serviceOrders),
    ...filterByValues('orderKeys', 'key', keys),
  ]);
  return { rows, orderKeys };
}

export async function loadReceipts(
  context: SqlContext,
  memberId: string,
  operationIds: string[],
): Promise<OperationReceipt[]> {
  const { operationReceipts = [] } = await loadTables(context, [
    [
      'operationReceipts',
      (bindValue) =>
        `"operationId" = ANY(${bindValue(operationIds)}) AND "memberId" = ${bindValue(memberId)}`,
    ],
  ]);
  return operationReceipts;
}

function buildQueryCondition(query: RowQuery, companyId: string, bindValue: BindValue): string {
  switch (query.kind) {
    case 'ordersWithIncompleteIssuer': {
      const fields = REQUIRED_ISSUER_FIELDS.map((field) => `"issuerSnapshot" ->> '${field}'`);
      return `"companyId" = ${bindValue(companyId)} AND status = 'completed'
        AND num_nulls(${fields.join(', ')}) > 0`;
    }
    case 'openOrders':
      return `"companyId" = ${bindValue(companyId)} AND ${OPEN_ORDER_CONDITION}
        AND "clientId" = ANY(${bindValue(query.clientIds)}) AND "deletedAt" IS NULL`;
    case 'lastCompletedOrders':
      return `id = ANY(ARRAY(
        SELECT DISTINCT ON ("clientId", "clientSiteId") id FROM "serviceOrders"
        WHERE "clientId" = ANY(${bindValue(query.clientIds)}) AND status = 'completed'
        ORDER BY "clientId", "clientSiteId", "finishedAt" DESC, id DESC))`;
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
