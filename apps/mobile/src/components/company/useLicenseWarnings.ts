import { formatDate } from '@suindara/shared/formats/calendar-date';
import { type ExpiringLicense, listExpiringLicenses } from '@suindara/shared/rules/license-expiry';
import type { CompanyFields } from '@suindara/shared/schemas/company';

import { useLocale } from '../../hooks/useLocale';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';

interface LicenseWarning extends Pick<ExpiringLicense, 'field'> {
  isExpired: boolean;
  message: string;
}

export function useLicenseWarnings(company: Partial<CompanyFields>): LicenseWarning[] {
  const { t } = useTranslation('company', { keyPrefix: 'licenseExpiry' });
  const locale = useLocale();
  const today = useToday();

  return listExpiringLicenses(company, today).map(({ field, expiryDate, remainingDayCount }) => {
    const isExpired = remainingDayCount < 0;
    const values = {
      license: t(field),
      date: formatDate(expiryDate, locale),
      count: remainingDayCount,
    };
    return { field, isExpired, message: t(isExpired ? 'expired' : 'expiring', values) };
  });
}
