// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Locale } from '@suindara/shared/schemas/company';

import en from './en/namespaces';
import ptBR from './pt-BR/namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function getDeviceLocale(): Locale {
  return getLocales()[0].languageCode === 'pt' ? 'pt-BR' : 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, 'pt-BR': ptBR },
  lng: getDeviceLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
