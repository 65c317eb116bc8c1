import type { ReactElement } from 'react';

import type { Member, Role } from '@suindara/shared/schemas/member';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirm } from '../../hooks/useConfirm';
import { useMember } from '../../hooks/useMember';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { syncNow } from '../../store/sync-thunks';
import { RoleSheet } from './RoleSheet';

interface ChangeRoleSheetProps {
  member: Member;
  onClose: () => void;
}

export function ChangeRoleSheet({ member, onClose }: ChangeRoleSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const dispatch = useAppDispatch();
  const api = useSessionApi();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { navigate } = useAppNavigation();
  const isSelf = useMember().id === member.id;

  const confirmSelfDemotion = (): Promise<boolean> =>
    confirm({
      title: t('selfDemotion.title'),
      message: t('selfDemotion.message'),
      confirmLabel: t('changeRole'),
      isDestructive: true,
    });

  async function changeRole(role: Role): Promise<void> {
    if (role === member.role) return onClose();
    if (isSelf && !(await confirmSelfDemotion())) return;
    await api.members.changeRole(member.id, role);
    await dispatch(syncNow());
    onClose();
    if (isSelf) navigate('More');
    showSnackbar(t('roleChanged', { name: member.name, role: t(`common:roles.${role}`) }));
  }

  return (
    <RoleSheet
      title={t('changeRole')}
      subtitle={member.name}
      defaultRole={member.role}
      submitLabel={t('common:actions.save')}
      onSubmit={changeRole}
      onClose={onClose}
    />
  );
}
