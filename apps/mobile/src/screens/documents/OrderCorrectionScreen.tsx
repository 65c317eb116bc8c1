import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isCompletedOrder } from '@suindara/shared/rules/order-status';

import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { CorrectionForm } from '../../components/documents/correction/CorrectionForm';
import { useOrder } from '../../hooks/useOrder';
import type { ScreenProps } from '../../types/routes';

export function OrderCorrectionScreen({
  route: { params },
}: ScreenProps<'OrderCorrection'>): ReactElement {
  const { t } = useTranslation('documents');
  const { order, isLoading } = useOrder(params.orderId);
  if (order && isCompletedOrder(order)) {
    return <CorrectionForm key={order.id} storedOrder={order} expandedGroup={params.group} />;
  }
  return (
    <Screen title={t('correction.title')}>
      {isLoading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="file-question-outline"
          title={t(order ? 'correction.notCompleted' : 'orderNotFound.title')}
        />
      )}
    </Screen>
  );
}
