import type { ReactElement } from 'react';

import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { LoadingState } from '../common/LoadingState';
import { OrderRowsSection } from './OrderRowsSection';
import { WarrantiesSection } from './WarrantiesSection';

/** The next visit, the warranties and the history of a client. */
export function ClientOrders({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation('clients');
  const today = useToday();
  const { summaries, isLoading } = useOrderSummaries({ clientId, newestFirst: true });
  if (isLoading) return <LoadingState />;

  const isUpcoming = (summary: OrderSummary): boolean =>
    isOpenOrder(summary) && summary.scheduledDate >= today;
  return (
    <>
      <OrderRowsSection
        title={t('nextVisit.title')}
        emptyHint={t('nextVisit.emptyHint')}
        summaries={summaries.filter(isUpcoming).reverse()}
        initialCount={1}
      />
      <WarrantiesSection summaries={summaries} />
      <OrderRowsSection
        title={t('history.title')}
        emptyHint={t('history.emptyHint')}
        summaries={summaries.filter((summary) => !isUpcoming(summary))}
        initialCount={3}
      />
    </>
  );
}
