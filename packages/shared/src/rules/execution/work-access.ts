import type { Member } from '../../schemas/member';
import type { ServiceOrder } from '../../schemas/service-order';
import { hasPermission } from '../permissions';

/**
 * Work is recorded between Start and Finish. Cancelling or deleting the order does not stop a
 * technician who has started: products that were applied still need their certificate.
 */
export function canRecordWork(
  { role }: Pick<Member, 'role'>,
  order: Pick<ServiceOrder, 'startedAt' | 'finishedAt' | 'cancelledAt' | 'deletedAt'>,
): boolean {
  if (!order.startedAt || order.finishedAt) return false;
  return !(order.cancelledAt ?? order.deletedAt) || !hasPermission(role, 'scheduleOrders');
}
