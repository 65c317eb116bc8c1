import type { ReactElement } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { getWeekRange, listWeekDates } from '@suindara/shared/formats/week';

import { useDateParam } from '../../components/agenda/useDateParam';
import { WeekStepper } from '../../components/agenda/WeekStepper';
import { buildBoardLayout } from '../../components/board/board-layout';
import { BoardGrid } from '../../components/board/BoardGrid';
import { CompactBoard } from '../../components/board/CompactBoard';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { groupByTechnician } from '../../components/orders/summary-groups';
import { useFieldMembers } from '../../components/orders/useFieldMembers';
import { useOpenOrderForm } from '../../components/orders/useOpenOrderForm';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useLocale } from '../../hooks/useLocale';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRowReader } from '../../hooks/useRowReader';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function WeekBoardScreen({ route }: ScreenProps<'WeekBoard'>): ReactElement {
  const { t } = useTranslation(['agenda', 'orders']);
  const locale = useLocale();
  const today = useToday();
  const isDesktop = useIsDesktop();
  const openOrderForm = useOpenOrderForm();
  const [date, setDate] = useDateParam(route.params?.date);
  const { fromDate, toDate } = getWeekRange(date);
  const { summaries, isLoading } = useOrderSummaries({ fromDate, toDate });
  const groups = groupByTechnician(summaries, useFieldMembers(), useRowReader());
  const layout = buildBoardLayout(groups, listWeekDates(date), today);
  const Board = isDesktop ? BoardGrid : CompactBoard;
  const thisWeekAction = { label: t('board.thisWeek'), onPress: () => setDate(today) };
  const addAction = { label: t('orders:newOrder'), onPress: () => openOrderForm({ date }) };

  return (
    <Screen
      title={t('board.title')}
      subtitle={[fromDate, toDate].map((day) => formatDate(day, locale, 'dayMonth')).join(' – ')}
      width="full"
      isScrollable={false}
      isContentDeferred
      actions={
        <WeekStepper date={date} onChangeDate={setDate}>
          {isDesktop ? (
            <Button {...thisWeekAction} />
          ) : (
            <IconButton icon="calendar-today" {...thisWeekAction} />
          )}
        </WeekStepper>
      }
      addAction={isDesktop ? addAction : undefined}
    >
      {isLoading ? <LoadingState /> : <Board {...layout} />}
    </Screen>
  );
}
