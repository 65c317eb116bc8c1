import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { TextField } from '../common/form/TextField';

/** The `address` and `accessNotes` fields of the enclosing form. */
export function AddressFields(): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <>
      <TextField name="address" label={t('fields.address')} hint={t('addressHint')} />
      <TextField
        name="accessNotes"
        label={t('fields.accessNotes')}
        hint={t('accessNotesHint')}
        isOptional
        multiline
      />
    </>
  );
}
