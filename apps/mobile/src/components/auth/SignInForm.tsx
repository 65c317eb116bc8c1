import { type ReactElement, useState } from 'react';

import { requestCodeSchema } from '@suindara/shared/schemas/account';

import { useAppForm } from '../../hooks/useAppForm';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Form } from '../common/form/Form';
import { SubmitAction } from '../common/form/SubmitAction';
import { TextField } from '../common/form/TextField';
import { SignInCodeForm } from './SignInCodeForm';

const emailFormSchema = requestCodeSchema.pick({ email: true });

/** Asks for the e-mail address, and then for the code that was sent to it. */
export function SignInForm({ defaultEmail = '' }: { defaultEmail?: string }): ReactElement {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const { api } = useServices();
  const [recipient, setRecipient] = useState<string | null>(null);

  async function requestCode(email: string): Promise<void> {
    await api.auth.requestCode({ email, locale });
    setRecipient(email);
  }

  const form = useAppForm({
    schema: emailFormSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => requestCode(email),
  });

  if (recipient) {
    return (
      <SignInCodeForm
        email={recipient}
        onResend={() => requestCode(recipient)}
        onChangeEmail={() => setRecipient(null)}
      />
    );
  }
  return (
    <Form form={form}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email')}
        hint={t('emailHint')}
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitAction form={form} submitLabel={t('sendCode')} />
    </Form>
  );
}
