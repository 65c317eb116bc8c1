import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { usePermission } from '../../hooks/usePermission';
import { useSession } from '../../hooks/useSession';
import { useSubscription } from '../../hooks/useSubscription';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';
import { useTheme } from '../../theme/theme';
import { CoveredInset } from '../common/CoveredInset';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { describeSyncStatus, getSyncPhase } from './describe-sync-status';
import { StatusBanner, type StatusBannerProps } from './StatusBanner';

/** An ordinary save syncs sooner than this, and must not shift the screen under the user's finger. */
const TRANSFER_BANNER_DELAY_MS = 2000;
const TRIAL_WARNING_DAYS = 2;

/** Shows the conditions that affect every screen above `children`. */
export function StatusBanners({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation('sync');
  const { tones } = useTheme();
  const insets = useSafeAreaInsets();
  const { navigate } = useAppNavigation();
  const { isExpired: isSessionExpired } = useSession();
  const subscription = useSubscription();
  const canSubscribe = usePermission('manageSubscription');
  const [isReadOnlyHelpOpen, setIsReadOnlyHelpOpen] = useState(false);

  const status = useSyncStatus();
  const phase = getSyncPhase(status);
  const isSlowTransfer = useDelayedFlag(phase !== 'synced', TRANSFER_BANNER_DELAY_MS);
  const isTransferring = phase === 'sending' || phase === 'downloading';
  const isPauseExplained =
    phase === 'paused' &&
    status.pendingCount === 0 &&
    (isSessionExpired || status.isAppOutdated || !!status.storageErrorCode);
  const hasConnectionBanner = isTransferring
    ? isSlowTransfer
    : phase !== 'synced' && !isPauseExplained;
  const openSyncStatus = (): void => navigate('SyncStatus');

  function buildConnectionBanner(): StatusBannerProps {
    const { tone, icon, summary } = describeSyncStatus(status, t);
    return { tone, icon, message: summary, onPress: openSyncStatus };
  }

  const candidates: (StatusBannerProps | false)[] = [
    !!status.storageErrorCode && {
      tone: 'error',
      icon: 'database-alert-outline',
      message: t(`banners.${status.storageErrorCode}`),
      onPress: openSyncStatus,
    },
    isSessionExpired && {
      tone: 'warning',
      icon: 'account-key-outline',
      message: t('banners.sessionExpired'),
      onPress: () => navigate('SignIn'),
    },
    status.isAppOutdated && {
      tone: 'warning',
      icon: 'update',
      message: t('banners.appOutdated'),
      onPress: () => navigate('UpdateRequired'),
    },
    subscription.status === 'expired' && {
      tone: 'warning',
      icon: 'lock-outline',
      message: t('banners.readOnly'),
      onPress: () => (canSubscribe ? navigate('Subscription') : setIsReadOnlyHelpOpen(true)),
    },
    subscription.status === 'trial' &&
      canSubscribe &&
      subscription.trialDaysLeft <= TRIAL_WARNING_DAYS && {
        tone: 'primary',
        icon: 'timer-sand',
        message: t('banners.trialEnding', { count: subscription.trialDaysLeft }),
        onPress: () => navigate('Subscription'),
      },
    status.isClockWrong && {
      tone: 'warning',
      icon: 'clock-alert-outline',
      message: t('banners.clockWrong'),
      onPress: openSyncStatus,
    },
    hasConnectionBanner && buildConnectionBanner(),
  ];
  const banners = candidates.filter((banner) => banner !== false);
  const [firstBanner] = banners;

  return (
    <>
      <View
        role="status"
        aria-label={t('title')}
        aria-busy={isTransferring || status.isSyncing}
        style={
          firstBanner && { paddingTop: insets.top, backgroundColor: tones[firstBanner.tone].tint }
        }
      >
        {banners.map((banner) => (
          <StatusBanner key={banner.icon} {...banner} />
        ))}
        {isReadOnlyHelpOpen && (
          <Sheet title={t('readOnlyHelp.title')} onClose={() => setIsReadOnlyHelpOpen(false)}>
            <Text color="secondary">{t('readOnlyHelp.message')}</Text>
          </Sheet>
        )}
      </View>
      <CoveredInset edge="top" isCovered={!!firstBanner}>
        {children}
      </CoveredInset>
    </>
  );
}
