import type { ReactElement } from 'react';

import { needsRescheduling } from '@suindara/shared/rules/order-status';

import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useMember } from '../../../hooks/useMember';
import { useTranslation } from '../../../hooks/useTranslation';
import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { OrderOfficeNotices } from '../../orders/OrderOfficeNotices';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { OrderFacts } from './OrderFacts';
import { OrderHeader } from './OrderHeader';
import { RetainedOrderBanner } from './RetainedOrderBanner';

/** Notices and facts. During the work, a phone keeps the facts in the header's sheet instead. */
export function OrderOverview(): ReactElement {
  const { t } = useTranslation('execution');
  const isDesktop = useIsDesktop();
  const isShortWindow = useIsShortWindow();
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const isReadOnly = useIsReadOnly(order);
  const isAssignee = useMember().id === order.technicianId;
  const canRecordAttempt =
    isAssignee && !isReadOnly && order.status === 'scheduled' && !needsRescheduling(order);
  const { address } = order.completionSnapshot ?? order;
  const lastAttempt = order.visitAttempts.at(-1);
  return (
    <>
      {isShortWindow && <OrderHeader order={{ ...order, address }} isFixed={false} />}
      <RetainedOrderBanner />
      {(order.status === 'cancelled' || !!order.deletedAt) && (
        <Banner
          tone={isEditable ? 'warning' : 'neutral'}
          icon="cancel"
          title={t(isEditable ? 'order.cancelledWhileStarted' : 'order.cancelled')}
          message={order.cancellationReason ?? undefined}
        />
      )}
      {lastAttempt && needsRescheduling(order) && (
        <Banner
          tone="warning"
          title={t(`attempt.reasons.${lastAttempt.reason}`)}
          message={t('attempt.waiting')}
        />
      )}
      <OrderOfficeNotices order={order} />
      {isDesktop || !isEditable ? (
        <Card>
          <OrderFacts />
        </Card>
      ) : (
        !!order.notes && (
          <Banner icon="note-text-outline" title={t('details.officeNotes')} message={order.notes} />
        )
      )}
      {canRecordAttempt && (
        <Button
          tone="warning"
          icon="calendar-remove-outline"
          label={t('attempt.action')}
          onPress={() => openEditor('attempt')}
        />
      )}
    </>
  );
}
