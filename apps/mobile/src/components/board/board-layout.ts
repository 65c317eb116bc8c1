import { findDoubleBooking } from '@suindara/shared/rules/double-booking';
import { getMissedVisitKind } from '@suindara/shared/rules/follow-up';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import type { OrderSummary } from '../../storage/order-summary';
import type { OrderFlag } from '../orders/order-flag-appearance';
import { filterByDate, type TechnicianGroup } from '../orders/summary-groups';

export interface BoardEntry {
  summary: OrderSummary;
  /** A problem with the order. The card shows it in place of the status. */
  flag?: OrderFlag;
}

export interface BoardCell {
  technicianId: string;
  technicianName: string;
  date: string;
  entries: BoardEntry[];
}

export interface BoardLayout {
  columns: { date: string; summaries: OrderSummary[] }[];
  rows: (TechnicianGroup & { cells: BoardCell[] })[];
  summaries: OrderSummary[];
}

export function buildBoardLayout(
  groups: TechnicianGroup[],
  dates: string[],
  today: string,
): BoardLayout {
  const summaries = groups.flatMap((group) => group.summaries);
  const columns = dates.map((date) => ({ date, summaries: filterByDate(summaries, date) }));
  const rows = groups.map((group) => ({
    ...group,
    cells: columns.map((column) => ({
      technicianId: group.technicianId,
      technicianName: group.name,
      date: column.date,
      entries: filterByDate(group.summaries, column.date).map((summary): BoardEntry => {
        const isDoubleBooked = isOpenOrder(summary) && findDoubleBooking(summary, column.summaries);
        return {
          summary,
          flag: isDoubleBooked ? 'doubleBooked' : getMissedVisitKind(summary, today),
        };
      }),
    })),
  }));
  return { columns, rows, summaries };
}
