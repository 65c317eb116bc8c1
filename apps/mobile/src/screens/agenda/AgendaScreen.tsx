import type { ReactElement } from 'react';

import { AgendaHeader } from '../../components/agenda/AgendaHeader';
import { AgendaList } from '../../components/agenda/AgendaList';
import { DayOverview } from '../../components/agenda/DayOverview';
import { DayStrip } from '../../components/agenda/DayStrip';
import { useAgendaDay } from '../../components/agenda/useAgendaDay';
import { useDateParam } from '../../components/agenda/useDateParam';
import { Screen } from '../../components/common/Screen';
import { SplitView } from '../../components/common/SplitView';
import { DraftRecovery } from '../../components/execution/editors/DraftRecovery';
import { useOpenOrderForm } from '../../components/orders/useOpenOrderForm';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';
import { OrderDetailPane } from '../orders/detail/OrderDetailPane';

export function AgendaScreen({ route }: ScreenProps<'Agenda'>): ReactElement {
  const { t } = useTranslation(['agenda', 'orders']);
  const orderId = route.params?.orderId;
  const [date, setDate] = useDateParam(route.params?.date);
  const day = useAgendaDay(date);
  const canSchedule = usePermission('scheduleOrders');
  const openOrderForm = useOpenOrderForm();

  const addAction = {
    label: t('orders:newOrder'),
    onPress: () => openOrderForm({ date, technicianId: day.technicianFilter ?? undefined }),
  };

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
          <AgendaList day={day} selectedOrderId={orderId} onChangeDate={setDate} />
          <DraftRecovery visibleOrderId={orderId} />
        </Screen>
      }
      detail={orderId ? <OrderDetailPane orderId={orderId} /> : <DayOverview day={day} />}
    />
  );
}
