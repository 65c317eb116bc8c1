import type { Client } from '@suindara/shared/schemas/client';

import type { OrderSummary } from '../../storage/order-summary';

export type SearchResult = Client | OrderSummary;

export function isClient(result: SearchResult): result is Client {
  return 'name' in result;
}

/**
 * The order whose number is `query`, the clients, the next visit, the history, and last the later
 * visits, of which a plan creates many. `summaries` are newest first.
 */
export function rankResults(
  clients: readonly Client[],
  summaries: readonly OrderSummary[],
  { query, today }: { query: string; today: string },
): SearchResult[] {
  const futureSummaries = summaries.filter(({ scheduledDate }) => scheduledDate > today).reverse();
  return [
    ...new Set([
      ...summaries.filter(({ number }) => number === Number(query)),
      ...clients,
      ...futureSummaries.slice(0, 1),
      ...summaries.filter(({ scheduledDate }) => scheduledDate <= today),
      ...futureSummaries,
    ]),
  ];
}
