import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from './Button';

/** The exit from a screen that has nothing to show. */
export function AgendaButton(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return <Button label={t('goToAgenda')} onPress={() => navigate('Agenda')} />;
}
