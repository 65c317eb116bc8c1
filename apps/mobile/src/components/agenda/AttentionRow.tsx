import type { ReactElement } from 'react';

import { getMissedVisitKind } from '@suindara/shared/rules/follow-up';
import { OPEN_ORDER_STATUSES } from '@suindara/shared/rules/order-status';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRows } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/**
 * Links to the follow-up list while it has urgent items. Warranties and cleanings are not
 * counted, because finding them would load the whole history at startup.
 */
export function AttentionRow(): ReactElement | null {
  const { t } = useTranslation('agenda');
  const today = useToday();
  const { navigate } = useAppNavigation();
  const { summaries } = useOrderSummaries({ toDate: today, statuses: OPEN_ORDER_STATUSES });
  const { size: count } = new Set([
    ...useRows('heldWork').map(({ orderId }) => orderId),
    ...summaries.filter((summary) => getMissedVisitKind(summary, today)).map(({ id }) => id),
  ]);
  if (count === 0) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<Icon name="bell-alert-outline" color="warning" />}
        title={t('attention', { count })}
        onPress={() => navigate('FollowUp')}
      />
    </RowGroup>
  );
}
