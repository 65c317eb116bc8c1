import { QueryTypes } from 'sequelize';

import { getLocalDate } from '@suindara/shared/formats/time-zone';
import { getReadOnlySince } from '@suindara/shared/rules/subscription';
import { extendPlans } from '@suindara/shared/sync/reconcile-plans';

import type { CompanyRecord } from '../../models/company.model';
import { withCompanyLock } from '../company-lock';
import type { ServerDependencies } from '../dependencies';
import { createSyncTransaction } from './sync-transaction';

const COMPANIES_WITH_PLANS_QUERY = `
  SELECT companies.*, "runDate" FROM companies
  LEFT JOIN "planRuns" ON "planRuns"."companyId" = companies.id
  WHERE id IN (SELECT "companyId" FROM "servicePlans" WHERE "deletedAt" IS NULL)`;

/**
 * Extends the plans of each company once per day of its time zone. Several processes may run this
 * at once: under the company lock, the second finds the orders that the first created.
 */
export async function generatePlanOrders(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'logger'>,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  const companies = await database.sequelize.query<CompanyRecord & { runDate: string | null }>(
    COMPANIES_WITH_PLANS_QUERY,
    { type: QueryTypes.SELECT },
  );
  for (const company of companies) {
    const now = clock.getNow().toISOString();
    const runDate = getLocalDate(now, company.timeZone);
    if (company.runDate === runDate || getReadOnlySince(company, now) !== null) continue;
    await withCompanyLock(dependencies, company.id, async (lock) => {
      await extendPlans(createSyncTransaction(database, lock));
      await database.models.planRuns.upsert(
        { companyId: company.id, runDate },
        { transaction: lock.transaction },
      );
    }).catch((error: unknown) => {
      logger.error({ error, companyId: company.id }, 'plan order generation failed');
    });
  }
}
