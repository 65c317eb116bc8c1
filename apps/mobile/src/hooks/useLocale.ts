import { useTranslation } from 'react-i18next';

import type { Locale } from '@suindara/shared/schemas/company';

/** The language of the interface. Documents use the company's `documentLocale` instead. */
export function useLocale(): Locale {
  return useTranslation().i18n.language === 'pt-BR' ? 'pt-BR' : 'en';
}
