import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import type { Client } from '@suindara/shared/schemas/client';

import { useClientRows } from '../../hooks/useClientRows';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRow } from '../../hooks/useRow';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { DeferredMount } from '../common/DeferredMount';
import { EmptyState } from '../common/EmptyState';
import { PrimaryAction } from '../common/PrimaryAction';
import { Screen } from '../common/Screen';
import { ActivityTrend } from '../documents/ActivityTrend';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';
import { ClientDetailsCard } from './ClientDetailsCard';
import { ClientOrders } from './ClientOrders';
import { ClientSheet } from './ClientSheet';
import { ContactsSection } from './ContactsSection';
import { PlansSection } from './PlansSection';
import { RowMenu } from './RowMenu';
import { SitesSection } from './SitesSection';

const MIN_COLUMN_WIDTH = 380;

interface ClientPaneProps {
  clientId: string;
  onDeleted: () => void;
}

/** The client page, as a screen of its own or beside the list. */
export function ClientPane({ clientId, onDeleted }: ClientPaneProps): ReactElement {
  const { t } = useTranslation('clients');
  const openOrderForm = useOpenOrderForm();
  const isDesktop = useIsDesktop();
  const { deleteRow } = useRowWriter('clients');
  const readOnlyReason = useReadOnlyReason();
  const client = useRow('clients', clientId);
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

  const scheduleAction = { label: t('scheduleOrder'), onPress: () => openOrderForm({ clientId }) };
  return (
    <Screen
      title={client.name}
      width={isDesktop ? 'wide' : 'form'}
      addAction={isDesktop ? scheduleAction : undefined}
      footer={
        !isDesktop && (
          <PrimaryAction icon="plus" disabledReason={readOnlyReason} {...scheduleAction} />
        )
      }
      actions={
        <RowMenu
          name={client.name}
          deletePrompt={{ message: t('deleteMessage') }}
          onEdit={() => setIsEditing(true)}
          onDelete={() => deleteRow(clientId).then(onDeleted)}
        />
      }
    >
      <ClientDetailsCard client={client} onEdit={() => setIsEditing(true)} />
      <DeferredMount isDeferred={!isDesktop}>
        <ClientSections client={client} />
      </DeferredMount>
      {isEditing && <ClientSheet client={client} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

const ClientSections = memo(function ClientSections({ client }: { client: Client }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const columnStyle = [styles.stack, isDesktop && styles.column];
  return (
    <>
      <View style={[styles.stack, isDesktop && styles.columns]}>
        <View style={columnStyle}>
          <ClientOrders clientId={client.id} />
        </View>
        <View style={columnStyle}>
          <PlansSection client={client} />
          <SitesSection client={client} />
          <ContactsSection client={client} />
        </View>
      </View>
      <ActivityTrends clientId={client.id} />
    </>
  );
});

/** One per address. They are costly and below the fold, so they mount after the first paint. */
function ActivityTrends({ clientId }: { clientId: string }): ReactElement[] | null {
  const sites = useDeferredValue(useClientRows('clientSites', clientId), null);
  if (!sites) return null;
  return [null, ...sites.map((site) => site.id)].map((clientSiteId) => (
    <ActivityTrend key={clientSiteId} clientId={clientId} clientSiteId={clientSiteId} />
  ));
}

const useStyles = createStyles(({ spacing }) => ({
  stack: { gap: spacing.lg },
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xxl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH },
}));
