import type { ReactElement } from 'react';

import { CardScreen } from '../../components/auth/CardScreen';
import { SignInForm } from '../../components/auth/SignInForm';
import { SignOutLink } from '../../components/auth/SignOutLink';
import { Banner } from '../../components/common/Banner';
import { LoadingState } from '../../components/common/LoadingState';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { translateErrorCode } from '../../i18n/translate-error';
import { syncNow } from '../../store/sync-thunks';

export function FirstSyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const { user, isExpired } = useSession();
  const syncStatus = useSyncStatus();
  const errorCode = isExpired
    ? 'unauthenticated'
    : (syncStatus.storageErrorCode ?? (syncStatus.isOnline ? syncStatus.errorCode : 'unreachable'));

  return (
    <CardScreen
      title={t('firstSync.title')}
      subtitle={t('firstSync.hint')}
      links={errorCode && <SignOutLink />}
    >
      {errorCode ? (
        <Banner tone="warning" message={translateErrorCode(errorCode)} />
      ) : (
        <LoadingState />
      )}
      {isExpired && <SignInForm defaultEmail={user?.email} />}
      {errorCode && !isExpired && (
        <PrimaryAction label={t('common:actions.retry')} onPress={() => dispatch(syncNow())} />
      )}
    </CardScreen>
  );
}
