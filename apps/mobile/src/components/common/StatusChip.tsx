import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderStatus } from '@suindara/shared/schemas/service-order';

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
