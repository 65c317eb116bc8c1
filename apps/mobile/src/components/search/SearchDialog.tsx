import { type ReactElement, useState } from 'react';

import { removeOrderNumberPrefix } from '@suindara/shared/formats/order-number';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useClientSearch } from '../../hooks/useClientSearch';
import { useKeyboardHighlight } from '../../hooks/useKeyboardHighlight';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { usePermission } from '../../hooks/usePermission';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../common/Avatar';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { LoadingState } from '../common/LoadingState';
import { NoResultsState } from '../common/NoResultsState';
import { SearchBar } from '../common/SearchBar';
import { Sheet } from '../common/Sheet';
import { VirtualList } from '../common/VirtualList';
import { OrderResultRow } from './OrderResultRow';
import { isClient, rankResults, type SearchResult } from './search-results';

const MAX_CLIENT_RESULTS = 4;
const MAX_ORDER_RESULTS = 100;

function useSearchResults(query: string): { results: SearchResult[]; isLoading: boolean } {
  const clientLimit = usePermission('manageClients') && query ? MAX_CLIENT_RESULTS : 0;
  const clients = useClientSearch(query).slice(0, clientLimit);
  const { summaries, isLoading } = useOrderSummaries({
    search: query,
    limit: query ? MAX_ORDER_RESULTS : 0,
  });
  return { results: rankResults(clients, summaries, { query, today: useToday() }), isLoading };
}

/** Searches clients and orders. It is open while it is mounted. */
export function SearchDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('orders');
  const { navigate } = useAppNavigation();
  const [text, setText] = useState('');
  const query = removeOrderNumberPrefix(text.trim());
  const { results, isLoading } = useSearchResults(query);
  const { listRef, highlightedIndex, moveHighlight, resetHighlight } =
    useKeyboardHighlight(results);

  function changeText(nextText: string): void {
    setText(nextText);
    resetHighlight();
  }

  function openResult(result: SearchResult | undefined): void {
    if (!result) return;
    onClose();
    if (isClient(result)) navigate('Clients', { clientId: result.id });
    else navigate('OrderDetail', { orderId: result.id });
  }

  function openCertificate(orderId: string): void {
    onClose();
    navigate('Documents', { orderId });
  }

  function renderResult(result: SearchResult, index: number): ReactElement {
    const rowProps = { isSelected: index === highlightedIndex, onPress: () => openResult(result) };
    return isClient(result) ? (
      <ListRow
        {...rowProps}
        leading={<Avatar name={result.name} />}
        title={result.name}
        description={`${t('fields.client')} · ${result.address}`}
      />
    ) : (
      <OrderResultRow {...rowProps} summary={result} onOpenCertificate={openCertificate} />
    );
  }

  return (
    <Sheet
      title={t('search.title')}
      isScrollable={false}
      onClose={onClose}
      toolbar={
        <SearchBar
          autoFocus
          blurOnSubmit={false}
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={changeText}
          onKeyPress={moveHighlight}
          onSubmitEditing={() => openResult(results[highlightedIndex])}
        />
      }
    >
      {!query && (
        <EmptyState icon="magnify" title={t('search.emptyTitle')} hint={t('search.emptyHint')} />
      )}
      {!!query && results.length === 0 && (isLoading ? <LoadingState /> : <NoResultsState />)}
      {results.length > 0 && (
        <VirtualList
          ref={listRef}
          data={results}
          getItemType={(result) => (isClient(result) ? 'client' : 'order')}
          renderItem={({ item, index }) => renderResult(item, index)}
        />
      )}
    </Sheet>
  );
}
