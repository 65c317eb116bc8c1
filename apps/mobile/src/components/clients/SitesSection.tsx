import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client, ClientSite } from '@suindara/shared/schemas/client';

import { useClientRows } from '../../hooks/useClientRows';
import { ListRow } from '../common/ListRow';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import { EditableSection } from './EditableSection';
import { RowMenu } from './RowMenu';
import { SiteSheet } from './SiteSheet';
import { useClientRowActions } from './useClientRowActions';

export function SitesSection({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const openOrderForm = useOpenOrderForm();
  const { deleteRow, disabledReason } = useClientRowActions('clientSites');
  const sites = useClientRows('clientSites', client.id);
  const [editor, setEditor] = useState<{ site?: ClientSite } | null>(null);

  function describeAddress({ address, accessNotes }: Client | ClientSite): string {
    return accessNotes ? `${address}\n${t('sites.access', { accessNotes })}` : address;
  }

  return (
    <>
      <EditableSection
        title={t('sites.title')}
        addLabel={t('sites.add')}
        onAdd={() => setEditor({})}
      >
        <ListRow
          icon="home-outline"
          title={t('sites.main')}
          description={describeAddress(client)}
        />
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
                    disabledReason,
                    onPress: () => openOrderForm({ clientId: client.id, clientSiteId: site.id }),
                  },
                ]}
                deletePrompt={{
                  title: t('deleteTitle', { name: site.name }),
                  message: t('sites.deleteMessage'),
                  confirmLabel: t('common:actions.delete'),
                }}
                disabledReason={disabledReason}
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
