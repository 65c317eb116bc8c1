import type { ReactElement } from 'react';

import { hasErrorCode } from '@suindara/shared/api/api-error';

import { useTranslation } from '../../hooks/useTranslation';
import { translateError } from '../../i18n/translate-error';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isUnreachable = hasErrorCode(error, 'unreachable');
  return (
    <EmptyState
      icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isUnreachable ? 'primary' : 'error'}
      title={title ?? t('loadFailed')}
      hint={translateError(error)}
      action={onRetry && { label: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
