import { useTranslation } from 'react-i18next';

import { useIsOnline } from './useIsOnline';

/** The `disabledReason` of an action that needs the server; null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : t('offlineReason');
}
