import type { ChildTable } from '@suindara/shared/schemas/order-children';

import { useConfirm } from '../../hooks/useConfirm';
import { useTranslation } from '../../hooks/useTranslation';
import { useOrderWriter } from './useOrderWriter';

/** Returns a function that asks, deletes the child row, and resolves with whether it did. */
export function useDeleteEntry(
  orderId: string,
): (table: ChildTable, rowId: string, name: string) => Promise<boolean> {
  const { t } = useTranslation(['execution', 'common']);
  const confirm = useConfirm();
  const { saveRows } = useOrderWriter(orderId);
  return async (table, rowId, name) => {
    const isConfirmed = await confirm({
      title: t('deleteEntry.title', { name }),
      message: t('deleteEntry.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await saveRows([{ table, rowId, fields: null }]);
    return isConfirmed;
  };
}
