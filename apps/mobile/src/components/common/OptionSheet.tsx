import { type ReactElement, useState } from 'react';

import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useKeyboardHighlight } from '../../hooks/useKeyboardHighlight';
import { useOptionSearch } from '../../hooks/useOptionSearch';
import type { Option } from '../../types/option';
import { Button } from './Button';
import { NoResultsState } from './NoResultsState';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';
import { Sheet, type SheetProps } from './Sheet';
import { VirtualList } from './VirtualList';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export interface OptionSheetProps<Value> extends Pick<SheetProps, 'id' | 'title'> {
  /** Memoize a long array: the search caches its work per option object. */
  options: readonly Option<Value>[];
  value?: Value | null;
  onChange: (value: Value) => void;
  /** Also called after `onChange` and after `createAction`. */
  onClose: () => void;
  /** A button below the options. It receives what was typed in the search. */
  createAction?: { label: string; onPress: (query: string) => void };
  /** Shown when `options` is empty. */
  emptyState?: ReactElement;
}

/** Picks one option. A long list is virtualized and gets a search with arrow key selection. */
export function OptionSheet<Value>({
  id,
  title,
  options,
  value,
  onChange,
  onClose,
  createAction,
  emptyState,
}: OptionSheetProps<Value>): ReactElement {
  const isDesktop = useIsDesktop();
  const [query, setQuery] = useState('');
  const matches = useOptionSearch(options, query);
  const { listRef, highlightedIndex, moveHighlight, resetHighlight } =
    useKeyboardHighlight(matches);
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

  function selectOption(option: Option<Value> | undefined): void {
    if (!option) return;
    onChange(option.value);
    onClose();
  }

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery);
    resetHighlight();
  }

  function renderOption(option: Option<Value>, index: number, key?: string): ReactElement {
    return (
      <OptionRow
        key={key}
        label={option.label}
        description={option.description}
        isChecked={option.value === value}
        isHighlighted={isDesktop && isSearchable && index === highlightedIndex}
        onPress={() => selectOption(option)}
      />
    );
  }

  return (
    <Sheet
      id={id}
      title={title}
      onClose={onClose}
      isPadded={false}
      isScrollable={!isSearchable}
      toolbar={
        isSearchable && (
          <SearchBar
            value={query}
            onChangeText={changeQuery}
            onKeyPress={moveHighlight}
            onSubmitEditing={() => isDesktop && selectOption(matches[highlightedIndex])}
          />
        )
      }
      footer={
        createAction && (
          <Button
            variant="tonal"
            icon="plus"
            label={createAction.label}
            onPress={() => {
              createAction.onPress(query.trim());
              onClose();
            }}
          />
        )
      }
    >
      {matches.length === 0 && ((options.length === 0 && emptyState) || <NoResultsState />)}
      {!isSearchable &&
        matches.map((option, index) => renderOption(option, index, String(option.value)))}
      {isSearchable && matches.length > 0 && (
        <VirtualList
          ref={listRef}
          data={matches}
          renderItem={({ item, index }) => renderOption(item, index)}
        />
      )}
    </Sheet>
  );
}
