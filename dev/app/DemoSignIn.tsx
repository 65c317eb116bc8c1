import type { ReactElement } from 'react';

import { Avatar } from '@suindara/mobile/src/components/common/Avatar';
import { ListRow } from '@suindara/mobile/src/components/common/ListRow';
import { RowGroup } from '@suindara/mobile/src/components/common/RowGroup';
import { Section } from '@suindara/mobile/src/components/common/Section';
import { useAppDispatch } from '@suindara/mobile/src/hooks/useAppDispatch';
import { useServices } from '@suindara/mobile/src/hooks/useServices';
import { i18n } from '@suindara/mobile/src/i18n/i18n';
import { completeSignIn } from '@suindara/mobile/src/store/session-thunks';
import type { SendRequest } from '@suindara/shared/api/http';
import type { SignInResponse } from '@suindara/shared/schemas/account';

import { listDemoLogins } from '../demo/demo-logins';
import { useDevTexts } from './useDevTexts';

interface DemoSignInProps {
  sendRequest: SendRequest;
  inboxUrl: string;
}

/** One-tap sign-in for each demo member. */
export function DemoSignIn({ sendRequest, inboxUrl }: DemoSignInProps): ReactElement {
  const texts = useDevTexts();
  const dispatch = useAppDispatch();
  const { links } = useServices();

  async function signInAsUser(email: string): Promise<void> {
    const response = await sendRequest<SignInResponse>({
      method: 'POST',
      url: '/dev/sign-in',
      data: { email },
    });
    await dispatch(completeSignIn(response));
  }

  return (
    <Section title={texts.demoAccounts} description={texts.developmentOnly}>
      <RowGroup>
        {listDemoLogins().map(({ key, name, role, email, companyName }) => (
          <ListRow
            key={key}
            leading={<Avatar name={name} />}
            title={name}
            description={`${i18n.t(`roles.${role}`)} · ${companyName}`}
            onPress={() => signInAsUser(email)}
          />
        ))}
        <ListRow
          icon="inbox-outline"
          tone="neutral"
          title={texts.inbox}
          description={texts.inboxHint}
          onPress={() => links.openUrl(inboxUrl)}
        />
      </RowGroup>
    </Section>
  );
}
