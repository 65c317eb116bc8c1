import { memo, type ReactElement } from 'react';

import type { OrderStatus } from '@suindara/shared/schemas/service-order';

import { useTranslation } from '../../hooks/useTranslation';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { Tag } from './Tag';

export const StatusChip = memo(function StatusChip({
  status,
}: {
  status: OrderStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Tag {...ORDER_STATUS_APPEARANCE[status]} label={t(`statuses.${status}`)} />;
});
