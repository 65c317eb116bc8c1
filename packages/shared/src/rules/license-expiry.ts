import { countDaysBetween } from '../formats/calendar-date';
import type { CompanyFields } from '../schemas/company';
import { dateSchema } from '../schemas/fields';

const LICENSE_WARNING_DAYS = 30;

const LICENSE_EXPIRY_FIELDS = ['licenseExpiryDate', 'environmentalLicenseExpiryDate'] as const;
type LicenseExpiryField = (typeof LICENSE_EXPIRY_FIELDS)[number];

export interface ExpiringLicense {
  field: LicenseExpiryField;
  expiryDate: string;
  /** 0 on the last valid day, and negative after it. */
  remainingDayCount: number;
}

/** The licenses that have expired or will within LICENSE_WARNING_DAYS. */
export function listExpiringLicenses(
  company: Partial<CompanyFields>,
  today: string,
): ExpiringLicense[] {
  return LICENSE_EXPIRY_FIELDS.flatMap((field) => {
    // A form passes its values while a date is still being typed.
    const { data: expiryDate } = dateSchema.safeParse(company[field]);
    if (!expiryDate) return [];
    const remainingDayCount = countDaysBetween(today, expiryDate);
    return remainingDayCount <= LICENSE_WARNING_DAYS
      ? { field, expiryDate, remainingDayCount }
      : [];
  });
}
