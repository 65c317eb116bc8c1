import type { ReactElement } from 'react';

import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useLastSyncedAt } from '../../hooks/useLastSyncedAt';
import { useRedownloadAction } from '../../hooks/useRedownloadAction';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { translateErrorCode } from '../../i18n/translate-error';
import { Banner } from '../common/Banner';
import { ProgressBar } from '../common/ProgressBar';
import { StatusCard } from '../common/StatusCard';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { describeSyncStatus } from './describe-sync-status';

/** The overall state, then each condition that the user can act on. */
export function SyncSummary(): ReactElement {
  const { t } = useTranslation('sync');
  const formatInstant = useFormatInstant();
  const redownloadAction = useRedownloadAction();
  const lastSyncedAt = useLastSyncedAt();
  const status = useSyncStatus();
  const { pendingCount, historyProgress, errorCode, storageErrorCode } = status;
  const { phase, tone, icon, title } = describeSyncStatus(status, t);

  return (
    <>
      <StatusCard
        icon={icon}
        tone={tone}
        title={title}
        description={
          lastSyncedAt ? t('lastSync', { time: formatInstant(lastSyncedAt) }) : t('neverSynced')
        }
      >
        {!!historyProgress?.totalCount && (
          <ProgressBar
            label={t('phases.downloading')}
            progress={historyProgress.loadedCount / historyProgress.totalCount}
          />
        )}
        {pendingCount > 0 && (
          <Tag icon="clock-outline" label={t('pendingCount', { count: pendingCount })} />
        )}
        <Text variant="small" color="secondary">
          {t(`hints.${phase}`)}
        </Text>
      </StatusCard>
      {status.isOnline && errorCode && (
        <Banner tone="warning" message={translateErrorCode(errorCode)} />
      )}
      {storageErrorCode && (
        <Banner
          tone="error"
          title={t(`banners.${storageErrorCode}`)}
          message={t(`storage.advice.${storageErrorCode}`)}
          action={storageErrorCode === 'storage_unreadable' ? redownloadAction : undefined}
        />
      )}
      {status.isClockWrong && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('banners.clockWrong')}
          message={t('clockAdvice')}
        />
      )}
    </>
  );
}
