import type { ReactElement } from 'react';

import { CardScreen } from '../../components/auth/CardScreen';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { useTranslation } from '../../hooks/useTranslation';

/** Over plain HTTP, browsers have no Web Locks, service workers or `crypto.randomUUID`. */
export function InsecureContextScreen(): ReactElement {
  const { t } = useTranslation('navigation', { keyPrefix: 'insecureAddress' });
  return <CardScreen title={t('title')} subtitle={t('hint')} links={<LanguageSwitch />} />;
}
