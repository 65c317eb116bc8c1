import type { Payload } from '@suindara/shared/schemas/sync';
import type { SyncTable } from '@suindara/shared/schemas/tables';

import type { SyncItem } from '../../store/sync-items';

type OrderChangeKind =
  'orderFinished' | 'orderCancelled' | 'orderScheduled' | 'orderStarted' | 'orderNotes';

export type ChangeKind = SyncTable | OrderChangeKind | 'photoFile' | 'signatureFile' | 'logoFile';

function getOrderChangeKind(payload: Payload): OrderChangeKind {
  if (payload.finishedAt) return 'orderFinished';
  if (payload.cancelledAt) return 'orderCancelled';
  if ('technicianNotes' in payload || 'clientInstructions' in payload) return 'orderNotes';
  return payload.startedAt ? 'orderStarted' : 'orderScheduled';
}

/** What the user did, as opposed to how it is stored. */
export function getChangeKind(item: SyncItem): ChangeKind {
  if (item.kind === 'upload') {
    if (item.mediaKey.startsWith('signatures/')) return 'signatureFile';
    return item.mediaKey.startsWith('logos/') ? 'logoFile' : 'photoFile';
  }
  const { table, op, payload } = item.operation;
  return table === 'serviceOrders' && op === 'upsert' ? getOrderChangeKind(payload) : table;
}
