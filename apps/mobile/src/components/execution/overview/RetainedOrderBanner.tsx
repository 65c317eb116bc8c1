import type { ReactElement } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';

import { useAppDispatch } from '../../../hooks/useAppDispatch';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useConfirm } from '../../../hooks/useConfirm';
import { useOrder } from '../../../hooks/useOrder';
import { useTranslation } from '../../../hooks/useTranslation';
import { dismissReassignedOrder } from '../../../store/sync-thunks';
import { Banner } from '../../common/Banner';
import { useExecution } from '../execution-context';

/** Explains why the device keeps an order that the server no longer sends to it. */
export function RetainedOrderBanner(): ReactElement | null {
  const { t } = useTranslation(['execution', 'common']);
  const { navigate } = useAppNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { order } = useExecution();
  const { isReassigned, isMissingOnServer } = useOrder(order.id);
  if (isMissingOnServer) return <Banner tone="warning" message={t('order.missingOnServer')} />;
  if (!isReassigned) return null;

  async function dismissOrder(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('order.dismissTitle', { number: formatOrderNumber(order) }),
      message: t('order.dismissMessage'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(dismissReassignedOrder(order.id));
    navigate('Agenda');
  }

  return (
    <Banner
      tone="warning"
      message={t('order.reassigned')}
      action={{ label: t('order.dismiss'), onPress: dismissOrder }}
    />
  );
}
