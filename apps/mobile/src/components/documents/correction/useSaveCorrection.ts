import { listFieldChanges } from '@suindara/shared/documents/revisions';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { applyCorrectedValues } from '@suindara/shared/rules/corrections';
import type { CorrectedValues } from '@suindara/shared/schemas/order-correction';
import type { CompletedOrder } from '@suindara/shared/schemas/service-order';

import { useConfirm } from '../../../hooks/useConfirm';
import { useSaveOperations } from '../../../hooks/useSaveOperations';
import { useServices } from '../../../hooks/useServices';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useTranslation } from '../../../hooks/useTranslation';
import { useDocumentLanguage } from '../useDocumentLanguage';

/** Resolves with false when the user declines. */
type SaveCorrection = (
  order: CompletedOrder,
  reason: string,
  values: CorrectedValues,
) => Promise<boolean>;

/** A revision cannot be withdrawn, so its changes are confirmed first. */
export function useSaveCorrection(): SaveCorrection {
  const { t } = useTranslation(['documents', 'common']);
  const language = useDocumentLanguage();
  const { random } = useServices();
  const confirm = useConfirm();
  const saveOperations = useSaveOperations();
  const showSnackbar = useSnackbar();

  return async (order, reason, values) => {
    const changes = listFieldChanges(order, applyCorrectedValues(order, values), language);
    const isConfirmed = await confirm({
      title: t('correction.question', { number: formatOrderNumber(order) }),
      message: changes
        .map(({ label, previousText, text }) => `${label}: ${previousText} → ${text}`)
        .join('\n\n'),
      confirmLabel: t('common:actions.confirm'),
    });
    if (!isConfirmed) return false;

    const payload = { orderId: order.id, reason, values };
    await saveOperations([
      { table: 'orderCorrections', rowId: random.createId(), op: 'upsert', payload },
    ]);
    showSnackbar(t('correction.saved'));
    return true;
  };
}
