import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaHeader } from '../../components/agenda/AgendaHeader';
import { AgendaList } from '../../components/agenda/AgendaList';
import { AttentionRow } from '../../components/agenda/AttentionRow';
import { DayOverview } from '../../components/agenda/DayOverview';
import { DayStrip } from '../../components/agenda/DayStrip';
import { useAgendaDay } from '../../components/agenda/useAgendaDay';
import { useDateParam } from '../../components/agenda/useDateParam';
import { WeekChart } from '../../components/agenda/WeekChart';
import { Screen } from '../../components/common/Screen';
import { SplitView } from '../../components/common/SplitView';
import { LicenseExpiryBanner } from '../../components/company/LicenseExpiryBanner';
import { SetupChecklist } from '../../components/company/SetupChecklist';
import { NextOrderCard } from '../../components/execution/NextOrderCard';
import { useDraftRecovery } from '../../components/execution/useDraftRecovery';
import { useOpenOrderForm } from '../../components/orders/useOpenOrderForm';
import { useCompany } from '../../hooks/useCompany';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { usePermission } from '../../hooks/usePermission';
import type { ScreenProps } from '../../types/routes';
import { OrderDetailPane } from '../orders/detail/OrderDetailPane';

export function AgendaScreen({ route }: ScreenProps<'Agenda'>): ReactElement {
  const { t } = useTranslation(['agenda', 'orders']);
  const orderId = route.params?.orderId;
  const [date, setDate] = useDateParam(route.params?.date);
  const day = useAgendaDay(date);
  const company = useCompany();
  const isDesktop = useIsDesktop();
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();
  useDraftRecovery(orderId);

  const addAction = {
    label: t('orders:newOrder'),
    onPress: () => openOrderForm({ date, technicianId: day.technicianFilter ?? undefined }),
  };
  const notices = day.isToday && (
    <>
      <LicenseExpiryBanner />
      <NextOrderCard />
      <SetupChecklist />
      {canSchedule && <AttentionRow />}
    </>
  );

  return (
    <SplitView
      list={
        <Screen
          title={t('title')}
          width="full"
          isScrollable={false}
          header={<AgendaHeader date={date} summaries={day.daySummaries} onChangeDate={setDate} />}
          toolbar={
            <DayStrip
              selectedDate={date}
              weekSummaries={day.weekSummaries}
              onChangeDate={setDate}
            />
          }
          addAction={canSchedule ? addAction : undefined}
        >
          <AgendaList
            day={day}
            selectedOrderId={orderId}
            notices={!isDesktop && notices}
            onChangeDate={setDate}
          />
        </Screen>
      }
      detail={
        orderId ? (
          <OrderDetailPane orderId={orderId} />
        ) : (
          <Screen title={t('overview.title')} subtitle={company.name} width="wide">
            {notices}
            <DayOverview groups={day.groups} />
            <WeekChart selectedDate={date} weekSummaries={day.weekSummaries} />
          </Screen>
        )
      }
    />
  );
}
