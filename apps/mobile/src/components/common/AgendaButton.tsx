import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from './Button';

/** The exit from a screen that has nothing to show. */
export function AgendaButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return <Button label={t('goToAgenda')} onPress={() => navigate('Agenda')} />;
}
