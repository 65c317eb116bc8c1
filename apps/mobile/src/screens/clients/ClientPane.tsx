import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { ClientSheet } from '../../components/clients/ClientSheet';
import { ClientSummaryCard } from '../../components/clients/ClientSummaryCard';
import { ContactsSection } from '../../components/clients/ContactsSection';
import { OrderRowsSection } from '../../components/clients/OrderRowsSection';
import { PlansSection } from '../../components/clients/PlansSection';
import { RowMenu } from '../../components/clients/RowMenu';
import { SitesSection } from '../../components/clients/SitesSection';
import { useClientRowActions } from '../../components/clients/useClientRowActions';
import { WarrantiesSection } from '../../components/clients/WarrantiesSection';
import { EmptyState } from '../../components/common/EmptyState';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { Screen } from '../../components/common/Screen';
import { ActivityTrend } from '../../components/documents/ActivityTrend';
import { useOpenOrderForm } from '../../components/orders/useOpenOrderForm';
import { useClientRows } from '../../hooks/useClientRows';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRow } from '../../hooks/useRow';
import { useToday } from '../../hooks/useToday';
import type { OrderSummary } from '../../storage/order-summary';

interface ClientPaneProps {
  clientId: string;
  onDeleted: () => void;
}

/** The client page, as a screen of its own or beside the list. */
export function ClientPane({ clientId, onDeleted }: ClientPaneProps): ReactElement {
  const { t } = useTranslation(['clients', 'common']);
  const openOrderForm = useOpenOrderForm();
  const isDesktop = useIsDesktop();
  const { deleteRow, disabledReason } = useClientRowActions('clients');
  const today = useToday();
  const client = useRow('clients', clientId);
  const sites = useClientRows('clientSites', clientId);
  const { summaries } = useOrderSummaries({ clientId, newestFirst: true });
  const [isEditing, setIsEditing] = useState(false);

  if (!client || client.deletedAt) {
    return (
      <Screen title={client?.name ?? t('title')}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t('notFound.title')}
          hint={t('notFound.hint')}
        />
      </Screen>
    );
  }

  const { name } = client;
  const scheduleAction = { label: t('scheduleOrder'), onPress: () => openOrderForm({ clientId }) };
  const isUpcoming = (summary: OrderSummary): boolean =>
    isOpenOrder(summary) && summary.scheduledDate >= today;
  return (
    <Screen
      title={name}
      subtitle={client.document ?? undefined}
      addAction={isDesktop ? scheduleAction : undefined}
      footer={
        !isDesktop && (
          <PrimaryAction icon="plus" disabledReason={disabledReason} {...scheduleAction} />
        )
      }
      actions={
        <RowMenu
          name={name}
          deletePrompt={{
            title: t('deleteTitle', { name }),
            message: t('deleteMessage'),
            confirmLabel: t('common:actions.delete'),
          }}
          disabledReason={disabledReason}
          onEdit={() => setIsEditing(true)}
          onDelete={() => deleteRow(clientId).then(onDeleted)}
        />
      }
    >
      <ClientSummaryCard client={client} onEdit={() => setIsEditing(true)} />
      <OrderRowsSection
        title={t('nextVisit')}
        summaries={summaries.filter(isUpcoming).reverse()}
        initialCount={1}
      />
      <WarrantiesSection summaries={summaries} />
      <PlansSection client={client} />
      <OrderRowsSection
        title={t('history.title')}
        summaries={summaries.filter((summary) => !isUpcoming(summary))}
        initialCount={5}
      />
      {[null, ...sites.map((site) => site.id)].map((clientSiteId) => (
        <ActivityTrend key={clientSiteId} clientId={clientId} clientSiteId={clientSiteId} />
      ))}
      <SitesSection client={client} />
      <ContactsSection client={client} />
      {isEditing && <ClientSheet client={client} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}
