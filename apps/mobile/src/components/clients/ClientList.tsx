import { memo, type ReactElement } from 'react';

import { useClientSearch } from '../../hooks/useClientSearch';
import { Avatar } from '../common/Avatar';
import { List } from '../common/List';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';

interface ClientListProps {
  query: string;
  selectedId: string | undefined;
  onSelect: (clientId: string) => void;
}

/** Memoized, so that a keystroke renders the search field before the deferred `query` arrives. */
export const ClientList = memo(function ClientList({
  query,
  selectedId,
  onSelect,
}: ClientListProps): ReactElement {
  return (
    <List
      variant="rows"
      data={useClientSearch(query)}
      keyExtractor={(client) => client.id}
      renderItem={({ item: { id, name, address } }) => (
        <ListRow
          title={name}
          description={address}
          leading={<Avatar name={name} />}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      )}
      emptyState={<NoResultsState />}
    />
  );
});
