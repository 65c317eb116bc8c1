import type { ReactElement } from 'react';

import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { FieldRow } from '../../common/form/FieldRow';
import { TextField } from '../../common/form/TextField';
import { BatchExpiryField } from './BatchExpiryField';

/** `namePrefix` is the path of the object that holds `batch` and `batchExpiry`, with its dot. */
export function BatchFields({ namePrefix = '' }: { namePrefix?: string }): ReactElement {
  const { t } = useTranslation('execution');
  const today = useToday();
  return (
    <FieldRow>
      <TextField name={`${namePrefix}batch`} kind="code" label={t('products.batch')} />
      <BatchExpiryField name={`${namePrefix}batchExpiry`} applicationDate={today} />
    </FieldRow>
  );
}
