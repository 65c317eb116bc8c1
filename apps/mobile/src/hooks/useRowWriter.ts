import type { Payload } from '@suindara/shared/schemas/sync';
import type { SyncTable } from '@suindara/shared/schemas/tables';

import { useSaveOperations } from './useSaveOperations';
import { useServices } from './useServices';

interface RowWriter {
  /** Creates the row when `rowId` is undefined, and resolves with its id. */
  saveRow: (rowId: string | undefined, payload: Payload) => Promise<string>;
  deleteRow: (rowId: string) => Promise<void>;
}

/** `useSaveOperations` for one row of `table` at a time. */
export function useRowWriter(table: SyncTable): RowWriter {
  const { random } = useServices();
  const saveOperations = useSaveOperations();
  return {
    async saveRow(rowId = random.createId(), payload) {
      await saveOperations([{ table, rowId, op: 'upsert', payload }]);
      return rowId;
    },
    deleteRow: (rowId) => saveOperations([{ table, rowId, op: 'delete' }]),
  };
}
