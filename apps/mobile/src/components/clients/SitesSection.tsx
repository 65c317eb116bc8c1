import { type ReactElement, useState } from 'react';

import type { Client, ClientSite } from '@suindara/shared/schemas/client';

import { useClientRows } from '../../hooks/useClientRows';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import { EditableSection } from './EditableSection';
import { RowMenu } from './RowMenu';
import { SiteSheet } from './SiteSheet';

export function SitesSection({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation('clients');
  const openOrderForm = useOpenOrderForm();
  const { deleteRow } = useRowWriter('clientSites');
  const sites = useClientRows('clientSites', client.id);
  const [editor, setEditor] = useState<{ site?: ClientSite } | null>(null);

  function describeAddress({ address, accessNotes }: ClientSite): string {
    return accessNotes ? `${address}\n${t('sites.access', { accessNotes })}` : address;
  }

  return (
    <>
      <EditableSection
        title={t('sites.title')}
        addLabel={t('sites.add')}
        emptyHint={t('sites.emptyHint')}
        onAdd={() => setEditor({})}
      >
        {sites.map((site) => (
          <ListRow
            key={site.id}
            icon="office-building-marker-outline"
            title={site.name}
            description={describeAddress(site)}
            actions={
              <RowMenu
                name={site.name}
                leadingItems={[
                  {
                    label: t('scheduleOrder'),
                    icon: 'calendar-plus',
                    onPress: () => openOrderForm({ clientId: client.id, clientSiteId: site.id }),
                  },
                ]}
                deletePrompt={{ message: t('sites.deleteMessage') }}
                onEdit={() => setEditor({ site })}
                onDelete={() => deleteRow(site.id)}
              />
            }
          />
        ))}
      </EditableSection>
      {editor && <SiteSheet client={client} site={editor.site} onClose={() => setEditor(null)} />}
    </>
  );
}
