import type { ReactElement } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';

import { useLocale } from '../../hooks/useLocale';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';
import { useOrderLabels } from '../orders/useOrderLabels';

interface OrderResultRowProps {
  summary: OrderSummary;
  isSelected: boolean;
  onPress: () => void;
  onOpenCertificate: (orderId: string) => void;
}

export function OrderResultRow({
  summary,
  onOpenCertificate,
  ...rowProps
}: OrderResultRowProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { numberLabel, clientName, serviceNames } = useOrderLabels(summary);
  const date = formatDate(summary.scheduledDate, useLocale());

  return (
    <ListRow
      {...rowProps}
      {...ORDER_STATUS_APPEARANCE[summary.status]}
      title={clientName}
      description={`${numberLabel} · ${date} · ${t(`common:statuses.${summary.status}`)}`}
      actions={
        summary.status === 'completed' && (
          <Button
            variant="text"
            label={t('search.certificate')}
            aria-label={t('search.openCertificate', { number: formatOrderNumber(summary) })}
            onPress={() => onOpenCertificate(summary.id)}
          />
        )
      }
    >
      <Text variant="small" color="secondary" numberOfLines={1}>
        {serviceNames}
      </Text>
    </ListRow>
  );
}
