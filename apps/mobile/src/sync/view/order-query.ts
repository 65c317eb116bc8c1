import { lruMemoize } from '@reduxjs/toolkit';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { createSearchMatcher, normalizeSearchText } from '@suindara/shared/formats/search-text';
import type { Client } from '@suindara/shared/schemas/client';
import { ORDER_STATUSES, type OrderStatus } from '@suindara/shared/schemas/service-order';

import { getIndexGroup, parseIndexShardId } from '../../storage/order-index';
import type { OrderSummary } from '../../storage/order-summary';
import type { WorkingSet } from './working-set';

export interface OrderQuery {
  /** Inclusive bounds of `scheduledDate`. */
  fromDate?: string;
  toDate?: string;
  clientId?: string;
  technicianId?: string;
  statuses?: readonly OrderStatus[];
  /** Words of the number, client name or address. The order with exactly that number comes first. */
  search?: string;
  limit?: number;
  /** Sorts by descending date and time. It defaults to true when `limit` is set. */
  newestFirst?: boolean;
}

export interface OrderQueryResult {
  summaries: OrderSummary[];
  /** The next shards to load. While there are any, `summaries` is only the start of the result. */
  missingShardIds: string[];
}

type OrderSource = Pick<WorkingSet, 'indexShardIds' | 'indexShards' | 'localSummaries'>;

/** A query with a limit often ends within the first shards, so it loads them a part at a time. */
const SHARDS_PER_LIMITED_LOAD = 200;

const searchTextsBySummary = new WeakMap<OrderSummary, { clientName: string; text: string }>();

function getSearchText(summary: OrderSummary, clientName = ''): string {
  let entry = searchTextsBySummary.get(summary);
  if (entry?.clientName !== clientName) {
    const text = `${formatOrderNumber(summary)} ${clientName} ${summary.address}`;
    entry = { clientName, text: normalizeSearchText(text) };
    searchTextsBySummary.set(summary, entry);
  }
  return entry.text;
}

function createFilter(
  { clientId, technicianId, statuses, search }: OrderQuery,
  clients: ReadonlyMap<string, Client> | undefined,
): (summary: OrderSummary) => boolean {
  const matchesSearch = search ? createSearchMatcher(search) : null;
  return (summary) =>
    !summary.deletedAt &&
    (!clientId || summary.clientId === clientId) &&
    (!technicianId || summary.technicianId === technicianId) &&
    (!statuses || statuses.includes(summary.status)) &&
    (!matchesSearch || matchesSearch(getSearchText(summary, clients?.get(summary.clientId)?.name)));
}

function compareWithinDay(left: OrderSummary, right: OrderSummary): number {
  if (left.scheduledTime !== right.scheduledTime) {
    return left.scheduledTime < right.scheduledTime ? -1 : 1;
  }
  return (left.number ?? Infinity) - (right.number ?? Infinity) || (left.id < right.id ? -1 : 1);
}

const listShards = lruMemoize((shardIds: ReadonlySet<string>) =>
  [...shardIds].sort().map((shardId) => ({ shardId, ...parseIndexShardId(shardId) })),
);

interface Day {
  shardIds: string[];
  localSummaries: OrderSummary[];
}

/** The days that can hold a match of the query's dates and statuses, in ascending order. */
function listDays(source: OrderSource, query: OrderQuery): Day[] {
  const { fromDate, toDate, statuses = ORDER_STATUSES } = query;
  const groups = statuses.map((status) => getIndexGroup({ status, deletedAt: null }));
  const daysByDate = new Map<string, Day>();
  function getDay(date: string): Day | undefined {
    if ((fromDate && date < fromDate) || (toDate && date > toDate)) return undefined;
    if (!daysByDate.has(date)) daysByDate.set(date, { shardIds: [], localSummaries: [] });
    return daysByDate.get(date);
  }
  for (const { shardId, date, group } of listShards(source.indexShardIds)) {
    if (groups.includes(group)) getDay(date)?.shardIds.push(shardId);
  }
  for (const summary of source.localSummaries.values()) {
    getDay(summary.scheduledDate)?.localSummaries.push(summary);
  }
  return [...daysByDate.keys()].sort().map((date) => daysByDate.get(date) as Day);
}

/** Answers `query` from the loaded shards, a day at a time. `clients` serves `query.search`. */
export function runOrderQuery(
  source: OrderSource,
  query: OrderQuery,
  clients?: ReadonlyMap<string, Client>,
): OrderQueryResult {
  const { limit = Infinity, newestFirst = limit < Infinity } = query;
  const isMatch = createFilter(query, clients);
  const days = listDays(source, query);
  const summaries: OrderSummary[] = [];
  const missingShardIds: string[] = [];
  let searchedNumber = Number(normalizeSearchText(query.search ?? '')) || undefined;

  for (const { shardIds, localSummaries } of newestFirst ? days.reverse() : days) {
    if (summaries.length >= limit && !searchedNumber) break;
    if (limit < Infinity && missingShardIds.length >= SHARDS_PER_LIMITED_LOAD) break;
    missingShardIds.push(...shardIds.filter((id) => !source.indexShards.has(id)));
    if (missingShardIds.length > 0) continue;

    const matches = localSummaries.filter(isMatch);
    for (const shardId of shardIds) {
      for (const { row } of source.indexShards.get(shardId) ?? []) {
        if (isMatch(row) && !source.localSummaries.has(row.id)) matches.push(row);
      }
    }
    matches.sort(compareWithinDay);
    for (const summary of newestFirst ? matches.reverse() : matches) {
      if (summary.number === searchedNumber) {
        summaries.unshift(summary);
        searchedNumber = undefined;
      } else summaries.push(summary);
    }
  }
  return { summaries: summaries.slice(0, limit), missingShardIds };
}
