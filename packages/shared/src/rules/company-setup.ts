import dayjs from 'dayjs';

import type { CreateCompanyRequest } from '../schemas/account';
import type { Company } from '../schemas/company';
import { TRIAL_DAYS } from '../schemas/limits';
import type { RowsByTable } from '../schemas/tables';
import { PEST_TEMPLATES } from './templates/pest-templates';
import { SERVICE_TYPE_TEMPLATES } from './templates/service-type-templates';

/** Disque-Intoxicação, ANVISA's national poison information line. */
const DEFAULT_POISON_CENTER_PHONE = '0800 722 6001';

/** A new company at the start of its trial. */
export function createCompanyRow(request: CreateCompanyRequest, id: string, now: string): Company {
  const { memberName, ...fields } = request;
  return {
    ...fields,
    id,
    legalName: null,
    address: null,
    licenseExpiryDate: null,
    environmentalLicense: null,
    environmentalLicenseExpiryDate: null,
    poisonCenterPhone: DEFAULT_POISON_CENTER_PHONE,
    techManagerName: null,
    techManagerRegistry: null,
    representativeName: null,
    repSignaturePath: null,
    techSignaturePath: null,
    logoPath: null,
    // Counted in hours, because adding days would follow the server's daylight saving changes.
    trialEndsAt: dayjs(now)
      .add(TRIAL_DAYS * 24, 'hour')
      .toISOString(),
    subscriptionExpiresAt: null,
    subscriptionStatus: 'trial',
    updatedAt: now,
  };
}

/** The company's own editable copies of the pre-filled catalogs, in its document language. */
export function copyCatalogTemplates(
  { id, documentLocale, updatedAt }: Pick<Company, 'id' | 'documentLocale' | 'updatedAt'>,
  createId: () => string,
): Pick<RowsByTable, 'serviceTypes' | 'pests'> {
  const metadata = { companyId: id, updatedAt, deletedAt: null };
  return {
    serviceTypes: SERVICE_TYPE_TEMPLATES.map((template) => ({
      ...metadata,
      id: createId(),
      name: template.name[documentLocale],
      category: template.category,
      defaultInstructions: template.defaultInstructions[documentLocale],
      cleaningIntervalMonths: template.cleaningIntervalMonths ?? null,
    })),
    pests: PEST_TEMPLATES.map((template) => ({
      ...metadata,
      ...template,
      id: createId(),
      name: template.name[documentLocale],
    })),
  };
}
