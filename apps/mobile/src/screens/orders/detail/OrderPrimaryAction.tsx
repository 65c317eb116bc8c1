import type { ComponentProps, ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { listMissingFinishRequirements } from '@suindara/shared/rules/finish-requirements';

import { PrimaryAction } from '../../../components/common/PrimaryAction';
import { useEditorActions } from '../../../components/execution/editors/editor-context';
import { useExecution } from '../../../components/execution/execution-context';
import { useStartOrder } from '../../../components/execution/useStartOrder';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useReadOnlyReason } from '../../../hooks/useReadOnlyReason';
import { useTranslation } from '../../../hooks/useTranslation';

/** The next step of the order: Start service, then Finish, then Documents. */
export function OrderPrimaryAction({ style }: { style: ViewStyle }): ReactElement | null {
  const { t } = useTranslation('execution');
  const { navigate } = useAppNavigation();
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const startOrder = useStartOrder(order);
  const disabledReason = useReadOnlyReason(order);
  if (order.status === 'cancelled' && !isEditable) return null;

  function getAction(): ComponentProps<typeof PrimaryAction> {
    if (order.finishedAt) {
      return {
        icon: 'file-certificate-outline',
        label: t('order.documents'),
        onPress: () => navigate('Documents', { orderId: order.id }),
      };
    }
    if (!order.startedAt)
      return { icon: 'play', label: t('order.start'), disabledReason, onPress: startOrder };
    const tone = listMissingFinishRequirements(order).length === 0 ? 'success' : 'primary';
    return {
      icon: 'check',
      tone,
      label: t('order.finish'),
      disabledReason,
      onPress: () => openEditor('finish'),
    };
  }

  return (
    <View style={style}>
      <PrimaryAction {...getAction()} />
    </View>
  );
}
