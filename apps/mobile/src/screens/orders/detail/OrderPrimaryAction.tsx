import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listMissingFinishRequirements } from '@suindara/shared/rules/finish-requirements';

import { PrimaryAction } from '../../../components/common/PrimaryAction';
import { useEditorActions } from '../../../components/execution/editors/editor-context';
import { useExecution } from '../../../components/execution/execution-context';
import { useOrderWriter } from '../../../components/execution/useOrderWriter';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useIsDesktop } from '../../../hooks/useIsDesktop';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { createStyles } from '../../../theme/create-styles';

/** The next step of the order: Start service, then Finish, then Documents. */
export function OrderPrimaryAction(): ReactElement | null {
  const { t } = useTranslation(['execution', 'common']);
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { navigate } = useAppNavigation();
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const { startOrder } = useOrderWriter(order.id);
  const disabledReason = useIsReadOnly(order) ? t('common:readOnlyReason') : null;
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
    <View style={isDesktop ? styles.desktopBar : styles.phoneBar}>
      <PrimaryAction {...getAction()} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  phoneBar: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  desktopBar: { paddingHorizontal: spacing.xxl, paddingTop: spacing.sm, paddingBottom: spacing.lg },
}));
