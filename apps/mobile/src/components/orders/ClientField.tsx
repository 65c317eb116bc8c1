import { type ReactElement, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Client } from '@suindara/shared/schemas/client';

import { useRow } from '../../hooks/useRow';
import { useRowReader } from '../../hooks/useRowReader';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { ClientSheet } from '../clients/ClientSheet';
import { EmptyState } from '../common/EmptyState';
import { useAppFormContext } from '../common/form/form-context';
import { SelectField } from '../common/form/SelectField';
import type { VisitFormValues } from './visit-form';

/** Picks or creates the client of a visit, and fills in that client's main address. */
export function ClientField(): ReactElement {
  const { t } = useTranslation('orders');
  const { control, setValue } = useAppFormContext<VisitFormValues>();
  const rows = useRowReader();
  const clients = useRows('clients');
  const selectedClient = useRow('clients', useWatch({ control, name: 'clientId' }));
  const deletedClient = selectedClient?.deletedAt ? selectedClient : undefined;
  const [newClientName, setNewClientName] = useState<string | null>(null);
  const options = useMemo(
    () =>
      (deletedClient ? [deletedClient, ...clients] : clients).map(({ id, name, address }) => ({
        value: id,
        label: name,
        description: address,
      })),
    [clients, deletedClient],
  );

  function selectClient(client: Pick<Client, 'id' | 'address'> | undefined): void {
    if (!client) return;
    const changeOptions = { shouldDirty: true, shouldValidate: true };
    setValue('clientId', client.id, changeOptions);
    setValue('clientSiteId', null, changeOptions);
    setValue('address', client.address, changeOptions);
  }

  return (
    <>
      <SelectField
        control={control}
        name="clientId"
        label={t('fields.client')}
        options={options}
        createAction={{ label: t('fields.newClient'), onPress: setNewClientName }}
        emptyState={<EmptyState icon="account-group-outline" title={t('fields.noClients')} />}
        onChange={(clientId) => selectClient(rows.getRow('clients', clientId))}
      />
      {newClientName !== null && (
        <ClientSheet
          initialName={newClientName}
          onSaved={selectClient}
          onClose={() => setNewClientName(null)}
        />
      )}
    </>
  );
}
