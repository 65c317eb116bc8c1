import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderEditParams } from '../../types/routes';

/** Opens Order Edit, or says why a read-only company cannot. */
export function useOpenOrderForm(): (params?: OrderEditParams) => void {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isReadOnly = useIsReadOnly();
  const showSnackbar = useSnackbar();
  return (params) =>
    isReadOnly ? showSnackbar(t('readOnlyReason')) : navigate('OrderEdit', params);
}
