import { signOut } from '../store/session-thunks';
import { useAppDispatch } from './useAppDispatch';
import { useConfirm } from './useConfirm';
import { useSession } from './useSession';
import { useSessionApi } from './useSessionApi';
import { useSnackbar } from './useSnackbar';
import { useTranslation } from './useTranslation';

/** Asks, then deletes the account and this device's data. With `company`, deletes that too. */
export function useDeleteAccount(): (company?: { name: string }) => Promise<void> {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const dispatch = useAppDispatch();
  const api = useSessionApi();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { user } = useSession();

  return async (company) => {
    const isConfirmed = await confirm({
      title: company ? t('confirmCompanyTitle', { name: company.name }) : t('confirmTitle'),
      message: t('confirmMessage', { email: user?.email }),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.account.deleteAccount({ deleteCompany: !!company });
    await dispatch(signOut({ discardUnsentWork: true }));
    showSnackbar(t('done'));
  };
}
