import type { ReactElement } from 'react';

import { getCurrentRevision } from '@suindara/shared/rules/corrections';
import { documentReferenceSchema } from '@suindara/shared/schemas/document';

import { OrderLoader } from '../../components/orders/OrderLoader';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';
import { OrderDocuments } from './OrderDocuments';

export function DocumentsScreen({ route: { params } }: ScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation('documents');
  // A URL can hold any text.
  const { shape } = documentReferenceSchema;
  const type = shape.type.safeParse(params.type).data ?? 'certificate';
  const revision = shape.revision.safeParse(params.revision).data ?? Infinity;
  return (
    <OrderLoader orderId={params.orderId} title={t('title')}>
      {(order) => (
        <OrderDocuments
          storedOrder={order}
          type={type}
          revision={Math.min(revision, getCurrentRevision(order))}
        />
      )}
    </OrderLoader>
  );
}
