import { useEffect, useMemo } from 'react';

import type { Client } from '@suindara/shared/schemas/client';

import { indexClients, searchClients } from '../store/row-selectors';
import { useRows } from './useRows';

/** The matching clients, sorted by name; all of them for a blank `query`. */
export function useClientSearch(query: string): Client[] {
  const clients = useRows('clients');
  useEffect(() => indexClients(clients), [clients]);
  return useMemo(() => searchClients(clients, query), [clients, query]);
}
