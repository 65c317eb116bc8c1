import { useConfirm } from './useConfirm';
import { useTranslation } from './useTranslation';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}
