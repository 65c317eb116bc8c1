import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { TextField } from '../common/form/TextField';

/** The `phone` and `email` fields of the enclosing form. */
export function ContactChannelFields(): ReactElement {
  const { t } = useTranslation('clients');
  return (
    <>
      <TextField name="phone" kind="phone" label={t('fields.phone')} isOptional />
      <TextField name="email" kind="email" label={t('fields.email')} isOptional />
    </>
  );
}
