import { type ReactElement, useState } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { usePermission } from '../../hooks/usePermission';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRowReader } from '../../hooks/useRowReader';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { ActionMenu, type MenuItem } from '../common/ActionMenu';
import { CancelOrderSheet } from './CancelOrderSheet';
import type { ManagedOrder } from './managed-order';
import { MoveOrderSheet } from './MoveOrderSheet';
import { useUpdateSchedule } from './useUpdateSchedule';
import { buildRepeatParams } from './visit-form';

interface OrderActionsMenuProps {
  order: ManagedOrder;
  /** Listed first, for every role. */
  extraItems?: (MenuItem | false)[];
  onDeleted?: () => void;
}

/** The office's actions on an order. Renders nothing when no item applies. */
export function OrderActionsMenu({
  order,
  extraItems = [],
  onDeleted,
}: OrderActionsMenuProps): ReactElement | null {
  const { t } = useTranslation(['orders', 'common']);
  const canSchedule = usePermission('scheduleOrders');
  const disabledReason = useReadOnlyReason();
  const rows = useRowReader();
  const { navigate } = useAppNavigation();
  const { deleteRow } = useRowWriter('serviceOrders');
  const updateSchedule = useUpdateSchedule();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [openSheet, setOpenSheet] = useState<'move' | 'cancel' | null>(null);

  const number = formatOrderNumber(order);
  const closeSheet = (): void => setOpenSheet(null);

  async function reactivateOrder(): Promise<void> {
    await updateSchedule(order.id, { cancelledAt: null, cancellationReason: null });
    showSnackbar(t('actions.reactivated'));
  }

  async function deleteOrder(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('actions.deleteTitle', { number }),
      message: t('actions.deleteMessage', { client: rows.getRow('clients', order.clientId)?.name }),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRow(order.id);
    onDeleted?.();
    showSnackbar(t('actions.deleted'));
  }

  const isOpen = isOpenOrder(order);
  const repeatItem: MenuItem = {
    label: t('actions.repeat'),
    icon: 'calendar-plus',
    onPress: () => navigate('OrderEdit', buildRepeatParams(order)),
  };
  const editItems: (MenuItem | false)[] = [
    isOpen && {
      label: t('edit.title'),
      icon: 'pencil-outline',
      onPress: () => navigate('OrderEdit', { orderId: order.id }),
    },
    isOpen && {
      label: t('actions.move'),
      icon: 'calendar-account-outline',
      onPress: () => setOpenSheet('move'),
    },
    isOpen
      ? { label: t('actions.cancel'), icon: 'cancel', onPress: () => setOpenSheet('cancel') }
      : { label: t('actions.reactivate'), icon: 'restore', onPress: reactivateOrder },
    {
      label: t('actions.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deleteOrder,
    },
  ];
  const officeItems = order.status === 'completed' ? [repeatItem] : editItems;
  const items = [
    ...extraItems,
    ...officeItems.map((item) => canSchedule && item && { ...item, disabledReason }),
  ];
  if (!items.some(Boolean)) return null;

  return (
    <>
      <ActionMenu
        label={t('actions.menu', { number })}
        title={t('common:orderNumber', { number })}
        items={items}
      />
      {openSheet === 'move' && <MoveOrderSheet order={order} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelOrderSheet order={order} onClose={closeSheet} />}
    </>
  );
}
