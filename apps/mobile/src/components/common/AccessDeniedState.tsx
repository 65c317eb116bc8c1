import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { AgendaButton } from './AgendaButton';
import { EmptyState } from './EmptyState';

export function AccessDeniedState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="lock-outline" title={t('accessDenied.title')} hint={t('accessDenied.hint')}>
      <AgendaButton />
    </EmptyState>
  );
}
