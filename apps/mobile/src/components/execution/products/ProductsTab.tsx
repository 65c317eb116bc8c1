import type { ReactElement } from 'react';

import { isCompletedOrder } from '@suindara/shared/rules/order-status';
import { getExecutionDate } from '@suindara/shared/rules/warranty';

import { useToday } from '../../../hooks/useToday';
import { useTranslation } from '../../../hooks/useTranslation';
import { Button } from '../../common/Button';
import { RowGroup } from '../../common/RowGroup';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { RepeatVisitCard } from '../repeat/RepeatVisitCard';
import { TabEmptyState } from '../TabEmptyState';
import { TabScrollView } from '../TabScrollView';
import { ProductRow } from './ProductRow';

export function ProductsTab(): ReactElement {
  const { t } = useTranslation('execution');
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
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
          <ProductRow
            key={application.id}
            application={application}
            applicationDate={applicationDate}
            isEditable={isEditable}
          />
        ))}
      </RowGroup>
      {isEditable && addButton}
    </TabScrollView>
  );
}
