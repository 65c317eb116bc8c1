import type { ReactElement } from 'react';

import { useLocale } from '../../hooks/useLocale';
import { useTranslation } from '../../hooks/useTranslation';
import { usePreferences } from '../../providers/PreferencesProvider';
import { Button } from '../common/Button';

/** Offers the other language, under its own name. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  const { updatePreferences } = usePreferences();
  const locale = useLocale() === 'en' ? 'pt-BR' : 'en';
  return (
    <Button
      variant="text"
      icon="web"
      label={t(`languages.${locale}`)}
      onPress={() => updatePreferences({ locale })}
    />
  );
}
