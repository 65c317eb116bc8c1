import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { EmptyState } from './EmptyState';

export function NoResultsState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" title={t('noResults.title')} hint={t('noResults.hint')} />;
}
