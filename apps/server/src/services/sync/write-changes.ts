import { Op } from 'sequelize';

import { REQUIRED_ISSUER_FIELDS } from '@suindara/shared/rules/issuer-snapshot';
import { companyFieldsSchema } from '@suindara/shared/schemas/company';
import type { IssuerSnapshot } from '@suindara/shared/schemas/order-snapshots';
import { ROOT_TABLES } from '@suindara/shared/schemas/tables';
import type { ChangeSet } from '@suindara/shared/sync/sync-store';

import type { CompanyRecord } from '../../models/company.model';
import type { Database } from '../../models/database';
import type { Models } from '../../models/model-registry';
import { markAsPrepared } from '../../models/prepared-statements';
import { selectBoundRows } from './select-bound-rows';
import { type BindValue, listColumnNames, runSql, type SqlContext } from './sql';

interface TableWrite {
  table: keyof Models;
  rows: readonly object[];
  /** The key by which an existing row is replaced, or what to do about an existing row. */
  onConflict: { replaceBy: string } | 'ignore' | 'fail';
}

function listTableWrites(changeSet: ChangeSet): TableWrite[] {
  const writes: TableWrite[] = [
    ...ROOT_TABLES.map((table) => ({
      table,
      rows: changeSet.rows[table] ?? [],
      onConflict: { replaceBy: 'id, "companyId"' },
    })),
    {
      table: 'clientAssignments',
      rows: changeSet.clientAssignments,
      onConflict: { replaceBy: '"clientId", "technicianId"' },
    },
    { table: 'orderKeys', rows: changeSet.orderKeys, onConflict: 'fail' },
    { table: 'mediaOwners', rows: changeSet.mediaOwners, onConflict: 'ignore' },
    { table: 'operationReceipts', rows: changeSet.operationReceipts, onConflict: 'fail' },
  ];
  return writes.filter(({ rows }) => rows.length > 0);
}

function buildConflictClause({ onConflict }: TableWrite, columns: string[]): string {
  if (onConflict === 'fail') return '';
  if (onConflict === 'ignore') return 'ON CONFLICT DO NOTHING';
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (${onConflict.replaceBy}) DO UPDATE SET ${assignments.join(', ')}`;
}

function buildInsert(
  database: Database,
  company: CompanyRecord,
  write: TableWrite,
  bindValue: BindValue,
): string {
  const stampedValues = { companyId: company.id, syncVersion: company.syncVersion };
  const columns = listColumnNames(database, write.table).map((name) => `"${name}"`);
  return `INSERT INTO "${write.table}" (${columns.join(', ')})
    ${selectBoundRows(database, { ...write, stampedValues }, bindValue)}
    ${buildConflictClause(write, columns)}`;
}

/** Writes every table in one statement, stamped with the `syncVersion` of the locked `company`. */
export async function writeChanges(
  context: SqlContext,
  company: CompanyRecord,
  changeSet: ChangeSet,
): Promise<void> {
  const { database, transaction } = context;
  if (changeSet.company) {
    await database.models.companies.update(
      { ...companyFieldsSchema.parse(changeSet.company), updatedAt: changeSet.company.updatedAt },
      { where: { id: company.id }, transaction },
    );
  }

  const writes = listTableWrites(changeSet);
  if (writes.length === 0) return;
  await runSql(context, (bindValue) => {
    const inserts = writes.map(
      (write, index) => `write${index} AS (${buildInsert(database, company, write, bindValue)})`,
    );
    return markAsPrepared(`WITH ${inserts.join(', ')}
      UPDATE companies SET "lastOrderNumber" = ${bindValue(changeSet.lastOrderNumber)}
      WHERE id = ${bindValue(company.id)}`);
  });
}

export async function replaceIncompleteIssuers(
  { database, transaction }: SqlContext,
  { id: companyId, syncVersion }: CompanyRecord,
  issuerSnapshot: IssuerSnapshot,
): Promise<void> {
  const conditions = REQUIRED_ISSUER_FIELDS.map((field) => ({ [`issuerSnapshot.${field}`]: null }));
  await database.models.serviceOrders.update(
    { issuerSnapshot, syncVersion },
    { where: { companyId, status: 'completed', [Op.or]: conditions }, transaction },
  );
}
