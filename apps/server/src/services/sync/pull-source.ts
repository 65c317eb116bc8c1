import { getVisibilityScope } from '@suindara/shared/rules/visibility';
import type { Member } from '@suindara/shared/schemas/member';
import { ROOT_TABLES, type RootTable } from '@suindara/shared/schemas/tables';
import type { PullSource, SectionQuery, SectionRows } from '@suindara/shared/sync/pull/pull-source';

import { AppError } from '../../errors/app-error';
import { markAsPrepared } from '../../models/prepared-statements';
import { buildSectionCondition } from './section-condition';
import { getRowJson, runSql, type SqlContext } from './sql';

/** The highest version in each table; null for a table without rows. */
type TableVersions = Record<RootTable | 'clientAssignments', number | null>;

async function readVersions(
  context: SqlContext,
  member: Member,
): Promise<TableVersions & { syncVersion: number }> {
  const [versions] = await runSql<TableVersions & { syncVersion: number }>(context, (bindValue) => {
    const selectVersion = (table: keyof TableVersions, condition: string): string =>
      `(SELECT "syncVersion" FROM "${table}" WHERE ${condition}
        ORDER BY "syncVersion" DESC LIMIT 1) AS "${table}"`;
    const subqueries = [
      ...ROOT_TABLES.map((table) => selectVersion(table, '"companyId" = companies.id')),
      selectVersion('clientAssignments', `"technicianId" = ${bindValue(member.id)}`),
    ];
    return markAsPrepared(`SELECT "syncVersion", ${subqueries.join(', ')}
      FROM companies WHERE id = ${bindValue(member.companyId)}`);
  });
  if (!versions) throw new AppError('member_removed', `company ${member.companyId} was deleted`);
  return versions;
}

async function readSection(
  context: SqlContext,
  member: Member,
  query: SectionQuery,
): Promise<SectionRows | null> {
  const { table, selection, sinceVersion, lastKey, maxRowCount, maxByteCount } = query;
  const [direction, comparison] = sinceVersion === null ? ['DESC', '<'] : ['ASC', '>'];
  const orderClause = `ORDER BY "syncVersion" ${direction}, id ${direction}`;
  const jsonExpression =
    selection === 'revoked' ? 'to_json(id)' : getRowJson(context.database, table);

  const rows = await runSql<SectionRows['lastKey'] & { json: string; endOffset: number }>(
    context,
    (bindValue) => {
      const keyCondition = lastKey
        ? `("syncVersion", id) ${comparison} (${bindValue(lastKey.syncVersion)}, ${bindValue(lastKey.id)})`
        : 'true';
      // A limit that the planner cannot see makes it follow the index. Otherwise, when it
      // underestimates a company, it sorts all of the company's rows for every page.
      const sql = `
        WITH stored AS (
          SELECT * FROM "${table}" stored
          WHERE ${keyCondition} AND ${buildSectionCondition(query, member, bindValue)}
          ${orderClause} LIMIT (SELECT ${bindValue(maxRowCount)}::integer)
        ), serialized AS MATERIALIZED (
          SELECT "syncVersion", id, ${jsonExpression}::text AS json FROM stored
        ), measured AS (
          SELECT *, sum(octet_length(json)) OVER (${orderClause} ROWS UNBOUNDED PRECEDING) AS "endOffset"
          FROM serialized
        )
        SELECT * FROM measured WHERE "endOffset" - octet_length(json) < ${bindValue(maxByteCount)}
        ${orderClause}`;
      return selection === 'changed' ? markAsPrepared(sql) : sql;
    },
  );
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  return {
    values: rows.map(({ json }) => json),
    byteCount: lastRow.endOffset,
    lastKey: { syncVersion: lastRow.syncVersion, id: lastRow.id },
  };
}

/** `context` must be a REPEATABLE READ transaction, so that all reads see one snapshot. */
export async function openPullSource(context: SqlContext, member: Member): Promise<PullSource> {
  const versions = await readVersions(context, member);
  return {
    syncVersion: versions.syncVersion,

    countOrders() {
      const { id: technicianId, companyId } = member;
      const isRestricted = getVisibilityScope(member, 'serviceOrders') !== 'all';
      return context.database.models.serviceOrders.count({
        where: { companyId, ...(isRestricted && { technicianId }) },
        transaction: context.transaction,
      });
    },

    async readSection(query) {
      const { table, selection, sinceVersion } = query;
      if (versions[table] === null) return null;
      const followsAssignments =
        selection === 'granted' || (selection === 'revoked' && table !== 'serviceOrders');
      const version = versions[followsAssignments ? 'clientAssignments' : table];
      const hasChanges = version !== null && (sinceVersion === null || version > sinceVersion);
      return hasChanges ? readSection(context, member, query) : null;
    },
  };
}
