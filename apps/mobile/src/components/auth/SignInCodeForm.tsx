import type { ReactElement } from 'react';
import { View } from 'react-native';

import { verifyCodeSchema } from '@suindara/shared/schemas/account';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppForm } from '../../hooks/useAppForm';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { completeSignIn } from '../../store/session-thunks';
import { CODE_TEXT_STYLE } from '../../theme/typography';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Form } from '../common/form/Form';
import { SubmitAction } from '../common/form/SubmitAction';
import { TextField } from '../common/form/TextField';
import { Text } from '../common/Text';

interface SignInCodeFormProps {
  email: string;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function SignInCodeForm({
  email,
  onResend,
  onChangeEmail,
}: SignInCodeFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { api } = useServices();

  const form = useAppForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: async (values) => dispatch(completeSignIn(await api.auth.verifyCode(values))),
  });

  async function resendCode(): Promise<void> {
    await onResend();
    form.reset();
    showSnackbar(t('codeResent'));
  }

  return (
    <Form form={form}>
      <View>
        <Text color="secondary" align="center">
          {t('codeSentTo')}
        </Text>
        <Text variant="bodyStrong" align="center">
          {email}
        </Text>
      </View>
      <TextField
        control={form.control}
        name="code"
        kind="integer"
        label={t('code')}
        hint={t('codeHint')}
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        style={CODE_TEXT_STYLE}
      />
      <SubmitAction form={form} submitLabel={t('signIn')} />
      <ButtonRow>
        <Button variant="text" label={t('resendCode')} onPress={resendCode} />
        <Button variant="text" label={t('changeEmail')} onPress={onChangeEmail} />
      </ButtonRow>
    </Form>
  );
}
