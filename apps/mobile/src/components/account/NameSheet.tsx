import type { ReactElement } from 'react';

import { updateAccountSchema } from '@suindara/shared/schemas/account';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppForm } from '../../hooks/useAppForm';
import { useMember } from '../../hooks/useMember';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useTranslation } from '../../hooks/useTranslation';
import { syncNow } from '../../store/sync-thunks';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const api = useSessionApi();
  const offlineReason = useOfflineReason();
  const { name } = useMember();
  const form = useAppForm({
    schema: updateAccountSchema,
    defaultValues: { name },
    async onSubmit(values) {
      await api.account.updateAccount(values);
      await dispatch(syncNow());
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t('editName')} disabledReason={offlineReason} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('name')}
        hint={t('nameHint')}
      />
    </FormSheet>
  );
}
