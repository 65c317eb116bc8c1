import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientList } from '../../components/clients/ClientList';
import { ClientSheet } from '../../components/clients/ClientSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SearchBar } from '../../components/common/SearchBar';
import { SplitView } from '../../components/common/SplitView';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useRows } from '../../hooks/useRows';
import type { ScreenProps } from '../../types/routes';
import { ClientPane } from './ClientPane';

export function ClientsScreen({ route }: ScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation('clients');
  const { navigate, setParams } = useAppNavigation<'Clients'>();
  const isDesktop = useIsDesktop();
  const clientCount = useRows('clients').length;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [isCreating, setIsCreating] = useState(false);
  const selectedId = isDesktop ? route.params?.clientId : undefined;

  const openClient = useCallback(
    (clientId: string) =>
      isDesktop ? setParams({ clientId }) : navigate('ClientDetail', { clientId }),
    [isDesktop, navigate, setParams],
  );
  const importAction = {
    label: t('import.title'),
    icon: 'file-upload-outline',
    onPress: () => navigate('ClientImport'),
  } as const;

  return (
    <>
      <SplitView
        list={
          <Screen
            title={t('title')}
            subtitle={clientCount > 0 ? t('clientCount', { count: clientCount }) : undefined}
            actions={clientCount > 0 && <IconButton {...importAction} />}
            addAction={{ label: t('newClient'), onPress: () => setIsCreating(true) }}
            toolbar={
              clientCount > 0 && (
                <SearchBar value={query} onChangeText={setQuery} placeholder={t('search')} />
              )
            }
            isScrollable={false}
          >
            {clientCount > 0 ? (
              <ClientList query={deferredQuery} selectedId={selectedId} onSelect={openClient} />
            ) : (
              <EmptyState
                icon="account-multiple-outline"
                title={t('empty.title')}
                hint={t('empty.hint')}
                action={importAction}
              />
            )}
          </Screen>
        }
        detail={
          selectedId ? (
            <ClientPane
              key={selectedId}
              clientId={selectedId}
              onDeleted={() => setParams({ clientId: undefined })}
            />
          ) : (
            <EmptyState
              icon="card-account-details-outline"
              tone="neutral"
              title={t('noSelection.title')}
              hint={t('noSelection.hint')}
            />
          )
        }
      />
      {isCreating && (
        <ClientSheet onSaved={({ id }) => openClient(id)} onClose={() => setIsCreating(false)} />
      )}
    </>
  );
}
