import { memo, type ReactElement, useState } from 'react';

import type { Client } from '@suindara/shared/schemas/client';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClientSearch } from '../../hooks/useClientSearch';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { List } from '../common/List';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';
import { Screen } from '../common/Screen';
import { SearchBar } from '../common/SearchBar';
import { Toolbar } from '../common/Toolbar';

interface SelectionProps {
  selectedId: string | undefined;
  onSelect: (clientId: string) => void;
}

export function ClientListPane({
  onCreate,
  ...selectionProps
}: SelectionProps & { onCreate: () => void }): ReactElement {
  const { t } = useTranslation('clients');
  const { navigate } = useAppNavigation();
  const clientCount = useRows('clients').length;
  const screenProps = {
    title: t('title'),
    addAction: { label: t('newClient'), onPress: onCreate },
  };
  const importAction = {
    label: t('import.title'),
    icon: 'file-upload-outline',
    onPress: () => navigate('ClientImport'),
  } as const;

  if (clientCount === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon="account-multiple-outline"
          title={t('empty.title')}
          hint={t('empty.hint')}
          action={importAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      subtitle={t('clientCount', { count: clientCount })}
      actions={<IconButton {...importAction} />}
      isScrollable={false}
      isContentDeferred
    >
      <ClientSearch {...selectionProps} />
    </Screen>
  );
}

/** Holds the query below the Screen, so that a keystroke does not render the screen's frame. */
function ClientSearch({ selectedId, onSelect }: SelectionProps): ReactElement {
  const { t } = useTranslation('clients');
  const [query, setQuery] = useState('');
  return (
    <>
      <Toolbar>
        <SearchBar value={query} onChangeText={setQuery} placeholder={t('search')} />
      </Toolbar>
      <List
        data={useClientSearch(query)}
        keyExtractor={(client) => client.id}
        renderItem={({ item }) => (
          <ClientRow client={item} isSelected={item.id === selectedId} onSelect={onSelect} />
        )}
        emptyState={<NoResultsState />}
      />
    </>
  );
}

interface ClientRowProps extends Pick<SelectionProps, 'onSelect'> {
  client: Client;
  isSelected: boolean;
}

const ClientRow = memo(function ClientRow({
  client: { id, name, address },
  isSelected,
  onSelect,
}: ClientRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      description={address}
      leading={<Avatar name={name} />}
      isSelected={isSelected}
      onPress={() => onSelect(id)}
    />
  );
});
