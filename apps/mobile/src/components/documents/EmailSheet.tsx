import type { ReactElement } from 'react';

import { documentMailSchema, type DocumentReference } from '@suindara/shared/schemas/document';

import { useAppForm } from '../../hooks/useAppForm';
import { useRow } from '../../hooks/useRow';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';

const recipientSchema = documentMailSchema.pick({ email: true });

interface EmailSheetProps {
  reference: DocumentReference;
  clientId: string;
  onClose: () => void;
}

export function EmailSheet({ reference, clientId, onClose }: EmailSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const api = useSessionApi();
  const showSnackbar = useSnackbar();
  const client = useRow('clients', clientId);
  const contacts = client ? [client, ...client.contacts] : [];
  const knownEmails = [...new Set(contacts.flatMap(({ email }) => email ?? []))];
  const form = useAppForm({
    schema: recipientSchema,
    defaultValues: { email: knownEmails[0] ?? '' },
    async onSubmit({ email }) {
      await api.documents.emailDocument(reference, email);
      onClose();
      showSnackbar(t('email.sent', { email }));
    },
  });
  return (
    <FormSheet form={form} title={t('email.title')} submitLabel={t('email.send')} onClose={onClose}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email.recipient')}
        hint={t('email.hint')}
      />
      {knownEmails.length > 1 && (
        <ChipRow>
          {knownEmails.map((email) => (
            <Chip key={email} label={email} onPress={() => form.reset({ email })} />
          ))}
        </ChipRow>
      )}
    </FormSheet>
  );
}
