import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { normalizeSearchText } from '@suindara/shared/formats/search-text';
import type { Client } from '@suindara/shared/schemas/client';

import type { OrderSummary } from '../../storage/order-summary';
import type { Shard } from '../../storage/shards';

export type ClientsById = ReadonlyMap<string, Client> | undefined;

const entriesBySummary = new WeakMap<OrderSummary, { clientName: string; text: string }>();
const entriesByShard = new WeakMap<Shard<OrderSummary>, { clients: ClientsById; text: string }>();

/** The order's number, client name and address, normalized. */
export function getOrderSearchText(summary: OrderSummary, clients: ClientsById): string {
  const clientName = clients?.get(summary.clientId)?.name ?? '';
  let entry = entriesBySummary.get(summary);
  if (entry?.clientName !== clientName) {
    const text = `${formatOrderNumber(summary)} ${clientName} ${summary.address}`;
    entry = { clientName, text: normalizeSearchText(text) };
    entriesBySummary.set(summary, entry);
  }
  return entry.text;
}

/** The texts of all orders of `shard`. A query that does not match it matches none of them. */
export function getShardSearchText(shard: Shard<OrderSummary>, clients: ClientsById): string {
  let entry = entriesByShard.get(shard);
  if (!entry || entry.clients !== clients) {
    entry = { clients, text: shard.map(({ row }) => getOrderSearchText(row, clients)).join(' ') };
    entriesByShard.set(shard, entry);
  }
  return entry.text;
}
