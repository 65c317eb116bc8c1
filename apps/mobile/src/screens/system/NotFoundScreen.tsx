import type { ReactElement } from 'react';

import { AgendaButton } from '../../components/common/AgendaButton';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { useTranslation } from '../../hooks/useTranslation';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  return (
    <Screen title={t('common:appName')}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        hint={t('notFound.hint')}
      >
        <AgendaButton />
      </EmptyState>
    </Screen>
  );
}
