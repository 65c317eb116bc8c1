import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { isBatchExpired } from '@suindara/shared/formats/batch-expiry';
import type { ProductApplication } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { EntryRow } from '../EntryRow';
import { useFormatApplication } from './useFormatApplication';

interface ProductRowProps {
  application: ProductApplication;
  applicationDate: string;
  isEditable: boolean;
}

export const ProductRow = memo(function ProductRow({
  application,
  applicationDate,
  isEditable,
}: ProductRowProps): ReactElement {
  const { t } = useTranslation('execution');
  const formatApplication = useFormatApplication();
  const { productSnapshot, batch, batchExpiry } = application;
  return (
    <EntryRow kind="product" row={application} name={productSnapshot.name} isEditable={isEditable}>
      <Text variant="small">{formatApplication(application)}</Text>
      <Text variant="small" color="secondary">
        {t('products.batchSummary', { batch, batchExpiry })}
      </Text>
      {isBatchExpired(batchExpiry, applicationDate) && (
        <Tag tone="warning" icon="alert-outline" label={t('products.batchExpired')} />
      )}
    </EntryRow>
  );
}, isDeepEqual);
