import { memo, type ReactElement, useState } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { getMissedVisitKind } from '@suindara/shared/rules/follow-up';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import { useOrderLabels } from '../orders/useOrderLabels';

const PAGE_SIZE = 24;

interface OrderRowsSectionProps {
  title: string;
  emptyHint: string;
  summaries: readonly OrderSummary[];
  /** Rows shown before "Show more". */
  initialCount: number;
}

export function OrderRowsSection({
  title,
  emptyHint,
  summaries,
  initialCount,
}: OrderRowsSectionProps): ReactElement {
  const { t } = useTranslation('clients');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = summaries.length - visibleCount;
  const isEmpty = summaries.length === 0;
  return (
    <Section title={title} description={isEmpty ? emptyHint : undefined}>
      {!isEmpty && (
        <RowGroup>
          {summaries.slice(0, visibleCount).map((summary) => (
            <OrderRow key={summary.id} summary={summary} />
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="text"
              label={t('history.showMore', { count: hiddenCount })}
              onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}

const OrderRow = memo(function OrderRow({ summary }: { summary: OrderSummary }): ReactElement {
  const { t } = useTranslation(['clients', 'orders', 'common']);
  const locale = useLocale();
  const { navigate } = useAppNavigation();
  const { id: orderId, status, scheduledDate, scheduledTime } = summary;
  const { numberLabel, serviceNames, technicianName } = useOrderLabels(summary);
  const site = useRow('clientSites', summary.clientSiteId);
  const flag = getMissedVisitKind(summary, useToday());
  const stateLabel = t(flag ? `orders:flags.${flag}` : `common:statuses.${status}`);
  return (
    <ListRow
      {...(flag ? ORDER_FLAG_APPEARANCE[flag] : ORDER_STATUS_APPEARANCE[status])}
      title={`${formatDate(scheduledDate, locale)} · ${scheduledTime}`}
      description={site ? `${serviceNames} · ${site.name}` : serviceNames}
      trailing={null}
      actions={
        status === 'completed' && (
          <IconButton
            icon="file-certificate-outline"
            color="primary"
            label={t('history.documents', { order: numberLabel })}
            onPress={() => navigate('Documents', { orderId })}
          />
        )
      }
      onPress={() => navigate('OrderDetail', { orderId })}
    >
      <Text variant="small" color="secondary">
        {[numberLabel, stateLabel, technicianName].join(' · ')}
      </Text>
    </ListRow>
  );
});
