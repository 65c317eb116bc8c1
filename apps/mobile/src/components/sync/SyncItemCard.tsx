import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useTranslation } from '../../hooks/useTranslation';
import { translateErrorCode } from '../../i18n/translate-error';
import { discardUpload, retryUpload } from '../../store/media-thunks';
import type { SyncItem } from '../../store/sync-items';
import { discardOperation, retryOperation } from '../../store/sync-thunks';
import type { Tone } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import type { IconName } from '../../types/icon';
import { ActionMenu, type MenuItem } from '../common/ActionMenu';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { getChangeKind } from './get-change-kind';

const APPEARANCE_BY_STATE: Record<SyncItem['state'], { tone: Tone; icon: IconName }> = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  deferred: { tone: 'warning', icon: 'pause-circle-outline' },
  superseded: { tone: 'warning', icon: 'swap-horizontal' },
  rejected: { tone: 'error', icon: 'close-circle-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function SyncItemCard({ item }: { item: SyncItem }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const formatInstant = useFormatInstant();
  const { navigate } = useAppNavigation();
  const { state, subject, isHeld } = item;
  const { orderId } = subject;

  const change = t(`changes.${getChangeKind(item)}`);
  const isDeletion = item.kind === 'operation' && item.operation.op === 'delete';
  const title = isDeletion ? t('deletion', { change }) : change;
  const description = [
    subject.orderNumber && t('common:orderNumber', { number: subject.orderNumber }),
    subject.name,
  ]
    .filter(Boolean)
    .join(' · ');

  const removeItem = (): Promise<void> =>
    dispatch(item.kind === 'upload' ? discardUpload(item.mediaKey) : discardOperation(item.id));

  const retryAction: MenuItem = {
    label: t('common:actions.retry'),
    icon: 'refresh',
    onPress: () =>
      dispatch(item.kind === 'upload' ? retryUpload(item.mediaKey) : retryOperation(item.id)),
  };
  const discardAction: MenuItem = {
    label: t('common:actions.discard'),
    icon: 'delete-outline',
    async onPress() {
      const isConfirmed = await confirm({
        title: t('discard.title', { change: title }),
        message: [description, t(isHeld ? 'discard.heldMessage' : 'discard.message')]
          .filter(Boolean)
          .join('\n\n'),
        confirmLabel: t('common:actions.discard'),
        isDestructive: true,
      });
      if (isConfirmed) await removeItem();
    },
  };

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          {!!description && (
            <Text variant="small" color="secondary">
              {description}
            </Text>
          )}
          <View style={styles.status}>
            <Tag {...APPEARANCE_BY_STATE[state]} label={t(`states.${state}`)} />
            <Text variant="caption" color="secondary">
              {formatInstant(item.createdAt)}
            </Text>
          </View>
        </View>
        {(state === 'pending' || state === 'deferred') && (
          <View style={styles.menu}>
            <ActionMenu
              title={title}
              items={[retryAction, { ...discardAction, isDestructive: true }]}
            />
          </View>
        )}
      </View>
      {state !== 'pending' && (
        <Text variant="small">
          {translateErrorCode(item.lastError)}
          {isHeld && ` ${t('held')}`}
        </Text>
      )}
      {state === 'superseded' && (
        <ButtonRow>
          <Button label={t('common:actions.dismiss')} onPress={removeItem} />
          {orderId && (
            <Button
              variant="tonal"
              label={t('openOrder')}
              onPress={() => navigate('OrderDetail', { orderId })}
            />
          )}
        </ButtonRow>
      )}
      {(state === 'rejected' || state === 'failed') && (
        <ButtonRow>
          <Button tone="error" {...discardAction} />
          <Button variant="tonal" {...retryAction} />
        </ButtonRow>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row' },
  texts: { flex: 1, gap: spacing.xxs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
  menu: { marginTop: -spacing.md, marginRight: -spacing.md },
}));
