import {
  type DocumentLanguage,
  getDocumentLanguage,
} from '@suindara/shared/documents/texts/document-texts';

import { useLocale } from '../../hooks/useLocale';

/** The documents' vocabulary in the interface language, so a screen names a field as the PDF does. */
export function useDocumentLanguage(): DocumentLanguage {
  return getDocumentLanguage(useLocale());
}
