import { getVisibilityScope } from '@suindara/shared/rules/visibility';
import type { Member } from '@suindara/shared/schemas/member';
import type { SectionQuery } from '@suindara/shared/sync/pull/pull-source';
import type { PullTier } from '@suindara/shared/sync/pull/sections';

import { type BindValue, OPEN_ORDER_CONDITION } from './sql';

/** Translates a SectionQuery and the member's VisibilityScope to a condition on `stored`. */
export function buildSectionCondition(
  { table, selection, sinceVersion, untilVersion, today }: SectionQuery,
  member: Member,
  bindValue: BindValue,
): string {
  const clientIdColumn = table === 'clients' ? 'stored.id' : 'stored."clientId"';

  // Unqualified columns resolve to the innermost table, so these also serve in subqueries.
  const matchCompany = (): string => `"companyId" = ${bindValue(member.companyId)}`;
  const matchTechnician = (): string => `"technicianId" = ${bindValue(member.id)}`;
  const matchToday = (): string => `"scheduledDate" = ${bindValue(today)}`;
  const matchRange = (): string =>
    `"syncVersion" <= ${bindValue(untilVersion)}` +
    (sinceVersion === null ? '' : ` AND "syncVersion" > ${bindValue(sinceVersion)}`);
  const matchChangedAssignment = (): string => `${clientIdColumn} = ANY(ARRAY(
    SELECT "clientId" FROM "clientAssignments" WHERE ${matchTechnician()} AND ${matchRange()}))`;

  function matchVisible(visibleTable: SectionQuery['table']): string {
    switch (getVisibilityScope(member, visibleTable)) {
      case 'all':
        return 'true';
      case 'none':
        return 'false';
      case 'assignedOrders':
        return matchTechnician();
      case 'assignedClients':
        return `EXISTS (
          SELECT FROM "serviceOrders" WHERE "clientId" = ${clientIdColumn} AND ${matchTechnician()})`;
    }
  }

  const matchChanged = (changedTable: SectionQuery['table']): string =>
    `${matchCompany()} AND ${matchRange()} AND ${matchVisible(changedTable)}`;

  function matchOrderTier(tier: PullTier): string {
    if (tier === 'today') return matchToday();
    return `NOT ${matchToday()} AND ${tier === 'open' ? '' : 'NOT'} ${OPEN_ORDER_CONDITION}`;
  }

  // Orders only ever leave the range, so between two pages a client can move to a later tier,
  // which is still to be read, but never to an earlier one.
  function matchClientTier(tier: PullTier): string {
    const selectClientIds = (condition: string): string =>
      `SELECT "clientId" FROM "serviceOrders" WHERE ${matchChanged('serviceOrders')} AND ${condition}`;
    return `CASE
      WHEN ${clientIdColumn} IN (${selectClientIds(matchToday())}) THEN 'today'
      WHEN ${clientIdColumn} IN (${selectClientIds(OPEN_ORDER_CONDITION)}) THEN 'open'
      ELSE 'remaining' END = '${tier}'`;
  }

  switch (selection) {
    case 'changed':
      return matchChanged(table);
    case 'granted':
      return `${matchChangedAssignment()} AND ${matchVisible(table)}
        AND "syncVersion" <= ${bindValue(sinceVersion)}`;
    case 'revoked':
      return table === 'serviceOrders'
        ? `${matchCompany()} AND ${matchRange()} AND ${bindValue(member.id)} = ANY("formerTechnicianIds")`
        : `${matchChangedAssignment()} AND NOT ${matchVisible(table)}`;
    default:
      return `${matchChanged(table)}
        AND ${table === 'serviceOrders' ? matchOrderTier(selection) : matchClientTier(selection)}`;
  }
}
