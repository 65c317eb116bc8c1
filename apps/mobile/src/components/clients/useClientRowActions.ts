import { useTranslation } from 'react-i18next';

import type { Payload } from '@suindara/shared/schemas/sync';

import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSaveOperations } from '../../hooks/useSaveOperations';
import { useServices } from '../../hooks/useServices';

interface RowActions {
  /** Creates the row when `rowId` is undefined, and resolves with its id. */
  saveRow: (rowId: string | undefined, payload: Payload) => Promise<string>;
  deleteRow: (rowId: string) => Promise<void>;
  /** Why editing is disabled, or null. */
  disabledReason: string | null;
}

export function useClientRowActions(table: 'clients' | 'clientSites' | 'servicePlans'): RowActions {
  const { t } = useTranslation('common');
  const { random } = useServices();
  const saveOperations = useSaveOperations();
  return {
    async saveRow(rowId = random.createId(), payload) {
      await saveOperations([{ table, rowId, op: 'upsert', payload }]);
      return rowId;
    },
    deleteRow: (rowId) => saveOperations([{ table, rowId, op: 'delete' }]),
    disabledReason: useIsReadOnly() ? t('readOnlyReason') : null,
  };
}
