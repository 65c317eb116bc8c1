import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@suindara/shared/schemas/client';

import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DetailItem } from '../common/DetailItem';
import { useContactActions } from './useContactActions';

interface ClientSummaryCardProps {
  client: Client;
  onEdit: () => void;
}

export function ClientSummaryCard({ client, onEdit }: ClientSummaryCardProps): ReactElement {
  const { t } = useTranslation('common');
  const contactActions = useContactActions(client);
  return (
    <Card>
      <DetailItem icon="map-marker-outline" value={client.address} />
      {client.phone && <DetailItem icon="phone-outline" value={client.phone} />}
      {client.email && <DetailItem icon="email-outline" value={client.email} />}
      {client.notes && <DetailItem icon="note-text-outline" value={client.notes} />}

      <ChipRow>
        {contactActions.map(({ label, icon, onPress }) => (
          <Chip key={label} label={label} icon={icon} onPress={onPress} />
        ))}
        <Chip label={t('actions.edit')} icon="pencil-outline" onPress={onEdit} />
      </ChipRow>
    </Card>
  );
}
