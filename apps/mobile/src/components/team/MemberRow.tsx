import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Member } from '@suindara/shared/schemas/member';

import { useIsLastAdmin } from '../../hooks/useIsLastAdmin';
import { useMember } from '../../hooks/useMember';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { ActionMenu } from '../common/ActionMenu';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { Tag } from '../common/Tag';

const ROLE_APPEARANCE = {
  admin: { tone: 'primary', icon: 'shield-account-outline' },
  attendant: { tone: 'neutral', icon: 'headset' },
  technician: { tone: 'neutral', icon: 'account-hard-hat-outline' },
} as const;

interface MemberRowProps {
  member: Member;
  /** Addresses are not synced to devices, so it is absent while offline. */
  email?: string;
  onChangeRole: () => void;
  onRemove: () => void;
}

export function MemberRow({ member, email, onChangeRole, onRemove }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const styles = useStyles();
  const offlineReason = useOfflineReason();
  const disabledReason = useIsLastAdmin(member) ? t('lastAdmin') : offlineReason;
  const { name, role } = member;
  const isSelf = useMember().id === member.id;

  return (
    <ListRow
      role="group"
      aria-label={name}
      leading={<Avatar name={name} />}
      title={isSelf ? t('self', { name }) : name}
      description={email}
      actions={
        <ActionMenu
          label={t('memberOptions', { name })}
          title={name}
          items={[
            {
              label: t('changeRole'),
              icon: 'account-switch-outline',
              disabledReason,
              onPress: onChangeRole,
            },
            {
              label: t('removal.action'),
              icon: 'account-remove-outline',
              isDestructive: true,
              disabledReason,
              onPress: onRemove,
            },
          ]}
        />
      }
    >
      <View style={styles.role}>
        <Tag {...ROLE_APPEARANCE[role]} label={t(`common:roles.${role}`)} />
      </View>
    </ListRow>
  );
}

const useStyles = createStyles(({ spacing }) => ({ role: { marginTop: spacing.xs } }));
