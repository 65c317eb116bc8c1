import { QueryTypes } from 'sequelize';

import type { SubscriptionDates } from '@suindara/shared/rules/subscription';
import type { Company } from '@suindara/shared/schemas/company';

import type { Database } from '../../models/database';

interface CompanyEntry extends Pick<Company, 'id' | 'name' | 'taxId'>, SubscriptionDates {
  adminEmails: string;
}

/** Lists the companies whose id, name, tax id or admin address contains `searchText`. */
export function searchCompanies(
  { sequelize }: Database,
  searchText: string,
): Promise<CompanyEntry[]> {
  return sequelize.query<CompanyEntry>(
    `SELECT companies.id, companies.name, "taxId", string_agg(email, ', ') AS "adminEmails",
       "trialEndsAt", "subscriptionExpiresAt"
     FROM companies
     JOIN members ON "companyId" = companies.id AND role = 'admin' AND active
     JOIN users ON users.id = "userId"
     GROUP BY companies.id
     HAVING strpos(
       lower(concat_ws(' ', companies.id, companies.name, "taxId", string_agg(email, ' '))),
       lower($1)
     ) > 0
     ORDER BY companies.name`,
    { type: QueryTypes.SELECT, bind: [searchText] },
  );
}

/** The instant at which `date` ends in the company's time zone; null for an unknown company. */
export async function findEndOfCompanyDay(
  { sequelize }: Database,
  companyId: string,
  date: string,
): Promise<string | null> {
  const [row] = await sequelize.query<{ endsAt: string }>(
    `SELECT ($2::date + 1)::timestamp AT TIME ZONE "timeZone" AS "endsAt"
     FROM companies WHERE id = $1`,
    { type: QueryTypes.SELECT, bind: [companyId, date] },
  );
  return row?.endsAt ?? null;
}
