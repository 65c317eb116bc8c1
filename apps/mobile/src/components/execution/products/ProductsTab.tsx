import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBatchExpired } from '@suindara/shared/formats/batch-expiry';
import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import { getExecutionDate } from '@suindara/shared/rules/warranty';

import { useToday } from '../../../hooks/useToday';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/RowGroup';
import { Tag } from '../../common/Tag';
import { Text } from '../../common/Text';
import { useEditorActions } from '../editors/editor-context';
import { EntryRow } from '../EntryRow';
import { useExecution } from '../execution-context';
import { RepeatVisitCard } from '../repeat/RepeatVisitCard';
import { TabEmptyState } from '../TabEmptyState';
import { TabScrollView } from '../TabScrollView';
import { useDescribeUse } from './useDescribeUse';

export function ProductsTab(): ReactElement {
  const { t } = useTranslation('execution');
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const describeUse = useDescribeUse();
  const today = useToday();
  const applicationDate = isCompletedOrder(order) ? getExecutionDate(order) : today;
  const addButton = (
    <Button icon="plus" label={t('products.add')} onPress={() => openEditor('product')} />
  );

  if (order.productApplications.length === 0) {
    return (
      <TabScrollView>
        {isEditable && <RepeatVisitCard />}
        <TabEmptyState tab="products" title={t('products.empty')} hint={t('products.emptyHint')}>
          {addButton}
        </TabEmptyState>
      </TabScrollView>
    );
  }

  return (
    <TabScrollView>
      <RowGroup>
        {order.productApplications.map((application) => (
          <EntryRow
            key={application.id}
            kind="product"
            rowId={application.id}
            name={application.productSnapshot.name}
          >
            <Text variant="small">{describeUse(application)}</Text>
            <Text variant="small" color="secondary">
              {t('products.batchSummary', {
                batch: application.batch,
                batchExpiry: application.batchExpiry,
              })}
            </Text>
            {isBatchExpired(application.batchExpiry, applicationDate) && (
              <Tag tone="warning" icon="alert-outline" label={t('products.batchExpired')} />
            )}
          </EntryRow>
        ))}
      </RowGroup>
      {isEditable && addButton}
    </TabScrollView>
  );
}
