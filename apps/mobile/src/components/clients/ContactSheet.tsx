import type { ReactElement } from 'react';

import { type Client, clientContactSchema } from '@suindara/shared/schemas/client';

import { useAppForm } from '../../hooks/useAppForm';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';
import { ContactChannelFields } from './ContactChannelFields';

interface ContactSheetProps {
  client: Client;
  /** The length of `client.contacts` adds a contact. */
  contactIndex: number;
  onClose: () => void;
}

export function ContactSheet({ client, contactIndex, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { saveRow } = useRowWriter('clients');
  const readOnlyReason = useReadOnlyReason();
  const contact = client.contacts[contactIndex];
  const form = useAppForm({
    schema: clientContactSchema,
    defaultValues: contact ?? { name: '', jobTitle: null, phone: null, email: null },
    async onSubmit(fields) {
      const contacts = [...client.contacts];
      contacts.splice(contactIndex, 1, fields);
      await saveRow(client.id, { contacts });
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t(contact ? 'contacts.edit' : 'contacts.add')}
      subtitle={client.name}
      disabledReason={readOnlyReason}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" kind="name" label={t('fields.name')} />
      <TextField control={form.control} name="jobTitle" label={t('contacts.jobTitle')} isOptional />
      <ContactChannelFields />
    </FormSheet>
  );
}
