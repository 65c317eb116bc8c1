import type { Payload } from '@suindara/shared/schemas/sync';
import type { SyncTable } from '@suindara/shared/schemas/tables';

import { useSaveOperations } from '../../hooks/useSaveOperations';
import { useServices } from '../../hooks/useServices';
import type { MediaFile } from '../../sync/operation-draft';

export interface RowWrite {
  table: SyncTable;
  /** Defaults to a new id. */
  rowId?: string;
  /** Null deletes the row. */
  fields: Payload | null;
}

interface OrderWriter {
  /** Resolves with the row ids once every write is stored on the device. */
  saveRows: (writes: RowWrite[], media?: MediaFile[]) => Promise<string[]>;
  saveExecutionFields: (fields: Payload) => Promise<void>;
}

/** Saves field work under one order, with haptic feedback that a gloved hand can feel. */
export function useOrderWriter(orderId: string): OrderWriter {
  const saveOperations = useSaveOperations();
  const { haptics, random } = useServices();

  async function saveRows(writes: RowWrite[], media?: MediaFile[]): Promise<string[]> {
    const drafts = writes.map(({ table, rowId = random.createId(), fields }) => ({
      table,
      rowId,
      op: fields ? ('upsert' as const) : ('delete' as const),
      payload: { ...fields, orderId },
    }));
    await saveOperations(drafts, media);
    haptics.triggerFeedback('selection');
    return drafts.map((draft) => draft.rowId);
  }

  async function saveExecutionFields(payload: Payload): Promise<void> {
    await saveOperations([{ table: 'serviceOrders', rowId: orderId, op: 'upsert', payload }]);
    haptics.triggerFeedback('success');
  }

  return { saveRows, saveExecutionFields };
}
