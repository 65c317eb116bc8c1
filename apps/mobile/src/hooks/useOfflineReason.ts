import { useIsOnline } from './useIsOnline';
import { useTranslation } from './useTranslation';

/** The `disabledReason` of an action that needs the server; null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : t('offlineReason');
}
