import { use } from 'react';

import type { Locale } from '@suindara/shared/schemas/company';

import { LocaleContext } from '../providers/LocaleProvider';

/** The language of the interface. Documents use the company's `documentLocale` instead. */
export function useLocale(): Locale {
  return use(LocaleContext);
}
