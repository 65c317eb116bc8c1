import type { ReactElement } from 'react';

import { isCompletedOrder } from '@suindara/shared/rules/order-status';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { CorrectionForm } from '../../components/documents/correction/CorrectionForm';
import { OrderLoader } from '../../components/orders/OrderLoader';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function OrderCorrectionScreen({
  route: { params },
}: ScreenProps<'OrderCorrection'>): ReactElement {
  const { t } = useTranslation('documents');
  const title = t('correction.title');
  return (
    <OrderLoader key={params.orderId} orderId={params.orderId} title={title}>
      {(order) =>
        isCompletedOrder(order) ? (
          <CorrectionForm storedOrder={order} expandedGroup={params.group} />
        ) : (
          <Screen title={title}>
            <EmptyState icon="file-clock-outline" title={t('correction.notCompleted')} />
          </Screen>
        )
      }
    </OrderLoader>
  );
}
