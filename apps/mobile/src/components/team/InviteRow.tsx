import type { ReactElement } from 'react';

import type { Invite } from '@suindara/shared/schemas/account';

import { useConfirm } from '../../hooks/useConfirm';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

interface InviteRowProps {
  invite: Invite;
  onPress: () => void;
  onRevoked: () => Promise<void>;
}

export function InviteRow({
  invite: { code, role, expiresAt },
  onPress,
  onRevoked,
}: InviteRowProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const api = useSessionApi();
  const confirm = useConfirm();
  const formatInstant = useFormatInstant();

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('revoke.title', { code }),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.invites.revokeInvite(code);
    await onRevoked();
  }

  return (
    <ListRow
      icon="ticket-confirmation-outline"
      title={code}
      description={t('invite.summary', {
        role: t(`common:roles.${role}`),
        date: formatInstant(expiresAt, 'date'),
      })}
      actions={
        <IconButton
          icon="delete-outline"
          label={t('revoke.label', { code })}
          onPress={revokeInvite}
        />
      }
      onPress={onPress}
    />
  );
}
