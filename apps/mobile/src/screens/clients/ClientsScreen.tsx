import { type ReactElement, useCallback, useState } from 'react';

import { ClientListPane } from '../../components/clients/ClientListPane';
import { ClientPane } from '../../components/clients/ClientPane';
import { ClientSheet } from '../../components/clients/ClientSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { SplitView } from '../../components/common/SplitView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import type { ScreenProps } from '../../types/routes';

export function ClientsScreen({ route }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation('clients');
  const { navigate, setParams } = useAppNavigation<'Clients'>();
  const isDesktop = useIsDesktop();
  const hasClients = useRows('clients').length > 0;
  const [isCreating, setIsCreating] = useState(false);
  const selectedId = isDesktop ? route.params?.clientId : undefined;

  const openClient = useCallback(
    (clientId: string) =>
      isDesktop ? setParams({ clientId }) : navigate('ClientDetail', { clientId }),
    [isDesktop, navigate, setParams],
  );
  const list = (
    <ClientListPane
      selectedId={selectedId}
      onSelect={openClient}
      onCreate={() => setIsCreating(true)}
    />
  );
  const detail = selectedId ? (
    <ClientPane
      key={selectedId}
      clientId={selectedId}
      onDeleted={() => setParams({ clientId: undefined })}
    />
  ) : (
    <EmptyState
      icon="card-account-details-outline"
      title={t('noSelection.title')}
      hint={t('noSelection.hint')}
    />
  );

  return (
    <>
      {hasClients ? <SplitView list={list} detail={detail} /> : list}
      {isCreating && (
        <ClientSheet onSaved={({ id }) => openClient(id)} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
