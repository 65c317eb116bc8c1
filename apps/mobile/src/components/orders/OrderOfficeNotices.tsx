import type { ReactElement } from 'react';

import { isHeldWorkEmpty } from '@suindara/shared/rules/held-work-content';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useAppSelector } from '../../hooks/useAppSelector';
import { usePermission } from '../../hooks/usePermission';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { selectWorkingSet } from '../../store/session-selectors';
import { Banner } from '../common/Banner';
import { HeldWorkBanner } from './HeldWorkBanner';
import { WarrantyReturnBanner } from './WarrantyReturnBanner';

/** What the office must know about an order. Renders nothing for a technician. */
export function OrderOfficeNotices({ order }: { order: ServiceOrder }): ReactElement | null {
  const { t } = useTranslation('orders');
  const isOffice = usePermission('scheduleOrders');
  const technician = useRow('members', order.technicianId);
  const heldWorkById = useAppSelector((state) => selectWorkingSet(state).tables.heldWork);
  if (!isOffice) return null;

  const heldWorkRows = [...heldWorkById.values()].filter(
    (row) => row.orderId === order.id && !isHeldWorkEmpty(row),
  );
  return (
    <>
      {order.completionConflicts.map((conflict) => (
        <Banner
          key={conflict}
          tone="warning"
          title={t(`conflicts.${conflict}`)}
          message={t('conflicts.message', { name: technician?.name })}
        />
      ))}
      {heldWorkRows.map((heldWork) => (
        <HeldWorkBanner key={heldWork.id} heldWork={heldWork} />
      ))}
      {order.parentOrderId && <WarrantyReturnBanner parentOrderId={order.parentOrderId} />}
    </>
  );
}
