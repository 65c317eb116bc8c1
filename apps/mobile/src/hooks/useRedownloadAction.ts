import { redownloadData } from '../store/session-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useConfirm } from './useConfirm';
import { useTranslation } from './useTranslation';

/** The recovery from unreadable storage, as the props of a button. */
export function useRedownloadAction(): { label: string; onPress: () => Promise<void> } {
  const { t } = useTranslation('sync', { keyPrefix: 'storage' });
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const label = t('redownload');

  return {
    label,
    async onPress() {
      const isConfirmed = await confirm({
        title: t('redownloadTitle'),
        message: t('redownloadMessage'),
        confirmLabel: label,
      });
      if (isConfirmed) await dispatch(redownloadData());
    },
  };
}
