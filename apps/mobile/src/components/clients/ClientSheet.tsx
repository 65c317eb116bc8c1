import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatTaxId, isValidTaxId } from '@suindara/shared/formats/tax-id';
import { type Client, clientFieldsSchema } from '@suindara/shared/schemas/client';

import { useAppForm } from '../../hooks/useAppForm';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRows } from '../../hooks/useRows';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';
import { AddressFields } from './AddressFields';
import { ContactChannelFields } from './ContactChannelFields';

const clientFormSchema = clientFieldsSchema.omit({ contacts: true });

interface ClientSheetProps {
  /** Absent for a new client. */
  client?: Client;
  initialName?: string;
  onSaved?: (client: Pick<Client, 'id' | 'address'>) => void;
  onClose: () => void;
}

export function ClientSheet({
  client,
  initialName = '',
  onSaved,
  onClose,
}: ClientSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { saveRow } = useRowWriter('clients');
  const readOnlyReason = useReadOnlyReason();
  const form = useAppForm({
    schema: clientFormSchema,
    defaultValues: client ?? {
      name: initialName,
      document: null,
      phone: null,
      email: null,
      address: '',
      accessNotes: null,
      notes: null,
    },
    async onSubmit(fields) {
      const id = await saveRow(client?.id, {
        ...fields,
        document: fields.document && formatTaxId(fields.document),
      });
      onClose();
      onSaved?.({ id, address: fields.address });
    },
  });
  const { control } = form;

  const clients = useRows('clients');
  const taxId = formatTaxId(useWatch({ control, name: 'document' }) ?? '');
  const duplicate = isValidTaxId(taxId)
    ? clients.find(({ id, document }) => document === taxId && id !== client?.id)
    : undefined;

  return (
    <FormSheet
      form={form}
      title={t(client ? 'editClient' : 'newClient')}
      disabledReason={readOnlyReason}
      onClose={onClose}
    >
      <TextField control={control} name="name" kind="name" label={t('fields.name')} />
      <TextField
        control={control}
        name="document"
        kind="taxId"
        label={t('fields.document')}
        warning={duplicate && t('duplicateTaxId', { name: duplicate.name })}
        isOptional
      />
      <ContactChannelFields />
      <AddressFields />
      <TextField control={control} name="notes" label={t('fields.notes')} isOptional multiline />
    </FormSheet>
  );
}
