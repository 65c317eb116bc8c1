import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Locale } from '@suindara/shared/schemas/company';

export const LocaleContext = createContext<Locale>('en');

/** Follows i18next's language once for the whole tree. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { language } = useTranslation().i18n;
  return <LocaleContext value={language === 'pt-BR' ? 'pt-BR' : 'en'}>{children}</LocaleContext>;
}
