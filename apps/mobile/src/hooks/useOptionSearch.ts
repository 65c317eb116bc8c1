import { useEffect, useMemo } from 'react';

import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';

import type { Option } from '../types/option';

const OPTIONS_PER_TASK = 1000;

// Normalizing costs far more than matching, so it happens once per option, not once per keystroke.
const searchTextByOption = new WeakMap<Option<unknown>, string>();

function getSearchText(option: Option<unknown>): string {
  let searchText = searchTextByOption.get(option);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${option.label} ${option.description ?? ''}`);
    searchTextByOption.set(option, searchText);
  }
  return searchText;
}

export function useOptionSearch<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  // Fills the cache in short tasks before the first keystroke needs it.
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleBatch(startIndex: number): void {
      timer = setTimeout(() => {
        const endIndex = startIndex + OPTIONS_PER_TASK;
        options.slice(startIndex, endIndex).forEach(getSearchText);
        if (endIndex < options.length) scheduleBatch(endIndex);
      });
    }
    scheduleBatch(0);
    return () => clearTimeout(timer);
  }, [options]);

  return useMemo(() => {
    if (!query.trim()) return options;
    const matchesQuery = createSearchMatcher(query);
    return options.filter((option) => matchesQuery(getSearchText(option)));
  }, [options, query]);
}
