import type { TextInputProps } from 'react-native';

import { isValidPhone } from '@suindara/shared/formats/phone';
import { formatTaxId, isValidTaxId } from '@suindara/shared/formats/tax-id';

import { i18n } from '../../../i18n/i18n';

export type TextKind =
  'text' | 'name' | 'email' | 'phone' | 'taxId' | 'code' | 'integer' | 'decimal';

interface TextBehavior {
  keyboardProps?: TextInputProps;
  normalizeText?: (text: string) => string;
  getWarning?: (text: string) => string | false;
}

const CODE_KEYBOARD: TextInputProps = { autoCapitalize: 'characters', autoCorrect: false };

export const TEXT_KINDS: Record<TextKind, TextBehavior> = {
  text: {},
  name: { keyboardProps: { autoCapitalize: 'words', autoCorrect: false } },
  email: { keyboardProps: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false } },
  phone: {
    keyboardProps: { inputMode: 'tel' },
    getWarning: (text) => !isValidPhone(text) && i18n.t('validation:phoneWarning'),
  },
  taxId: {
    // A CNPJ may contain letters, so the keyboard is not numeric.
    keyboardProps: CODE_KEYBOARD,
    normalizeText: formatTaxId,
    getWarning: (text) => !isValidTaxId(text) && i18n.t('validation:taxIdWarning'),
  },
  code: { keyboardProps: CODE_KEYBOARD },
  integer: { keyboardProps: { inputMode: 'numeric' } },
  decimal: { keyboardProps: { inputMode: 'decimal' } },
};
