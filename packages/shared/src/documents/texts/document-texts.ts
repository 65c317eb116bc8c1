import type { Locale } from '../../schemas/company';
import { EN_TEXTS } from './en';
import { type DocumentTexts, PT_BR_TEXTS } from './pt-br';

export interface DocumentLanguage {
  locale: Locale;
  texts: DocumentTexts;
}

const TEXTS_BY_LOCALE: Record<Locale, DocumentTexts> = { 'pt-BR': PT_BR_TEXTS, en: EN_TEXTS };

export function getDocumentLanguage(locale: Locale): DocumentLanguage {
  return { locale, texts: TEXTS_BY_LOCALE[locale] };
}
