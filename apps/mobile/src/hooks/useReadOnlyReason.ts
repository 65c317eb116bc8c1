import { useTranslation } from 'react-i18next';

import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useIsReadOnly } from './useIsReadOnly';

/** The `disabledReason` of an action that changes data; null unless the company is read-only. */
export function useReadOnlyReason(order?: Pick<ServiceOrder, 'startedAt'>): string | null {
  const { t } = useTranslation();
  return useIsReadOnly(order) ? t('readOnlyReason') : null;
}
