import type { ReactElement } from 'react';

import { redeemInviteSchema } from '@suindara/shared/schemas/account';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppForm } from '../../hooks/useAppForm';
import { useTranslation } from '../../hooks/useTranslation';
import { joinCompany } from '../../store/session-thunks';
import { CODE_TEXT_STYLE } from '../../theme/typography';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';

export function JoinCompanySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'setup' });
  const dispatch = useAppDispatch();
  const form = useAppForm({
    schema: redeemInviteSchema,
    defaultValues: { code: '', memberName: '' },
    onSubmit: (values) => dispatch(joinCompany(values)),
  });

  return (
    <FormSheet form={form} title={t('join')} submitLabel={t('joinSubmit')} onClose={onClose}>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('inviteCode')}
        hint={t('inviteCodeHint')}
        style={CODE_TEXT_STYLE}
      />
      <TextField
        control={form.control}
        name="memberName"
        kind="name"
        autoComplete="name"
        label={t('memberName')}
      />
    </FormSheet>
  );
}
