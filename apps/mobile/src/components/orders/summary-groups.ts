import type { RowLookup } from '@suindara/shared/rules/row-set';

import type { OrderSummary } from '../../storage/order-summary';

export interface TechnicianGroup {
  technicianId: string;
  name: string;
  summaries: OrderSummary[];
}

/** Groups sorted by name. Each of `requiredMembers` has a group even without orders. */
export function groupByTechnician(
  summaries: readonly OrderSummary[],
  requiredMembers: readonly { id: string }[],
  rows: RowLookup,
): TechnicianGroup[] {
  const technicianIds = new Set([
    ...requiredMembers.map(({ id }) => id),
    ...summaries.map(({ technicianId }) => technicianId),
  ]);
  return [...technicianIds]
    .map((technicianId) => ({
      technicianId,
      name: rows.getRow('members', technicianId)?.name ?? '',
      summaries: summaries.filter((summary) => summary.technicianId === technicianId),
    }))
    .sort((left, right) => left.name.localeCompare(right.name));
}

export function filterByDate(summaries: readonly OrderSummary[], date: string): OrderSummary[] {
  return summaries.filter(({ scheduledDate }) => scheduledDate === date);
}

/** Cancelled orders stay visible, but they are not part of anyone's workload. */
export function countWorkload(summaries: readonly OrderSummary[]): number {
  return summaries.length - countByStatus(summaries, 'cancelled');
}

export function countByStatus(
  summaries: readonly OrderSummary[],
  status: OrderSummary['status'],
): number {
  return summaries.filter((summary) => summary.status === status).length;
}
