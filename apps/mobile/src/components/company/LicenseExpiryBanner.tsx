import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { useLicenseWarnings } from './useLicenseWarnings';

/** Warns an admin about licenses that have expired or are about to. */
export function LicenseExpiryBanner(): ReactElement | null {
  const { t } = useTranslation('company');
  const { navigate } = useAppNavigation();
  const canManageCompany = usePermission('manageCompany');
  const warnings = useLicenseWarnings(useCompany());
  const field = warnings[0]?.field;
  if (!canManageCompany || !field) return null;

  return (
    <Banner
      tone={warnings.some(({ isExpired }) => isExpired) ? 'error' : 'warning'}
      message={warnings.map(({ message }) => message).join(' ')}
      action={{
        label: t('licenseExpiry.update'),
        onPress: () => navigate('CompanySettings', { field }),
      }}
    />
  );
}
