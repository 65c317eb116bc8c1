import { canContinueOrder } from '@suindara/shared/rules/subscription';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { getConfirmedReadOnlySince } from '../sync/read-only';
import { useClock } from './useClock';
import { useCompany } from './useCompany';

/** With `order`, it is false while field work that began before the expiry may continue. */
export function useIsReadOnly(order?: Pick<ServiceOrder, 'startedAt'>): boolean {
  const now = useClock().getNow().toISOString();
  const readOnlySince = getConfirmedReadOnlySince(useCompany(), now);
  return readOnlySince !== null && !canContinueOrder(order?.startedAt ?? null, readOnlySince, now);
}
