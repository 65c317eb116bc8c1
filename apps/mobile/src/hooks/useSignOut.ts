import { signOut } from '../store/session-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useConfirm } from './useConfirm';
import { useSyncStatus } from './useSyncStatus';
import { useTranslation } from './useTranslation';

/** Signs out at once when everything is sent, and otherwise only after the user accepts the loss. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { unsentCount } = useSyncStatus();

  return async () => {
    if (await dispatch(signOut({ discardUnsentWork: false }))) return;
    const isConfirmed = await confirm({
      title: t('signOutWarning.title'),
      message: t('signOutWarning.message', { count: unsentCount }),
      confirmLabel: t('signOutWarning.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut({ discardUnsentWork: true }));
  };
}
