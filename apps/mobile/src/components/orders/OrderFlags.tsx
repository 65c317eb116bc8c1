import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getMissedVisitKind } from '@suindara/shared/rules/follow-up';
import { isOrderVisible } from '@suindara/shared/rules/visibility';

import { useMember } from '../../hooks/useMember';
import { usePermission } from '../../hooks/usePermission';
import { useRows } from '../../hooks/useRows';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { createStyles } from '../../theme/create-styles';
import { Tag } from '../common/Tag';
import { ORDER_FLAG_APPEARANCE, type OrderFlag } from './order-flag-appearance';

/** What the status alone does not say about an order. */
export function OrderFlags({ summary }: { summary: OrderSummary }): ReactElement | null {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const today = useToday();
  const member = useMember();
  const isOffice = usePermission('scheduleOrders');
  const heldWorkRows = useRows('heldWork');
  const candidateFlags: (OrderFlag | false)[] = [
    getMissedVisitKind(summary, today) ?? false,
    !isOrderVisible(member, summary) && 'reassigned',
    isOffice && summary.completionConflicts.length > 0 && 'conflict',
    heldWorkRows.some(({ orderId }) => orderId === summary.id) && 'heldWork',
    summary.parentOrderId !== null && 'warrantyReturn',
    summary.servicePlanId !== null && 'recurring',
  ];
  const flags = candidateFlags.filter((flag) => flag !== false);
  if (flags.length === 0) return null;

  return (
    <View style={styles.flags}>
      {flags.map((flag) => (
        <Tag key={flag} {...ORDER_FLAG_APPEARANCE[flag]} label={t(`flags.${flag}`)} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
}));
