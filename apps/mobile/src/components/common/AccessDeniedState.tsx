import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { EmptyState } from './EmptyState';

export function AccessDeniedState(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('accessDenied.title')}
      hint={t('accessDenied.hint')}
      action={{ label: t('goToAgenda'), onPress: () => navigate('Agenda') }}
    />
  );
}
