import type { ReactElement } from 'react';

import { canRecordWork } from '@suindara/shared/rules/execution/work-access';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useMember } from '../../hooks/useMember';
import { useOrder } from '../../hooks/useOrder';
import { useTranslation } from '../../hooks/useTranslation';
import { AgendaButton } from '../common/AgendaButton';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Screen } from '../common/Screen';

/** A read from storage normally ends sooner, and a title shown that briefly would only flicker. */
const LOADING_SCREEN_DELAY_MS = 200;

interface OrderLoaderProps {
  orderId: string;
  /** The screen's title while there is no order to show. */
  title: string;
  children: (order: ServiceOrder) => ReactElement;
}

/** Renders an order's screen once the order has loaded, or says that it is not available. */
export function OrderLoader({ orderId, title, children }: OrderLoaderProps): ReactElement | null {
  const { t } = useTranslation('execution');
  const member = useMember();
  const { order, isLoading } = useOrder(orderId);
  const isLoadingSlow = useDelayedFlag(isLoading, LOADING_SCREEN_DELAY_MS);
  if (order && (!order.deletedAt || canRecordWork(member, order))) return children(order);
  if (isLoading && !isLoadingSlow) return null;
  return (
    <Screen title={title}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="file-search-outline"
          title={t('order.notFound')}
          hint={t('order.notFoundHint')}
        >
          <AgendaButton />
        </EmptyState>
      )}
    </Screen>
  );
}
