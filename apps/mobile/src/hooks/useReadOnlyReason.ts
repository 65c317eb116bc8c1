import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useIsReadOnly } from './useIsReadOnly';
import { useTranslation } from './useTranslation';

/** The `disabledReason` of an action that changes data; null unless the company is read-only. */
export function useReadOnlyReason(order?: Pick<ServiceOrder, 'startedAt'>): string | null {
  const { t } = useTranslation();
  return useIsReadOnly(order) ? t('readOnlyReason') : null;
}
