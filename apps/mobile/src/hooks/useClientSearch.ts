import { useEffect, useMemo } from 'react';

import type { Client } from '@suindara/shared/schemas/client';

import { clientSearch } from '../store/row-selectors';
import { useRows } from './useRows';

/** The matching clients, sorted by name; all of them for a blank `query`. */
export function useClientSearch(query: string): Client[] {
  const clients = useRows('clients');
  useEffect(() => clientSearch.indexItems(clients), [clients]);
  return useMemo(() => clientSearch.filterItems(clients, query), [clients, query]);
}
