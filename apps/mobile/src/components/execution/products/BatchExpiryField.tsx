import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { isBatchExpired, normalizeBatchExpiry } from '@suindara/shared/formats/batch-expiry';
import { batchExpirySchema } from '@suindara/shared/schemas/fields';

import { useTranslation } from '../../../hooks/useTranslation';
import { TextField } from '../../common/form/TextField';

interface BatchExpiryFieldProps {
  name: string;
  /** The date on which the batch is applied. */
  applicationDate: string;
}

/** Only additions at the end are rewritten, so that deleting or fixing a digit keeps the cursor. */
function maskBatchExpiry(text: string, previousText: string): string {
  return text.startsWith(previousText) || !text.includes('/') ? normalizeBatchExpiry(text) : text;
}

export function BatchExpiryField({ name, applicationDate }: BatchExpiryFieldProps): ReactElement {
  const { t } = useTranslation('execution');
  const batchExpiry = batchExpirySchema.safeParse(useWatch({ name })).data;
  return (
    <TextField
      name={name}
      kind="integer"
      label={t('products.batchExpiry')}
      placeholder={t('products.batchExpiryFormat')}
      maskText={maskBatchExpiry}
      normalizeText={normalizeBatchExpiry}
      warning={
        !!batchExpiry && isBatchExpired(batchExpiry, applicationDate) && t('products.batchExpired')
      }
    />
  );
}
