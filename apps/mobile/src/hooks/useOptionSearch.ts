import { useEffect, useMemo } from 'react';

import { createTextSearch } from '../store/text-search';
import type { Option } from '../types/option';

const optionSearch = createTextSearch(
  ({ label, description }: Option<unknown>) => `${label} ${description ?? ''}`,
);

export function useOptionSearch<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  useEffect(() => optionSearch.indexItems(options), [options]);
  return useMemo(() => optionSearch.filterItems(options, query), [options, query]);
}
