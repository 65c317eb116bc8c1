import type { ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderEditParams } from '../../types/routes';
import { EmptyState } from '../common/EmptyState';
import { useOpenOrderForm } from './useOpenOrderForm';

interface NoOrdersStateProps {
  title: string;
  newOrderParams?: OrderEditParams;
}

export function NoOrdersState({ title, newOrderParams }: NoOrdersStateProps): ReactElement {
  const { t } = useTranslation('orders');
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();
  const action = { label: t('scheduleVisit'), onPress: () => openOrderForm(newOrderParams) };
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={title}
      hint={t(canSchedule ? 'list.officeHint' : 'list.technicianHint')}
      action={canSchedule ? action : undefined}
    />
  );
}
