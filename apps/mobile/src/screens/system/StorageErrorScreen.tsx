import type { ReactElement } from 'react';

import { CardScreen } from '../../components/auth/CardScreen';
import { SignOutLink } from '../../components/auth/SignOutLink';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRedownloadAction } from '../../hooks/useRedownloadAction';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { translateErrorCode } from '../../i18n/translate-error';
import { restoreSession } from '../../store/session-thunks';

export function StorageErrorScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const redownloadAction = useRedownloadAction();
  const { storageErrorCode } = useSession();

  return (
    <CardScreen title={t('storage.openFailed')} links={<SignOutLink />}>
      <Banner tone="error" message={translateErrorCode(storageErrorCode)} />
      <PrimaryAction label={t('common:actions.retry')} onPress={() => dispatch(restoreSession())} />
      {storageErrorCode === 'storage_unreadable' && <Button {...redownloadAction} />}
    </CardScreen>
  );
}
