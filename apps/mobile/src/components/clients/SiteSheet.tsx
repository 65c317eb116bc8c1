import type { ReactElement } from 'react';

import {
  type Client,
  type ClientSite,
  clientSiteFieldsSchema,
} from '@suindara/shared/schemas/client';

import { useAppForm } from '../../hooks/useAppForm';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { FormSheet } from '../common/form/FormSheet';
import { TextField } from '../common/form/TextField';
import { AddressFields } from './AddressFields';

interface SiteSheetProps {
  client: Client;
  /** Absent for a new site. */
  site?: ClientSite;
  onClose: () => void;
}

export function SiteSheet({ client, site, onClose }: SiteSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { saveRow } = useRowWriter('clientSites');
  const readOnlyReason = useReadOnlyReason();
  const form = useAppForm({
    schema: clientSiteFieldsSchema,
    defaultValues: site ?? { clientId: client.id, name: '', address: '', accessNotes: null },
    onSubmit: (fields) => saveRow(site?.id, fields).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={t(site ? 'sites.edit' : 'sites.add')}
      subtitle={client.name}
      disabledReason={readOnlyReason}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('fields.name')}
        hint={t('sites.nameHint')}
      />
      <AddressFields />
    </FormSheet>
  );
}
