import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function NoResultsState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="magnify" title={t('noResults.title')} hint={t('noResults.hint')} />;
}
