import { useState } from 'react';

import { addDays } from '@suindara/shared/formats/calendar-date';
import { getWeekRange } from '@suindara/shared/formats/week';
import { OPEN_ORDER_STATUSES } from '@suindara/shared/rules/order-status';

import { useMember } from '../../hooks/useMember';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { usePermission } from '../../hooks/usePermission';
import { useRowReader } from '../../hooks/useRowReader';
import { useStableValue } from '../../hooks/useStableValue';
import { useToday } from '../../hooks/useToday';
import type { OrderSummary } from '../../storage/order-summary';
import type { Option } from '../../types/option';
import { filterByDate, groupByTechnician, type TechnicianGroup } from '../orders/summary-groups';
import { useFieldMembers } from '../orders/useFieldMembers';

export interface AgendaDay {
  date: string;
  isToday: boolean;
  isLoading: boolean;
  weekSummaries: OrderSummary[];
  daySummaries: OrderSummary[];
  /** Empty unless the day is today. */
  overdueSummaries: OrderSummary[];
  groups: TechnicianGroup[];
  /** The technicians by whom the orders above can be filtered. */
  technicianOptions: Option[];
  technicianFilter: string | null;
  setTechnicianFilter: (technicianId: string | null) => void;
}

export function useAgendaDay(date: string): AgendaDay {
  const today = useToday();
  const member = useMember();
  const rows = useRowReader();
  const fieldMembers = useFieldMembers();
  const canViewAllOrders = usePermission('viewAllOrders');
  const [technicianFilter, setTechnicianFilter] = useState<string | null>(null);
  const week = useOrderSummaries(getWeekRange(date));
  const overdue = useOrderSummaries({ toDate: addDays(today, -1), statuses: OPEN_ORDER_STATUSES });

  // A technician's device holds only their orders, including any reassigned after they started it.
  const weekGroups = canViewAllOrders
    ? groupByTechnician(
        week.summaries,
        technicianFilter ? [...fieldMembers, { id: technicianFilter }] : fieldMembers,
        rows,
      )
    : [{ technicianId: member.id, name: member.name, summaries: week.summaries }];
  const technicianOptions = useStableValue(
    weekGroups.map(({ technicianId, name }) => ({ value: technicianId, label: name })),
  );
  const matchesFilter = ({ technicianId }: { technicianId: string }): boolean =>
    technicianFilter === null || technicianId === technicianFilter;
  const weekSummaries = week.summaries.filter(matchesFilter);
  const isToday = date === today;

  return {
    date,
    isToday,
    isLoading: week.isLoading,
    weekSummaries,
    daySummaries: filterByDate(weekSummaries, date),
    overdueSummaries: isToday ? overdue.summaries.filter(matchesFilter) : [],
    groups: weekGroups
      .filter(matchesFilter)
      .map((group) => ({ ...group, summaries: filterByDate(group.summaries, date) })),
    technicianOptions,
    technicianFilter,
    setTechnicianFilter,
  };
}
