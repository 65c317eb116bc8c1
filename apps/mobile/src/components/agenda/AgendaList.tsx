import type { ReactElement } from 'react';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { LoadingState } from '../common/LoadingState';
import { NoOrdersState } from '../orders/NoOrdersState';
import { ORDER_FLAG_APPEARANCE } from '../orders/order-flag-appearance';
import { type OrderSection, OrderSectionList } from '../orders/OrderSectionList';
import { WorkloadCount } from '../orders/WorkloadCount';
import { NextDayPreview } from './NextDayPreview';
import { TechnicianFilter } from './TechnicianFilter';
import { TodayNotices } from './TodayNotices';
import type { AgendaDay } from './useAgendaDay';

const AVATAR_SIZE = 28;

interface AgendaListProps {
  day: AgendaDay;
  selectedOrderId?: string;
  onChangeDate: (date: string) => void;
}

export function AgendaList({ day, selectedOrderId, onChangeDate }: AgendaListProps): ReactElement {
  const { t } = useTranslation('agenda');
  const isDesktop = useIsDesktop();
  const canViewAllOrders = usePermission('viewAllOrders');
  const { date, technicianFilter, overdueSummaries } = day;

  const sections: OrderSection[] = [
    ...day.groups.map(({ technicianId, name, summaries }) => ({
      key: technicianId,
      title: canViewAllOrders ? name : t('ownOrders'),
      leading: canViewAllOrders && <Avatar name={name} size={AVATAR_SIZE} />,
      trailing: <WorkloadCount summaries={summaries} />,
      summaries,
    })),
    {
      key: 'overdue',
      title: t('overdueOrders'),
      leading: <Icon name={ORDER_FLAG_APPEARANCE.overdue.icon} color="error" />,
      summaries: overdueSummaries,
      showDate: true,
      showTechnician: canViewAllOrders,
    },
  ];

  const emptyState = day.isLoading ? (
    <LoadingState />
  ) : (
    <NoOrdersState
      title={t('emptyTitle')}
      newOrderParams={{ date, technicianId: technicianFilter ?? undefined }}
    />
  );

  return (
    <OrderSectionList
      sections={sections}
      scrollResetKey={date}
      selectedOrderId={selectedOrderId}
      emptyState={emptyState}
      header={
        <>
          {day.isToday && !isDesktop && <TodayNotices />}
          <TechnicianFilter
            options={day.technicianOptions}
            value={technicianFilter}
            onChange={day.setTechnicianFilter}
          />
          {day.daySummaries.length === 0 && overdueSummaries.length > 0 && emptyState}
        </>
      }
      footer={day.isToday ? <NextDayPreview onOpenDate={onChangeDate} /> : null}
    />
  );
}
