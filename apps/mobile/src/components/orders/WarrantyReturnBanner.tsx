import type { ReactElement } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOrder } from '../../hooks/useOrder';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { ORDER_FLAG_APPEARANCE } from './order-flag-appearance';

export function WarrantyReturnBanner({
  parentOrderId,
}: {
  parentOrderId: string;
}): ReactElement | null {
  const { t } = useTranslation('orders');
  const { navigate } = useAppNavigation();
  const { order: parentOrder } = useOrder(parentOrderId);
  if (!parentOrder) return null;
  return (
    <Banner
      icon={ORDER_FLAG_APPEARANCE.warrantyReturn.icon}
      title={t('warrantyReturn.title', { number: formatOrderNumber(parentOrder) })}
      action={{
        label: t('warrantyReturn.open'),
        onPress: () => navigate('OrderDetail', { orderId: parentOrderId }),
      }}
    />
  );
}
