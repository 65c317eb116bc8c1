import type { ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { Text } from '../common/Text';
import { countWorkload } from './summary-groups';

export function WorkloadCount({ summaries }: { summaries: OrderSummary[] }): ReactElement {
  const { t } = useTranslation('orders');
  return (
    <Text variant="small" color="secondary">
      {t('count', { count: countWorkload(summaries) })}
    </Text>
  );
}
