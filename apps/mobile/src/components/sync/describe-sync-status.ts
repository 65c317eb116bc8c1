import type { TFunction } from 'i18next';

import type { SyncStatus } from '../../store/sync-status';
import type { Tone } from '../../theme/colors';
import type { IconName } from '../../types/icon';

const APPEARANCE_BY_PHASE = {
  failed: { tone: 'error', icon: 'cloud-alert-outline' },
  offline: { tone: 'neutral', icon: 'cloud-off-outline' },
  paused: { tone: 'warning', icon: 'cloud-clock-outline' },
  superseded: { tone: 'warning', icon: 'swap-horizontal' },
  sending: { tone: 'primary', icon: 'cloud-upload-outline' },
  downloading: { tone: 'primary', icon: 'cloud-download-outline' },
  synced: { tone: 'success', icon: 'cloud-check-outline' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;

type SyncPhase = keyof typeof APPEARANCE_BY_PHASE;

interface SyncDescription {
  phase: SyncPhase;
  tone: Tone;
  icon: IconName;
  title: string;
  /** One line, which always includes the pending count when there is one. */
  summary: string;
}

function countFailures(status: SyncStatus): number {
  return status.rejectedCount + status.failedUploadCount;
}

/** The condition that matters most to the user, when several hold at once. */
export function getSyncPhase(status: SyncStatus): SyncPhase {
  if (countFailures(status) > 0) return 'failed';
  if (!status.isOnline || status.errorCode === 'unreachable') return 'offline';
  if (status.errorCode || status.storageErrorCode || status.deferredCount > 0) return 'paused';
  if (status.supersededCount > 0) return 'superseded';
  if (status.pendingCount > 0) return 'sending';
  return status.historyProgress ? 'downloading' : 'synced';
}

export function describeSyncStatus(status: SyncStatus, t: TFunction<'sync'>): SyncDescription {
  const phase = getSyncPhase(status);
  const { pendingCount, historyProgress } = status;
  const title = t(`phases.${phase}`, {
    count: phase === 'failed' ? countFailures(status) : status.supersededCount,
  });
  const summaryParts = [
    phase === 'failed' && !status.isOnline && t('phases.offline'),
    title,
    pendingCount > 0 && t('pendingCount', { count: pendingCount }),
    phase === 'downloading' &&
      historyProgress?.totalCount &&
      t('historyCount', { ...historyProgress }),
  ];
  return {
    ...APPEARANCE_BY_PHASE[phase],
    phase,
    title,
    summary: summaryParts.filter(Boolean).join(' · '),
  };
}
