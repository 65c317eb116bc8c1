import type { Company } from '@suindara/shared/schemas/company';

import type { QueuedOperation } from '../../storage/records';
import { isRefused } from '../queue';
import { RowOverlay } from './row-overlay';
import { createRowLookup, type WorkingSet } from './working-set';

/** What the queue is applied to. */
interface ReplayBase extends Pick<
  WorkingSet,
  'member' | 'tables' | 'confirmedOrders' | 'retainedOrders'
> {
  company: Company;
}

interface Replay {
  base: ReplayBase;
  overlay: RowOverlay;
  items: QueuedOperation[];
}

function startReplay(base: ReplayBase): Replay {
  const { company, member, tables, confirmedOrders, retainedOrders } = base;
  const rows = createRowLookup(tables, { confirmedOrders, localOrders: new Map() });
  const overlay = new RowOverlay(rows, company, member);
  for (const { order, clientRows } of retainedOrders.values()) {
    overlay.applyChanges([
      { table: 'serviceOrders', row: order },
      ...clientRows.filter(({ table, row }) => !rows.getRow(table, row.id)),
    ]);
  }
  return { base, overlay, items: [] };
}

function canResumeReplay(replay: Replay, base: ReplayBase, queue: WorkingSet['queue']): boolean {
  return (
    (Object.keys(base) as (keyof ReplayBase)[]).every((key) => base[key] === replay.base[key]) &&
    replay.items.every((item, index) => item === queue[index])
  );
}

/**
 * The function applies `queue` to `base`, and its result is valid until the next call. When the
 * queue has only grown, it applies just the new operations: days offline leave thousands queued.
 */
export function createQueueReplayer(): (
  base: ReplayBase,
  queue: WorkingSet['queue'],
) => RowOverlay {
  let replay: Replay | undefined;
  return (base, queue) => {
    if (!replay || !canResumeReplay(replay, base, queue)) replay = startReplay(base);
    for (const item of queue.slice(replay.items.length)) {
      const { orderId } = item.subject;
      const isOrderLoading = orderId !== null && !base.confirmedOrders.has(orderId);
      if (!isRefused(item) && !isOrderLoading) replay.overlay.replayOperation(item.operation);
      replay.items.push(item);
    }
    return replay.overlay;
  };
}
