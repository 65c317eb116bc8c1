import { getSubscriptionStatus, type SubscriptionDates } from '@suindara/shared/rules/subscription';
import type { Subscription } from '@suindara/shared/schemas/account';
import type { Company } from '@suindara/shared/schemas/company';

import { toCompany } from '../../models/company.model';
import { withCompanyLock } from '../company-lock';
import type { ServerDependencies } from '../dependencies';

export function getSubscription(
  { config, clock }: ServerDependencies,
  company: SubscriptionDates,
): Subscription {
  return {
    subscriptionStatus: getSubscriptionStatus(company, clock.getNow().toISOString()),
    trialEndsAt: company.trialEndsAt,
    subscriptionExpiresAt: company.subscriptionExpiresAt,
    subscriptionUrl: config.subscriptionUrl,
  };
}

/** Leaves `updatedAt` alone, so that a settings edit made offline is not superseded. */
export function setSubscriptionDates(
  dependencies: Pick<ServerDependencies, 'database' | 'clock'>,
  companyId: string,
  dates: Partial<SubscriptionDates>,
): Promise<Company> {
  return withCompanyLock(dependencies, companyId, async ({ transaction, company, now }) => {
    const where = { id: companyId };
    await dependencies.database.models.companies.update(dates, { where, transaction });
    return toCompany({ ...company, ...dates }, now);
  });
}
