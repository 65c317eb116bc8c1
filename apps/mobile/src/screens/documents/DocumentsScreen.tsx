import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentRevision } from '@suindara/shared/rules/corrections';
import { documentReferenceSchema } from '@suindara/shared/schemas/document';

import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { useOrder } from '../../hooks/useOrder';
import type { ScreenProps } from '../../types/routes';
import { OrderDocuments } from './OrderDocuments';

export function DocumentsScreen({ route: { params } }: ScreenProps<'Documents'>): ReactElement {
  const { t } = useTranslation('documents');
  const { order, isLoading } = useOrder(params.orderId);

  if (!order) {
    return (
      <Screen title={t('title')}>
        {isLoading ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="file-question-outline"
            title={t('orderNotFound.title')}
            hint={t('orderNotFound.hint')}
          />
        )}
      </Screen>
    );
  }

  // A URL can hold any text.
  const { shape } = documentReferenceSchema;
  const type = shape.type.safeParse(params.type).data ?? 'certificate';
  const revision = shape.revision.safeParse(params.revision).data ?? Infinity;
  return (
    <OrderDocuments
      storedOrder={order}
      type={type}
      revision={Math.min(revision, getCurrentRevision(order))}
    />
  );
}
