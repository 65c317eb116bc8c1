import { type ReactElement, useMemo } from 'react';

import { joinValues } from '@suindara/shared/documents/printed-values';
import { buildActivityTrend, TREND_VISIT_COUNT } from '@suindara/shared/rules/activity-trend';
import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import type { ServiceLocation } from '@suindara/shared/schemas/client';

import { useOrders } from '../../hooks/useOrders';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { ActivityChart } from './trend/ActivityChart';
import { ActivityHeatMap } from './trend/ActivityHeatMap';
import { ActivityReportButton } from './trend/ActivityReportButton';

/** Renders nothing for a location without station readings. */
export function ActivityTrend(location: ServiceLocation): ReactElement | null {
  const { t } = useTranslation('documents');
  const { clientId, clientSiteId } = location;
  const site = useRow('clientSites', clientSiteId);
  const { summaries, isLoading: isIndexLoading } = useOrderSummaries({
    clientId,
    statuses: ['completed'],
  });
  const orderIds = useMemo(
    () =>
      summaries
        .filter((summary) => summary.hasStationReadings && summary.clientSiteId === clientSiteId)
        .sort((left, right) => (left.finishedAt ?? '').localeCompare(right.finishedAt ?? ''))
        .slice(-TREND_VISIT_COUNT)
        .map(({ id }) => id),
    [summaries, clientSiteId],
  );
  const { orders, isLoading } = useOrders(orderIds);
  const trend = useMemo(() => buildActivityTrend(orders.filter(isCompletedOrder)), [orders]);
  if (!trend || isIndexLoading || isLoading) return null;

  return (
    <Section
      title={t('trend.title')}
      description={joinValues(
        site?.name ?? null,
        t('trend.description', { count: trend.visits.length }),
      )}
      action={<ActivityReportButton trend={trend} location={location} />}
    >
      <Card>
        <ActivityChart trend={trend} />
        <ActivityHeatMap trend={trend} />
      </Card>
    </Section>
  );
}
