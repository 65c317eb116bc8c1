import { type ReactElement, useCallback, useState } from 'react';

import type { Invite } from '@suindara/shared/schemas/account';
import type { Member, Role } from '@suindara/shared/schemas/member';

import { ErrorState } from '../../components/common/ErrorState';
import { ListRow } from '../../components/common/ListRow';
import { LoadingState } from '../../components/common/LoadingState';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { ChangeRoleSheet } from '../../components/team/ChangeRoleSheet';
import { InviteRow } from '../../components/team/InviteRow';
import { InviteSheet } from '../../components/team/InviteSheet';
import { MemberRow } from '../../components/team/MemberRow';
import { RemoveMemberSheet } from '../../components/team/RemoveMemberSheet';
import { RoleSheet } from '../../components/team/RoleSheet';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRows } from '../../hooks/useRows';
import { useServerData } from '../../hooks/useServerData';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useTranslation } from '../../hooks/useTranslation';

type OpenSheet =
  | { name: 'newInvite' }
  | { name: 'invite'; invite: Invite }
  | { name: 'changeRole' | 'removal'; member: Member };

export function TeamScreen(): ReactElement {
  const { t } = useTranslation('team');
  const api = useSessionApi();
  const readOnlyReason = useReadOnlyReason();
  const offlineReason = useOfflineReason();
  const members = useRows('members');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  const loadTeam = useCallback(async () => {
    const [memberList, inviteList] = await Promise.all([
      api.members.listActiveMembers(),
      api.invites.listOpenInvites(),
    ]);
    return { ...memberList, ...inviteList };
  }, [api]);
  // A member who arrives by sync has used an invite and has an address to show.
  const { data: team, error, reload } = useServerData(loadTeam, members.length);

  async function createInvite(role: Role): Promise<void> {
    setSheet({ name: 'invite', invite: await api.invites.createInvite(role) });
    await reload();
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <PrimaryAction
          icon="account-plus-outline"
          label={t('invite.action')}
          disabledReason={readOnlyReason ?? offlineReason}
          onPress={() => setSheet({ name: 'newInvite' })}
        />
      }
    >
      <Section title={t('members', { count: members.length })}>
        <RowGroup>
          {members.map((member) => (
            <MemberRow
              key={member.id}
              member={member}
              email={team?.members.find(({ id }) => id === member.id)?.email}
              onChangeRole={() => setSheet({ name: 'changeRole', member })}
              onRemove={() => setSheet({ name: 'removal', member })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('openInvites')}>
        {!team && (error ? <ErrorState error={error} onRetry={reload} /> : <LoadingState />)}
        {team && (
          <RowGroup>
            {team.invites.length === 0 && (
              <ListRow
                icon="ticket-confirmation-outline"
                tone="neutral"
                title={t('noInvites')}
                description={t('noInvitesHint')}
              />
            )}
            {team.invites.map((invite) => (
              <InviteRow
                key={invite.code}
                invite={invite}
                onPress={() => setSheet({ name: 'invite', invite })}
                onRevoked={reload}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      {sheet?.name === 'newInvite' && (
        <RoleSheet
          title={t('invite.roleTitle')}
          subtitle={t('invite.roleHint')}
          defaultRole="technician"
          submitLabel={t('invite.create')}
          onSubmit={createInvite}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'invite' && <InviteSheet invite={sheet.invite} onClose={closeSheet} />}
      {sheet?.name === 'changeRole' && (
        <ChangeRoleSheet member={sheet.member} onClose={closeSheet} />
      )}
      {sheet?.name === 'removal' && (
        <RemoveMemberSheet member={sheet.member} onClose={closeSheet} />
      )}
    </Screen>
  );
}
