import { useTranslation } from 'react-i18next';

import { useSyncStatus } from './useSyncStatus';

/** The `disabledReason` of an action that needs the server; null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useSyncStatus().isOnline ? null : t('offlineReason');
}
