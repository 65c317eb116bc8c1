import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useClientRows } from '../../hooks/useClientRows';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { useAppFormContext } from '../common/form/form-context';
import { SelectField } from '../common/form/SelectField';
import type { VisitFormValues } from './visit-form';

/** Picks among the client's addresses. Renders nothing for a client that has only one. */
export function SiteField(): ReactElement | null {
  const { t } = useTranslation('orders');
  const { control, setValue } = useAppFormContext<VisitFormValues>();
  const clientId = useWatch({ control, name: 'clientId' });
  const client = useRow('clients', clientId);
  const sites = useClientRows('clientSites', clientId);
  if (!client || sites.length === 0) return null;

  const options = [
    { value: null, label: t('fields.mainAddress'), description: client.address },
    ...sites.map(({ id, name, address }) => ({ value: id, label: name, description: address })),
  ];

  function fillAddress(siteId: string | null): void {
    const address = options.find(({ value }) => value === siteId)?.description ?? '';
    setValue('address', address, { shouldValidate: true });
  }

  return (
    <SelectField
      control={control}
      name="clientSiteId"
      label={t('fields.site')}
      options={options}
      onChange={fillAddress}
    />
  );
}
