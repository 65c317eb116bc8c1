import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@suindara/shared/formats/calendar-date';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import type { OrderSummary } from '../../storage/order-summary';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useOrderLabels } from '../orders/useOrderLabels';

const PAGE_SIZE = 24;

interface OrderRowsSectionProps {
  title: string;
  summaries: readonly OrderSummary[];
  /** Rows shown before "Show more". */
  initialCount: number;
}

export function OrderRowsSection({
  title,
  summaries,
  initialCount,
}: OrderRowsSectionProps): ReactElement | null {
  const { t } = useTranslation('clients');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  if (summaries.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {summaries.slice(0, visibleCount).map((summary) => (
          <OrderRow key={summary.id} summary={summary} />
        ))}
      </RowGroup>
      {summaries.length > visibleCount && (
        <Button
          variant="text"
          label={t('history.showMore', { count: summaries.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function OrderRow({ summary }: { summary: OrderSummary }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const locale = useLocale();
  const { navigate } = useAppNavigation();
  const { id: orderId, status, scheduledDate } = summary;
  const { numberLabel, serviceNames } = useOrderLabels(summary);
  return (
    <ListRow
      {...ORDER_STATUS_APPEARANCE[status]}
      title={`${formatDate(scheduledDate, locale)} · ${numberLabel}`}
      description={`${t(`common:statuses.${status}`)} · ${serviceNames}`}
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
    />
  );
}
