import type { ReactElement } from 'react';

import type { Client } from '@suindara/shared/schemas/client';

import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DetailItem } from '../common/DetailItem';
import { useContactActions } from './useContactActions';

export function ClientSummaryCard({ client }: { client: Client }): ReactElement {
  const contactActions = useContactActions(client);
  return (
    <Card>
      <DetailItem icon="map-marker-outline" value={client.address} />
      {client.phone && <DetailItem icon="phone-outline" value={client.phone} />}
      {client.email && <DetailItem icon="email-outline" value={client.email} />}
      {client.notes && <DetailItem icon="note-text-outline" value={client.notes} />}
      {contactActions.length > 0 && (
        <ChipRow>
          {contactActions.map(({ label, icon, onPress }) => (
            <Chip key={label} label={label} icon={icon} onPress={onPress} />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}
